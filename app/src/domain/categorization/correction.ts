import { normalizeText } from '@tallyroll/common/text';
import { z } from 'zod';

import { type CategorizationSubject, createRuleMatcher, type Rule } from './rule';
import { getMerchantKey } from '../merchants/getMerchantKey';

const CORRECTIONS_BEFORE_RULE_OFFER = 2;

export const categoryCorrectionSchema = z.object({
  id: z.string(),
  merchant: z.string(),
  itemName: z.string().optional(),
  fromCategoryId: z.string(),
  toCategoryId: z.string(),
  at: z.iso.datetime(),
});
export type CategoryCorrection = z.infer<typeof categoryCorrectionSchema>;

/** A name that the recogniser read, and what the user changed it to. */
export const nameCorrectionSchema = z.object({
  field: z.enum(['store', 'item']),
  recognizedName: z.string(),
  correctedName: z.string(),
});
export type NameCorrection = z.infer<typeof nameCorrectionSchema>;

/** Returns what a correction applies to: an item at any merchant, or else the merchant. */
export function getCorrectionKey({ merchant, itemName }: CategorizationSubject): string {
  return itemName === undefined ? `merchant:${getMerchantKey(merchant)}` : `item:${normalizeText(itemName)}`;
}

/**
 * Returns the rule to offer when `correction`, which `corrections` includes, is the second identical one.
 * Later repeats offer nothing, so a user who declined is not asked again.
 */
export function proposeRule(
  correction: CategoryCorrection,
  corrections: readonly CategoryCorrection[],
  rules: readonly Rule[],
): Omit<Rule, 'id'> | undefined {
  const key = getCorrectionKey(correction);
  const identicalCount = corrections.filter(
    (other) => other.toCategoryId === correction.toCategoryId && getCorrectionKey(other) === key,
  ).length;
  const pattern = correction.itemName ?? correction.merchant;
  if (identicalCount !== CORRECTIONS_BEFORE_RULE_OFFER || normalizeText(pattern) === '') return undefined;
  if (createRuleMatcher(rules)(correction)?.categoryId === correction.toCategoryId) return undefined;
  return {
    pattern,
    matchField: correction.itemName === undefined ? 'merchant' : 'item',
    categoryId: correction.toCategoryId,
  };
}

export function isCorrectionOf(
  correction: NameCorrection,
  field: NameCorrection['field'],
  name: string,
): boolean {
  return correction.field === field && normalizeText(correction.recognizedName) === normalizeText(name);
}

export function applyNameCorrection(
  corrections: readonly NameCorrection[],
  field: NameCorrection['field'],
  recognizedName: string,
): string {
  const correction = corrections.find((candidate) => isCorrectionOf(candidate, field, recognizedName));
  return correction?.correctedName ?? recognizedName;
}

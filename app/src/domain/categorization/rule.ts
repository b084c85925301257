import { normalizeText } from '@tallyroll/common/text';
import { z } from 'zod';

export const RULE_FIELDS = ['merchant', 'description', 'item'] as const;
export type RuleField = (typeof RULE_FIELDS)[number];

/** A rule's priority is its position in the list of rules: the first match wins. */
export const ruleSchema = z.object({
  id: z.string(),
  /** Plain text that the field must contain, ignoring case, accents and punctuation. */
  pattern: z.string().min(1),
  matchField: z.enum(RULE_FIELDS),
  categoryId: z.string(),
});
export type Rule = z.infer<typeof ruleSchema>;

export interface CategorizationSubject {
  merchant: string;
  /** The bank's description. Description rules test the merchant of a purchase that has none. */
  description?: string;
  itemName?: string;
}

function getFieldText(subject: CategorizationSubject, field: RuleField): string {
  if (field === 'item') return subject.itemName ?? '';
  return field === 'description' ? (subject.description ?? subject.merchant) : subject.merchant;
}

/** Returns a function that finds the first of `rules` that matches a subject. */
export function createRuleMatcher(
  rules: readonly Rule[],
): (subject: CategorizationSubject) => Rule | undefined {
  const compiledRules = rules
    .map((rule) => ({ rule, pattern: normalizeText(rule.pattern) }))
    .filter(({ pattern }) => pattern !== '');
  return (subject) => {
    const normalizedFields: Partial<Record<RuleField, string>> = {};
    return compiledRules.find(({ rule: { matchField }, pattern }) => {
      normalizedFields[matchField] ??= normalizeText(getFieldText(subject, matchField));
      return normalizedFields[matchField].includes(pattern);
    })?.rule;
  };
}

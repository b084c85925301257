import { chains } from '@tallyroll/common/categorization/merchantTerms/chains';
import { createTermMatcher } from '@tallyroll/common/categorization/termMatcher';

import { getMerchantKey, getMerchantTokens } from './getMerchantKey';
import { BUSINESS_WORDS, PARTICLES } from './merchantWords';
import { transliterate } from './transliterate';

const MIN_NAME_LENGTH = 3;
/** A shorter prefix is more likely another word than a truncation: "Spar" and "Sparkasse". */
const MIN_TRUNCATED_LENGTH = 6;

/** Spellings that vary between transliteration schemes, and between "ü" and "ue". */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/[yj]/g, 'i'],
  [/kh|g/g, 'h'],
  [/ts|c(?=[ei])/g, 'c'],
  [/w/g, 'v'],
  [/x/g, 'ks'],
  [/([aiou])e/g, '$1'],
  [/(\D)\1+/g, '$1'],
];

const findChainCategory = createTermMatcher([chains]);

export function normalizeSpelling(token: string): string {
  return SPELLING_REPLACEMENTS.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    transliterate(token),
  );
}

function getDistinctiveTokens(merchant: string): string[] {
  return getMerchantTokens(merchant).filter((token) => !BUSINESS_WORDS.has(token) && !PARTICLES.has(token));
}

/** True when `name` has the words of `part` in sequence. Spaces may differ and the last word may be truncated. */
function containsName(name: string[], part: string[]): boolean {
  const partKey = part.join('');
  if (partKey.length < MIN_NAME_LENGTH) return partKey !== '' && partKey === name[0];
  if (partKey.length < MIN_TRUNCATED_LENGTH) return name.includes(partKey) || name.join('') === partKey;
  return name.some((_, index) => name.slice(index).join('').startsWith(partKey));
}

/** True when two names can denote one merchant, such as a receipt's store and a bank's payee. */
export function isSimilarMerchant(left: string, right: string): boolean {
  const leftKey = getMerchantKey(left);
  if (leftKey === getMerchantKey(right)) return leftKey !== '';

  const leftTokens = getDistinctiveTokens(left);
  const rightTokens = getDistinctiveTokens(right);
  const leftName = leftTokens.map(normalizeSpelling);
  const rightName = rightTokens.map(normalizeSpelling);
  if (containsName(leftName, rightName) || containsName(rightName, leftName)) return true;

  // Branches of a chain differ after the first word: "Aldi Süd" and "Aldi Kreuzberg".
  const isChain = (tokens: string[]) => findChainCategory(tokens[0] ?? '') !== null;
  return leftName[0] === rightName[0] && (isChain(leftTokens) || isChain(rightTokens));
}

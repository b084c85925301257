import { tokenizeText } from '@tallyroll/common/text';

import { DESCRIPTOR_WORDS, LEADING_LEGAL_FORMS, TRAILING_LEGAL_FORMS } from './merchantWords';
import { transliterate } from './transliterate';

/** Removed before tokenizing, so that "McDonald's" and "S.A." are one word each. */
const INNER_PUNCTUATION_PATTERN = /['’ʼ`]|\.(?=[a-z]\b)/gi;
const STORE_NUMBER_PATTERN = /^\d{3,}$/;
const NAMES_BY_ABBREVIATION = new Map([
  ['amzn', 'amazon'],
  ['wm', 'walmart'],
  ['wholefds', 'wholefoods'],
  ['sbux', 'starbucks'],
]);

function isIdentifying(token: string, index: number): boolean {
  if (DESCRIPTOR_WORDS.has(token) || LEADING_LEGAL_FORMS.has(token)) return false;
  return index === 0 || !(TRAILING_LEGAL_FORMS.has(token) || STORE_NUMBER_PATTERN.test(token));
}

/** Returns the folded words of `merchant` without legal forms, store numbers and words such as "store". */
export function getMerchantTokens(merchant: string): string[] {
  const tokens = tokenizeText(merchant.replace(INNER_PUNCTUATION_PATTERN, ''));
  const identifyingTokens = tokens.filter(isIdentifying);
  if (identifyingTokens.length === 0) return tokens;
  return identifyingTokens.map((token) => NAMES_BY_ABBREVIATION.get(token) ?? token);
}

/** Returns the key shared by the spellings of one name: "REWE Markt GmbH" and "Rewe 4412" give "rewe". */
export function getMerchantKey(merchant: string): string {
  return transliterate(getMerchantTokens(merchant).join('')) || merchant.trim().toLowerCase();
}

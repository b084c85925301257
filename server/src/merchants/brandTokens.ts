import { tokenizeText } from '@tallyroll/common/text';

/** Cyrillic letters whose capitals OCR cannot tell from the Latin letter at the same index. */
const CYRILLIC_HOMOGLYPHS = 'авсенікмортху';
const LATIN_HOMOGLYPHS = 'abcehikmoptxy';
const HOMOGLYPH_PATTERN = new RegExp(`[${CYRILLIC_HOMOGLYPHS}]`, 'g');
/** Removed before tokenizing, so that "McDonald's" and "S.A." are one word each. */
const INNER_PUNCTUATION_PATTERN = /['’`]|(?<=\b[a-z])\.(?=[a-z]\b)/gi;

/** Returns the folded words of `text` with homoglyphs in Latin, so that "MAГHИT" equals "Магнит". */
export function getBrandTokens(text: string): string[] {
  return tokenizeText(text.replace(INNER_PUNCTUATION_PATTERN, '')).map((token) =>
    token.replace(HOMOGLYPH_PATTERN, (letter) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)]!),
  );
}

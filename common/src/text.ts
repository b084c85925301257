const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** Matches anything except digits and lower-case Latin, Greek, Cyrillic, Hebrew, Arabic and CJK letters. */
const SEPARATOR_PATTERN = /[^a-z0-9\u00df-\u00f6\u00f8-\u024f\u0370-\u1fff\u3040-\ud7af]+/;

/** Lower-cases `text` and removes its accents: "Café Straße" becomes "cafe strasse", "Чай" becomes "чаи". */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').replaceAll('ß', 'ss');
}

/** Returns the folded words of `text`, without punctuation. */
export function tokenizeText(text: string): string[] {
  return foldText(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Returns the folded words of `text` joined by single spaces, for use as a comparison key. */
export function normalizeText(text: string): string {
  return tokenizeText(text).join(' ');
}

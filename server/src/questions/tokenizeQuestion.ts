import { foldText } from '@tallyroll/common/text';

export interface Token {
  /** Lower case, without accents. */
  word: string;
  /** Offsets in the question. */
  start: number;
  end: number;
}

const NUMERIC_DATE = String.raw`\d{4}-\d{2}(?:-\d{2})?(?!\d)|\d{1,2}[./]\d{4}|\d{1,2}[./]\d{1,2}(?:[./]\d{2,4})?(?!\d)`;
const CYRILLIC_ORDINAL = String.raw`\d+-\p{Script=Cyrillic}{1,2}(?!\p{L})`;
const WORD = String.raw`(?:(?!ʼ)[\p{L}\p{N}\p{M}°])+`;
const SYMBOL = String.raw`[,;&+<>%•–—\p{Sc}]|(?<=[\s\d.])-`;
const TOKEN_PATTERN = new RegExp([NUMERIC_DATE, CYRILLIC_ORDINAL, WORD, SYMBOL].join('|'), 'gu');

/** Splits `text` at spaces, apostrophes and hyphens. Punctuation without a meaning is dropped. */
export function tokenizeQuestion(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].map(({ 0: match, index }) => ({
    word: foldText(match),
    start: index,
    end: index + match.length,
  }));
}

import { CURRENCY_MARK, MULTIPLICATION_SIGN, UNIT } from '../vocabulary/units';
import type { Label } from './ReceiptLine';
import { countLetters, type TextRange } from './textLine';

const createPattern = (source: string, flags = '') => new RegExp(source, `iu${flags}`);

const MARK_PATTERN = createPattern(
  `(?<!\\p{L})${UNIT}(?:x(?!\\p{L}))?|${CURRENCY_MARK}|${MULTIPLICATION_SIGN}`,
  'g',
);

/** What stands before a name: punctuation, a tax code or rate, a position number, an article code, a flag column. */
const PREFIX_PATTERNS = [
  /^[^\p{L}\d"(<$]+/u,
  /^[(<]\w[)>]/,
  /^\d{1,2} ?%\s/,
  /^\d{1,3}[.):](?=\s|\p{L})/u,
  /^(?:\d{4,}\p{L}?|0\d{1,2})(?=\s)/u,
  /^\d{6,}/,
  /^[^\t]{1,2}\t(?=.*\p{L}{3})/u,
];

/** What stands after a name: leaders, operators, a currency mark, a barcode, a flag or figure column. */
const SUFFIX_PATTERNS = [
  /(?:[\s=:@×_$€£-]|\s[.*(]|\.{2,})+$/,
  createPattern(`\\s${CURRENCY_MARK}$`),
  /\s?\d{7,}\p{L}?(?:\s\p{L}{1,2})?$/u,
  /\t(?:[^\t]{1,2}|[^\t\p{L}]+\p{L}?)$/u,
  createPattern(`\\t[\\d.,]*\\s?${UNIT}$`),
];

function hasWords(text: string): boolean {
  const words = text.replace(MARK_PATTERN, ' ');
  return /\p{L}{2}/u.test(words) && (countLetters(words) > 2 || !/\d{3}/.test(words));
}

function trimRange(text: string, range: TextRange): TextRange {
  const label = text.slice(range.start, range.end);
  const prefix = PREFIX_PATTERNS.map((pattern) => pattern.exec(label)).find(Boolean);
  if (prefix) return trimRange(text, { start: range.start + prefix[0].length, end: range.end });
  const suffix = SUFFIX_PATTERNS.map((pattern) => pattern.exec(label)).find(Boolean);
  return suffix ? trimRange(text, { start: range.start, end: range.start + suffix.index }) : range;
}

/** Returns the first run of words that `figures` (the amount and its pricing) leave of a line. */
export function findLabel(text: string, figures: TextRange[]): Label {
  const sortedFigures = figures.toSorted((left, right) => left.start - right.start);
  let start = 0;
  for (const figure of [...sortedFigures, { start: text.length, end: text.length }]) {
    if (hasWords(text.slice(start, figure.start))) {
      const range = trimRange(text, { start, end: figure.start });
      const label = text.slice(range.start, range.end).replace(/\s+/g, ' ');
      if (hasWords(label)) return { ...range, text: label };
    }
    const operator = createPattern(
      `^\\s?(?:${UNIT}(?=\\s*${MULTIPLICATION_SIGN}))?\\s*${MULTIPLICATION_SIGN}`,
    ).exec(text.slice(figure.end));
    start = Math.max(start, figure.end + (operator?.[0].length ?? 0));
  }
  return { start: 0, end: 0, text: '' };
}

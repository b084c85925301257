import type { Label } from './ReceiptLine';
import { countLetters, getTextConfidence, listColumns, type TextLine, type TextRange } from './textLine';
import { CURRENCY_MARK, MULTIPLICATION_SIGN, UNIT } from '../vocabulary/units';

const MAX_CONFIDENCE_SPREAD = 0.25;

const createPattern = (source: string, flags = '') => new RegExp(source, `iu${flags}`);

const MARK_PATTERN = createPattern(
  `(?<!\\p{L})${UNIT}(?:x(?!\\p{L}))?|${CURRENCY_MARK}|${MULTIPLICATION_SIGN}`,
  'g',
);

/** What stands before a name: punctuation, a tax code or rate, a position number, an article code, a flag column. */
const PREFIX_PATTERNS = [
  /^[^\p{L}\d"(<$]+/u,
  /^[(<]\w[)>]/,
  /^\d{1,2}(?:[.,]\d\d?)? ?%\s/,
  /^\p{Lu}\s(?=\d{4})/u,
  /^(?:1 ?x|1|qty|wt)\s(?=\p{L}{3})/iu,
  /^\d{1,2}\W?\d{4,}\s/,
  /^(?:\d{1,3}|[ЗбБ])[.):](?=\s|\p{L})/u,
  /^(?:\d{4,}\p{L}?|0\d{1,2})(?=\s)/u,
  /^(?:арт|art|код)\W{0,3}(?:№|n[or])?\W?\d{3,}/iu,
  /^\d{6,}|^\d{4,}[/ ]\p{L}{2}\/(?:\p{L}\/)?/u,
  /^[^\t]{1,2}\t(?=.*\p{L}{3})/u,
];

/** What stands after a name: leaders, operators, a currency mark, a barcode, a flag or figure column. */
const SUFFIX_PATTERNS = [
  /(?:[\s=:@×_$€£-]|\s[.*(]|\.{2,})+$/,
  createPattern(`\\s${CURRENCY_MARK}$`),
  /\(\d\d?[.,]\d\d?%?\)(?:\s?\[[\d.,]+\])?$/,
  /\s\d+ ?(?:un|und)(?: [a-z]\d?)?$/i,
  /\s?\d{7,}\p{L}{0,2}(?:\s\p{L}{1,2})?$/u,
  /\t(?:[^\t]{1,2}|[^\t\p{L}]+\p{L}?)$/u,
  createPattern(`\\t[\\d.,]*\\s?${UNIT}$`),
];

function hasWords(text: string): boolean {
  const words = text.replace(MARK_PATTERN, ' ').replace(/\bnet\b|(?<=^|\d)\s*for\s*(?=\W?\d|$)/i, ' ');
  return /\p{L}{2}/u.test(words) && (countLetters(words) > 2 || !/\d{3}/.test(words));
}

function trimRange(text: string, range: TextRange): TextRange {
  const label = text.slice(range.start, range.end);
  const prefix = PREFIX_PATTERNS.map((pattern) => pattern.exec(label)).find(Boolean);
  if (prefix) return trimRange(text, { start: range.start + prefix[0].length, end: range.end });
  const suffix = SUFFIX_PATTERNS.map((pattern) => pattern.exec(label)).find(Boolean);
  return suffix ? trimRange(text, { start: range.start, end: range.start + suffix.index }) : range;
}

/** Print that shows through from the back of the paper is read as extra columns of low confidence. */
function dropDoubtfulColumns(line: TextLine, range: TextRange): TextRange {
  const columns = listColumns(line, range).filter(({ start, end }) => hasWords(line.text.slice(start, end)));
  const bestConfidence = Math.max(...columns.map((column) => getTextConfidence(line, column)));
  const clearColumns = columns.filter(
    (column) => getTextConfidence(line, column) >= bestConfidence - MAX_CONFIDENCE_SPREAD,
  );
  return clearColumns.length === columns.length
    ? range
    : { start: clearColumns[0]!.start, end: clearColumns.at(-1)!.end };
}

/** A number between words of the same column belongs to the name: "Milk 2.50 fat". */
export function isInsideName(text: string, { start, end }: TextRange): boolean {
  const getColumns = (part: string) => part.split('\t');
  return (
    hasWords(getColumns(text.slice(0, start)).at(-1)!) &&
    countLetters(getColumns(text.slice(end))[0]!.replace(MARK_PATTERN, '')) > 2
  );
}

/** Returns the first run of words that `figures` (the amount and its pricing) leave of a line. */
export function findLabel(line: TextLine, figures: TextRange[]): Label {
  const { text } = line;
  const sortedFigures = figures.toSorted((left, right) => left.start - right.start);
  let start = 0;
  for (const figure of [...sortedFigures, { start: text.length, end: text.length }]) {
    if (hasWords(text.slice(start, figure.start))) {
      const range = trimRange(text, dropDoubtfulColumns(line, { start, end: figure.start }));
      const label = text.slice(range.start, range.end).replace(/\s+/g, ' ');
      // A few letters after a price are a misread unit.
      const isUnit = countLetters(label) < 4 && /\d[.,:]\d\d\b/.test(text.slice(0, range.start));
      if (hasWords(label) && !isUnit) return { ...range, text: label };
    }
    const operator = createPattern(
      `^\\s?(?:${UNIT}(?=\\s*${MULTIPLICATION_SIGN}))?\\s*${MULTIPLICATION_SIGN}`,
    ).exec(text.slice(figure.end));
    start = Math.max(start, figure.end + (operator?.[0].length ?? 0));
  }
  return { start: 0, end: 0, text: '' };
}

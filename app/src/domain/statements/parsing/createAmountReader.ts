import {
  type DecimalSeparator,
  findDecimalSeparator,
  normalizeDigits,
  splitAmountText,
} from '@tallyroll/common/amountText';

import { readAmountCell } from '../detection/cellShapes';
import { countMatches, findMostCommon } from '../detection/statistics';
import { toKeywordText } from '../keywords';
import { memoize } from '../memoize';
import { cleanCell } from './cellText';
import { classifyDirection } from './rowKeywords';

// Fast paths for the two usual forms, "-12.50" and "-$1,234.50". Any other form takes the general parser.
const PLAIN_AMOUNT_PATTERNS = { '.': /^-?\d{1,12}(?:\.\d\d?)?$/, ',': /^-?\d{1,12}(?:,\d\d?)?$/ };
const AFFIXED_AMOUNT_PATTERNS = {
  '.': /^([^\d.,]*)(\d{1,12}|[1-9]\d{0,2}(?:[,\s]\d{3}){1,3})(?:\.(\d\d?))?(\D*)$/,
  ',': /^([^\d.,]*)(\d{1,12}|[1-9]\d{0,2}(?:[.\s]\d{3}){1,3})(?:,(\d\d?))?(\D*)$/,
};

export interface Amount {
  /** In major units. */
  value: number;
  currencySymbol: string;
}

/** Returns the amount in a cell, null for an empty cell, and undefined for text that is not an amount. */
export type AmountReader = (cell: string | undefined) => Amount | null | undefined;

/** Returns -1 for a debit mark, 1 for a credit mark and 0 for anything else. */
export function readDirection(cell: string): -1 | 0 | 1 {
  const text = cell.trim();
  const direction = classifyDirection(toKeywordText(text));
  if (direction === 'debit' || text === '-' || text === '−') return -1;
  return direction === 'credit' || text === '+' ? 1 : 0;
}

/** Returns the sign that most amounts of a debit or credit column have, or 0 for a tie. */
export function findUsualSign(sampleCells: readonly string[]): number {
  const values = sampleCells.map((cell) => readAmountCell(cleanCell(cell))?.value ?? 0);
  return Math.sign(countMatches(values, (value) => value > 0) - countMatches(values, (value) => value < 0));
}

/**
 * Creates the reader of one column. `sampleCells` decide its decimal separator; without evidence it is
 * `defaultSeparator`. A cell that fits only the other separator, as in a workbook of numbers and text, is read so.
 */
export function createAmountReader(
  sampleCells: readonly string[],
  defaultSeparator: DecimalSeparator,
): AmountReader {
  const sampleParts = sampleCells.flatMap((cell) => splitAmountText(cleanCell(cell)) ?? []);
  const separator =
    findMostCommon(sampleParts.flatMap(({ digits }) => findDecimalSeparator(digits) ?? [])) ??
    defaultSeparator;
  const otherSeparator = separator === '.' ? ',' : '.';
  // Where only credits carry a sign ("+12.00", "12.00 CR"), the amounts without one are debits.
  const signs = new Set(sampleParts.filter(({ digits }) => /[1-9]/.test(digits)).map(({ sign }) => sign));
  const defaultSign = signs.has(1) && !signs.has(-1) && signs.has(0) ? -1 : 1;
  const plainPattern = PLAIN_AMOUNT_PATTERNS[separator];
  const affixedPattern = AFFIXED_AMOUNT_PATTERNS[separator];
  const readAffixes = memoize(splitAmountText);

  function readAnyAmount(cell: string): Amount | null | undefined {
    const text = cleanCell(cell);
    if (text === '') return null;
    const parts = readAmountCell(text);
    if (!parts) return undefined;
    const magnitude =
      normalizeDigits(parts.digits, separator) ?? normalizeDigits(parts.digits, otherSeparator);
    return { value: Number(magnitude) * (parts.sign || defaultSign), currencySymbol: parts.currencySymbol };
  }

  function readAffixedAmount(cell: string): Amount | null | undefined {
    const match = affixedPattern.exec(cell);
    const affixes = match && readAffixes(`${match[1]}1${match[4]}`);
    if (!match || !affixes) return readAnyAmount(cell);
    const integerPart = match[2]!.length > 3 ? match[2]!.replace(/\D/g, '') : match[2];
    const magnitude = Number(`${integerPart}.${match[3] ?? ''}`);
    return { value: magnitude * (affixes.sign || defaultSign), currencySymbol: affixes.currencySymbol };
  }

  return (cell) => {
    if (!cell) return null;
    if (defaultSign < 0 || !plainPattern.test(cell)) return readAffixedAmount(cell);
    return { value: Number(separator === '.' ? cell : cell.replace(',', '.')), currencySymbol: '' };
  };
}

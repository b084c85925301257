import {
  type AmountTextParts,
  guessDecimalSeparator,
  normalizeDigits,
  splitAmountText,
} from '@tallyroll/common/amountText';

import { cleanCell } from '../parsing/cellText';
import { parseNumberDate, parseWrittenDate } from '../parsing/dateText';

const MAX_AMOUNT_TEXT_LENGTH = 40;
/** Longer runs of digits are account or reference numbers. */
const MAX_INTEGER_DIGIT_COUNT = 12;
/** Makes 29 February a valid date. */
const LEAP_YEAR = 2024;
const SCIENTIFIC_NOTATION_PATTERN = /^-?\d(?:[.,]\d+)?e[+-]\d\d?$/i;
const DATE_SHAPE_PATTERN = /\d\D+\d/;

export interface AmountCell extends AmountTextParts {
  /** The signed value, read with the separators that the cell alone suggests. */
  value: number;
}

export function isWrittenDate(text: string): boolean {
  if (text.length < 6 || !DATE_SHAPE_PATTERN.test(text)) return false;
  return (
    parseWrittenDate(text, 'DMY') !== null ||
    parseWrittenDate(text, 'MDY') !== null ||
    parseWrittenDate(text, 'YMD') !== null
  );
}

export function isNumberDate(text: string): boolean {
  return parseNumberDate(text, 'DMY') !== null || parseNumberDate(text, 'MDY') !== null;
}

/** True for "14/03", "14.03." or "Mar 14". */
export function isDateWithoutYear(text: string): boolean {
  const separator = /[./-]/.exec(text)?.[0] ?? ' ';
  return isWrittenDate(`${text.replace(/\.$/, '')}${separator}${LEAP_YEAR}`);
}

export function readAmountCell(cell: string): AmountCell | null {
  // Four decimals cannot be mistaken for a thousands group.
  const text = SCIENTIFIC_NOTATION_PATTERN.test(cell) ? Number(cell.replace(',', '.')).toFixed(4) : cell;
  const parts = text.length > MAX_AMOUNT_TEXT_LENGTH ? null : splitAmountText(text);
  const magnitude = parts && normalizeDigits(parts.digits, guessDecimalSeparator(parts.digits));
  if (!parts || magnitude === null || Number(magnitude) >= 10 ** MAX_INTEGER_DIGIT_COUNT) return null;
  return { ...parts, value: Number(magnitude) * (parts.sign || 1) };
}

/** Returns the index of the first cell that is a date, or -1. */
export function findDateIndex(cells: readonly string[]): number {
  return cells.map(cleanCell).findIndex((text) => isNumberDate(text) || isWrittenDate(text));
}

/** True if one cell is a date and another is an amount. */
export function isTransactionLike(cells: readonly string[]): boolean {
  const dateIndex = cells.length < 2 ? -1 : findDateIndex(cells);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && readAmountCell(cleanCell(cell)) !== null)
  );
}

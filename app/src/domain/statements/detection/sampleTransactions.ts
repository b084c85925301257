import { isBalanceDescription } from '../parsing/isBalanceDescription';
import { sampleRows } from '../sampleRows';
import { StatementError } from '../StatementError';
import { findDateIndex, isDateWithoutYear, isTransactionLike, readAmountCell } from './cellShapes';
import { getHeaderSignature, type Header, isHeaderRow } from './findHeader';

function isTransactionWithoutYear(cells: readonly string[]): boolean {
  const [firstText = '', ...otherTexts] = cells.map((cell) => cell.trim()).filter(Boolean);
  return isDateWithoutYear(firstText) && otherTexts.some(readAmountCell);
}

function hasTwoNumbers(cells: readonly string[]): boolean {
  return cells.filter((cell) => /\d/.test(cell)).length >= 2;
}

/**
 * Samples the rows under `header`, up to a different header, without title, balance and footer rows.
 * Throws StatementError if no mapping could read them.
 */
export function sampleTransactions(rows: readonly string[][], header: Header | null): string[][] {
  const sample = sampleRows(rows, header ? header.rowIndex + header.rowCount : 0);
  const signature = header && getHeaderSignature(header.names);
  const transactions: string[][] = [];
  let yearlessRowCount = 0;
  for (const cells of sample) {
    if (isTransactionLike(cells)) {
      if (!cells.some(isBalanceDescription)) transactions.push(cells);
    } else if (isTransactionWithoutYear(cells)) yearlessRowCount++;
    else if (header && isHeaderRow(cells) && getHeaderSignature(cells) !== signature) break;
  }
  if (!header?.isRecognized && yearlessRowCount > transactions.length) {
    throw new StatementError('datesWithoutYear', 'The dates of the file have no year');
  }
  if (!sample.some(hasTwoNumbers)) {
    throw new StatementError('noTransactions', 'No row of the file has both a date and an amount');
  }

  const [firstRow, secondRow] = transactions;
  if (!firstRow) return sample;
  // Without a header, a first row with its date in another column states the account and its balance.
  const hasAccountRow = !header && secondRow && findDateIndex(firstRow) !== findDateIndex(secondRow);
  return hasAccountRow ? transactions.slice(1) : transactions;
}

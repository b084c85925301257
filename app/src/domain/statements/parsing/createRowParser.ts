import { isCashWithdrawalMcc } from '@tallyroll/common/categorization/mcc';

import { isTransactionLike } from '../detection/cellShapes';
import { findMostCommon } from '../detection/statistics';
import { toKeywordText } from '../keywords';
import { memoize } from '../memoize';
import {
  DESCRIPTION_SEPARATOR,
  type ParsedRow,
  type SkippedRow,
  type SkipReason,
  type StatementLayout,
  type UnparseableRow,
} from '../types';
import { isExcludedFromCash, isCashWithdrawalType } from './cashWithdrawals';
import { cleanCell, collapseWhitespace } from './cellText';
import { createDateReader } from './createDateReader';
import { type CellError, createMoneyReader } from './createMoneyReader';
import { isBalanceDescription } from './isBalanceDescription';
import { classifyStatus, hasSummaryKeyword } from './rowKeywords';

/** The digits that an unquoted "12,50" or "1,234.50" leaves in the next cell of a comma-separated row. */
const AMOUNT_REMAINDER_PATTERN = /^\d{1,3}(?:\.\d+)?$/;

export type RowResult = ParsedRow | UnparseableRow | SkippedRow;

export function appendDescription(description: string, cell: string | undefined): string {
  if (!cell) return description;
  const text = collapseWhitespace(cleanCell(cell));
  if (description === '') return text;
  return description.includes(text) ? description : description + DESCRIPTION_SEPARATOR + text;
}

/** False for an empty cell and for a damaged amount such as "12.50x". */
function isPlainText(text: string): boolean {
  return /[^\d\s.,+-]/.test(text) && !/\d[.,]\d/.test(text);
}

function readMerchantCode(cell: string): string | null {
  // A spreadsheet drops leading zeros, and some exports write "5411.0".
  const digits = /^(\d{3,4})(?:[.,]0+)?$/.exec(cleanCell(cell))?.[1];
  return digits === undefined ? null : digits.padStart(4, '0');
}

/** Returns a function that reads one row under `layout`. `sample` shows each column's conventions. */
export function createRowParser(
  { mapping, columnNames }: StatementLayout,
  sample: readonly string[][],
  accountCurrency: string,
): (cells: string[], lineNumber: number) => RowResult {
  const { descriptionColumns, partyColumns, columns } = mapping;
  const {
    date: dateIndex = -1,
    fallbackDate = -1,
    status = -1,
    // Labels such as "ATM withdrawal" give both the direction and the type.
    type = columns.direction ?? -1,
    category = -1,
    mcc = -1,
  } = columns;
  const amountIndexes = [columns.amount, columns.debit, columns.credit].filter(
    (index) => index !== undefined,
  );
  const readDate = createDateReader(mapping.dateOrder);
  const readMoney = createMoneyReader(mapping, sample, accountCurrency);
  const readStatus = memoize((cell) => classifyStatus(toKeywordText(cell)) ?? 'posted');
  const readMcc = memoize(readMerchantCode);
  const isCashType = memoize(isCashWithdrawalType);
  const hasCashMarks = mcc >= 0 || type >= 0 || category >= 0;
  const headerCellCount = columnNames.length || Infinity;
  const usualCellCount = findMostCommon(sample.map((cells) => cells.length)) ?? Infinity;

  function readDescription(cells: readonly string[], amount: number): string {
    let description = '';
    if (partyColumns) {
      const payer = amount > 0 ? cleanCell(cells[partyColumns.payer]) : '';
      description = appendDescription('', payer || cells[partyColumns.payee]);
    }
    // An iterator costs more than the loop's body on an engine without a JIT.
    for (let index = 0; index < descriptionColumns.length; index++) {
      description = appendDescription(description, cells[descriptionColumns[index]!]);
    }
    return description || appendDescription('', cells[category]);
  }

  function isMarkedAsCash(cells: readonly string[], merchantCode: string | null): boolean {
    return (
      (merchantCode !== null && isCashWithdrawalMcc(merchantCode)) ||
      (type >= 0 && isCashType(cells[type] ?? '')) ||
      (category >= 0 && isCashType(cells[category] ?? ''))
    );
  }

  /** Finds an amount that an unquoted comma has split in two, which makes the row longer than its header. */
  function findSplitAmount(cells: readonly string[]): CellError | null {
    if (cells.slice(headerCellCount).join('').trim() === '') return null;
    const index = amountIndexes.find(
      (amountIndex) => cells[amountIndex] && AMOUNT_REMAINDER_PATTERN.test(cells[amountIndex + 1] ?? ''),
    );
    return index === undefined
      ? null
      : { reason: 'invalidAmount', offendingCell: `${cells[index]},${cells[index + 1]}` };
  }

  /** A row without a date or an amount is a transaction only if it has the other, or digits in their cells. */
  function findSkipReason(
    cells: readonly string[],
    hasDate: boolean,
    amountError: CellError | null,
  ): SkipReason | null {
    const hasAmount = amountError === null;
    const hasSummary = cells.some((cell) => hasSummaryKeyword(toKeywordText(cell)));
    if (hasDate)
      return (amountError?.reason === 'missingAmount' && hasSummary) || cells.some(isBalanceDescription)
        ? 'balance'
        : null;
    const hasDateDigits = /^\W*\d/.test(cells[dateIndex] ?? '');
    if ((hasSummary && !hasDateDigits) || cells.some(isBalanceDescription)) return 'balance';
    if (hasAmount || (hasDateDigits && /\d/.test(amountError.offendingCell))) return null;
    // A transaction whose cells are shifted by a missing or extra delimiter must not pass for a title.
    return isTransactionLike(cells) ? null : 'title';
  }

  function rejectRow(
    cells: string[],
    lineNumber: number,
    hasDate: boolean,
    amountError: CellError | null,
  ): RowResult {
    const reason = findSkipReason(cells, hasDate, amountError);
    if (reason) return { lineNumber, cells, reason };
    const dateText = cleanCell(cells[dateIndex]);
    const dateError: CellError = {
      reason: dateText ? 'invalidDate' : 'missingDate',
      offendingCell: dateText,
    };
    return { lineNumber, cells, ...(hasDate && amountError ? amountError : dateError) };
  }

  /** Rejoins a description that an unquoted delimiter has split, which moves its text into the amount's cell. */
  function joinSplitDescription(cells: readonly string[], error: CellError): string[] | null {
    const startIndex = descriptionColumns.find((index) => index < Math.min(...amountIndexes));
    const surplusCount = cells.length - usualCellCount;
    if (startIndex === undefined || surplusCount <= 0 || !isPlainText(error.offendingCell)) return null;
    const endIndex = startIndex + surplusCount + 1;
    return [
      ...cells.slice(0, startIndex),
      cells.slice(startIndex, endIndex).join(','),
      ...cells.slice(endIndex),
    ];
  }

  return function parseRow(cells, lineNumber): RowResult {
    let rowStatus = status < 0 ? 'posted' : readStatus(cells[status] ?? '');
    if (rowStatus === 'declined' || rowStatus === 'reverted') {
      return { lineNumber, cells, reason: rowStatus };
    }

    const dateCell = cells[dateIndex] ?? '';
    let date = readDate(dateCell);
    if (date === null && readStatus(dateCell) === 'pending') {
      // "Pending - 03/17/2025"
      rowStatus = 'pending';
      date = readDate(dateCell.replace(/^\D+/, ''));
    }
    if (date === null && !/\d/.test(dateCell)) date = readDate(cells[fallbackDate] ?? '');
    const money = (cells.length > headerCellCount && findSplitAmount(cells)) || readMoney(cells);
    if ('reason' in money) {
      const joinedCells = joinSplitDescription(cells, money);
      const result = joinedCells && parseRow(joinedCells, lineNumber);
      return result && !('reason' in result) ? result : rejectRow(cells, lineNumber, date !== null, money);
    }
    if (date === null) return rejectRow(cells, lineNumber, false, null);

    const description = readDescription(cells, money.amount);
    const isBalance =
      description === '' ? cells.some(isBalanceDescription) : isBalanceDescription(description);
    if (isBalance) return { lineNumber, cells, reason: 'balance' };
    const merchantCode = mcc < 0 ? null : readMcc(cells[mcc] ?? '');
    return {
      lineNumber,
      date,
      amount: money.amount,
      currency: money.currency,
      originalAmount: money.originalAmount,
      originalCurrency: money.originalCurrency,
      description,
      mcc: merchantCode,
      isPending: rowStatus === 'pending',
      isCashWithdrawal:
        hasCashMarks &&
        money.amount < 0 &&
        isMarkedAsCash(cells, merchantCode) &&
        !isExcludedFromCash(description, money.amount),
    };
  };
}

import { getCurrencyExponent } from '@tallyroll/common/currencies';
import { toMinorUnits } from '@tallyroll/common/money';

import { resolveCurrency } from '../detection/detectCurrency';
import { memoize } from '../memoize';
import type { ParsedRow, StatementMapping, UnparseableRow } from '../types';
import { cleanCell } from './cellText';
import { type Amount, createAmountReader, findUsualSign, readDirection } from './createAmountReader';

/** Far above the error of a float product, far below a real fraction of a minor unit. */
const ROUNDING_TOLERANCE = 0.01;

export type Money = Pick<ParsedRow, 'amount' | 'currency' | 'originalAmount' | 'originalCurrency'>;
export type CellError = Pick<UnparseableRow, 'reason' | 'offendingCell'>;

const MISSING_AMOUNT: CellError = { reason: 'missingAmount', offendingCell: '' };

function toAmountError(cell: string | undefined): CellError {
  return { reason: 'invalidAmount', offendingCell: cell?.trim() ?? '' };
}

/** Returns a function that reads a row's amounts and currencies. `sample` shows each column's conventions. */
export function createMoneyReader(
  mapping: StatementMapping,
  sample: readonly string[][],
  accountCurrency: string,
): (cells: readonly string[]) => Money | CellError {
  const { amount = -1, debit = -1, credit = -1, direction = -1, fee = -1 } = mapping.columns;
  const { currency: currencyIndex = -1, originalAmount = -1, originalCurrency = -1 } = mapping.columns;
  const defaultCurrency = mapping.currency ?? accountCurrency;
  const fileSign = mapping.isSpendingPositive ? -1 : 1;

  const getSampleCells = (index: number) => (index < 0 ? [] : sample.map((cells) => cells[index] ?? ''));
  const createReader = (index: number) => createAmountReader(getSampleCells(index), mapping.decimalSeparator);
  const readAmount = createReader(amount);
  const readDebit = createReader(debit);
  const readCredit = createReader(credit);
  const readFee = createReader(fee);
  const readOriginalAmount = createReader(originalAmount);
  const usualDebitSign = findUsualSign(getSampleCells(debit));
  const usualCreditSign = findUsualSign(getSampleCells(credit));
  const readMark = memoize(readDirection);
  // Where only one direction is marked, an empty mark means the other.
  const sampleMarks = getSampleCells(direction).map(readMark);
  const unmarkedSign = sampleMarks.includes(-1) ? (sampleMarks.includes(1) ? 0 : 1) : -1;
  const readCurrency = memoize((cell) => resolveCurrency(cleanCell(cell), defaultCurrency));
  const getScale = memoize((currency) => 10 ** getCurrencyExponent(currency));
  const defaultScale = getScale(defaultCurrency);

  function convertToMinorUnits(value: number, currency: string): number {
    const scaledValue = value * (currency === defaultCurrency ? defaultScale : getScale(currency));
    const minorUnits = Math.round(scaledValue);
    const isExact = Math.abs(scaledValue - minorUnits) < ROUNDING_TOLERANCE;
    // Adding 0 turns -0 into 0.
    return isExact ? minorUnits + 0 : toMinorUnits(String(value), currency);
  }

  function readSingleColumn(cells: readonly string[]): Amount | CellError {
    const cellAmount = readAmount(cells[amount]);
    if (!cellAmount) return cellAmount === null ? MISSING_AMOUNT : toAmountError(cells[amount]);
    if (direction < 0 || cellAmount.value <= 0) return cellAmount;
    const mark = cells[direction] ?? '';
    const sign = mark.trim() === '' ? unmarkedSign : readMark(mark);
    return sign === 0
      ? toAmountError(mark || cells[amount])
      : { ...cellAmount, value: cellAmount.value * sign };
  }

  /** An amount whose sign is unusual for its column is a reversal. */
  function readColumnPair(cells: readonly string[]): Amount | CellError {
    const debitAmount = debit < 0 ? null : readDebit(cells[debit]);
    const creditAmount = credit < 0 ? null : readCredit(cells[credit]);
    if (debitAmount === undefined) return toAmountError(cells[debit]);
    if (creditAmount === undefined) return toAmountError(cells[credit]);
    if (debitAmount === null && creditAmount === null) return MISSING_AMOUNT;
    const debitValue = debitAmount?.value ?? 0;
    const creditValue = creditAmount?.value ?? 0;
    return {
      value:
        creditValue * (usualCreditSign || Math.sign(creditValue)) -
        debitValue * (usualDebitSign || Math.sign(debitValue)),
      currencySymbol: debitAmount?.currencySymbol || creditAmount?.currencySymbol || '',
    };
  }

  function addOriginalAmount(money: Money, cells: readonly string[]): void {
    const currencyCell = originalCurrency < 0 ? undefined : cells[originalCurrency];
    const namedCurrency = currencyCell ? readCurrency(currencyCell) : null;
    if (namedCurrency === money.currency) return;
    const original = readOriginalAmount(cells[originalAmount]);
    if (!original?.value) return;
    const currency = namedCurrency ?? readCurrency(original.currencySymbol);
    if (currency === null || currency === money.currency) return;
    money.originalAmount = convertToMinorUnits(
      Math.abs(original.value) * (money.amount < 0 ? -1 : 1),
      currency,
    );
    money.originalCurrency = currency;
  }

  const readMainAmount = amount < 0 ? readColumnPair : readSingleColumn;
  return (cells) => {
    const mainAmount = readMainAmount(cells);
    if ('reason' in mainAmount) return mainAmount;
    const currencyText = (currencyIndex >= 0 && cells[currencyIndex]) || mainAmount.currencySymbol;
    const currency = (currencyText && readCurrency(currencyText)) || defaultCurrency;
    const money: Money = {
      amount: convertToMinorUnits(mainAmount.value * fileSign, currency),
      currency,
      originalAmount: null,
      originalCurrency: null,
    };
    if (fee >= 0) {
      const feeAmount = readFee(cells[fee]);
      if (feeAmount === undefined) return toAmountError(cells[fee]);
      if (feeAmount?.value) money.amount -= convertToMinorUnits(Math.abs(feeAmount.value), currency);
    }
    if (originalAmount >= 0) addOriginalAmount(money, cells);
    return money;
  };
}

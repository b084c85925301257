import type { Transaction } from './transaction';
import { type DateRange, getMonth, type Month } from '../calendar/calendarDates';

/**
 * All transactions by month, each month newest first. A change replaces only the arrays of the months that
 * it touches, so storage and caches compare months by reference. No month is empty.
 */
export type Ledger = Readonly<Record<Month, readonly Transaction[]>>;

export interface LedgerChange {
  added?: readonly Transaction[];
  /** New versions of saved transactions, matched by id. */
  updated?: readonly Transaction[];
  removedIds?: readonly string[];
}

function compareNewestFirst(left: Transaction, right: Transaction): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? 1 : -1;
  return 0;
}

/** Returns the months that hold transactions, newest first. */
export function listMonths(ledger: Ledger): Month[] {
  return Object.keys(ledger).sort().reverse();
}

/** Returns the transactions in `range`, newest first. A missing end of the range is unbounded. */
export function listTransactions(ledger: Ledger, range: Partial<DateRange> = {}): Transaction[] {
  const { startDate = '0000-01-01', endDate = '9999-12-31' } = range;
  return listMonths(ledger)
    .filter((month) => month >= getMonth(startDate) && month <= getMonth(endDate))
    .flatMap((month) => ledger[month]!.filter(({ date }) => date >= startDate && date <= endDate));
}

export function findTransaction(ledger: Ledger, transactionId: string): Transaction | undefined {
  for (const month of listMonths(ledger)) {
    const transaction = ledger[month]!.find(({ id }) => id === transactionId);
    if (transaction) return transaction;
  }
  return undefined;
}

function removeTransactions(ledger: Ledger, transactionIds: readonly string[]): Ledger {
  const nextLedger = { ...ledger };
  const remainingIds = new Set(transactionIds);
  for (const month of listMonths(ledger)) {
    if (remainingIds.size === 0) break;
    const transactions = ledger[month]!;
    const keptTransactions = transactions.filter(({ id }) => !remainingIds.delete(id));
    if (keptTransactions.length === 0) delete nextLedger[month];
    else if (keptTransactions.length < transactions.length) nextLedger[month] = keptTransactions;
  }
  return nextLedger;
}

function insertTransactions(ledger: Ledger, transactions: readonly Transaction[]): Ledger {
  const changedMonths: Record<Month, Transaction[]> = {};
  for (const transaction of transactions) {
    const month = getMonth(transaction.date);
    (changedMonths[month] ??= [...(ledger[month] ?? [])]).push(transaction);
  }
  for (const monthTransactions of Object.values(changedMonths)) monthTransactions.sort(compareNewestFirst);
  return { ...ledger, ...changedMonths };
}

export function applyLedgerChange(ledger: Ledger, change: LedgerChange): Ledger {
  const { added = [], updated = [], removedIds = [] } = change;
  const outdatedIds = [...removedIds, ...updated.map(({ id }) => id)];
  return insertTransactions(removeTransactions(ledger, outdatedIds), [...updated, ...added]);
}

/** Caches `compute` for each month's array, so a change to the ledger recomputes only the changed months. */
export function memoizeByMonth<Result>(
  compute: (transactions: readonly Transaction[]) => Result,
): (transactions: readonly Transaction[]) => Result {
  const resultByMonth = new WeakMap<readonly Transaction[], Result>();
  return (transactions) => {
    if (!resultByMonth.has(transactions)) resultByMonth.set(transactions, compute(transactions));
    return resultByMonth.get(transactions) as Result;
  };
}

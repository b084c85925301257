import { addMonths, parseISO } from 'date-fns';

import {
  type CalendarDate,
  getMonth,
  getMonthRange,
  type Month,
  shiftMonth,
  toCalendarDate,
} from '../calendar/calendarDates';
import { type Ledger, memoizeByMonth } from '../ledger/ledger';
import {
  getReceiptSaving,
  getSpendingAmount,
  isSpending,
  type SpendingTotal,
  splitByCategory,
  sumSpending,
} from '../ledger/spending';
import type { Transaction } from '../ledger/transaction';

/** Amounts are minor units of the base currency. */
export interface MonthSummary extends SpendingTotal {
  /** The transactions that count as spending, including those whose rate is pending. */
  transactionCount: number;
  /** Receipts are split by item. A child category is not added to its parent. */
  amountByCategoryId: ReadonlyMap<string, number>;
  /** What discounts on receipts saved. */
  saving: number;
}

const NO_TRANSACTIONS: readonly Transaction[] = [];

/** Returns the same array for every month without transactions, so that caches can compare it by reference. */
export function getMonthTransactions(ledger: Ledger, month: Month): readonly Transaction[] {
  return ledger[month] ?? NO_TRANSACTIONS;
}

/** Returns the discounts of the receipt of `transaction`, converted at the ratio of its own total. */
export function getSavingAmount(transaction: Transaction): number {
  const { receipt } = transaction;
  const spendingAmount = getSpendingAmount(transaction);
  if (!receipt || receipt.total <= 0 || spendingAmount <= 0) return 0;
  const isInBaseCurrency =
    receipt.currency === transaction.currency && transaction.amount === transaction.baseAmount;
  const rate = isInBaseCurrency ? 1 : spendingAmount / receipt.total;
  return Math.max(Math.round(getReceiptSaving(receipt) * rate), 0);
}

function summarizeSpending(transactions: readonly Transaction[]): MonthSummary {
  const spending = transactions.filter(isSpending);
  const amountByCategoryId = new Map<string, number>();
  let saving = 0;
  for (const transaction of spending) {
    saving += getSavingAmount(transaction);
    for (const { categoryId, amount } of splitByCategory(transaction)) {
      amountByCategoryId.set(categoryId, (amountByCategoryId.get(categoryId) ?? 0) + amount);
    }
  }
  return { ...sumSpending(spending), transactionCount: spending.length, amountByCategoryId, saving };
}

const summarizeMonth = memoizeByMonth(summarizeSpending);
const sumMonth = memoizeByMonth(sumSpending);
const getSummaryByLastDate = memoizeByMonth(() => new Map<CalendarDate, MonthSummary>());

/** The result keeps its identity until a transaction of `month` changes. */
export function getMonthTotal(ledger: Ledger, month: Month): SpendingTotal {
  return sumMonth(getMonthTransactions(ledger, month));
}

/** The result keeps its identity until a transaction of `month` changes. */
export function getMonthSummary(ledger: Ledger, month: Month): MonthSummary {
  return summarizeMonth(getMonthTransactions(ledger, month));
}

/** Returns the last day of the month before `month`, or its day that matches `today` while `month` is unfinished. */
export function getComparisonEndDate(month: Month, today: CalendarDate): CalendarDate {
  if (month === getMonth(today)) return toCalendarDate(addMonths(parseISO(today), -1));
  return getMonthRange(shiftMonth(month, -1)).endDate;
}

/** Summarises the month before `month`, up to getComparisonEndDate. The result is cached. */
export function getComparisonSummary(ledger: Ledger, month: Month, today: CalendarDate): MonthSummary {
  const lastDate = getComparisonEndDate(month, today);
  const transactions = getMonthTransactions(ledger, getMonth(lastDate));
  const summaryByLastDate = getSummaryByLastDate(transactions);
  if (!summaryByLastDate.has(lastDate)) {
    summaryByLastDate.set(lastDate, summarizeSpending(transactions.filter(({ date }) => date <= lastDate)));
  }
  return summaryByLastDate.get(lastDate)!;
}

/** Returns the change as a ratio of `previousAmount`, or undefined when there is no spending to compare with. */
export function getChangeRatio(amount: number, previousAmount: number): number | undefined {
  return previousAmount > 0 ? (amount - previousAmount) / previousAmount : undefined;
}

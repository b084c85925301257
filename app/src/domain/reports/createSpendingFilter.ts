import { getMonthRange, type Month } from '../calendar/calendarDates';
import type { TransactionFilter } from '../ledger/transactionFilter';

/** Returns the filter for the transactions behind a figure of `month`. */
export function createSpendingFilter(month: Month, criteria: TransactionFilter = {}): TransactionFilter {
  return { ...getMonthRange(month), isSpendingOnly: true, ...criteria };
}

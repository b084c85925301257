import { getMonthTotal } from './monthSummary';
import { type Month, shiftMonth } from '../calendar/calendarDates';
import type { Ledger } from '../ledger/ledger';
import type { SpendingTotal } from '../ledger/spending';

const MONTH_COUNT = 12;
const AVERAGE_MONTH_COUNT = 3;

export interface MonthEntry extends SpendingTotal {
  month: Month;
}

/** Returns the last of the 12 months that are shown with `month`: `currentMonth`, or whole years before it. */
export function getLastReportMonth(month: Month, currentMonth: Month): Month {
  let lastMonth = currentMonth;
  while (shiftMonth(lastMonth, -MONTH_COUNT) >= month) lastMonth = shiftMonth(lastMonth, -MONTH_COUNT);
  return month > currentMonth ? month : lastMonth;
}

/** Returns the totals of the 12 months up to `lastMonth`, oldest first. */
export function createMonthReport(ledger: Ledger, lastMonth: Month): MonthEntry[] {
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(lastMonth, index + 1 - MONTH_COUNT);
    return { month, ...getMonthTotal(ledger, month) };
  });
}

/** Returns the average of those of the three months before `month` that have spending and no pending rate. */
export function getAverageSpending(ledger: Ledger, month: Month): number | undefined {
  const entries = createMonthReport(ledger, shiftMonth(month, -1))
    .slice(-AVERAGE_MONTH_COUNT)
    .filter(({ amount, pendingCount }) => amount > 0 && pendingCount === 0);
  if (entries.length === 0) return undefined;
  return Math.round(entries.reduce((sum, { amount }) => sum + amount, 0) / entries.length);
}

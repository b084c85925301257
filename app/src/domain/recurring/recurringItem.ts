import { sumAmounts } from '@tallyroll/common/money';
import { addMonths, getDaysInMonth, isLastDayOfMonth, parseISO, setDate } from 'date-fns';
import { z } from 'zod';

import type { MerchantSeries } from './createSeriesDetector';
import { isSimilarAmount, type Series } from './findSeries';
import { PERIOD_LENGTHS, RECURRING_PERIODS, type RecurringPeriod } from './recurringPeriods';
import { type CalendarDate, shiftDate, toCalendarDate } from '../calendar/calendarDates';
import type { SpendingTotal } from '../ledger/spending';

const MISSED_PERIOD_LIMIT = 2;
const MONTHS_PER_YEAR = 12;
/** A price rise is shown for this many charges at the new price. */
const PRICE_RISE_CHARGE_COUNT = 2;

export interface RecurringItem {
  id: string;
  groupKey: string;
  merchant: string;
  categoryId: string;
  period: RecurringPeriod;
  /** The latest charge, in positive minor units of `currency`. */
  amount: number;
  currency: string;
  /** `amount` in the base currency, or null while its rate is pending. */
  baseAmount: number | null;
  /** The fixed price before a recent rise. */
  previousAmount?: number;
  lastSeen: CalendarDate;
  /** The first expected charge from today on. */
  nextDate: CalendarDate;
  /** The expected charge after `nextDate`. */
  followingDate: CalendarDate;
  transactionIds: string[];
}

/** Identifies a dismissed item by what stays the same when new charges arrive. */
export const dismissalSchema = z.object({
  groupKey: z.string(),
  period: z.enum(RECURRING_PERIODS),
  amount: z.int(),
});
export type Dismissal = z.infer<typeof dismissalSchema>;

/** Returns the date `periodCount` periods after the latest charge. */
function getExpectedDate({ period, charges }: Series, periodCount: number): CalendarDate {
  const lastSeen = charges[0]!.date;
  if (period === 'weekly') return shiftDate(lastSeen, PERIOD_LENGTHS.weekly.dayCount * periodCount);

  // A short month moves a charge to its last day, so the billing day then comes from the charges before it.
  const lastDay = parseISO(lastSeen);
  const billingCharges = charges.slice(0, isLastDayOfMonth(lastDay) ? 3 : 1);
  const billingDay = Math.max(...billingCharges.map(({ date }) => parseISO(date).getDate()));
  const month = addMonths(lastDay, period === 'yearly' ? periodCount * MONTHS_PER_YEAR : periodCount);
  return toCalendarDate(setDate(month, Math.min(billingDay, getDaysInMonth(month))));
}

function hasLapsed(series: Series, today: CalendarDate): boolean {
  const { toleranceDays } = PERIOD_LENGTHS[series.period];
  return today > shiftDate(getExpectedDate(series, MISSED_PERIOD_LIMIT), toleranceDays);
}

function isDismissed({ groupKey, period, charges }: MerchantSeries, dismissal: Dismissal): boolean {
  return (
    dismissal.groupKey === groupKey &&
    dismissal.period === period &&
    charges.some(({ amount }) => isSimilarAmount(-amount, dismissal.amount))
  );
}

/** A bill that varies has no price, so a rise needs two equal charges before it. */
function findPriceBeforeRise({ charges }: Series): number | undefined {
  const prices = charges.slice(0, PRICE_RISE_CHARGE_COUNT + 2).map(({ amount }) => -amount);
  const changeIndex = prices.findIndex((price) => price !== prices[0]);
  const previousPrice = prices[changeIndex];
  const isRise = previousPrice !== undefined && previousPrice < prices[0]!;
  return isRise && previousPrice === prices[changeIndex + 1] ? previousPrice : undefined;
}

function createRecurringItem(series: MerchantSeries, today: CalendarDate): RecurringItem {
  const { id, merchant, categoryId, amount, currency, baseAmount, date } = series.charges[0]!;
  let periodCount = 1;
  while (getExpectedDate(series, periodCount) < today) periodCount += 1;
  return {
    id,
    groupKey: series.groupKey,
    merchant,
    categoryId,
    period: series.period,
    amount: -amount,
    currency,
    baseAmount: baseAmount === null ? null : -baseAmount,
    previousAmount: findPriceBeforeRise(series),
    lastSeen: date,
    nextDate: getExpectedDate(series, periodCount),
    followingDate: getExpectedDate(series, periodCount + 1),
    transactionIds: series.charges.map((charge) => charge.id),
  };
}

/** Returns the items that have neither lapsed nor been dismissed, the nearest first. */
export function listRecurringItems(
  allSeries: readonly MerchantSeries[],
  dismissals: readonly Dismissal[],
  today: CalendarDate,
): RecurringItem[] {
  return allSeries
    .filter((series) => !hasLapsed(series, today))
    .filter((series) => !dismissals.some((dismissal) => isDismissed(series, dismissal)))
    .map((series) => createRecurringItem(series, today))
    .sort((left, right) => (left.nextDate + left.groupKey < right.nextDate + right.groupKey ? -1 : 1));
}

/** Returns the average cost of `items` per month, in the base currency. */
export function sumMonthlyCost(items: readonly RecurringItem[]): SpendingTotal {
  const yearlyAmounts = items.map(
    ({ baseAmount, period }) => (baseAmount ?? 0) * PERIOD_LENGTHS[period].chargesPerYear,
  );
  return {
    amount: Math.round(sumAmounts(yearlyAmounts) / MONTHS_PER_YEAR),
    pendingCount: items.filter(({ baseAmount }) => baseAmount === null).length,
  };
}

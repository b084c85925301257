export const RECURRING_PERIODS = ['weekly', 'monthly', 'yearly'] as const;
export type RecurringPeriod = (typeof RECURRING_PERIODS)[number];

export const PERIOD_LENGTHS: Record<
  RecurringPeriod,
  { dayCount: number; toleranceDays: number; chargesPerYear: number }
> = {
  weekly: { dayCount: 7, toleranceDays: 2, chargesPerYear: 52 },
  monthly: { dayCount: 30, toleranceDays: 4, chargesPerYear: 12 },
  yearly: { dayCount: 365, toleranceDays: 10, chargesPerYear: 1 },
};

/** True when `gapDays` is `periodCount` periods long, within their tolerance. */
export function isPeriodGap(gapDays: number, period: RecurringPeriod, periodCount = 1): boolean {
  const { dayCount, toleranceDays } = PERIOD_LENGTHS[period];
  return Math.abs(gapDays - dayCount * periodCount) <= toleranceDays;
}

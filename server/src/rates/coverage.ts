import { getEarlierDate, getLaterDate } from './calendarDates';
import type { DailyRates, RateCoverage } from './RateReader';

export function computeCoverage(days: readonly DailyRates[]): RateCoverage[] {
  const coverageByKey = new Map<string, RateCoverage>();
  for (const { source, date, rates } of days) {
    for (const currency of Object.keys(rates)) {
      const key = source + currency;
      const coverage = coverageByKey.get(key) ?? { source, currency, firstDate: date, lastDate: date };
      coverage.firstDate = getEarlierDate(coverage.firstDate, date);
      coverage.lastDate = getLaterDate(coverage.lastDate, date);
      coverageByKey.set(key, coverage);
    }
  }
  return [...coverageByKey.values()];
}

export function getNewestDate(coverage: readonly RateCoverage[]): string | null {
  return coverage.length === 0 ? null : coverage.map(({ lastDate }) => lastDate).reduce(getLaterDate);
}

import { RATE_FALLBACK_DAYS, type RatesReply, type RatesRequest } from '@tallyroll/common/api/rates';
import Big from 'big.js';

import { addCalendarDays, getLaterDate } from './calendarDates';
import { type ConversionPath, findConversionPaths } from './conversionPaths';
import type { DailyRates, RateReader, RateSource } from './RateReader';

/** Rounding then moves a converted amount of 10 million by at most half a cent. */
const SIGNIFICANT_DIGITS = 10;

type RatesBySource = Partial<Record<RateSource, DailyRates['rates']>>;

export async function getRates(
  rateReader: RateReader,
  { base, date, endDate = date }: RatesRequest,
): Promise<RatesReply> {
  const coverage = await rateReader.getCoverage();
  const pathsByCurrency = findConversionPaths(coverage, base);
  const days = coverage.some(({ firstDate }) => firstDate <= endDate)
    ? await rateReader.getDailyRates(addCalendarDays(date, -RATE_FALLBACK_DAYS), endDate)
    : [];

  const rates: RatesReply['rates'] = {};
  for (const [day, ratesBySource] of groupByDate(days)) {
    for (const [currency, paths] of pathsByCurrency) {
      // The path depends on coverage alone, so a pair does not switch source on one bank's holiday.
      const path = paths.find(({ firstDate, lastDate }) => firstDate <= day && day <= (lastDate ?? day));
      const rate = path && computeRate(path, ratesBySource);
      if (rate) (rates[day] ??= {})[currency] = new Big(rate.toPrecision(SIGNIFICANT_DIGITS)).toFixed();
    }
  }

  const loadedThrough = Object.fromEntries(
    [...pathsByCurrency].map(([currency, paths]) => [currency, getLoadedThrough(paths, endDate)]),
  );
  return { base, rates, loadedThrough, hasRates: coverage.length > 0 };
}

function groupByDate(days: readonly DailyRates[]): Map<string, RatesBySource> {
  const ratesByDate = new Map<string, RatesBySource>();
  for (const { date, source, rates } of days) {
    ratesByDate.set(date, { ...ratesByDate.get(date), [source]: rates });
  }
  return ratesByDate;
}

/** Returns null unless every source of the path published its currencies on that day. */
function computeRate({ steps }: ConversionPath, ratesBySource: RatesBySource): number | null {
  let rate = 1;
  for (const { source, from, to } of steps) {
    const fromRate = ratesBySource[source]?.[from];
    const toRate = ratesBySource[source]?.[to];
    if (!fromRate || !toRate) return null;
    rate *= source === 'ecb' ? toRate / fromRate : fromRate / toRate;
  }
  return rate;
}

/** No import will add a discontinued currency, so it counts as loaded for the whole request. */
function getLoadedThrough(paths: readonly ConversionPath[], endDate: string): string {
  const currentPath = paths.find(({ lastDate }) => lastDate === null);
  return currentPath?.loadedThrough ?? getLaterDate(paths[0]!.loadedThrough, endDate);
}

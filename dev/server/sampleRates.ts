import { addCalendarDays, countDaysBetween, getUtcToday } from '../../server/src/rates/calendarDates';
import { computeCoverage } from '../../server/src/rates/coverage';
import type { DailyRates, RateReader } from '../../server/src/rates/RateReader';

const FIRST_DATE = '2024-01-01';
const VARIATION = 0.02;

/** Invented units per euro, around which each sample rate varies. */
// prettier-ignore
const MEAN_RATES = {
  AED: 4, ARS: 1100, AUD: 1.65, BRL: 5.9, CAD: 1.5, CHF: 0.95, CNY: 7.8, CZK: 25, DKK: 7.46, GBP: 0.85,
  GEL: 3, HKD: 8.5, HUF: 395, IDR: 17500, ILS: 4, INR: 92, JPY: 164, KRW: 1480, KWD: 0.335, KZT: 530,
  MXN: 20, MYR: 4.9, NOK: 11.6, NZD: 1.8, PLN: 4.3, RON: 5, SEK: 11.3, SGD: 1.45, THB: 38, TRY: 38,
  UAH: 45, USD: 1.09, ZAR: 20,
};

/** Two consecutive days with known values, so that a test can tell which day's rate was applied. */
const FIXED_RATES_BY_DATE: Record<string, DailyRates['rates']> = {
  '2024-03-14': { USD: 1.0925 },
  '2024-03-15': { USD: 1.0892 },
};

/** Serves invented rates from memory while `importedRates` is empty, and only imported ones afterwards. */
export function withSampleRates(importedRates: RateReader): RateReader {
  return {
    async getCoverage() {
      const coverage = await importedRates.getCoverage();
      return coverage.length > 0
        ? coverage
        : computeCoverage([FIRST_DATE, getUtcToday()].map(createSampleDay));
    },
    async getDailyRates(startDate, endDate) {
      const coverage = await importedRates.getCoverage();
      if (coverage.length > 0) return importedRates.getDailyRates(startDate, endDate);
      const today = getUtcToday();
      return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, dayIndex) =>
        addCalendarDays(startDate, dayIndex),
      )
        .filter((date) => FIRST_DATE <= date && date <= today && !isWeekend(date))
        .map(createSampleDay);
    },
  };
}

function isWeekend(date: string): boolean {
  return [0, 6].includes(new Date(date).getUTCDay());
}

function createSampleDay(date: string): DailyRates {
  const dayIndex = countDaysBetween(FIRST_DATE, date);
  const rates = Object.entries(MEAN_RATES).map(([currency, meanRate], currencyIndex) => {
    const rate = meanRate * (1 + VARIATION * Math.sin(dayIndex / 20 + currencyIndex));
    return [currency, Number(rate.toPrecision(5))];
  });
  return {
    source: 'ecb',
    date,
    rates: { EUR: 1, ...Object.fromEntries(rates), ...FIXED_RATES_BY_DATE[date] },
  };
}

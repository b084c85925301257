import { MAX_RATE_RANGE_DAYS, RATE_FALLBACK_DAYS, type RatesReply } from '@tallyroll/common/api/rates';

import { listRateKeys } from './convertTransaction';
import { findRate, type FxRate, getCurrencyPair, type RateKey, type RateTable } from './rateTable';
import { type CalendarDate, type DateRange, getDayNumber, shiftDate } from '../calendar/calendarDates';
import { type Ledger, listMonths, memoizeByMonth } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';

const listMonthCandidates = memoizeByMonth((transactions) =>
  transactions.filter(({ baseAmount, fxRate }) => baseAmount === null || fxRate !== undefined),
);

/** Returns the transactions that are not in the base currency, newest first. */
export function listForeignTransactions(ledger: Ledger): Transaction[] {
  return listMonths(ledger).flatMap((month) => listMonthCandidates(ledger[month]!));
}

/** Returns the rates to ask the server for: unknown and provisional ones, and optionally unavailable ones. */
export function listOpenRateKeys(
  transactions: readonly Transaction[],
  baseCurrency: string,
  rateTable: RateTable,
  shouldIncludeUnavailable: boolean,
): RateKey[] {
  return transactions.flatMap((transaction) =>
    listRateKeys(transaction, baseCurrency).filter((key) => {
      const rate = findRate(rateTable, baseCurrency, key);
      if (rate) return rate.isProvisional;
      return transaction.baseAmount === null && (rate === undefined || shouldIncludeUnavailable);
    }),
  );
}

/** Covers `dates` with the fewest ranges that one request can hold, newest first. */
export function groupIntoRanges(dates: readonly CalendarDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...new Set(dates)].sort().reverse()) {
    const range = ranges.at(-1);
    if (range && getDayNumber(range.endDate) - getDayNumber(date) <= MAX_RATE_RANGE_DAYS)
      range.startDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges;
}

/** Returns undefined when the server may still get the rate, and null when it never will. */
export function readRate(reply: RatesReply, { currency, date }: RateKey): FxRate | null | undefined {
  if (!reply.hasRates) return undefined;
  const loadedThrough = reply.loadedThrough[currency];
  if (loadedThrough === undefined) return null;
  const isProvisional = date > loadedThrough;
  for (let dayCount = 0; dayCount <= RATE_FALLBACK_DAYS; dayCount++) {
    const rateDate = dayCount === 0 ? date : shiftDate(date, -dayCount);
    const rate = reply.rates[rateDate]?.[currency];
    if (rate) return isProvisional ? { rate, date: rateDate, isProvisional } : { rate, date: rateDate };
  }
  return isProvisional ? undefined : null;
}

/** Returns the entries that `reply` gives for `keys`. */
export function readRates(reply: RatesReply, keys: readonly RateKey[]): RateTable {
  const rateTable: RateTable = {};
  for (const key of keys) {
    if (findRate(rateTable, reply.base, key) !== undefined) continue;
    const rate = readRate(reply, key);
    if (rate !== undefined) (rateTable[getCurrencyPair(key.currency, reply.base)] ??= {})[key.date] = rate;
  }
  return rateTable;
}

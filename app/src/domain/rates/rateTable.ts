import { calendarDateSchema, decimalSchema } from '@tallyroll/common/api/primitives';
import { z } from 'zod';

import type { CalendarDate } from '../calendar/calendarDates';

export const fxRateSchema = z.object({
  /** Units of the base currency per unit of the quoted currency. */
  rate: decimalSchema,
  /** The day for which the rate was published. */
  date: calendarDateSchema,
  /** The rate of an earlier day stands in until the server has loaded the purchase date. */
  isProvisional: z.boolean().optional(),
});
export type FxRate = z.infer<typeof fxRateSchema>;

/**
 * The rate to apply, by currency pair ("USD/EUR") and purchase date. It holds only the days that were needed.
 * Null means that no source has a rate for that day.
 */
export const rateTableSchema = z.record(z.string(), z.record(calendarDateSchema, fxRateSchema.nullable()));
export type RateTable = z.infer<typeof rateTableSchema>;

/** Identifies the rate from `currency` to the base currency on `date`. */
export interface RateKey {
  currency: string;
  date: CalendarDate;
}

export function getCurrencyPair(currency: string, baseCurrency: string): string {
  return `${currency}/${baseCurrency}`;
}

/** Returns undefined when the rate is not known yet, and null when no source has it. */
export function findRate(
  rateTable: RateTable,
  baseCurrency: string,
  { currency, date }: RateKey,
): FxRate | null | undefined {
  return rateTable[getCurrencyPair(currency, baseCurrency)]?.[date];
}

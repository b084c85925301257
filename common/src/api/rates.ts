import { z } from 'zod';

import { calendarDateSchema, currencyCodeSchema, decimalSchema } from './primitives';

/** A day without a rate uses the most recent rate at most this many days earlier. */
export const RATE_FALLBACK_DAYS = 7;
export const MAX_RATE_RANGE_DAYS = 366;

export const ratesRequestSchema = z.object({
  base: currencyCodeSchema,
  date: calendarDateSchema,
  endDate: calendarDateSchema.optional(),
});
export type RatesRequest = z.infer<typeof ratesRequestSchema>;

export const ratesReplySchema = z.object({
  base: currencyCodeSchema,
  /**
   * Units of `base` per unit of a currency, by date and then by currency. It holds each published day
   * from RATE_FALLBACK_DAYS before `date` to `endDate`.
   */
  rates: z.record(calendarDateSchema, z.record(currencyCodeSchema, decimalSchema)),
  /**
   * By currency, the newest day loaded from the sources that convert it to `base`. A later day is not
   * loaded yet. A currency that is absent has no source.
   */
  loadedThrough: z.record(currencyCodeSchema, calendarDateSchema),
  /** False until the first import. `loadedThrough` then says nothing about which currencies have a source. */
  hasRates: z.boolean(),
});
export type RatesReply = z.infer<typeof ratesReplySchema>;

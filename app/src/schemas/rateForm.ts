import Big from 'big.js';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createDecimalField } from './decimalField';
import { invertRate } from '../domain/rates/convertTransaction';

/** The output is units of the base currency per foreign unit, whichever way round the rate was typed. */
export function createRateFormSchema(t: TFunction) {
  return z
    .object({
      rate: createDecimalField(t).refine((rate) => new Big(rate).gt(0), t('common.errors.mustBePositive')),
      isInverse: z.boolean(),
    })
    .transform(({ rate, isInverse }) => ({ rate: isInverse ? invertRate(rate) : rate }));
}

export type RateFormInput = z.input<ReturnType<typeof createRateFormSchema>>;

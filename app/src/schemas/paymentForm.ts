import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createMoneyField } from './decimalField';

export function createPaymentFormSchema(t: TFunction, currency: string) {
  return z.object({
    price: createMoneyField(t, currency).refine((price) => price > 0, t('common.errors.mustBePositive')),
    currency: z.string(),
    merchant: z.string().trim(),
    accountId: z.string(),
  });
}

type PaymentFormSchema = ReturnType<typeof createPaymentFormSchema>;
export type PaymentFormInput = z.input<PaymentFormSchema>;
export type PaymentFormOutput = z.output<PaymentFormSchema>;

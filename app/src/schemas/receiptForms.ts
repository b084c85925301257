import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createDecimalField, createMoneyField } from './decimalField';

export const MAX_NAME_LENGTH = 120;

export function createNameField(t: TFunction) {
  return z.string().trim().min(1, t('common.errors.nameRequired'));
}

/** An empty field means 0. */
function createOptionalMoneyField(t: TFunction, currency: string) {
  return z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(createMoneyField(t, currency));
}

function createDiscountField(t: TFunction, currency: string) {
  // Receipts print a discount with or without a minus, and both mean the same.
  return createOptionalMoneyField(t, currency).transform(Math.abs);
}

export function createItemFormSchema(t: TFunction, currency: string) {
  return z.object({
    name: createNameField(t),
    qty: createDecimalField(t).refine((qty) => Number(qty) !== 0, t('common.errors.mustBePositive')),
    unitPrice: createDecimalField(t),
    discount: createDiscountField(t, currency),
    total: createMoneyField(t, currency),
  });
}

export function createChargesFormSchema(t: TFunction, currency: string) {
  return z.object({
    receiptDiscount: createDiscountField(t, currency),
    addedTax: createOptionalMoneyField(t, currency),
    otherCharges: createOptionalMoneyField(t, currency),
  });
}

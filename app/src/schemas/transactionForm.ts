import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createMoneyField } from './decimalField';
import { ENTRY_KINDS } from '../domain/entry/transactionEntry';
import { transactionSchema } from '../domain/ledger/transaction';

/** `isZeroAllowed` keeps a saved transaction of 0, such as a receipt paid by coupon, editable. */
export function createTransactionFormSchema(t: TFunction, currency: string, isZeroAllowed: boolean) {
  return transactionSchema.pick({ currency: true, date: true, accountId: true }).extend({
    kind: z.enum(ENTRY_KINDS),
    amount: createMoneyField(t, currency).refine(
      (amount) => amount >= (isZeroAllowed ? 0 : 1),
      t('common.errors.mustBePositive'),
    ),
    merchant: z.string().trim(),
    /** Null follows the merchant. */
    categoryId: z.string().nullable(),
    note: z.string().trim(),
  });
}

type TransactionFormSchema = ReturnType<typeof createTransactionFormSchema>;
export type TransactionFormInput = z.input<TransactionFormSchema>;
export type TransactionFormOutput = z.output<TransactionFormSchema>;

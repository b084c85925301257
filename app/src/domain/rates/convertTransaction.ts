import { convertAmount } from '@tallyroll/common/money';

import type { Transaction } from '../ledger/transaction';

/** Sets `baseAmount` from the transaction's own rate. Without one the rate is pending. */
export function convertTransaction(transaction: Transaction, baseCurrency: string): Transaction {
  const { amount, currency, fxRate } = transaction;
  if (currency === baseCurrency) return { ...transaction, baseAmount: amount };
  return {
    ...transaction,
    baseAmount: fxRate ? convertAmount(amount, currency, baseCurrency, fxRate) : null,
  };
}

import { randomUUID } from 'node:crypto';

import { applyLedgerChange } from '../../app/src/domain/ledger/ledger';
import {
  createTransaction,
  type LineItem,
  type ReceiptDetails,
  type Transaction,
  type TransactionSource,
} from '../../app/src/domain/ledger/transaction';

/** Returns a purchase of €10.00 with `fields` changed. In another currency its rate is pending. */
export function buildTransaction({
  source = 'manual',
  ...fields
}: Partial<Transaction> & { source?: TransactionSource } = {}): Transaction {
  const transaction = createTransaction(source, {
    id: randomUUID(),
    accountId: 'visa',
    date: '2026-03-10',
    merchant: 'Corner Shop',
    amount: -1000,
    currency: 'EUR',
    categoryId: 'groceries',
    ...fields,
  });
  return {
    ...transaction,
    baseAmount: transaction.currency === 'EUR' ? transaction.amount : null,
    ...fields,
  };
}

/** Returns a receipt in euros whose total is the sum of `items`, unless `fields` changes it. */
export function buildReceipt(
  items: Partial<LineItem>[],
  fields: Partial<ReceiptDetails> = {},
): ReceiptDetails {
  const lineItems = items.map(({ total = 100, discount = 0, ...item }, index) => ({
    id: `item-${index}`,
    name: `Item ${index + 1}`,
    qty: '1',
    unitPrice: ((total + discount) / 100).toFixed(2),
    categoryId: 'groceries',
    confidence: 1,
    total,
    discount,
    ...item,
  }));
  const total = lineItems.reduce((sum, item) => sum + item.total, 0);
  return {
    currency: 'EUR',
    total,
    items: lineItems,
    receiptDiscount: 0,
    addedTax: 0,
    otherCharges: 0,
    ...fields,
  };
}

export function buildLedger(transactions: readonly Transaction[]) {
  return applyLedgerChange({}, { added: transactions });
}

import { allocateAmount, sumAmounts } from '@tallyroll/common/money';

import { INCOME_CATEGORY_ID } from './category';
import type { LineItem, ReceiptDetails, Transaction } from './transaction';

/** Spending in minor units of the base currency. A purchase is positive and a refund negative. */
export interface SpendingTotal {
  amount: number;
  /** The transactions that `amount` leaves out because their rate is pending. */
  pendingCount: number;
}

export interface CategorySpending {
  categoryId: string;
  amount: number;
}

export function isSpending(transaction: Transaction): boolean {
  return transaction.excludeReason === undefined && transaction.categoryId !== INCOME_CATEGORY_ID;
}

/** Returns the spending of `transaction` in the base currency: 0 if excluded, income or rate pending. */
export function getSpendingAmount(transaction: Transaction): number {
  return isSpending(transaction) && transaction.baseAmount ? -transaction.baseAmount : 0;
}

export function sumSpending(transactions: readonly Transaction[]): SpendingTotal {
  const total = { amount: 0, pendingCount: 0 };
  for (const transaction of transactions) {
    if (!isSpending(transaction)) continue;
    if (transaction.baseAmount === null) total.pendingCount += 1;
    else total.amount -= transaction.baseAmount;
  }
  return total;
}

/**
 * Spreads the spending of `transaction` over its items in proportion to their totals, so tax, tip and basket
 * discounts are included. The result is empty when the transaction has no items that can carry the amount.
 */
export function splitByItem(transaction: Transaction): { item: LineItem; amount: number }[] {
  const items = transaction.receipt?.items ?? [];
  const itemTotals = items.map(({ total }) => total);
  if (sumAmounts(itemTotals) === 0) return [];
  const amounts = allocateAmount(getSpendingAmount(transaction), itemTotals);
  return items.map((item, index) => ({ item, amount: amounts[index]! }));
}

/** Splits the spending of `transaction` by category. The parts equal getSpendingAmount exactly. */
export function splitByCategory(transaction: Transaction): CategorySpending[] {
  const itemParts = transaction.receipt ? splitByItem(transaction) : [];
  if (itemParts.length === 0) {
    return [{ categoryId: transaction.categoryId, amount: getSpendingAmount(transaction) }];
  }
  const amountByCategoryId = new Map<string, number>();
  for (const { item, amount } of itemParts) {
    amountByCategoryId.set(item.categoryId, (amountByCategoryId.get(item.categoryId) ?? 0) + amount);
  }
  return [...amountByCategoryId].map(([categoryId, amount]) => ({ categoryId, amount }));
}

/** Returns the item and basket discounts of `receipt`, in minor units of its own currency. */
export function getReceiptSaving(receipt: ReceiptDetails): number {
  return sumAmounts(receipt.items.map(({ discount }) => discount)) + receipt.receiptDiscount;
}

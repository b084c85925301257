import { INCOME_CATEGORY_ID } from '../ledger/category';
import type { ReceiptDetails, Transaction } from '../ledger/transaction';
import { findMainCategoryId, sumReceipt } from '../receipts/receiptDetails';
import { changeReceiptCurrency } from '../receipts/receiptDraft';

/** Moves all spending of `transaction`. Reports count a receipt by its items, so those move too. */
export function recategorizeTransaction(transaction: Transaction, categoryId: string): Transaction {
  const { receipt } = transaction;
  if (!receipt || categoryId === INCOME_CATEGORY_ID) return { ...transaction, categoryId };
  const items = receipt.items.map((item) => ({ ...item, categoryId }));
  return { ...transaction, categoryId, receipt: { ...receipt, items } };
}

/** Replaces the receipt. The transaction takes the category on which most was spent, unless it is income. */
export function replaceReceipt(transaction: Transaction, receipt: ReceiptDetails): Transaction {
  const isIncome = transaction.categoryId === INCOME_CATEGORY_ID;
  const mainCategoryId = isIncome ? undefined : findMainCategoryId(receipt.items);
  return { ...transaction, receipt, categoryId: mainCategoryId ?? transaction.categoryId };
}

/** False once a linked source has supplied the amount, which may then differ from the printed total. */
function isAmountFromReceipt({ origins, receipt, currency }: Transaction): boolean {
  return origins.length === 1 && receipt?.currency === currency;
}

export function changeAmount(transaction: Transaction, amount: number, currency: string): Transaction {
  const changedTransaction = { ...transaction, amount, currency };
  if (!transaction.receipt || !isAmountFromReceipt(transaction)) return changedTransaction;
  const receipt = { ...changeReceiptCurrency(transaction.receipt, currency), total: 0 - amount };
  return { ...changedTransaction, receipt };
}

/** Makes the sum of the items the total of the receipt. */
export function applyItemSum(transaction: Transaction, receipt: ReceiptDetails): Transaction {
  const total = sumReceipt(receipt);
  const amount = isAmountFromReceipt(transaction) ? 0 - total : transaction.amount;
  return { ...transaction, amount, receipt: { ...receipt, total } };
}

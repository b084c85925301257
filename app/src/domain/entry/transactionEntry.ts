import { changeAmount, recategorizeTransaction } from './editTransaction';
import { INCOME_CATEGORY_ID } from '../ledger/category';
import { createTransaction, type Transaction } from '../ledger/transaction';

export const ENTRY_KINDS = ['expense', 'refund', 'income'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** What the form submits. `amount` is unsigned, and `kind` gives its sign. */
export interface TransactionEntry extends Pick<
  Transaction,
  'amount' | 'currency' | 'date' | 'merchant' | 'categoryId' | 'accountId'
> {
  kind: EntryKind;
  note: string;
}

export function getEntryKind({ categoryId, amount }: Transaction): EntryKind {
  if (categoryId === INCOME_CATEGORY_ID) return 'income';
  return amount > 0 ? 'refund' : 'expense';
}

function toTransactionFields({ kind, amount, categoryId, note, ...fields }: TransactionEntry) {
  return {
    ...fields,
    amount: kind === 'expense' ? 0 - amount : amount,
    categoryId: kind === 'income' ? INCOME_CATEGORY_ID : categoryId,
    note: note || undefined,
  };
}

export function createManualTransaction(id: string, entry: TransactionEntry): Transaction {
  return createTransaction('manual', { id, ...toTransactionFields(entry) });
}

/** Applies an edit. The origins stay as they were, so that a second import still finds the transaction. */
export function applyEntry(transaction: Transaction, entry: TransactionEntry): Transaction {
  const { amount, currency, categoryId, ...fields } = toTransactionFields(entry);
  // Income that was paid back is negative, and an edit of another field must not flip it.
  const isIncomeReversal =
    entry.kind === 'income' && getEntryKind(transaction) === 'income' && transaction.amount < 0;
  const edited = { ...changeAmount(transaction, isIncomeReversal ? -amount : amount, currency), ...fields };
  return categoryId === transaction.categoryId ? edited : recategorizeTransaction(edited, categoryId);
}

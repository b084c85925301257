import type { Transaction } from './transaction';

/** Returns true also when only one source of the transaction was recorded on the account. */
export function usesAccount(transaction: Transaction, accountId: string): boolean {
  return [transaction, ...transaction.origins].some((entry) => entry.accountId === accountId);
}

export function usesCategory(transaction: Transaction, categoryId: string): boolean {
  return [transaction, ...(transaction.receipt?.items ?? [])].some(
    (entry) => entry.categoryId === categoryId,
  );
}

/** The origins move too, so a statement imported again into `replacementId` finds its duplicates. */
export function replaceAccount(
  transaction: Transaction,
  accountId: string,
  replacementId: string,
): Transaction {
  const replace = <Entry extends { accountId: string }>(entry: Entry): Entry =>
    entry.accountId === accountId ? { ...entry, accountId: replacementId } : entry;
  const {
    origins: [firstOrigin, ...otherOrigins],
    pendingOrigin,
    linkedParts,
  } = transaction;
  return {
    ...replace(transaction),
    origins: [replace(firstOrigin), ...otherOrigins.map(replace)],
    pendingOrigin: pendingOrigin && replace(pendingOrigin),
    linkedParts: linkedParts?.map(replace),
  };
}

export function replaceCategory(
  transaction: Transaction,
  categoryId: string,
  replacementId: string,
): Transaction {
  const replace = <Entry extends { categoryId: string }>(entry: Entry): Entry =>
    entry.categoryId === categoryId ? { ...entry, categoryId: replacementId } : entry;
  const { receipt } = transaction;
  return { ...replace(transaction), receipt: receipt && { ...receipt, items: receipt.items.map(replace) } };
}

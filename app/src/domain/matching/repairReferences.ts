import type { Transaction } from '../ledger/transaction';

export interface ReferenceTargets {
  accounts: readonly { id: string }[];
  categories: readonly { id: string }[];
}

/** A linked part can name an account or a category that was deleted since. It then takes that of `whole`. */
export function repairReferences(
  part: Transaction,
  whole: Transaction,
  { accounts, categories }: ReferenceTargets,
): Transaction {
  return {
    ...part,
    accountId: accounts.some(({ id }) => id === part.accountId) ? part.accountId : whole.accountId,
    categoryId: categories.some(({ id }) => id === part.categoryId) ? part.categoryId : whole.categoryId,
  };
}

import type { GroupBy } from '@tallyroll/common/api/ask';

import { splitByCategory, splitByItem } from '../ledger/spending';
import type { TransactionFilter } from '../ledger/transactionFilter';
import { getMerchantKey } from '../merchants/getMerchantKey';
import type { TransactionMatch } from '../search/filterTransactions';

export interface MatchGroup {
  key: string;
  /** The category of the group, or of a merchant's latest transaction. */
  categoryId: string;
  /** Empty for a category, and for transactions without a merchant. */
  merchant: string;
  amount: number;
  transactionCount: number;
  /** Narrows the answer's filter to this group. */
  filter: TransactionFilter;
}

function splitMatch({ transaction, amount, items }: TransactionMatch) {
  if (items) {
    const parts = splitByItem(transaction).filter(({ item }) => items.includes(item));
    return parts.map(({ item, amount: itemAmount }) => ({ categoryId: item.categoryId, amount: itemAmount }));
  }
  return transaction.receipt
    ? splitByCategory(transaction)
    : [{ categoryId: transaction.categoryId, amount }];
}

function groupByCategory(matches: readonly TransactionMatch[]): MatchGroup[] {
  const groups = new Map<string, MatchGroup>();
  for (const match of matches) {
    splitMatch(match).forEach(({ categoryId, amount }, index, parts) => {
      const group = groups.get(categoryId) ?? {
        key: categoryId,
        categoryId,
        merchant: '',
        amount: 0,
        transactionCount: 0,
        filter: { categoryIds: [categoryId] },
      };
      group.amount += amount;
      if (parts.findIndex((part) => part.categoryId === categoryId) === index) group.transactionCount += 1;
      groups.set(categoryId, group);
    });
  }
  return [...groups.values()];
}

function groupByMerchant(matches: readonly TransactionMatch[]): MatchGroup[] {
  const groups = new Map<string, MatchGroup>();
  const keyByMerchant = new Map<string, string>();
  for (const { transaction, amount } of matches) {
    const { merchant, categoryId } = transaction;
    const key = keyByMerchant.get(merchant) ?? getMerchantKey(merchant);
    keyByMerchant.set(merchant, key);
    const group = groups.get(key) ?? {
      key,
      categoryId,
      merchant,
      amount: 0,
      transactionCount: 0,
      filter: { merchantKeys: [key] },
    };
    group.amount += amount;
    group.transactionCount += 1;
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function groupMatches(matches: readonly TransactionMatch[], groupBy: GroupBy): MatchGroup[] {
  return groupBy === 'category' ? groupByCategory(matches) : groupByMerchant(matches);
}

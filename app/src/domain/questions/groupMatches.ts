import type { GroupBy } from '@tallyroll/common/api/ask';

import { INCOME_CATEGORY_ID } from '../ledger/category';
import { splitByItem } from '../ledger/spending';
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

function groupByCategory(matches: readonly TransactionMatch[]): MatchGroup[] {
  const groups = new Map<string, MatchGroup>();
  const lastMatchByCategoryId = new Map<string, TransactionMatch>();
  function addAmount(match: TransactionMatch, categoryId: string, amount: number): void {
    let group = groups.get(categoryId);
    if (!group) {
      const filter = { categoryIds: [categoryId] };
      group = { key: categoryId, categoryId, merchant: '', amount: 0, transactionCount: 0, filter };
      groups.set(categoryId, group);
    }
    group.amount += amount;
    // Several items of one receipt are one transaction.
    if (lastMatchByCategoryId.get(categoryId) !== match) group.transactionCount += 1;
    lastMatchByCategoryId.set(categoryId, match);
  }

  for (const match of matches) {
    const { transaction, items } = match;
    const parts =
      transaction.receipt && transaction.categoryId !== INCOME_CATEGORY_ID ? splitByItem(transaction) : [];
    if (parts.length === 0) addAmount(match, transaction.categoryId, match.amount);
    parts.forEach(({ item, amount }) => {
      if (!items || items.includes(item)) addAmount(match, item.categoryId, amount);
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

import { getMonthSearchIndex, parseSearchTerms } from './searchIndex';
import { getMonth } from '../calendar/calendarDates';
import { INCOME_CATEGORY_ID } from '../ledger/category';
import { type Ledger, listMonths } from '../ledger/ledger';
import {
  getReceiptSaving,
  getSpendingAmount,
  isSpending,
  type SpendingTotal,
  splitByItem,
} from '../ledger/spending';
import type { LineItem, Transaction } from '../ledger/transaction';
import type { TransactionFilter } from '../ledger/transactionFilter';
import { getMerchantKey } from '../merchants/getMerchantKey';

export interface TransactionMatch {
  transaction: Transaction;
  /** The spending that counts under the filter, in minor units of the base currency. */
  amount: number;
  /** Present when the filter selects these items of a receipt rather than the whole transaction. */
  items?: LineItem[];
}

export interface FilterResult {
  /** Newest first. */
  matches: TransactionMatch[];
  total: SpendingTotal;
  /** The matching income, in minor units of the base currency. */
  incomeAmount: number;
}

type TransactionPredicate = (transaction: Transaction) => boolean;
type ItemPredicate = (item: LineItem, index: number) => boolean;

function createMerchantPredicate(merchantKeys: readonly string[]): TransactionPredicate {
  const isMatchByMerchant = new Map<string, boolean>();
  return ({ merchant }) => {
    if (!isMatchByMerchant.has(merchant)) {
      isMatchByMerchant.set(merchant, merchantKeys.includes(getMerchantKey(merchant)));
    }
    return isMatchByMerchant.get(merchant)!;
  };
}

/** Combines the conditions that apply to a whole transaction. Returns undefined when there is none. */
function createTransactionPredicate(filter: TransactionFilter): TransactionPredicate | undefined {
  const { startDate, endDate, accountIds, sources, merchantKeys, isRatePending } = filter;
  const transactionIds = filter.transactionIds && new Set(filter.transactionIds);
  const predicates: TransactionPredicate[] = [];
  if (startDate) predicates.push(({ date }) => date >= startDate);
  if (endDate) predicates.push(({ date }) => date <= endDate);
  if (transactionIds) predicates.push(({ id }) => transactionIds.has(id));
  if (accountIds) predicates.push(({ accountId }) => accountIds.includes(accountId));
  if (sources) predicates.push(({ origins }) => origins.some(({ source }) => sources.includes(source)));
  if (filter.isSpendingOnly) predicates.push(isSpending);
  if (isRatePending) predicates.push(({ baseAmount }) => baseAmount === null);
  if (filter.hasSaving) predicates.push(({ receipt }) => !!receipt && getReceiptSaving(receipt) > 0);
  if (merchantKeys) predicates.push(createMerchantPredicate(merchantKeys));
  if (predicates.length === 0) return undefined;
  return predicates.reduce((left, right) => (transaction) => left(transaction) && right(transaction));
}

function matchItems(transaction: Transaction, isMatchingItem: ItemPredicate): TransactionMatch | undefined {
  const items = transaction.receipt!.items.filter(isMatchingItem);
  if (items.length === 0) return undefined;
  let amount = 0;
  for (const part of splitByItem(transaction)) if (items.includes(part.item)) amount += part.amount;
  return { transaction, amount, items };
}

/** Mirrors splitByCategory: items carry the categories unless they sum to 0. Income is never split. */
function hasItemCategories({ receipt, categoryId }: Transaction): boolean {
  if (!receipt || categoryId === INCOME_CATEGORY_ID) return false;
  return receipt.items.reduce((sum, { total }) => sum + total, 0) !== 0;
}

/** Applies the conditions that can select single items. `isSearchedItem` is undefined if all items qualify. */
function matchTransaction(
  transaction: Transaction,
  { categoryIds, itemNames }: TransactionFilter,
  isSearchedItem: ItemPredicate | undefined,
): TransactionMatch | undefined {
  const items = transaction.receipt?.items;
  const hasOtherCategory = (item: { categoryId: string }) => !categoryIds!.includes(item.categoryId);
  const isSplit = !!categoryIds && hasItemCategories(transaction);
  if (categoryIds && !isSplit && hasOtherCategory(transaction)) return undefined;

  const isNarrowedByCategory = isSplit && items!.some(hasOtherCategory);
  const isNarrowedByName = itemNames && items?.some(({ name }) => itemNames.includes(name));
  if (!isSearchedItem && !isNarrowedByCategory && !isNarrowedByName) {
    return { transaction, amount: getSpendingAmount(transaction) };
  }
  return matchItems(
    transaction,
    (item, index) =>
      (!isSearchedItem || isSearchedItem(item, index)) &&
      !(isNarrowedByCategory && hasOtherCategory(item)) &&
      (!isNarrowedByName || itemNames.includes(item.name)),
  );
}

export function sumMatches(matches: readonly TransactionMatch[]): Omit<FilterResult, 'matches'> {
  const total = { amount: 0, pendingCount: 0 };
  let incomeAmount = 0;
  for (const { transaction, amount } of matches) {
    total.amount += amount;
    if (amount !== 0 || transaction.excludeReason) continue;
    if (transaction.baseAmount === null) total.pendingCount += isSpending(transaction) ? 1 : 0;
    else if (transaction.categoryId === INCOME_CATEGORY_ID) incomeAmount += transaction.baseAmount;
  }
  return { total, incomeAmount };
}

/** Returns the transactions that match `filter`. A receipt counts only with its matching items. */
export function filterTransactions(ledger: Ledger, filter: TransactionFilter): FilterResult {
  const { startDate = '0000-01', endDate = '9999-12' } = filter;
  const isSelected = createTransactionPredicate(filter);
  const terms = parseSearchTerms(filter.searchText ?? '');
  const matches: TransactionMatch[] = [];

  for (const month of listMonths(ledger)) {
    if (month < getMonth(startDate) || month > getMonth(endDate)) continue;
    const transactions = ledger[month]!;
    const searchIndex = terms.length > 0 ? getMonthSearchIndex(transactions) : undefined;
    transactions.forEach((transaction, index) => {
      if (isSelected && !isSelected(transaction)) return;
      let isSearchedItem: ItemPredicate | undefined;
      if (searchIndex) {
        const text = searchIndex.transactionTexts[index]!;
        const missingTerms = terms.filter((term) => !text.includes(term));
        if (missingTerms.length > 0) {
          const names = searchIndex.itemNames[index];
          if (!names) return;
          isSearchedItem = (_item, itemIndex) =>
            missingTerms.every((term) => names[itemIndex]!.includes(term));
        }
      }
      const match = matchTransaction(transaction, filter, isSearchedItem);
      if (match) matches.push(match);
    });
  }
  return { matches, ...sumMatches(matches) };
}

import { sumAmounts } from '@tallyroll/common/money';

import { createTextSearch, getFoldedDetails, parseSearchTerms, type Selection } from './textSearch';
import { getMonth } from '../calendar/calendarDates';
import { INCOME_CATEGORY_ID } from '../ledger/category';
import { type Ledger, listMonths, memoizeByMonth } from '../ledger/ledger';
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

/** Shared by all searches, so that a keystroke allocates nothing for a transaction that matches whole. */
const getWholeMatches = memoizeByMonth((transactions) =>
  transactions.map((transaction): TransactionMatch => ({
    transaction,
    amount: getSpendingAmount(transaction),
  })),
);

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

/** Mirrors splitByCategory: items carry the categories unless they sum to 0. Income is never split. */
function hasItemCategories({ receipt, categoryId }: Transaction): boolean {
  return !!receipt && categoryId !== INCOME_CATEGORY_ID && sumItems(receipt.items) !== 0;
}

/** Narrows `selection` by the conditions that can select single items. */
function narrowSelection(
  transaction: Transaction,
  selection: NonNullable<Selection>,
  { categoryIds, itemNames }: TransactionFilter,
): Selection {
  const isSplit = hasItemCategories(transaction);
  if (categoryIds && !isSplit && !categoryIds.includes(transaction.categoryId)) return undefined;
  if (!transaction.receipt) return selection;

  const allItems = transaction.receipt.items;
  const isNamed = ({ name }: LineItem) => !!itemNames?.includes(name);
  let items = selection === true ? allItems : selection;
  if (categoryIds && isSplit) items = items.filter(({ categoryId }) => categoryIds.includes(categoryId));
  if (allItems.some(isNamed)) items = items.filter(isNamed);
  if (selection === true && items.length === allItems.length) return true;
  return items.length > 0 ? items : undefined;
}

function sumItems(items: readonly LineItem[]): number {
  let sum = 0;
  for (let index = 0; index < items.length; index++) sum += items[index]!.total;
  return sum;
}

function getItemSpending(transaction: Transaction, items: readonly LineItem[]): number {
  // Most receipts have no tax, tip or conversion to spread.
  if (sumItems(transaction.receipt!.items) === getSpendingAmount(transaction)) return sumItems(items);
  return sumAmounts(splitByItem(transaction).map(({ item, amount }) => (items.includes(item) ? amount : 0)));
}

export function sumMatches(matches: readonly TransactionMatch[]): Omit<FilterResult, 'matches'> {
  let amount = 0;
  let pendingCount = 0;
  let incomeAmount = 0;
  for (let index = 0; index < matches.length; index++) {
    const match = matches[index]!;
    amount += match.amount;
    if (match.amount !== 0) continue;
    const { baseAmount, categoryId, excludeReason } = match.transaction;
    if (baseAmount === null) pendingCount += isSpending(match.transaction) ? 1 : 0;
    else if (categoryId === INCOME_CATEGORY_ID && !excludeReason) incomeAmount += baseAmount;
  }
  return { total: { amount, pendingCount }, incomeAmount };
}

/** Returns the transactions that match `filter`. A receipt counts only with its matching items. */
export function filterTransactions(ledger: Ledger, filter: TransactionFilter): FilterResult {
  const { startDate = '0000-01', endDate = '9999-12' } = filter;
  const isSelected = createTransactionPredicate(filter);
  const terms = parseSearchTerms(filter.searchText ?? '');
  const searchTransaction = createTextSearch(terms);
  const hasItemConditions = filter.categoryIds !== undefined || filter.itemNames !== undefined;
  const matches: TransactionMatch[] = [];

  for (const month of listMonths(ledger)) {
    if (month < getMonth(startDate) || month > getMonth(endDate)) continue;
    const transactions = ledger[month]!;
    const wholeMatches = getWholeMatches(transactions);
    const details = terms.length > 0 && getFoldedDetails(transactions);
    for (let index = 0; index < transactions.length; index++) {
      const transaction = transactions[index]!;
      if (isSelected && !isSelected(transaction)) continue;
      let selection = details ? searchTransaction(transaction, details[index]!) : true;
      if (selection && hasItemConditions) selection = narrowSelection(transaction, selection, filter);
      if (selection === true) matches.push(wholeMatches[index]!);
      else if (selection)
        matches.push({ transaction, amount: getItemSpending(transaction, selection), items: selection });
    }
  }
  return { matches, ...sumMatches(matches) };
}

import { sumAmounts } from '@tallyroll/common/money';

import { getSearchEntries, parseSearchTerms, searchEntry, type Selection } from './textSearch';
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

function selectItems(
  allItems: LineItem[],
  selection: NonNullable<Selection>,
  field: 'categoryId' | 'name',
  values: readonly string[],
): Selection {
  const candidates = selection === true ? allItems : selection;
  const items: LineItem[] = [];
  for (let index = 0; index < candidates.length; index++) {
    if (values.includes(candidates[index]![field])) items.push(candidates[index]!);
  }
  if (items.length === 0) return undefined;
  return items.length === candidates.length ? selection : items;
}

/** Mirrors splitByCategory: items carry the categories unless they sum to 0. Income is never split. */
function narrowByCategory(
  { receipt, categoryId }: Transaction,
  selection: NonNullable<Selection>,
  categoryIds: readonly string[],
): Selection {
  if (receipt && categoryId !== INCOME_CATEGORY_ID && sumItems(receipt.items) !== 0) {
    return selectItems(receipt.items, selection, 'categoryId', categoryIds);
  }
  return categoryIds.includes(categoryId) ? selection : undefined;
}

function narrowByItemName(
  { receipt }: Transaction,
  selection: NonNullable<Selection>,
  itemNames: readonly string[],
): Selection {
  const hasNamedItem = receipt?.items.some(({ name }) => itemNames.includes(name));
  return hasNamedItem ? selectItems(receipt!.items, selection, 'name', itemNames) : selection;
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
  const { startDate = '0000-01', endDate = '9999-12', categoryIds, itemNames } = filter;
  const isSelected = createTransactionPredicate(filter);
  const terms = parseSearchTerms(filter.searchText ?? '');
  const matches: TransactionMatch[] = [];

  for (const month of listMonths(ledger)) {
    if (month < getMonth(startDate) || month > getMonth(endDate)) continue;
    const transactions = ledger[month]!;
    const wholeMatches = getWholeMatches(transactions);
    const entries = terms.length > 0 && getSearchEntries(transactions);
    for (let index = 0; index < transactions.length; index++) {
      let selection = entries ? searchEntry(entries[index]!, terms) : true;
      const transaction = transactions[index]!;
      if (!selection || (isSelected && !isSelected(transaction))) continue;
      if (categoryIds) selection = narrowByCategory(transaction, selection, categoryIds);
      if (itemNames && selection) selection = narrowByItemName(transaction, selection, itemNames);
      if (selection === true) matches.push(wholeMatches[index]!);
      else if (selection)
        matches.push({ transaction, amount: getItemSpending(transaction, selection), items: selection });
    }
  }
  return { matches, ...sumMatches(matches) };
}

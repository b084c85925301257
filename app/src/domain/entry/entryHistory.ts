import { foldText } from '@tallyroll/common/text';

import { type Category, INCOME_CATEGORY_ID, OTHER_CATEGORY_ID } from '../ledger/category';
import { type Ledger, listMonths } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';

/** Bounds the work of opening the form, and lets old habits fade. */
const HISTORY_LENGTH = 3000;
/** What was entered by hand is the likeliest to be entered by hand again. */
const MANUAL_ENTRY_WEIGHT = 10;
const CATEGORY_SHORTCUT_COUNT = 6;
const EVERYDAY_CATEGORY_IDS = ['groceries', 'eatingOut', 'transport', 'household', 'health', 'shopping'];

export interface KnownMerchant {
  name: string;
  foldedName: string;
  /** The category of its newest transaction. */
  categoryId: string;
}

/** The user's habits, from which manual entry takes its defaults. Lists are most used first. */
export interface EntryHistory {
  merchants: KnownMerchant[];
  categoryIds: string[];
  lastAccountId: string | undefined;
}

function isManual({ origins }: Transaction): boolean {
  return origins[0].source === 'manual';
}

function listRecentTransactions(ledger: Ledger): Transaction[] {
  let transactions: Transaction[] = [];
  for (const month of listMonths(ledger)) {
    if (transactions.length >= HISTORY_LENGTH) break;
    transactions = transactions.concat(ledger[month]!.slice(0, HISTORY_LENGTH));
  }
  return transactions.filter(({ excludeReason }) => !excludeReason);
}

/** Returns the newest transaction for each key, the most used key first. */
function rankByUse(transactions: Transaction[], getKey: (transaction: Transaction) => string): Transaction[] {
  const usageByKey = new Map<string, { newest: Transaction; weight: number }>();
  for (const transaction of transactions) {
    const key = getKey(transaction);
    const usage = usageByKey.get(key) ?? { newest: transaction, weight: 0 };
    usage.weight += isManual(transaction) ? MANUAL_ENTRY_WEIGHT : 1;
    usageByKey.set(key, usage);
  }
  return [...usageByKey.values()]
    .sort((left, right) => right.weight - left.weight)
    .map(({ newest }) => newest);
}

export function getEntryHistory(ledger: Ledger): EntryHistory {
  const transactions = listRecentTransactions(ledger);
  return {
    merchants: rankByUse(transactions, ({ merchant }) => merchant.toLowerCase())
      .filter(({ merchant }) => merchant !== '')
      .map(({ merchant, categoryId }) => ({ name: merchant, foldedName: foldText(merchant), categoryId })),
    categoryIds: rankByUse(transactions, ({ categoryId }) => categoryId)
      .map(({ categoryId }) => categoryId)
      .filter((categoryId) => categoryId !== INCOME_CATEGORY_ID && categoryId !== OTHER_CATEGORY_ID),
    lastAccountId: transactions.find(isManual)?.accountId,
  };
}

export function findKnownMerchant(history: EntryHistory, name: string): KnownMerchant | undefined {
  const foldedName = foldText(name.trim());
  return history.merchants.find((merchant) => merchant.foldedName === foldedName);
}

/** Returns the payers (for income) or the payees whose name contains `text`, those that start with it first. */
export function suggestMerchants(history: EntryHistory, text: string, isIncome: boolean): KnownMerchant[] {
  const query = foldText(text.trim());
  const candidates = history.merchants.filter(
    ({ foldedName, categoryId }) =>
      (categoryId === INCOME_CATEGORY_ID) === isIncome && foldedName.includes(query),
  );
  return [
    ...candidates.filter(({ foldedName }) => foldedName.startsWith(query)),
    ...candidates.filter(({ foldedName }) => !foldedName.startsWith(query)),
  ];
}

/** Returns the most used categories. `selectedId` replaces the last of them when it is not among them. */
export function listCategoryShortcuts(
  history: EntryHistory,
  categories: readonly Category[],
  selectedId: string | undefined,
): string[] {
  const shortcutIds = [...new Set([...history.categoryIds, ...EVERYDAY_CATEGORY_IDS])]
    .filter((categoryId) => categories.some(({ id }) => id === categoryId))
    .slice(0, CATEGORY_SHORTCUT_COUNT);
  if (selectedId === undefined || shortcutIds.includes(selectedId)) return shortcutIds;
  return [...shortcutIds.slice(0, CATEGORY_SHORTCUT_COUNT - 1), selectedId];
}

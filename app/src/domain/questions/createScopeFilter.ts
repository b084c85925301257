import type { Scope } from './resolveScope';
import { createItemMatcher, type TextMatcher } from './termMatchers';
import type { DateRange } from '../calendar/calendarDates';
import { type Category, expandCategoryIds, INCOME_CATEGORY_ID } from '../ledger/category';
import { type Ledger, listTransactions } from '../ledger/ledger';
import type { LineItem, Transaction } from '../ledger/transaction';
import type { TransactionFilter } from '../ledger/transactionFilter';

function isDescribedBy({ merchant, note, origins }: Transaction, isMatch: TextMatcher): boolean {
  if (isMatch(merchant) || (note && isMatch(note))) return true;
  return origins.some(({ source, description }) => source === 'statement' && isMatch(description));
}

/** Finds `terms` among the items of receipts, and in the merchant, description and note of other purchases. */
function findItemTerms(terms: string[], ledger: Ledger, range: Partial<DateRange>) {
  const isMatch = createItemMatcher(terms);
  const transactionIds: string[] = [];
  const itemNames = new Set<string>();
  const isMatchingItem = ({ name }: LineItem) => isMatch(name);
  for (const transaction of listTransactions(ledger, range)) {
    const items = transaction.receipt?.items.filter(isMatchingItem);
    if (items?.length) items.forEach(({ name }) => itemNames.add(name));
    if (items?.length || isDescribedBy(transaction, isMatch)) transactionIds.push(transaction.id);
  }
  return { transactionIds, itemNames: [...itemNames] };
}

export function createScopeFilter(
  scope: Scope,
  range: Partial<DateRange>,
  ledger: Ledger,
  categories: readonly Category[],
): TransactionFilter {
  const { categoryIds, merchantTerms, merchantKeys, itemTerms } = scope;
  return {
    ...range,
    isSpendingOnly: !categoryIds.includes(INCOME_CATEGORY_ID),
    ...(categoryIds.length > 0 && { categoryIds: expandCategoryIds(categoryIds, categories) }),
    ...(merchantTerms.length > 0 && { merchantKeys }),
    ...(itemTerms.length > 0 && findItemTerms(itemTerms, ledger, range)),
  };
}

import type { Scope } from './resolveScope';
import { createItemMatcher } from './termMatchers';
import type { DateRange } from '../calendar/calendarDates';
import { type Category, expandCategoryIds, INCOME_CATEGORY_ID } from '../ledger/category';
import { type Ledger, listTransactions } from '../ledger/ledger';
import { getBankDescription } from '../ledger/transaction';
import type { TransactionFilter } from '../ledger/transactionFilter';

/** Finds `terms` among the items of receipts, and in the merchant, description and note of other purchases. */
function findItemTerms(terms: string[], ledger: Ledger, range: Partial<DateRange>) {
  const isMatch = createItemMatcher(terms);
  const transactionIds: string[] = [];
  const itemNames = new Set<string>();
  for (const transaction of listTransactions(ledger, range)) {
    const { id, merchant, note = '', receipt } = transaction;
    const items = receipt?.items.filter(({ name }) => isMatch(name));
    items?.forEach(({ name }) => itemNames.add(name));
    if (items?.length || isMatch(merchant) || isMatch(note) || isMatch(getBankDescription(transaction) ?? ''))
      transactionIds.push(id);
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

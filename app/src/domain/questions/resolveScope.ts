import type { SpendingQuery } from '@tallyroll/common/api/ask';

import { createItemMatcher, createMerchantMatcher } from './termMatchers';
import type { Category } from '../ledger/category';
import { type Ledger, memoizeByMonth } from '../ledger/ledger';
import { getMerchantKey } from '../merchants/getMerchantKey';

/** What a question is about, in the terms of this phone's data. */
export interface Scope {
  categoryIds: string[];
  merchantTerms: string[];
  /** The keys of the ledger's merchants that `merchantTerms` name. */
  merchantKeys: string[];
  itemTerms: string[];
}

const listMonthMerchants = memoizeByMonth((transactions) => [
  ...new Set(transactions.map(({ merchant }) => merchant)),
]);

function containsTerm(text: string, term: string): boolean {
  return createItemMatcher([term])(text);
}

/**
 * The server knows neither the user's own categories nor their merchants, so its reading is revised here.
 * `question` reveals an own category whose name the server took for a built-in one.
 */
export function resolveScope(
  question: string,
  query: SpendingQuery,
  ledger: Ledger,
  categories: readonly Category[],
): Scope {
  const merchants = [...new Set(Object.values(ledger).flatMap(listMonthMerchants))];
  const merchantsByTerm = new Map(
    query.merchants.map((term) => [term, merchants.filter(createMerchantMatcher([term]))]),
  );
  const unknownMerchantTerms = query.merchants.filter((term) => merchantsByTerm.get(term)!.length === 0);

  const namedCategories = categories.filter(({ name }) => name !== null && containsTerm(question, name));
  const findCategory = (term: string) =>
    namedCategories.find(({ name }) => containsTerm(name!, term) && containsTerm(term, name!));
  const categoryTerms = [...query.itemTerms, ...unknownMerchantTerms].filter(findCategory);
  const isRemaining = (term: string) => !categoryTerms.includes(term);

  const freeTerms = [...query.merchants, ...query.itemTerms].join(' ');
  const shadowedCategory =
    query.categories.length === 1 && namedCategories.find(({ name }) => !containsTerm(freeTerms, name!));
  const builtInIds = shadowedCategory ? [shadowedCategory.id] : query.categories;

  const merchantTerms = query.merchants.filter(isRemaining);
  const itemTerms = query.itemTerms.filter(isRemaining);
  const merchantKeys = [...new Set([...merchantsByTerm.values()].flat().map(getMerchantKey))];
  // A name that is no merchant can be a product's: "Nutella".
  const areProducts = merchantKeys.length === 0 && itemTerms.length === 0;
  return {
    categoryIds: [...new Set([...builtInIds, ...categoryTerms.map((term) => findCategory(term)!.id)])],
    merchantTerms: areProducts ? [] : merchantTerms,
    merchantKeys,
    itemTerms: areProducts ? merchantTerms : itemTerms,
  };
}

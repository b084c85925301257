import { type Categorization, createCategorizer } from '../categorization/createCategorizer';
import { type Category, INCOME_CATEGORY_ID } from '../ledger/category';

/** Returns a function that accepts a suggestion for a purchase, unless it is Income or a deleted category. */
export function createSuggestionFilter(
  categories: readonly Category[],
): (categoryId: string | null) => Categorization {
  const categorize = createCategorizer(
    [],
    [],
    categories.filter(({ id }) => id !== INCOME_CATEGORY_ID),
  );
  return (categoryId) => categorize({ merchant: '' }, () => categoryId);
}

import { CATEGORY_KEYS, type CategoryKey } from '../categories';
import { brands } from './productTerms/brands';
import { de } from './productTerms/de';
import { en } from './productTerms/en';
import { es } from './productTerms/es';
import { fr } from './productTerms/fr';
import { it } from './productTerms/it';
import { pt } from './productTerms/pt';
import { ru } from './productTerms/ru';
import { uk } from './productTerms/uk';
import { createTermMatcher } from './termMatcher';

const FOOD_CATEGORIES = new Set<CategoryKey>(['groceries', 'eatingOut']);
/** Food from these stores is eaten on the premises. */
const VENUE_CATEGORIES = new Set<CategoryKey>(['travel', 'entertainment', 'education']);
/** The lines of these merchants describe one service: "water" on a utility bill is not a drink. */
const SERVICE_CATEGORIES = new Set<CategoryKey>([
  'eatingOut',
  'housing',
  'utilities',
  'subscriptions',
  'fees',
]);
/** A restaurant's drinks and ingredients match as groceries, so dishes can be a minority of its items. */
const MIN_DISH_SHARE = 0.25;

/** Food words also name scents and flavours ("coconut shampoo"), so other products outrank them. */
const findCategory = createTermMatcher<CategoryKey>([brands, en, uk, ru, es, pt, de, fr, it], {
  getPriority: (category) => (FOOD_CATEGORIES.has(category) ? 0 : 1),
});

/** Suggests a category for a receipt line, falling back to `storeCategory` and then to `other`. */
export function suggestItemCategory(itemName: string, storeCategory: CategoryKey | null): CategoryKey {
  if (storeCategory && SERVICE_CATEGORIES.has(storeCategory)) return storeCategory;

  const productCategory = findCategory(itemName);
  if (!productCategory) return storeCategory ?? 'other';
  if (!storeCategory || !FOOD_CATEGORIES.has(productCategory)) return productCategory;
  if (storeCategory === 'groceries') return 'groceries';
  return VENUE_CATEGORIES.has(storeCategory) ? 'eatingOut' : productCategory;
}

/**
 * Infers the category of an unknown store from its items, for use as `storeCategory`. It is the category
 * of more than half of the recognised items, and food counts as eating out when enough of it is dishes.
 */
export function inferStoreCategory(itemNames: string[]): CategoryKey | null {
  const categories = itemNames.map(findCategory).filter((category) => category !== null);
  const getShare = (expected: CategoryKey) =>
    categories.filter((category) => category === expected).length / categories.length;

  if (getShare('eatingOut') >= MIN_DISH_SHARE) return 'eatingOut';
  return CATEGORY_KEYS.find((category) => getShare(category) > 1 / 2) ?? null;
}

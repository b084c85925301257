import type { CategoryKey } from '../categories';
import { chains } from './merchantTerms/chains';
import { de } from './merchantTerms/de';
import { en } from './merchantTerms/en';
import { es } from './merchantTerms/es';
import { fr } from './merchantTerms/fr';
import { it } from './merchantTerms/it';
import { onlineServices } from './merchantTerms/onlineServices';
import { pt } from './merchantTerms/pt';
import { ru } from './merchantTerms/ru';
import { uk } from './merchantTerms/uk';
import { findPayeeIndex } from './paymentWords';
import { createTermMatcher } from './termMatcher';

/** "Tesco salary" is income, and "Airbnb fee" is not a bank fee. */
const PRIORITIES: Partial<Record<CategoryKey, number>> = { income: 2, fees: 0 };
const DEFAULT_PRIORITY = 1;

const findCategory = createTermMatcher<CategoryKey>(
  [chains, onlineServices, en, uk, ru, es, pt, de, fr, it],
  { getPriority: (category) => PRIORITIES[category] ?? DEFAULT_PRIORITY, findNameIndex: findPayeeIndex },
);

/** Suggests a category for a store name or a bank description. It ignores the sign of the payment. */
export function suggestMerchantCategory(text: string): CategoryKey | null {
  return findCategory(text);
}

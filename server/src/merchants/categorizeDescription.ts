import type { CategoryKey } from '@tallyroll/common/categories';
import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';

import type { MerchantIndex } from './MerchantIndex';

/** Separates the columns of a statement row, and a payment processor from its merchant. */
const SEGMENT_SEPARATOR_PATTERN = /[·*]/;

/** Suggests a category for a bank description. Keywords go first, so that the server agrees with the app. */
export function categorizeDescription(description: string, merchantIndex: MerchantIndex): CategoryKey | null {
  const keywordCategory = suggestMerchantCategory(description);
  if (keywordCategory) return keywordCategory;

  for (const segment of description.split(SEGMENT_SEPARATOR_PATTERN)) {
    const match = merchantIndex.findBrand(segment);
    // A bank description has no OCR errors, so a fuzzy match is a different merchant.
    if (match?.category && match.quality !== 'fuzzy') return match.category;
  }
  return null;
}

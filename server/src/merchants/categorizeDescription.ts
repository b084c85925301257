import type { CategoryKey } from '@tallyroll/common/categories';
import { findPayeeIndex } from '@tallyroll/common/categorization/paymentWords';
import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';
import { tokenizeText } from '@tallyroll/common/text';

import type { MerchantIndex } from './MerchantIndex';

/** Separates the columns of a statement row, and a payment processor from its merchant. */
const SEGMENT_SEPARATOR_PATTERN = /[·*]/;

/** Suggests a category for a bank description. Keywords go first, so that the server agrees with the app. */
export function categorizeDescription(description: string, merchantIndex: MerchantIndex): CategoryKey | null {
  const keywordCategory = suggestMerchantCategory(description);
  if (keywordCategory) return keywordCategory;

  for (const segment of description.split(SEGMENT_SEPARATOR_PATTERN)) {
    const tokens = tokenizeText(segment);
    const payee = tokens.slice(Math.max(findPayeeIndex(tokens), 0)).join(' ');
    // The whole segment goes first, because a brand can start with a payment word: "Card Factory".
    const match = merchantIndex.findBrand(segment) ?? merchantIndex.findBrand(payee);
    // A bank description has no OCR errors, so a fuzzy match is a different merchant.
    if (match?.category && match.quality !== 'fuzzy') return match.category;
  }
  return null;
}

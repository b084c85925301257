import { type CategoryCorrection, getCorrectionKey } from './correction';
import { type CategorizationSubject, createRuleMatcher, type Rule } from './rule';
import { type Category, OTHER_CATEGORY_ID } from '../ledger/category';

export interface Categorization {
  categoryId: string;
  reason: 'rule' | 'correction' | 'suggestion' | 'fallback';
  rule?: Rule;
}

/** `getSuggestion` is called only when no rule or correction applies. */
export type Categorizer = (
  subject: CategorizationSubject,
  getSuggestion: () => string | null | undefined,
) => Categorization;

/** Categorises in this order: rules, the newest correction, the suggestion, Other. */
export function createCategorizer(
  rules: readonly Rule[],
  corrections: readonly CategoryCorrection[],
  categories: readonly Category[],
): Categorizer {
  const findRule = createRuleMatcher(rules);
  const categoryIds = new Set(categories.map(({ id }) => id));
  const correctedIdByKey = new Map(
    corrections
      .filter(({ toCategoryId }) => categoryIds.has(toCategoryId))
      .map((correction) => [getCorrectionKey(correction), correction.toCategoryId]),
  );

  return (subject, getSuggestion) => {
    const rule = findRule(subject);
    if (rule) return { categoryId: rule.categoryId, reason: 'rule', rule };

    const correctedId = correctedIdByKey.size > 0 && correctedIdByKey.get(getCorrectionKey(subject));
    if (correctedId) return { categoryId: correctedId, reason: 'correction' };

    const suggestedId = getSuggestion();
    if (suggestedId && suggestedId !== OTHER_CATEGORY_ID && categoryIds.has(suggestedId)) {
      return { categoryId: suggestedId, reason: 'suggestion' };
    }
    return { categoryId: OTHER_CATEGORY_ID, reason: 'fallback' };
  };
}

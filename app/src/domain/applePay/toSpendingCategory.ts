import type { CategoryKey } from '@tallyroll/common/categories';

/** A payment is always spending, so a suggestion of Income ("Pension Alpenblick") counts as none. */
export function toSpendingCategory(suggestion: CategoryKey | null | undefined): CategoryKey | null {
  return suggestion && suggestion !== 'income' ? suggestion : null;
}

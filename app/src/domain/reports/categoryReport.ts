import { sumAmounts } from '@tallyroll/common/money';

import type { MonthSummary } from './monthSummary';
import type { Category } from '../ledger/category';

export interface CategoryEntry {
  categoryId: string;
  /** The categories that `amount` covers: `categoryId` and its children. */
  categoryIds: string[];
  amount: number;
  /** The ratio of `amount` to all positive top-level amounts. It is 0 when refunds exceed purchases. */
  share: number;
  children: CategoryEntry[];
}

export function sumCategories({ amountByCategoryId }: MonthSummary, categoryIds: readonly string[]): number {
  return sumAmounts(categoryIds.map((categoryId) => amountByCategoryId.get(categoryId) ?? 0));
}

/** Returns the top-level categories that have spending, largest first. Their amounts sum to `summary.amount`. */
export function createCategoryReport(
  summary: MonthSummary,
  categories: readonly Category[],
): CategoryEntry[] {
  const usedIds = [...summary.amountByCategoryId].filter(([, amount]) => amount !== 0).map(([id]) => id);
  const getRootId = (categoryId: string) =>
    categories.find(({ id }) => id === categoryId)?.parentId ?? categoryId;
  const getFamilyIds = (parentId: string) => [
    parentId,
    ...categories.filter((category) => category.parentId === parentId).map(({ id }) => id),
  ];

  const rootIds = [...new Set(usedIds.map(getRootId))];
  const positiveTotal = sumAmounts(
    rootIds.map((rootId) => Math.max(sumCategories(summary, getFamilyIds(rootId)), 0)),
  );

  function createEntries(entryIds: readonly string[]): CategoryEntry[] {
    const entries = entryIds.map((categoryId) => {
      const categoryIds = getFamilyIds(categoryId);
      const amount = sumCategories(summary, categoryIds);
      const childIds = categoryIds.slice(1).filter((childId) => usedIds.includes(childId));
      const share = amount > 0 && positiveTotal > 0 ? amount / positiveTotal : 0;
      return { categoryId, categoryIds, amount, share, children: createEntries(childIds) };
    });
    return entries.sort((left, right) => right.amount - left.amount);
  }

  return createEntries(rootIds);
}

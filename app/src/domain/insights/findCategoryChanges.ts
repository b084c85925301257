import type { Insight, InsightContext } from './insight';
import { getMonth, shiftMonth } from '../calendar/calendarDates';
import { expandCategoryIds } from '../ledger/category';
import { listMonths } from '../ledger/ledger';
import { sumCategories } from '../reports/categoryReport';
import { createSpendingFilter } from '../reports/createSpendingFilter';
import { getComparisonSummary, getMonthSummary } from '../reports/monthSummary';

const MAX_CHANGE_COUNT = 2;
/** With fewer transactions in either month, a difference shows missing records rather than changed habits. */
const MIN_TRANSACTION_COUNT = 5;
const MIN_CATEGORY_CHANGE_RATIO = 0.15;
const MIN_SHARE_OF_SPENDING = 0.03;
/** Records that begin after this day of the previous month do not cover the compared days. */
const LATEST_FIRST_DAY = '03';

/** Returns the categories that differ most from the same days of the previous month. */
export function findCategoryChanges({ ledger, categories, today }: InsightContext): Insight[] {
  const month = getMonth(today);
  const summary = getMonthSummary(ledger, month);
  const previousSummary = getComparisonSummary(ledger, month, today);
  if (Math.min(summary.transactionCount, previousSummary.transactionCount) < MIN_TRANSACTION_COUNT) return [];
  const firstDate = ledger[listMonths(ledger).at(-1)!]!.at(-1)!.date;
  if (firstDate > `${shiftMonth(month, -1)}-${LATEST_FIRST_DAY}`) return [];

  const minChange = Math.max(summary.amount, previousSummary.amount) * MIN_SHARE_OF_SPENDING;
  return categories
    .filter(({ parentId }) => parentId === null)
    .map(({ id: categoryId }) => {
      const categoryIds = expandCategoryIds([categoryId], categories);
      const amount = sumCategories(summary, categoryIds);
      const previousAmount = sumCategories(previousSummary, categoryIds);
      return { categoryId, categoryIds, amount, previousAmount, change: Math.abs(amount - previousAmount) };
    })
    .filter(({ amount, previousAmount }) => amount > 0 && previousAmount >= 0)
    .filter(
      ({ change, previousAmount }) =>
        change >= Math.max(minChange, previousAmount * MIN_CATEGORY_CHANGE_RATIO),
    )
    .sort((left, right) => right.change - left.change)
    .slice(0, MAX_CHANGE_COUNT)
    .map(({ categoryIds, change, ...fields }) => ({
      kind: 'categoryChange',
      ...fields,
      filter: createSpendingFilter(month, { categoryIds }),
    }));
}

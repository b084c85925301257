import { findCategoryChanges } from './findCategoryChanges';
import { findPriceRises } from './findPriceRises';
import { findSubscriptionChanges } from './findSubscriptionChanges';
import type { Insight, InsightContext } from './insight';
import { getBudgetPace, getBudgetProgress } from '../budget/budget';
import { getMonth } from '../calendar/calendarDates';
import { createSpendingFilter } from '../reports/createSpendingFilter';
import { getMonthSummary } from '../reports/monthSummary';

/** The first days of a month hold its fixed bills, and say little about the pace. */
const MIN_ELAPSED_RATIO = 0.2;

function findBudgetPace({ ledger, budget, today }: InsightContext): Insight[] {
  const month = getMonth(today);
  const { amount } = getMonthSummary(ledger, month);
  if (!budget || amount <= 0) return [];
  const { ratio: usedRatio, remainingAmount } = getBudgetProgress(budget, amount);
  const { elapsedRatio } = getBudgetPace(remainingAmount, today);
  if (elapsedRatio < MIN_ELAPSED_RATIO) return [];
  const excessAmount = amount - Math.round(budget.limit * elapsedRatio);
  return [{ kind: 'budgetPace', usedRatio, elapsedRatio, excessAmount, filter: createSpendingFilter(month) }];
}

function findSavings({ ledger, today }: InsightContext): Insight[] {
  const month = getMonth(today);
  const { saving } = getMonthSummary(ledger, month);
  return saving > 0
    ? [{ kind: 'savings', amount: saving, filter: createSpendingFilter(month, { hasSaving: true }) }]
    : [];
}

/** Returns the insights of the current month that the data supports. */
export function findInsights(context: InsightContext): Insight[] {
  const finders = [findBudgetPace, findCategoryChanges, findSubscriptionChanges, findPriceRises, findSavings];
  return finders.flatMap((finder) => finder(context));
}

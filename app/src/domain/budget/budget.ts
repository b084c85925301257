import { currencyCodeSchema } from '@tallyroll/common/api/primitives';
import { z } from 'zod';

import {
  type CalendarDate,
  getDayNumber,
  getMonth,
  getMonthRange,
  type Month,
} from '../calendar/calendarDates';

export const DEFAULT_THRESHOLDS = [80, 100];
export const THRESHOLD_OPTIONS = [50, 70, 80, 90, 100];

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const budgetSchema = z.object({
  /** The first month of the budget. It carries over until a later budget replaces it. */
  month: monthSchema,
  /** Minor units of `currency`. 0 means that there is no budget from `month` on. */
  limit: z.int().nonnegative(),
  currency: currencyCodeSchema,
  /** The percentages of `limit` at which the user is alerted. */
  alertAt: z.array(z.int().positive()),
});
export type Budget = z.infer<typeof budgetSchema>;

export type BudgetLevel = 'normal' | 'warning' | 'over';

export interface BudgetProgress {
  ratio: number;
  /** Negative when spending exceeds the limit. */
  remainingAmount: number;
  level: BudgetLevel;
}

/** Returns the budget in force in `month`. `budgets` is ordered oldest first. */
export function findBudget(budgets: readonly Budget[], month: Month): Budget | undefined {
  const budget = budgets.filter((candidate) => candidate.month <= month).at(-1);
  return budget?.limit ? budget : undefined;
}

/** Returns the highest percentage in `alertAt` that `spentAmount` has reached. */
export function findReachedThreshold({ limit, alertAt }: Budget, spentAmount: number): number | undefined {
  const reachedThresholds = alertAt.filter((percent) => spentAmount * 100 >= limit * percent);
  return reachedThresholds.length > 0 ? Math.max(...reachedThresholds) : undefined;
}

function getBudgetLevel(budget: Budget, spentAmount: number): BudgetLevel {
  if (spentAmount > budget.limit) return 'over';
  return findReachedThreshold(budget, spentAmount) === undefined ? 'normal' : 'warning';
}

export function getBudgetProgress(budget: Budget, spentAmount: number): BudgetProgress {
  return {
    ratio: spentAmount / budget.limit,
    remainingAmount: budget.limit - spentAmount,
    level: getBudgetLevel(budget, spentAmount),
  };
}

/** Returns how much of the month has passed by the end of `today`, and what is left for each day from `today` on. */
export function getBudgetPace(remainingAmount: number, today: CalendarDate) {
  const { startDate, endDate } = getMonthRange(getMonth(today));
  const countDays = (firstDate: CalendarDate, lastDate: CalendarDate) =>
    getDayNumber(lastDate) - getDayNumber(firstDate) + 1;
  return {
    elapsedRatio: countDays(startDate, today) / countDays(startDate, endDate),
    dailyAmount: Math.floor(Math.max(remainingAmount, 0) / countDays(today, endDate)),
  };
}

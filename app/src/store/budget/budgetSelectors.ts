import { selectBudgets, selectLastBudgetAlert } from './budgetSlice';
import { type Budget, findBudget, findReachedThreshold } from '../../domain/budget/budget';
import type { Month } from '../../domain/calendar/calendarDates';
import { selectMonthTotal } from '../reports/reportSelectors';
import type { RootState } from '../rootReducer';
import { selectCurrentMonth } from '../runtime/runtimeSlice';
import { selectBaseCurrency } from '../settings/settingsSlice';

/** Returns the budget of `month`. One that still awaits conversion to the base currency does not count. */
export function selectBudget(state: RootState, month: Month): Budget | undefined {
  const budget = findBudget(selectBudgets(state), month);
  return budget?.currency === selectBaseCurrency(state) ? budget : undefined;
}

export function selectCurrentBudget(state: RootState): Budget | undefined {
  return selectBudget(state, selectCurrentMonth(state));
}

/** Returns the highest threshold that the current month's spending has reached. */
export function selectReachedThreshold(state: RootState): number | undefined {
  const budget = selectCurrentBudget(state);
  return budget && findReachedThreshold(budget, selectMonthTotal(state, selectCurrentMonth(state)).amount);
}

export function selectHasBudgetBanner(state: RootState): boolean {
  const alert = selectLastBudgetAlert(state);
  const isCurrent = alert?.month === selectCurrentMonth(state);
  return isCurrent && alert.hasBanner && selectReachedThreshold(state) !== undefined;
}

/** Returns the reached threshold if it is higher than every threshold that has alerted this month. */
export function selectDueThreshold(state: RootState): number | undefined {
  const percent = selectReachedThreshold(state);
  const alert = selectLastBudgetAlert(state);
  const alertedPercent = alert?.month === selectCurrentMonth(state) ? alert.percent : 0;
  return percent !== undefined && percent > alertedPercent ? percent : undefined;
}

import { budgetSaved } from './budgetSlice';
import type { Budget } from '../../domain/budget/budget';
import { selectCurrentMonth } from '../runtime/runtimeSlice';
import { selectBaseCurrency } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/** Sets the budget of the current month and the months after it. A `limit` of 0 removes it. */
export function saveBudget({ limit, alertAt }: Pick<Budget, 'limit' | 'alertAt'>): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      budgetSaved({ month: selectCurrentMonth(state), currency: selectBaseCurrency(state), limit, alertAt }),
    );
  };
}

import { selectRateTable } from './ratesSlice';
import { findRate, type RateKey } from '../../domain/rates/rateTable';
import { budgetsConverted, selectBudgets } from '../budget/budgetSlice';
import type { RootState } from '../rootReducer';
import { selectToday } from '../runtime/runtimeSlice';
import { selectBaseCurrency } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/** Returns the rates that budgets in a former base currency wait for. */
export function selectBudgetRateKeys(state: RootState): RateKey[] {
  const currencies = new Set(selectBudgets(state).map(({ currency }) => currency));
  currencies.delete(selectBaseCurrency(state));
  return [...currencies].map((currency) => ({ currency, date: selectToday(state) }));
}

/** Converts those budgets for which today's rate is stored. */
export function convertBudgets(): AppThunk {
  return (dispatch, getState) => {
    const targetCurrency = selectBaseCurrency(getState());
    for (const key of selectBudgetRateKeys(getState())) {
      const rate = findRate(selectRateTable(getState()), targetCurrency, key)?.rate;
      if (rate) dispatch(budgetsConverted({ sourceCurrency: key.currency, targetCurrency, rate }));
    }
  };
}

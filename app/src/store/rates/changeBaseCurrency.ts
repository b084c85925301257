import { convertBudgets } from './convertBudgets';
import { listTransactions } from '../../domain/ledger/ledger';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import { selectBaseCurrency, settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/** Reconverts everything from the stored rates. What they do not cover is pending until syncRates fills it in. */
export function changeBaseCurrency(baseCurrency: string): AppThunk {
  return (dispatch, getState) => {
    if (baseCurrency === selectBaseCurrency(getState())) return;
    // In this order the budget is never compared with amounts in another currency, which could send a false alert.
    dispatch(settingsChanged({ baseCurrency }));
    dispatch(changeLedger({ updated: listTransactions(selectLedger(getState())) }));
    dispatch(convertBudgets());
  };
}

import { combineSlices, createAction, type Reducer } from '@reduxjs/toolkit';

import { accountsSlice } from './accounts/accountsSlice';
import { applePaySlice } from './applePay/applePaySlice';
import { budgetSlice } from './budget/budgetSlice';
import { categoriesSlice } from './categories/categoriesSlice';
import { correctionsSlice } from './corrections/correctionsSlice';
import { importMappingsSlice } from './importMappings/importMappingsSlice';
import { importsSlice } from './imports/importsSlice';
import { ledgerReducer } from './ledger/ledgerReducer';
import { premiumSlice } from './premium/premiumSlice';
import { ratesSlice } from './rates/ratesSlice';
import { recurringSlice } from './recurring/recurringSlice';
import { rulesSlice } from './rules/rulesSlice';
import { runtimeSlice } from './runtime/runtimeSlice';
import { scansSlice } from './scans/scansSlice';
import { settingsSlice } from './settings/settingsSlice';

const combinedReducer = combineSlices(
  accountsSlice,
  applePaySlice,
  budgetSlice,
  categoriesSlice,
  correctionsSlice,
  importMappingsSlice,
  importsSlice,
  premiumSlice,
  ratesSlice,
  recurringSlice,
  rulesSlice,
  runtimeSlice,
  scansSlice,
  settingsSlice,
  { ledger: ledgerReducer },
);

export type RootState = ReturnType<typeof combinedReducer>;
export type PersistedState = Omit<RootState, 'runtime'>;

/** Replaces all stored data in one step. A slice that the payload omits returns to its initial state. */
export const stateReplaced = createAction<Partial<PersistedState>>('root/stateReplaced');

export const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(
    stateReplaced.match(action) ? { ...action.payload, runtime: state?.runtime } : state,
    action,
  );

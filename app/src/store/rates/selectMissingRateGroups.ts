import { createSelector } from '@reduxjs/toolkit';

import { selectRateTable } from './ratesSlice';
import { groupMissingRates } from '../../domain/rates/missingRates';
import { selectLedger } from '../ledger/ledgerReducer';
import { selectBaseCurrency } from '../settings/settingsSlice';

export const selectMissingRateGroups = createSelector(
  [selectLedger, selectBaseCurrency, selectRateTable],
  groupMissingRates,
);

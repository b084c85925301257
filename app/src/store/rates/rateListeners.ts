import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { syncRates } from './syncRates';
import { ledgerChanged } from '../ledger/ledgerReducer';
import { type RootState, stateReplaced } from '../rootReducer';
import { appActivated, connectivityChanged, dayChanged, selectIsOnline } from '../runtime/runtimeSlice';
import { selectBaseCurrency } from '../settings/settingsSlice';
import type { StartListening } from '../types';

const isSyncEvent = isAnyOf(appActivated, connectivityChanged, dayChanged, stateReplaced);

function hasPendingTransaction(action: UnknownAction): boolean {
  if (!ledgerChanged.match(action)) return false;
  const { added = [], updated = [] } = action.payload;
  return [added, updated].some((transactions) => transactions.some(({ baseAmount }) => baseAmount === null));
}

function shouldSync(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  const hasNewBaseCurrency = selectBaseCurrency(state) !== selectBaseCurrency(previousState);
  return (
    selectIsOnline(state) && (isSyncEvent(action) || hasNewBaseCurrency || hasPendingTransaction(action))
  );
}

export function startRateListeners(startListening: StartListening): void {
  startListening({
    predicate: shouldSync,
    async effect(_action, { cancelActiveListeners, delay, dispatch, signal }) {
      // The events of one tick share one sync.
      cancelActiveListeners();
      await delay(0);
      await dispatch(syncRates({ signal }));
    },
  });
}

import { isAnyOf } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';

import { entitlementChecked } from './premiumSlice';
import { refreshEntitlement } from './premiumThunks';
import { getRemainingMs } from '../../domain/premium/entitlement';
import { stateReplaced } from '../rootReducer';
import { appActivated, appLaunched, dayChanged } from '../runtime/runtimeSlice';
import { selectInstallId } from '../settings/settingsSlice';
import type { StartListening } from '../types';

const isRefreshEvent = isAnyOf(appActivated, dayChanged, stateReplaced);

export function startPremiumListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, extra }) => extra.billing.subscribe(() => dispatch(refreshEntitlement())),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isRefreshEvent(action) || selectInstallId(state) !== selectInstallId(previousState),
    effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
  });

  // The App Store sends no event when a subscription expires. A later expiry is covered by dayChanged.
  startListening({
    actionCreator: entitlementChecked,
    effect: async ({ payload }, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      const remainingMs = getRemainingMs(payload.entitlement);
      if (!payload.isActive || remainingMs > millisecondsInDay) return;
      await delay(remainingMs);
      await dispatch(refreshEntitlement());
    },
  });
}

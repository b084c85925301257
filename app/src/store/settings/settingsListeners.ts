import { isAnyOf } from '@reduxjs/toolkit';

import { stateReplaced } from '../rootReducer';
import { appActivated, connectivityChanged, selectIsOnline } from '../runtime/runtimeSlice';
import type { StartListening } from '../types';
import { quotaDeleted, selectSettings } from './settingsSlice';

export function startSettingsListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(stateReplaced, appActivated, connectivityChanged),
    async effect(_action, { dispatch, extra, getState }) {
      if (!selectIsOnline(getState())) return;
      for (const installId of selectSettings(getState()).retiredInstallIds) {
        // After a failure the id stays in the list, and the next of these events tries again.
        await extra.apiClient.deleteQuota(installId).then(
          () => dispatch(quotaDeleted(installId)),
          () => undefined,
        );
      }
    },
  });
}

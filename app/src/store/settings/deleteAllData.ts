import { stateReplaced } from '../rootReducer';
import type { AppThunk } from '../types';
import { selectSettings, settingsSlice } from './settingsSlice';

/** Returns the app to its state after installation. Resolves to false if a part could not be deleted. */
export function deleteAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { fileAccess, flushStorage, homeWidget, notifier, paymentQueue }) => {
    const { installId, retiredInstallIds } = selectSettings(getState());
    const settings = {
      ...settingsSlice.getInitialState(),
      retiredInstallIds: installId ? [...retiredInstallIds, installId] : retiredInstallIds,
    };
    dispatch(stateReplaced({ settings }));
    const results = await Promise.allSettled([
      fileAccess.clearCache(),
      homeWidget.clear(),
      notifier.cancelAll(),
      paymentQueue.clear(),
    ]);
    return (await flushStorage()) && results.every(({ status }) => status === 'fulfilled');
  };
}

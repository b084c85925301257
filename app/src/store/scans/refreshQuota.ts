import { selectInstallId } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { quotaReceived } from './scansSlice';

/** Asks the server for the scan count. The cached count stays when there is no answer. */
export function refreshQuota(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const installId = selectInstallId(getState());
    if (!installId) return;
    const quota = await apiClient.getQuota(installId).catch(() => null);
    if (quota && selectInstallId(getState()) === installId) dispatch(quotaReceived(quota));
  };
}

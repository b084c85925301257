import { ApiError, type ApiErrorCode } from '@tallyroll/common/api/errors';

import type { ScanFailure } from '../../domain/receipts/receiptScan';
import { ServerUnreachableError } from '../../services/ApiClient';
import { selectEntitlementToken } from '../premium/premiumSlice';
import { selectInstallId } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import {
  quotaReceived,
  scanDeferred,
  scanFailed,
  scanRecognized,
  uploadFinished,
  uploadStarted,
} from './scansSlice';

const FAILURE_BY_ERROR_CODE: Partial<Record<ApiErrorCode, ScanFailure>> = {
  unsupportedImage: 'unsupportedImage',
  imageTooLarge: 'imageTooLarge',
  noReceiptFound: 'noReceiptFound',
  quotaExceeded: 'quotaExceeded',
  recognitionTimeout: 'recognitionTimeout',
};

function getErrorAction(id: string, error: unknown) {
  if (error instanceof ServerUnreachableError) return scanDeferred({ id });
  if (!(error instanceof ApiError)) return scanFailed({ id, failure: 'serverError' });
  if (error.code === 'serverBusy' || error.code === 'rateLimited') {
    return scanDeferred({ id, retryAfterSeconds: error.retryAfterSeconds });
  }
  return scanFailed({ id, failure: FAILURE_BY_ERROR_CODE[error.code] ?? 'serverError' });
}

export function sendScan(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient, photoStore }) => {
    dispatch(uploadStarted(id));
    const installId = selectInstallId(getState());
    const jpeg = await photoStore.readPhoto(id).catch(() => null);
    if (!jpeg || !installId) {
      dispatch(scanFailed({ id, failure: 'photoMissing' }));
      return;
    }

    // After "Delete all data" the reply belongs to the previous installation.
    const isSameInstallation = () => selectInstallId(getState()) === installId;
    try {
      const { quota, ...recognition } = await apiClient.scanReceipt({
        jpeg,
        installId,
        scanId: id,
        entitlementToken: selectEntitlementToken(getState()),
        onUploaded: () => dispatch(uploadFinished(id)),
      });
      if (!isSameInstallation()) return;
      dispatch(quotaReceived(quota));
      dispatch(scanRecognized({ id, recognition }));
    } catch (error) {
      if (isSameInstallation()) dispatch(getErrorAction(id, error));
    }
  };
}

import { isAnyOf } from '@reduxjs/toolkit';

import { appActivated, appLaunched, connectivityChanged, writeSettled } from '../runtime/runtimeSlice';
import type { StartListening } from '../types';
import { refreshQuota } from './refreshQuota';
import { selectNextScan, selectScan } from './scanSelectors';
import { queueResumed, scanDeferred, scanFailed, scanRemoved } from './scansSlice';
import { sendScan } from './sendScan';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

function getRetryDelayMs(deferralCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (deferralCount - 1), MAX_RETRY_DELAY_MS);
}

export function startScanListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNextScan(state) !== undefined,
    async effect(_action, { dispatch, getState }) {
      const scan = selectNextScan(getState());
      if (scan) await dispatch(sendScan(scan.id));
    },
  });

  startListening({
    actionCreator: scanDeferred,
    async effect(
      { payload: { retryAfterSeconds } },
      { cancelActiveListeners, condition, dispatch, getState },
    ) {
      cancelActiveListeners();
      const delayMs = retryAfterSeconds
        ? retryAfterSeconds * 1000
        : getRetryDelayMs(getState().scans.deferralCount);
      // A new connection or a return to the foreground ends the delay early.
      await condition(isAnyOf(connectivityChanged, appActivated), delayMs);
      dispatch(queueResumed());
    },
  });

  startListening({
    predicate: (action) =>
      appActivated.match(action) || (scanFailed.match(action) && action.payload.failure === 'quotaExceeded'),
    effect: (_action, { dispatch }) => dispatch(refreshQuota()),
  });

  startListening({
    actionCreator: scanRemoved,
    async effect({ payload: scanId }, { condition, extra }) {
      // Until the removal is stored, a restart would bring the scan back and need its photo.
      if (!(await extra.flushStorage()))
        await condition((action) => writeSettled.match(action) && action.payload);
      await extra.photoStore.deletePhoto(scanId);
    },
  });

  startListening({
    actionCreator: appLaunched,
    async effect(_action, { extra: { photoStore }, getState }) {
      const orphanedIds = (await photoStore.listScanIds()).filter(
        (scanId) => !selectScan(getState(), scanId),
      );
      for (const scanId of orphanedIds) await photoStore.deletePhoto(scanId);
    },
  });
}

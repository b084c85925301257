import { createSelector } from '@reduxjs/toolkit';
import { FREE_SCANS_PER_MONTH } from '@tallyroll/common/api/quota';

import { createReceiptDraft, type DraftContext } from '../../domain/receipts/receiptDraft';
import { isScanActive, type ReceiptScan } from '../../domain/receipts/receiptScan';
import { selectAccounts } from '../accounts/accountsSlice';
import { selectPurchaseCategorizer } from '../categories/selectPurchaseCategorizer';
import { selectNameCorrections } from '../corrections/correctionsSlice';
import { selectIsPremium } from '../premium/premiumSlice';
import type { RootState } from '../rootReducer';
import { selectIsOnline, selectToday } from '../runtime/runtimeSlice';

/** With two, one photo uploads while the server reads the other. */
const MAX_ACTIVE_SCANS = 2;

export const selectScans = (state: RootState) => state.scans.queue;

export const selectScan = (state: RootState, scanId: string) =>
  selectScans(state).find(({ id }) => id === scanId);

export const selectRecognizedScans = createSelector([selectScans], (scans) =>
  scans.filter(({ state }) => state === 'done'),
);

/** Returns why queued scans are not being sent, if they are not. */
export function selectQueueBlocker(state: RootState): 'offline' | 'serverUnavailable' | undefined {
  if (!selectScans(state).some((scan) => scan.state === 'queued')) return undefined;
  if (!selectIsOnline(state)) return 'offline';
  return state.scans.deferralCount > 0 ? 'serverUnavailable' : undefined;
}

/** Returns the scan to send now, if one is waiting and may be sent. */
export function selectNextScan(state: RootState): ReceiptScan | undefined {
  const { queue, isPaused } = state.scans;
  if (isPaused || !selectIsOnline(state) || queue.filter(isScanActive).length >= MAX_ACTIVE_SCANS)
    return undefined;
  return queue.find((scan) => scan.state === 'queued');
}

/** Returns the free scans left this month, or Infinity with Premium. */
export function selectRemainingScanCount(state: RootState): number {
  if (selectIsPremium(state)) return Infinity;
  const { quota } = state.scans;
  // The server counts by UTC month.
  const isCurrent = quota !== null && quota.month >= new Date().toISOString().slice(0, 7);
  return isCurrent ? Math.max(0, quota.limit - quota.usedCount) : FREE_SCANS_PER_MONTH;
}

const selectDraftContext = createSelector(
  [selectToday, selectAccounts, selectNameCorrections, selectPurchaseCategorizer],
  (today, accounts, nameCorrections, categorize): DraftContext => ({
    today,
    accounts,
    nameCorrections,
    categorize,
  }),
);

/** Returns the recognition of a scan with its first and its current draft, or undefined until it is done. */
export const selectReview = createSelector([selectScan, selectDraftContext], (scan, context) => {
  if (!scan?.recognition) return undefined;
  const initialDraft = scan.edits?.initialDraft ?? createReceiptDraft(scan.recognition, context);
  return { recognition: scan.recognition, initialDraft, draft: scan.edits?.draft ?? initialDraft };
});

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Quota } from '@tallyroll/common/api/quota';

import { isScanActive, type ReceiptScan } from '../../domain/receipts/receiptScan';
import { accountDeleted } from '../accounts/accountsSlice';
import { categoryDeleted } from '../categories/categoriesSlice';
import { appLaunched } from '../runtime/runtimeSlice';

interface ScansState {
  /** Photos that are not yet saved or discarded, oldest first. */
  queue: ReceiptScan[];
  /** The server's last answer. */
  quota: Quota | null;
  /** True while the queue waits before it tries an unreachable or busy server again. */
  isPaused: boolean;
  /** The uploads in a row that found the server unreachable or busy. */
  deferralCount: number;
}

const initialState: ScansState = { queue: [], quota: null, isPaused: false, deferralCount: 0 };

/** A scan that the user has removed in the meantime stays removed. */
function updateScan(state: ScansState, changes: Partial<ReceiptScan> & { id: string }): void {
  state.queue = state.queue.map((scan) => (scan.id === changes.id ? { ...scan, ...changes } : scan));
}

const listDrafts = ({ queue }: ScansState) =>
  queue.flatMap(({ edits }) => (edits ? Object.values(edits) : []));

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scanQueued(state, { payload: id }: PayloadAction<string>) {
      state.queue.push({ id, state: 'queued' });
    },
    uploadStarted(state, { payload: id }: PayloadAction<string>) {
      updateScan(state, { id, state: 'uploading' });
    },
    uploadFinished(state, { payload: id }: PayloadAction<string>) {
      const scan = state.queue.find((other) => other.id === id);
      // The last progress event can arrive after the reply.
      if (scan?.state === 'uploading') scan.state = 'reading';
    },
    scanRecognized(state, { payload }: PayloadAction<Required<Pick<ReceiptScan, 'id' | 'recognition'>>>) {
      updateScan(state, { ...payload, state: 'done' });
      state.deferralCount = 0;
    },
    scanFailed(state, { payload }: PayloadAction<Required<Pick<ReceiptScan, 'id' | 'failure'>>>) {
      updateScan(state, { ...payload, state: 'failed' });
      state.deferralCount = 0;
    },
    scanDeferred(state, { payload }: PayloadAction<{ id: string; retryAfterSeconds?: number }>) {
      updateScan(state, { id: payload.id, state: 'queued' });
      if (!state.isPaused) state.deferralCount += 1;
      state.isPaused = true;
    },
    queueResumed(state) {
      state.isPaused = false;
    },
    scanRetried(state, { payload: id }: PayloadAction<string>) {
      updateScan(state, { id, state: 'queued', failure: undefined });
      state.isPaused = false;
    },
    scanEdited(state, { payload }: PayloadAction<Required<Pick<ReceiptScan, 'id' | 'edits'>>>) {
      updateScan(state, payload);
    },
    scanRemoved(state, { payload: id }: PayloadAction<string>) {
      state.queue = state.queue.filter((scan) => scan.id !== id);
    },
    quotaReceived(state, { payload: quota }: PayloadAction<Quota>) {
      // Replies to concurrent requests arrive in any order, and the count never falls within a month.
      const isOutdated = state.quota?.month === quota.month && state.quota.usedCount > quota.usedCount;
      if (!isOutdated) state.quota = quota;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(appLaunched, (state) => {
        for (const scan of state.queue.filter(isScanActive)) scan.state = 'queued';
        state.isPaused = false;
        state.deferralCount = 0;
      })
      .addCase(accountDeleted, (state, { payload }) => {
        for (const draft of listDrafts(state)) {
          if (draft.accountId === payload.accountId) draft.accountId = payload.replacementId;
        }
      })
      .addCase(categoryDeleted, (state, { payload }) => {
        for (const entry of listDrafts(state).flatMap((draft) => [draft, ...draft.receipt.items])) {
          if (entry.categoryId === payload.categoryId) entry.categoryId = payload.replacementId;
        }
      });
  },
});

export const {
  scanQueued,
  uploadStarted,
  uploadFinished,
  scanRecognized,
  scanFailed,
  scanDeferred,
  queueResumed,
  scanRetried,
  scanEdited,
  scanRemoved,
  quotaReceived,
} = scansSlice.actions;

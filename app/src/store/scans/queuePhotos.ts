import { getBatchCapacity } from '../../domain/receipts/receiptScan';
import type { Photo } from '../../services/PhotoStore';
import type { AppThunk } from '../types';
import { selectRemainingScanCount, selectScans } from './scanSelectors';
import { scanQueued } from './scansSlice';

export interface QueueOutcome {
  queuedCount: number;
  /** The photos that could not be decoded or stored. */
  unreadableCount: number;
  /** The limit that left photos out, if one did. */
  reachedLimit?: 'batch' | 'quota';
}

/** Stores and queues as many of `photos` as the batch size and the remaining quota allow. */
export function queuePhotos(photos: readonly Photo[]): AppThunk<Promise<QueueOutcome>> {
  return async (dispatch, getState, { createId, photoStore }) => {
    const outcome: QueueOutcome = { queuedCount: 0, unreadableCount: 0 };
    const capacity = getBatchCapacity(selectScans(getState()), selectRemainingScanCount(getState()));
    for (const photo of photos) {
      if (outcome.queuedCount === capacity.photoCount) {
        outcome.reachedLimit = capacity.limit;
        break;
      }
      const scanId = createId();
      try {
        await photoStore.savePhoto(scanId, photo);
        dispatch(scanQueued(scanId));
        outcome.queuedCount += 1;
      } catch {
        outcome.unreadableCount += 1;
      }
    }
    await Promise.allSettled(photos.map((photo) => photoStore.deleteSourceCopy(photo)));
    return outcome;
  };
}

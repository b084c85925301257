import type { RecognizedReceipt } from '@tallyroll/common/api/scan';

import type { ReceiptDraft } from './receiptDraft';

export const MAX_BATCH_SIZE = 10;

export type ScanState = 'queued' | 'uploading' | 'reading' | 'done' | 'failed';

export type ScanFailure =
  | 'photoMissing'
  | 'unsupportedImage'
  | 'imageTooLarge'
  | 'noReceiptFound'
  | 'quotaExceeded'
  | 'recognitionTimeout'
  | 'serverError';

export interface ReceiptScan {
  id: string;
  state: ScanState;
  /** Present in the state `failed`. */
  failure?: ScanFailure;
  /** Present in the state `done`. */
  recognition?: RecognizedReceipt;
  /**
   * Present from the user's first edit. Until then the draft is derived from `recognition`, so corrections made
   * on one receipt of a batch apply to the next.
   */
  edits?: { initialDraft: ReceiptDraft; draft: ReceiptDraft };
}

export function isScanActive({ state }: ReceiptScan): boolean {
  return state === 'uploading' || state === 'reading';
}

export function isScanUnfinished(scan: ReceiptScan): boolean {
  return scan.state === 'queued' || isScanActive(scan);
}

/** Returns true when sending the same photo again can succeed. */
export function isRetryable(failure: ScanFailure): boolean {
  return failure === 'quotaExceeded' || failure === 'recognitionTimeout' || failure === 'serverError';
}

/** Returns how many more photos can be queued, and which limit decides that. */
export function getBatchCapacity(scans: readonly ReceiptScan[], remainingScanCount: number) {
  const batchCapacity = MAX_BATCH_SIZE - scans.filter(({ state }) => state !== 'failed').length;
  const quotaCapacity = remainingScanCount - scans.filter(isScanUnfinished).length;
  return {
    photoCount: Math.max(0, Math.min(batchCapacity, quotaCapacity)),
    limit: quotaCapacity < batchCapacity || quotaCapacity <= 0 ? ('quota' as const) : ('batch' as const),
  };
}

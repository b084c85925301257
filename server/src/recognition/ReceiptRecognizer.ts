import type { RecognizedReceipt } from '@tallyroll/common/api/scan';

export interface ReceiptRecognizer {
  /**
   * Reads one encoded image. Rejects with an ApiError whose code is `unsupportedImage`, `imageTooLarge`,
   * `noReceiptFound`, `serverBusy` or `recognitionTimeout`. Any other rejection is an internal failure.
   * Aborting `signal` removes an image that is still queued.
   */
  recognize(image: Buffer, signal?: AbortSignal): Promise<RecognizedReceipt>;
  /** Returns true when at least one process has loaded its models. */
  isReady(): boolean;
  close(): Promise<void>;
}

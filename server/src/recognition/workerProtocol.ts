import type { ApiErrorCode } from '@tallyroll/common/api/errors';
import type { RecognizedReceipt } from '@tallyroll/common/api/scan';

/** An ApiError travels as data, because an error loses its class between processes. */
export type RecognitionResult = { receipt: RecognizedReceipt } | { code: ApiErrorCode; message: string };

/** What a recognition process registers once it has loaded its models. */
export type WorkerMethods = {
  checkReadiness(): void;
  /** Emits one event as it starts, which tells a crash on this image from an earlier exit. */
  recognizeReceipt(image: Uint8Array): Promise<RecognitionResult>;
};

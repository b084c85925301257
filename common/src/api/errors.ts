import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  quotaExceeded: 402,
  premiumRequired: 402,
  notFound: 404,
  imageTooLarge: 413,
  unsupportedImage: 415,
  noReceiptFound: 422,
  questionNotUnderstood: 422,
  rateLimited: 429,
  serverBusy: 429,
  internalError: 500,
  serviceUnavailable: 503,
  recognitionTimeout: 504,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
  message: z.string(),
});

/** A failure with an API error code. The server sends it as `{code, message}`; the app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The value of the Retry-After header. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

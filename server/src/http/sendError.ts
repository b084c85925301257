import { ApiError, STATUS_BY_ERROR_CODE } from '@tallyroll/common/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Replies to any failure with `{code, message}`. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = toApiError(error);
  const statusCode = STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode).send({ code, message });
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalidRequest', error.message);
  return new ApiError('internalError', 'The server failed to handle the request.');
}

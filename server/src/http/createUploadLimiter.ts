import { ApiError } from '@tallyroll/common/api/errors';
import { MAX_IMAGE_BYTES } from '@tallyroll/common/api/scan';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished } from 'node:stream';

export const MAX_BUFFERED_BYTES = 12 * MAX_IMAGE_BYTES;
/** Keeps the slow uploads of one address from blocking everyone else's. */
export const MAX_BUFFERED_BYTES_PER_ADDRESS = 4 * MAX_IMAGE_BYTES;
const RETRY_AFTER_SECONDS = 3;

export function createImageTooLargeError(): ApiError {
  return new ApiError('imageTooLarge', `The image exceeds ${MAX_IMAGE_BYTES} bytes.`);
}

/** Returns a hook that bounds the memory held by uploads, by refusing one before its body is buffered. */
export function createUploadLimiter() {
  const byteCountByAddress = new Map<string, number>();
  let totalByteCount = 0;

  function addBytes(address: string, byteCount: number): void {
    totalByteCount += byteCount;
    const addressByteCount = (byteCountByAddress.get(address) ?? 0) + byteCount;
    if (addressByteCount === 0) byteCountByAddress.delete(address);
    else byteCountByAddress.set(address, addressByteCount);
  }

  return async function limitUpload({ headers, ip: address }: FastifyRequest, reply: FastifyReply) {
    // A chunked body declares no length, so it is charged the maximum.
    const byteCount = Number(headers['content-length'] ?? MAX_IMAGE_BYTES);
    if (byteCount > MAX_IMAGE_BYTES) throw createImageTooLargeError();
    if (
      totalByteCount + byteCount > MAX_BUFFERED_BYTES ||
      (byteCountByAddress.get(address) ?? 0) + byteCount > MAX_BUFFERED_BYTES_PER_ADDRESS
    ) {
      throw new ApiError('serverBusy', 'Too many uploads are in progress.', RETRY_AFTER_SECONDS);
    }
    addBytes(address, byteCount);
    finished(reply.raw, () => addBytes(address, -byteCount));
  };
}

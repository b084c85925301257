import { ApiError } from '@tallyroll/common/api/errors';
import { ENTITLEMENT_HEADER, INSTALL_ID_HEADER, SCAN_ID_HEADER } from '@tallyroll/common/api/primitives';
import { MAX_IMAGE_BYTES, type RecognizedReceipt, scanReplySchema } from '@tallyroll/common/api/scan';
import type { FastifyError } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createHash } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';
import { z } from 'zod';

import { createImageTooLargeError, createUploadLimiter } from '../http/createUploadLimiter';
import type { ReceiptRecognizer } from '../recognition/ReceiptRecognizer';
import type { ServerDependencies } from '../ServerDependencies';

export const MAX_SCANS_PER_MINUTE = 120;

const headersSchema = z.object({
  [INSTALL_ID_HEADER]: z.guid(),
  [SCAN_ID_HEADER]: z.guid(),
  [ENTITLEMENT_HEADER]: z.string().optional(),
});

export const scanRoute: FastifyPluginAsyncZod<ServerDependencies> = async (
  server,
  { entitlementVerifier, recognizer, scanQuota },
) => {
  // The recogniser identifies the format from the bytes, so Content-Type is ignored.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  server.setErrorHandler((error: FastifyError) => {
    throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? createImageTooLargeError() : error;
  });

  server.post(
    '/scan',
    {
      bodyLimit: MAX_IMAGE_BYTES,
      config: { rateLimit: { max: MAX_SCANS_PER_MINUTE } },
      preParsing: createUploadLimiter(),
      schema: { headers: headersSchema, response: { 200: scanReplySchema } },
    },
    async ({ body: image, headers }, reply) => {
      if (!Buffer.isBuffer(image) || image.length === 0) {
        throw new ApiError('unsupportedImage', 'The request body is empty.');
      }
      const installId = headers[INSTALL_ID_HEADER];
      const recognize = () => recognizeWhileConnected(recognizer, image, reply.raw);

      if (await entitlementVerifier.isPremium(headers[ENTITLEMENT_HEADER])) {
        // The quota is read first, so that a database outage does not waste a recognition.
        const quota = await scanQuota.getQuota(installId);
        return { ...(await recognize()), quota };
      }
      const digest = createHash('sha256').update(headers[SCAN_ID_HEADER]).update(image).digest();
      const { result: receipt, quota } = await scanQuota.runCountedScan({ installId, digest }, recognize);
      return { ...receipt, quota };
    },
  );
};

/** Rejects if the client disconnects first, so that an abandoned scan leaves the queue and does not count. */
async function recognizeWhileConnected(
  recognizer: ReceiptRecognizer,
  image: Buffer,
  response: ServerResponse,
): Promise<RecognizedReceipt> {
  // Fastify's request.signal follows the request stream, which closes as soon as its body is read.
  const controller = new AbortController();
  const { signal } = controller;
  finished(response, () => controller.abort(new ApiError('invalidRequest', 'The client disconnected.')));
  return recognizer.recognize(image, signal).finally(() => signal.throwIfAborted());
}

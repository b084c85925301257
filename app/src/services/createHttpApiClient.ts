import { spendingQuerySchema } from '@tallyroll/common/api/ask';
import { categorizeReplySchema, MAX_DESCRIPTION_LENGTH } from '@tallyroll/common/api/categorize';
import { ApiError, errorReplySchema } from '@tallyroll/common/api/errors';
import { ENTITLEMENT_HEADER, INSTALL_ID_HEADER, SCAN_ID_HEADER } from '@tallyroll/common/api/primitives';
import { quotaSchema } from '@tallyroll/common/api/quota';
import { ratesReplySchema } from '@tallyroll/common/api/rates';
import { RECOGNITION_TIMEOUT_MS, scanReplySchema } from '@tallyroll/common/api/scan';
import { maskAccountNumbers } from '@tallyroll/common/masking';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { type ApiClient, ServerUnreachableError } from './ApiClient';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

function toApiError({ status, data, headers }: AxiosResponse): ApiError {
  // A proxy in front of the server replies with a body of its own.
  const { code, message } = errorReplySchema.safeParse(data).data ?? {
    code: status === 429 ? 'rateLimited' : 'internalError',
    message: `Unexpected reply with status ${status}`,
  };
  return new ApiError(code, message, Number(headers['retry-after']) || undefined);
}

/** The only code that sends data off the phone. It masks card and account numbers in all text. */
export function createHttpApiClient(serverUrl: string): ApiClient {
  const http = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  async function sendRequest<Reply>(
    replySchema: z.ZodType<Reply>,
    config: AxiosRequestConfig,
  ): Promise<Reply> {
    const response = await http.request(config).catch((cause: unknown) => {
      throw new ServerUnreachableError(`No reply from ${serverUrl}`, { cause });
    });
    if (response.status >= 300) throw toApiError(response);
    const reply = replySchema.safeParse(response.data);
    if (!reply.success) throw new ApiError('internalError', `Invalid reply: ${z.prettifyError(reply.error)}`);
    return reply.data;
  }

  return {
    scanReceipt: ({ jpeg, installId, scanId, entitlementToken, onUploaded }) =>
      sendRequest(scanReplySchema, {
        method: 'POST',
        url: '/scan',
        data: jpeg,
        timeout: UPLOAD_TIMEOUT_MS + RECOGNITION_TIMEOUT_MS,
        headers: {
          'content-type': 'image/jpeg',
          [INSTALL_ID_HEADER]: installId,
          [SCAN_ID_HEADER]: scanId,
          [ENTITLEMENT_HEADER]: entitlementToken,
        },
        onUploadProgress: ({ progress }) => {
          if (progress === 1) onUploaded();
        },
      }),

    getQuota: (installId) => sendRequest(quotaSchema, { url: `/quota/${installId}` }),

    async deleteQuota(installId) {
      await sendRequest(z.unknown(), { method: 'DELETE', url: `/quota/${installId}` });
    },

    askQuestion: (question, entitlementToken) =>
      sendRequest(spendingQuerySchema, {
        method: 'POST',
        url: '/ask',
        data: { question: maskAccountNumbers(question) },
        headers: { [ENTITLEMENT_HEADER]: entitlementToken },
      }),

    async categorizeDescriptions(descriptions) {
      // Masking precedes truncation, which could otherwise shorten a number below the masked length.
      const maskedDescriptions = descriptions.map((description) =>
        maskAccountNumbers(description).slice(0, MAX_DESCRIPTION_LENGTH),
      );
      const reply = await sendRequest(categorizeReplySchema, {
        method: 'POST',
        url: '/categorize',
        data: { descriptions: maskedDescriptions },
      });
      return reply.categories;
    },

    getRates: (params) => sendRequest(ratesReplySchema, { url: '/fx', params }),
  };
}

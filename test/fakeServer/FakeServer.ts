import cors from '@fastify/cors';
import Fastify, { type FastifyReply } from 'fastify';
import { setTimeout as delay } from 'node:timers/promises';

import { CANNED_RECEIPT } from './cannedReplies';

import type { SpendingQuery } from '@tallyroll/common/api/ask';
import { type ApiErrorCode, STATUS_BY_ERROR_CODE } from '@tallyroll/common/api/errors';
import { ENTITLEMENT_HEADER } from '@tallyroll/common/api/primitives';
import { FREE_SCANS_PER_MONTH } from '@tallyroll/common/api/quota';
import type { RatesReply } from '@tallyroll/common/api/rates';
import type { CategoryKey } from '@tallyroll/common/categories';

function sendError(reply: FastifyReply, code: ApiErrorCode) {
  return reply.code(STATUS_BY_ERROR_CODE[code]).send({ code, message: `Fake server error: ${code}` });
}

/** Serves canned replies on a free loopback port. Tests set its public fields as switches. */
export class FakeServer {
  url = '';
  readonly requests: { method: string; url: string; body: unknown }[] = [];
  delayMs = 0;
  /** Makes every route fail with this code: `quotaExceeded` gives 402 and `internalError` 500. */
  errorCode: ApiErrorCode | null = null;
  usedScanCount = 0;
  receipt = CANNED_RECEIPT;
  /** Null makes /ask reply that the question was not understood. */
  query: SpendingQuery | null = null;
  suggestedCategory: CategoryKey | null = null;
  rates: Omit<RatesReply, 'base'> = { rates: {}, loadedThrough: {}, hasRates: false };

  private readonly server = Fastify({ bodyLimit: 10 * 1024 * 1024, forceCloseConnections: true });

  constructor(private readonly month: string) {}

  async start(): Promise<void> {
    const { server } = this;
    await server.register(cors, { methods: ['GET', 'POST', 'DELETE'] });
    server.addContentTypeParser(
      'image/jpeg',
      { parseAs: 'buffer' },
      async (_: unknown, body: Buffer) => body,
    );
    server.addHook('preHandler', async ({ method, url, body }, reply) => {
      this.requests.push({ method, url, body });
      await delay(this.delayMs, undefined, { ref: false });
      if (this.errorCode) return sendError(reply, this.errorCode);
    });

    server.post('/scan', async (request, reply) => {
      if (!request.headers[ENTITLEMENT_HEADER]) {
        if (this.usedScanCount >= FREE_SCANS_PER_MONTH) return sendError(reply, 'quotaExceeded');
        this.usedScanCount += 1;
      }
      return { ...this.receipt, quota: this.getQuota() };
    });
    server.get('/quota/:installId', async () => this.getQuota());
    server.delete('/quota/:installId', async (_request, reply) => {
      this.usedScanCount = 0;
      return reply.code(204).send();
    });
    server.post('/ask', async (_request, reply) => this.query ?? sendError(reply, 'questionNotUnderstood'));
    server.post<{ Body: { descriptions: string[] } }>('/categorize', async ({ body }) => ({
      categories: body.descriptions.map(() => this.suggestedCategory),
    }));
    server.get<{ Querystring: { base: string } }>('/fx', async ({ query }) => ({
      ...this.rates,
      base: query.base,
    }));

    this.url = await server.listen({ host: '127.0.0.1', port: 0 });
  }

  async stop(): Promise<void> {
    await this.server.close();
  }

  private getQuota() {
    return { month: this.month, usedCount: this.usedScanCount, limit: FREE_SCANS_PER_MONTH };
  }
}

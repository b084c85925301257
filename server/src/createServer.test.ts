import { MAX_DESCRIPTION_LENGTH, MAX_DESCRIPTIONS_PER_REQUEST } from '@tallyroll/common/api/categorize';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';

import { MAX_REQUESTS_PER_MINUTE } from './createServer';
import { createAppStoreVerifier } from './entitlement/createAppStoreVerifier';
import { MAX_SCANS_PER_MINUTE } from './routes/scanRoute';
import { DEV_ENTITLEMENT_TOKEN } from '../../dev/server/devEntitlementToken';
import { startDatabaseProxy } from '../../test/database/startDatabaseProxy';
import { postScan, RECEIPT, setUpTestServers } from '../../test/server/serverFixtures';

const { createTestServer, getDatabaseUrl } = setUpTestServers();
const installId = randomUUID();
const premiumHeaders = { 'x-entitlement': DEV_ENTITLEMENT_TOKEN };

const postQuestion = (server, question, headers = premiumHeaders) =>
  server.inject({ method: 'POST', url: '/ask', headers, payload: { question } });
const postDescriptions = (server, descriptions) =>
  server.inject({ method: 'POST', url: '/categorize', payload: { descriptions } });

describe('POST /ask', () => {
  it('returns the query for a Premium user', async () => {
    const { server } = await createTestServer();
    const response = await postQuestion(server, 'How much on groceries last month?');
    expect(response.json()).toMatchObject({ categories: ['groceries'], aggregate: 'sum' });
  });

  it('requires Premium', async () => {
    const { server } = await createTestServer();
    const response = await postQuestion(server, 'How much on groceries?', {});
    expect([response.statusCode, response.json().code]).toEqual([402, 'premiumRequired']);
  });

  it('refuses the dev token with the production verifier', async () => {
    const entitlementVerifier = createAppStoreVerifier({ acceptsSandbox: true });
    const { server } = await createTestServer({ entitlementVerifier });
    expect((await postQuestion(server, 'How much on groceries?')).statusCode).toBe(402);
  });

  it('reports a question that it does not understand', async () => {
    const { server } = await createTestServer();
    const response = await postQuestion(server, '???');
    expect([response.statusCode, response.json().code]).toEqual([422, 'questionNotUnderstood']);
  });
});

describe('POST /categorize', () => {
  it('returns a category or null for each description, in order', async () => {
    const { server } = await createTestServer({
      suggestCategory: (text) => (text === 'TAXI' ? 'transport' : null),
    });
    expect((await postDescriptions(server, ['XQZ', 'TAXI'])).json()).toEqual({
      categories: [null, 'transport'],
    });
  });

  it.each([
    [MAX_DESCRIPTIONS_PER_REQUEST, 200],
    [MAX_DESCRIPTIONS_PER_REQUEST + 1, 400],
  ])('answers %i descriptions of the maximum length with %i', async (descriptionCount, statusCode) => {
    const { server } = await createTestServer();
    const descriptions = Array(descriptionCount).fill('•'.repeat(MAX_DESCRIPTION_LENGTH));
    expect((await postDescriptions(server, descriptions)).statusCode).toBe(statusCode);
  });
});

describe('GET /health', () => {
  it('reports readiness and the newest rate date', async () => {
    const { server, rateStore } = await createTestServer();
    await rateStore.saveDailyRates([{ source: 'ecb', date: '2024-03-15', rates: { EUR: 1, USD: 1.1 } }]);
    const response = await server.inject('/health');
    expect(response.statusCode).toBe(200);
    expect(response.json()).toEqual({
      isDatabaseReady: true,
      isRecognizerReady: true,
      newestRateDate: '2024-03-15',
    });
  });

  it('fails until the recogniser is ready', async () => {
    const { server, isReady } = await createTestServer();
    isReady.mockReturnValue(false);
    expect((await server.inject('/health')).statusCode).toBe(503);
  });
});

describe('errors', () => {
  it.each([
    ['/unknown', 'notFound'],
    ['/quota/%E0%A4%A', 'invalidRequest'],
    ['/quota/phone-1', 'invalidRequest'],
  ])('answers %s with %s', async (url, code) => {
    const { server } = await createTestServer();
    expect((await server.inject(url)).json()).toEqual({ code, message: expect.any(String) });
  });
});

describe('database outage', () => {
  async function createProxiedServer() {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    onTestFinished(proxy.stop);
    return { proxy, ...(await createTestServer({ databaseUrl: proxy.url })) };
  }

  it.each([`/quota/${installId}`, '/fx?base=EUR&date=2024-03-15', '/health'])(
    'answers %s with 503 and then recovers',
    async (url) => {
      const { server, proxy } = await createProxiedServer();
      await server.ready();
      await proxy.stop();
      expect((await server.inject(url)).statusCode).toBe(503);
      await proxy.restart();
      expect((await server.inject(url)).statusCode).toBe(200);
    },
  );

  it('counts a scan once when it is retried after an outage during recognition', async () => {
    const { server, proxy, recognize } = await createProxiedServer();
    const scanId = randomUUID();
    recognize.mockImplementationOnce(() => proxy.stop().then(() => RECEIPT));
    expect((await postScan(server, installId, { scanId })).json().code).toBe('serviceUnavailable');
    await proxy.restart();
    expect((await postScan(server, installId, { scanId })).json().quota.usedCount).toBe(1);
  });
});

describe('rate limits', () => {
  async function sendRequests(server, requestCount, options) {
    const responses = await Promise.all(Array.from({ length: requestCount }, () => server.inject(options)));
    return responses.filter((response) => response.statusCode === 429);
  }

  it.each([
    ['POST', '/scan', MAX_SCANS_PER_MINUTE],
    ['GET', '/quota/phone-1', MAX_REQUESTS_PER_MINUTE],
    ['DELETE', '/quota/phone-1', MAX_REQUESTS_PER_MINUTE],
    ['POST', '/ask', MAX_REQUESTS_PER_MINUTE],
    ['POST', '/categorize', MAX_REQUESTS_PER_MINUTE],
    ['GET', '/fx', MAX_REQUESTS_PER_MINUTE],
    ['GET', '/health', MAX_REQUESTS_PER_MINUTE],
    ['GET', '/unknown', MAX_REQUESTS_PER_MINUTE],
  ])('limits %s %s to %i requests a minute', async (method, url, limit) => {
    const { server } = await createTestServer();
    const refusals = await sendRequests(server, limit + 1, {
      method,
      url,
      headers: { 'content-length': '0' },
    });
    expect(refusals.map((response) => response.json().code)).toEqual(['rateLimited']);
    expect(Number(refusals[0].headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each([
    ['ignores X-Forwarded-For by default', undefined, 1],
    ['limits each client behind a trusted proxy separately', '127.0.0.1', 0],
  ])('%s', async (_, trustedProxies, refusalCount) => {
    const { server } = await createTestServer({ trustedProxies });
    const createRequest = (address) => ({ url: '/fx', headers: { 'x-forwarded-for': address } });
    await sendRequests(server, MAX_REQUESTS_PER_MINUTE, createRequest('192.0.2.1'));
    expect(await sendRequests(server, 1, createRequest('192.0.2.2'))).toHaveLength(refusalCount);
  });
});

describe('logs', () => {
  it('hold the route but no installId, address, photo, text or question', async () => {
    const { server, recognize, logLines } = await createTestServer();
    await postScan(server, installId, { payload: Buffer.from('secret photo') });
    recognize.mockRejectedValue(
      Object.assign(new Error('secret\n    at secret line'), { detail: installId }),
    );
    await postScan(server, installId);
    await postQuestion(server, 'How much on secret?');
    await postDescriptions(server, ['secret']);
    await server.inject({
      method: 'POST',
      url: '/ask',
      headers: { 'content-type': 'application/json' },
      payload: '{"secret',
    });
    for (const suffix of ['', '/unknown', '%']) await server.inject(`/quota/${installId}${suffix}`);

    const log = logLines.join('');
    expect(log).toContain('/quota/:installId');
    expect(log).toContain('request failed');
    for (const text of [installId, '127.0.0.1', 'secret', RECEIPT.store, DEV_ENTITLEMENT_TOKEN]) {
      expect(log).not.toContain(text);
    }
  });
});

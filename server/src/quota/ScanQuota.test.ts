import { ApiError } from '@tallyroll/common/api/errors';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { DEV_ENTITLEMENT_TOKEN } from '../../../dev/server/devEntitlementToken';
import {
  deferReceipt,
  getUsedCount,
  postScan,
  postScans,
  setUpTestServers,
  waitUntil,
} from '../../../test/server/serverFixtures';

const { createTestServer } = setUpTestServers();
const installId = randomUUID();
const scanId = randomUUID();

afterEach(() => vi.useRealTimers());

describe('counting', () => {
  it('refuses the eleventh scan without recognising it', async () => {
    const { server, recognize } = await createTestServer();
    await postScans(server, installId, 10);
    const response = await postScan(server, installId);
    expect([response.statusCode, response.json().code]).toEqual([402, 'quotaExceeded']);
    expect(recognize).toHaveBeenCalledTimes(10);
  });

  it('keeps a separate count for each install', async () => {
    const { server } = await createTestServer();
    await postScans(server, installId, 10);
    expect((await postScan(server, randomUUID())).json().quota.usedCount).toBe(1);
  });

  it('frees the last scan again after a failure', async () => {
    const { server, recognize } = await createTestServer();
    await postScans(server, installId, 9);
    recognize.mockRejectedValueOnce(new ApiError('noReceiptFound', 'No receipt.'));
    await postScan(server, installId);
    expect((await postScan(server, installId)).json().quota.usedCount).toBe(10);
  });

  it('does not count or limit Premium scans', async () => {
    const { server } = await createTestServer();
    const headers = { 'x-entitlement': DEV_ENTITLEMENT_TOKEN };
    expect((await postScan(server, installId, { headers })).json().quota.usedCount).toBe(0);
    await postScans(server, installId, 10);
    expect((await postScan(server, installId, { headers })).statusCode).toBe(200);
  });

  it('counts a scan with an invalid entitlement as a free scan', async () => {
    const { server } = await createTestServer();
    const response = await postScan(server, installId, { headers: { 'x-entitlement': 'expired' } });
    expect(response.json().quota.usedCount).toBe(1);
  });
});

describe('retries', () => {
  it('answers a retry of the tenth scan without counting it', async () => {
    const { server } = await createTestServer();
    await postScans(server, installId, 9);
    await postScan(server, installId, { scanId });
    const response = await postScan(server, installId, { scanId });
    expect([response.statusCode, response.json().quota.usedCount]).toEqual([200, 10]);
  });

  it('counts concurrent attempts of the tenth scan once', async () => {
    const { server } = await createTestServer();
    await postScans(server, installId, 9);
    const responses = await Promise.all([1, 2, 3].map(() => postScan(server, installId, { scanId })));
    expect(responses.map((response) => response.statusCode)).toEqual([200, 200, 200]);
    expect(await getUsedCount(server, installId)).toBe(10);
  });

  it('keeps the count when the retry of a counted scan fails', async () => {
    const { server, recognize } = await createTestServer();
    await postScan(server, installId, { scanId });
    recognize.mockRejectedValueOnce(new Error('crash'));
    await postScan(server, installId, { scanId });
    expect(await getUsedCount(server, installId)).toBe(1);
  });

  it('counts another photo under the same scanId', async () => {
    const { server } = await createTestServer();
    await postScan(server, installId, { scanId });
    await postScan(server, installId, { scanId, payload: Buffer.from('another photo') });
    expect(await getUsedCount(server, installId)).toBe(2);
  });
});

describe('concurrency', () => {
  it('allows exactly ten of 50 concurrent scans on two instances', async () => {
    const [first, second] = [await createTestServer(), await createTestServer()];
    const responses = await Promise.all([
      postScans(first.server, installId, 25),
      postScans(second.server, installId.toUpperCase(), 25),
    ]);
    expect(responses.flat().filter((response) => response.statusCode === 200)).toHaveLength(10);
    expect(first.recognize.mock.calls.length + second.recognize.mock.calls.length).toBe(10);
    expect(await getUsedCount(first.server, installId)).toBe(10);
  });

  async function startTenthScan() {
    const instance = await createTestServer();
    await postScans(instance.server, installId, 9);
    const receipt = deferReceipt();
    instance.recognize.mockReturnValueOnce(receipt.promise);
    const pendingResponse = postScan(instance.server, installId);
    await waitUntil(() => expect(instance.recognize).toHaveBeenCalledTimes(10));
    function finishScan() {
      receipt.resolve();
      return pendingResponse;
    }
    return { ...instance, finishScan };
  }

  it('asks for a retry while the last free scan is in progress', async () => {
    const { server, finishScan } = await startTenthScan();
    const response = await postScan(server, installId);
    await finishScan();
    expect([response.statusCode, response.json().code]).toEqual([429, 'serverBusy']);
  });

  it('gives an expired reservation to another scan, and refuses the late one', async () => {
    const { server, database, finishScan } = await startTenthScan();
    await database.query(`UPDATE scans SET reserved_until = reserved_until - interval '61 seconds'`);
    const response = await postScan(server, installId);
    const lateResponse = await finishScan();
    expect([response.statusCode, lateResponse.statusCode]).toEqual([200, 402]);
    expect(await getUsedCount(server, installId)).toBe(10);
  });

  it('stores nothing after deletion, even for a scan in progress', async () => {
    const { server, database, finishScan } = await startTenthScan();
    const response = await server.inject({ method: 'DELETE', url: `/quota/${installId}` });
    await finishScan();
    expect(response.statusCode).toBe(204);
    expect(await database.query('SELECT * FROM scans')).toEqual([]);
  });
});

describe('months', () => {
  it('resets at the start of the UTC month', async () => {
    const { server } = await createTestServer();
    vi.setSystemTime('2026-01-31T23:59:59Z');
    await postScans(server, installId, 10);
    vi.setSystemTime('2026-02-01T00:00:00Z');
    expect((await postScan(server, installId)).json().quota).toEqual({
      month: '2026-02',
      usedCount: 1,
      limit: 10,
    });
  });

  it('does not count a retry again in the next month', async () => {
    const { server } = await createTestServer();
    vi.setSystemTime('2026-01-31T23:59:59Z');
    await postScan(server, installId, { scanId });
    vi.setSystemTime('2026-02-01T00:00:00Z');
    expect((await postScan(server, installId, { scanId })).json().quota.usedCount).toBe(0);
  });

  it('purges the months before the previous one at startup', async () => {
    const { server, database } = await createTestServer();
    for (const month of ['2025-11', '2025-12', '2026-01']) {
      vi.setSystemTime(`${month}-15`);
      await postScan(server, installId);
    }
    await (await createTestServer()).server.ready();
    expect(await database.query('SELECT month FROM scans ORDER BY month')).toEqual([
      { month: '2025-12' },
      { month: '2026-01' },
    ]);
  });
});

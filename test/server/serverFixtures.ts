import type { FastifyInstance, InjectOptions } from 'fastify';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';

import { fakeEntitlementVerifier } from '../../dev/server/fakeEntitlementVerifier';
import { createServer } from '../../server/src/createServer';
import { Database } from '../../server/src/database/Database';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { ScanQuota } from '../../server/src/quota/ScanQuota';
import { RateStore } from '../../server/src/rates/RateStore';
import type { ReceiptRecognizer } from '../../server/src/recognition/ReceiptRecognizer';
import type { ServerDependencies } from '../../server/src/ServerDependencies';
import { createTestDatabase, type TestDatabase } from '../database/createTestDatabase';

import { INSTALL_ID_HEADER, SCAN_ID_HEADER } from '@tallyroll/common/api/primitives';
import type { RecognizedReceipt } from '@tallyroll/common/api/scan';

export const RECEIPT: RecognizedReceipt = {
  store: 'Harbour Bakery',
  date: '2026-03-02',
  total: '4.20',
  currency: 'EUR',
  category: 'groceries',
  receiptDiscount: '0',
  addedTax: '0',
  otherCharges: '0',
  fieldConfidence: { store: 0.9, date: 0.9, total: 0.9, currency: 0.9 },
  lineItems: [],
};

/** Gives the calling test file a database that is empty at the start of each test. */
export function setUpTestServers() {
  let testDatabase: TestDatabase;
  let sharedDatabase: Database;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    await migrateDatabase(testDatabase.url);
    sharedDatabase = new Database(testDatabase.url);
  });
  beforeEach(async () => {
    await sharedDatabase.query('DELETE FROM scans; DELETE FROM daily_rates; DELETE FROM rate_coverage');
  });
  afterAll(async () => {
    await sharedDatabase.close();
    await testDatabase.drop();
  });

  /** Creates an instance with its own connection pool and a mock recogniser. It closes when the test ends. */
  async function createTestServer({
    databaseUrl = testDatabase.url,
    ...overrides
  }: Partial<ServerDependencies> & { databaseUrl?: string } = {}) {
    const database = new Database(databaseUrl);
    const rateStore = new RateStore(database);
    const recognize = vi.fn<ReceiptRecognizer['recognize']>(async () => RECEIPT);
    const isReady = vi.fn(() => true);
    const logLines: string[] = [];
    const server = await createServer({
      scanQuota: new ScanQuota(database),
      rateReader: rateStore,
      recognizer: { recognize, isReady, close: async () => {} },
      entitlementVerifier: fakeEntitlementVerifier,
      suggestCategory: () => null,
      log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
      close: () => database.close(),
      ...overrides,
    });
    onTestFinished(() => server.close());
    return { server, database, rateStore, recognize, isReady, logLines };
  }

  return { createTestServer, getDatabaseUrl: () => testDatabase.url };
}

export function createScanHeaders(installId: string, scanId: string = randomUUID()): Record<string, string> {
  return { 'content-type': 'image/jpeg', [INSTALL_ID_HEADER]: installId, [SCAN_ID_HEADER]: scanId };
}

export function postScan(
  server: FastifyInstance,
  installId: string,
  { scanId, headers, ...options }: InjectOptions & { scanId?: string } = {},
) {
  return server.inject({
    method: 'POST',
    url: '/scan',
    headers: { ...createScanHeaders(installId, scanId), ...headers },
    payload: Buffer.from('photo'),
    ...options,
  });
}

export function postScans(server: FastifyInstance, installId: string, scanCount: number) {
  return Promise.all(Array.from({ length: scanCount }, () => postScan(server, installId)));
}

export async function getUsedCount(server: FastifyInstance, installId: string): Promise<number> {
  return (await server.inject(`/quota/${installId}`)).json().usedCount;
}

/** Returns a recognition result that stays pending until the test calls `resolve`. */
export function deferReceipt() {
  let resolve!: () => void;
  const promise = new Promise<RecognizedReceipt>((resolvePromise) => {
    resolve = () => resolvePromise(RECEIPT);
  });
  return { promise, resolve };
}

export function waitUntil(assertion: () => unknown): Promise<unknown> {
  return vi.waitFor(assertion, { timeout: 20_000 });
}

import { afterEach, beforeEach, expect, test } from 'vitest';

import { ServerUnreachableError } from './ApiClient';
import { createHttpApiClient } from './createHttpApiClient';
import { FakeServer } from '../../../test/fakeServer/FakeServer';

const SCAN_REQUEST = {
  jpeg: new Uint8Array([1, 2, 3]).buffer,
  installId: 'install',
  scanId: 'scan',
  onUploaded() {},
};

let server;
let apiClient;

beforeEach(async () => {
  server = new FakeServer('2026-03');
  await server.start();
  apiClient = createHttpApiClient(server.url);
});
afterEach(() => server.stop());

test('sends a photo as raw bytes', async () => {
  await apiClient.scanReceipt(SCAN_REQUEST);

  expect(server.requests[0].body).toEqual(Buffer.from([1, 2, 3]));
});

test('masks a question', async () => {
  await apiClient.askQuestion('Spent with 4111 1111 1111 1234?', 'token').catch(() => {});

  expect(server.requests[0].body).toEqual({ question: 'Spent with ••••1234?' });
});

test('masks a number that the length limit would cut', async () => {
  await apiClient.categorizeDescriptions([`${'x'.repeat(288)} 4111111111111234`]);

  expect(server.requests[0].body.descriptions[0]).toMatch(/ ••••1234$/);
});

test.each(['quotaExceeded', 'internalError'])('rejects with the code %s', async (code) => {
  server.errorCode = code;

  await expect(apiClient.scanReceipt(SCAN_REQUEST)).rejects.toMatchObject({ name: 'ApiError', code });
});

test('rejects a reply that breaks the schema', async () => {
  server.receipt = { ...server.receipt, total: 'many' };

  await expect(apiClient.scanReceipt(SCAN_REQUEST)).rejects.toMatchObject({ code: 'internalError' });
});

test('reports a stopped server as unreachable', async () => {
  await server.stop();

  await expect(apiClient.getQuota('install')).rejects.toThrow(ServerUnreachableError);
});

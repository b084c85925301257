import { ApiError } from '@tallyroll/common/api/errors';
import { MAX_IMAGE_BYTES, scanReplySchema } from '@tallyroll/common/api/scan';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';

import {
  createScanHeaders,
  deferReceipt,
  getUsedCount,
  postScan,
  RECEIPT,
  setUpTestServers,
  waitUntil,
} from '../../../test/server/serverFixtures';
import { MAX_BUFFERED_BYTES, MAX_BUFFERED_BYTES_PER_ADDRESS } from '../http/createUploadLimiter';

const { createTestServer } = setUpTestServers();
const installId = randomUUID();
const largestImage = Buffer.alloc(MAX_IMAGE_BYTES);
const uploadCountPerAddress = MAX_BUFFERED_BYTES_PER_ADDRESS / MAX_IMAGE_BYTES;

describe('replies', () => {
  it('returns the receipt and the quota', async () => {
    const { server } = await createTestServer();
    const reply = scanReplySchema.parse((await postScan(server, installId)).json());
    expect(reply).toMatchObject({ ...RECEIPT, quota: { usedCount: 1, limit: 10 } });
  });

  it.each(['image/png', 'application/octet-stream', 'text/plain', undefined])(
    'passes on the bytes of Content-Type %s',
    async (contentType) => {
      const { server, recognize } = await createTestServer();
      const { 'content-type': _, ...headers } = createScanHeaders(installId);
      const payload = Buffer.from([0xff, 0xd8, 0]);
      await server.inject({
        method: 'POST',
        url: '/scan',
        payload,
        headers: { ...headers, ...(contentType && { 'content-type': contentType }) },
      });
      expect(recognize.mock.calls[0][0]).toEqual(payload);
    },
  );

  it.each([
    ['imageTooLarge', 413],
    ['unsupportedImage', 415],
    ['noReceiptFound', 422],
    ['serverBusy', 429],
    ['recognitionTimeout', 504],
  ])('reports %s as %i and uses no quota', async (code, statusCode) => {
    const { server, recognize } = await createTestServer();
    recognize.mockRejectedValue(new ApiError(code, 'Failure.'));
    const response = await postScan(server, installId);
    expect([response.statusCode, response.json()]).toEqual([statusCode, { code, message: 'Failure.' }]);
    expect(await getUsedCount(server, installId)).toBe(0);
  });

  it('hides the message of an unexpected failure', async () => {
    const { server, recognize } = await createTestServer();
    recognize.mockRejectedValue(new Error('private detail'));
    const response = await postScan(server, installId);
    expect([response.statusCode, response.json().code]).toEqual([500, 'internalError']);
    expect(response.body).not.toContain('private detail');
  });

  it('refuses an installId that is not a UUID', async () => {
    const { server } = await createTestServer();
    expect((await postScan(server, 'phone-1')).json()).toEqual({
      code: 'invalidRequest',
      message: expect.stringContaining('x-install-id'),
    });
  });

  it('refuses an empty body', async () => {
    const { server } = await createTestServer();
    expect((await postScan(server, installId, { payload: Buffer.alloc(0) })).statusCode).toBe(415);
  });
});

describe('upload limits', () => {
  it.each([
    ['with a declared length', () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
    ['in chunks', () => Readable.from([largestImage, Buffer.alloc(1)])],
  ])('refuses more than 10 MB sent %s', async (_, createPayload) => {
    const { server } = await createTestServer();
    const response = await postScan(server, installId, { payload: createPayload() });
    expect([response.statusCode, response.json().code]).toEqual([413, 'imageTooLarge']);
  });

  it.each([
    ['one address', uploadCountPerAddress, () => '10.0.0.1'],
    ['all addresses', MAX_BUFFERED_BYTES / MAX_IMAGE_BYTES, (index) => `10.0.0.${index}`],
  ])(
    'asks for a retry while the uploads of %s are at their memory limit',
    async (_, uploadCount, getAddress) => {
      const { server, recognize } = await createTestServer();
      const receipt = deferReceipt();
      recognize.mockReturnValue(receipt.promise);
      const postUpload = (index) =>
        postScan(server, randomUUID(), { payload: largestImage, remoteAddress: getAddress(index) });
      const pendingResponses = Array.from({ length: uploadCount }, (_, index) => postUpload(index));
      await waitUntil(() => expect(recognize).toHaveBeenCalledTimes(uploadCount));

      const response = await postUpload(uploadCount);
      receipt.resolve();
      await Promise.all(pendingResponses);

      expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '3']);
      expect((await postUpload(uploadCount)).statusCode).toBe(200);
    },
  );
});

describe('connections', () => {
  async function startTestServer() {
    const instance = await createTestServer();
    const url = `${await instance.server.listen({ host: '127.0.0.1', port: 0 })}/scan`;
    const fetchScan = (signal?: AbortSignal) =>
      fetch(url, { method: 'POST', headers: createScanHeaders(installId), body: 'photo', signal });
    return { ...instance, url, fetchScan };
  }

  it('does not count a scan whose client disconnects during recognition', async () => {
    const { database, recognize, fetchScan } = await startTestServer();
    const controller = new AbortController();
    recognize.mockImplementation(async (_image, signal) => {
      controller.abort();
      await once(signal, 'abort');
      return RECEIPT;
    });
    await expect(fetchScan(controller.signal)).rejects.toThrow('aborted');
    await waitUntil(async () => expect(await database.query('SELECT * FROM scans')).toEqual([]));
  });

  it('releases the memory of uploads that are interrupted', async () => {
    const { server, url, fetchScan } = await startTestServer();
    for (let index = 0; index < uploadCountPerAddress; index++) {
      const headers = { ...createScanHeaders(installId), 'content-length': MAX_IMAGE_BYTES };
      const upload = request(url, { method: 'POST', headers }).on('error', () => {});
      upload.write('partial');
      const [, response] = await once(server.server, 'request');
      upload.destroy();
      await once(response, 'close');
    }
    expect(await (await fetchScan()).json()).toMatchObject({ quota: { usedCount: 1 } });
  });

  it('finishes a scan in progress before it shuts down', async () => {
    const { server, recognize, fetchScan } = await startTestServer();
    const receipt = deferReceipt();
    recognize.mockReturnValue(receipt.promise);
    const pendingResponse = fetchScan();
    await waitUntil(() => expect(recognize).toHaveBeenCalled());

    const pendingClose = server.close();
    await waitUntil(() => expect(server.server.listening).toBe(false));
    receipt.resolve();
    const response = await pendingResponse;
    await pendingClose;

    expect([response.status, response.headers.get('connection')]).toEqual([200, 'close']);
  });
});

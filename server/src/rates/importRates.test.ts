import fastify from 'fastify';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { importRates } from './importRates';
import { setUpTestServers } from '../../../test/server/serverFixtures';

const { createTestServer } = setUpTestServers();
const ECB_CSV = 'Date,USD,\n2024-03-15,1.25,\n2024-03-14,1.5,\n';
const createNbuJson = (cc, rate) => JSON.stringify([{ cc, rate, exchangedate: '15.03.2024' }]);

async function writeRateFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rates-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'rates');
  await writeFile(filePath, content);
  return filePath;
}

function startRateServer() {
  const server = fastify().get('/rates.csv', async () => ECB_CSV);
  onTestFinished(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}

it('changes nothing when a file is imported again', async () => {
  const { rateStore } = await createTestServer();
  const filePath = await writeRateFile(ECB_CSV);
  expect(await importRates(rateStore, [filePath])).toEqual({ dayCount: 2, changedDayCount: 2 });
  expect(await importRates(rateStore, [filePath])).toEqual({ dayCount: 2, changedDayCount: 0 });
});

it('merges the currencies of a day and applies corrections', async () => {
  const { rateStore } = await createTestServer();
  const filePaths = await Promise.all(
    [createNbuJson('USD', 39), createNbuJson('EUR', 50)].map(writeRateFile),
  );
  await importRates(rateStore, filePaths);
  await importRates(rateStore, [await writeRateFile(createNbuJson('USD', 40))]);
  const [day] = await rateStore.getDailyRates('2024-03-15', '2024-03-15');
  expect(day.rates).toEqual({ UAH: 1, USD: 40, EUR: 50 });
});

it('extends the coverage with a daily import', async () => {
  const { rateStore } = await createTestServer();
  await importRates(rateStore, [await writeRateFile(ECB_CSV)]);
  await importRates(rateStore, [await writeRateFile('Date,USD,\n2024-03-18,1.1,')]);
  expect(await rateStore.getCoverage()).toContainEqual({
    source: 'ecb',
    currency: 'USD',
    firstDate: '2024-03-14',
    lastDate: '2024-03-18',
  });
});

it('stores nothing when one of several files is invalid', async () => {
  const { rateStore } = await createTestServer();
  const filePaths = await Promise.all([ECB_CSV, '[]'].map(writeRateFile));
  await expect(importRates(rateStore, filePaths)).rejects.toThrow(`Cannot import ${filePaths[1]}`);
  expect(await rateStore.getDailyRates('2024-01-01', '2024-12-31')).toEqual([]);
});

it('downloads a URL', async () => {
  const { rateStore } = await createTestServer();
  expect(await importRates(rateStore, [`${await startRateServer()}/rates.csv`])).toMatchObject({
    dayCount: 2,
  });
});

it('reports the status of a failed download', async () => {
  const { rateStore } = await createTestServer();
  await expect(importRates(rateStore, [`${await startRateServer()}/missing`])).rejects.toMatchObject({
    cause: { message: expect.stringContaining('404') },
  });
});

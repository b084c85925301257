import { expect, it } from 'vitest';

import { withSampleRates } from './sampleRates';
import { getUtcToday } from '../../server/src/rates/calendarDates';
import { getRates } from '../../server/src/rates/getRates';
import { setUpTestServers } from '../../test/server/serverFixtures';

const { createTestServer } = setUpTestServers();

it('serves known dollar rates for 14 and 15 March 2024', async () => {
  const { rateStore } = await createTestServer();
  const { rates } = await getRates(withSampleRates(rateStore), { base: 'USD', date: '2024-03-15' });
  expect([rates['2024-03-14'].EUR, rates['2024-03-15'].EUR]).toEqual(['1.0925', '1.0892']);
});

it('is loaded through today without writing to the database', async () => {
  const { rateStore } = await createTestServer();
  const { loadedThrough } = await getRates(withSampleRates(rateStore), { base: 'EUR', date: getUtcToday() });
  expect(loadedThrough.UAH).toBe(getUtcToday());
  expect(await rateStore.getCoverage()).toEqual([]);
});

it('serves only imported rates after an import', async () => {
  const { rateStore } = await createTestServer();
  await rateStore.saveDailyRates([{ source: 'ecb', date: '2024-03-15', rates: { EUR: 1, USD: 2 } }]);
  const { rates } = await getRates(withSampleRates(rateStore), { base: 'EUR', date: '2024-03-15' });
  expect(rates).toEqual({ '2024-03-15': { USD: '0.5' } });
});

import { ratesReplySchema } from '@tallyroll/common/api/rates';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { setUpTestServers } from '../../../test/server/serverFixtures';

const { createTestServer } = setUpTestServers();
const createEcbDay = (date, rates) => ({ source: 'ecb', date, rates: { EUR: 1, ...rates } });
const createNbuDay = (date, rates) => ({ source: 'nbu', date, rates: { UAH: 1, ...rates } });

async function fetchRates(days, query) {
  const { server, rateStore } = await createTestServer();
  await rateStore.saveDailyRates(days);
  return ratesReplySchema.parse((await server.inject({ url: '/fx', query })).json());
}

it('returns units of base per unit of each currency', async () => {
  const reply = await fetchRates([createEcbDay('2024-03-15', { USD: 1.0892 })], {
    base: 'EUR',
    date: '2024-03-15',
  });
  expect(reply).toEqual({
    base: 'EUR',
    rates: { '2024-03-15': { USD: '0.9181050312' } },
    loadedThrough: { USD: '2024-03-15' },
    hasRates: true,
  });
});

it('returns the published days from 7 days before date to endDate', async () => {
  const days = ['07', '08', '15', '18', '19'].map((day) => createEcbDay(`2024-03-${day}`, { USD: 2 }));
  const { rates } = await fetchRates(days, { base: 'EUR', date: '2024-03-15', endDate: '2024-03-18' });
  expect(Object.keys(rates)).toEqual(['2024-03-08', '2024-03-15', '2024-03-18']);
});

it('prefers a direct NBU rate to a cross rate', async () => {
  const days = [createEcbDay('2024-03-15', { USD: 2 }), createNbuDay('2024-03-15', { USD: 40, EUR: 50 })];
  const { rates } = await fetchRates(days, { base: 'UAH', date: '2024-03-15' });
  expect(rates['2024-03-15']).toEqual({ USD: '40', EUR: '50' });
});

it.each([
  ['EUR', { EUR: 50 }, 'UAH', 'ISK', '0.4'],
  ['EUR', { EUR: 50 }, 'ISK', 'UAH', '2.5'],
  ['USD', { USD: 40 }, 'EUR', 'UAH', '0.02'],
])(
  'crosses sources through %s with NBU rates %j into %s',
  async (_, nbuRates, base, currency, expectedRate) => {
    const days = [createEcbDay('2024-03-15', { USD: 1.25, ISK: 125 }), createNbuDay('2024-03-15', nbuRates)];
    const { rates } = await fetchRates(days, { base, date: '2024-03-15' });
    expect(rates['2024-03-15'][currency]).toBe(expectedRate);
  },
);

it('reports each currency as loaded through the older of its sources', async () => {
  const days = [createEcbDay('2024-03-14', { ISK: 125 }), createNbuDay('2024-03-15', { EUR: 50 })];
  const { loadedThrough } = await fetchRates(days, { base: 'UAH', date: '2024-03-15' });
  expect(loadedThrough).toEqual({ EUR: '2024-03-15', ISK: '2024-03-14' });
});

it('does not switch an ECB pair to the NBU on a day that the ECB has not published', async () => {
  const days = [createEcbDay('2024-03-15', { USD: 2 }), createNbuDay('2024-03-16', { USD: 40, EUR: 50 })];
  const { rates, loadedThrough } = await fetchRates(days, { base: 'EUR', date: '2024-03-16' });
  expect([rates['2024-03-16'], loadedThrough.USD]).toEqual([{ UAH: '0.02' }, '2024-03-15']);
});

const DISCONTINUED_RUB_DAYS = [
  createEcbDay('2022-03-01', { USD: 2, RUB: 100 }),
  createEcbDay('2024-03-15', { USD: 2 }),
];

it('reports a discontinued currency as loaded, even after the newest import', async () => {
  const { rates, loadedThrough } = await fetchRates(DISCONTINUED_RUB_DAYS, {
    base: 'EUR',
    date: '2024-03-18',
  });
  expect(rates).toEqual({ '2024-03-15': { USD: '0.5' } });
  expect(loadedThrough).toEqual({ USD: '2024-03-15', RUB: '2024-03-18' });
});

it('uses the other source for a currency that one discontinued', async () => {
  const days = [...DISCONTINUED_RUB_DAYS, createNbuDay('2024-03-15', { EUR: 50, RUB: 0.4 })];
  const { rates } = await fetchRates(days, { base: 'EUR', date: '2024-03-15' });
  expect(rates['2024-03-15'].RUB).toBe('0.008');
});

it('tells a base without a source from a table that is not loaded', async () => {
  const query = { base: 'KES', date: '2024-03-15' };
  expect(await fetchRates([], query)).toMatchObject({ hasRates: false });
  expect(await fetchRates(DISCONTINUED_RUB_DAYS, query)).toEqual({
    base: 'KES',
    rates: {},
    loadedThrough: {},
    hasRates: true,
  });
});

it('returns no rates for a date before the history', async () => {
  expect((await fetchRates(DISCONTINUED_RUB_DAYS, { base: 'EUR', date: '0000-01-01' })).rates).toEqual({});
});

it.each([
  'base=eur&date=2024-03-15',
  'base=EUR&date=2024-02-30',
  'base=EUR&date=2024-03-15&endDate=2024-03-14',
  'base=EUR&date=2024-01-01&endDate=2025-01-02',
])('refuses %s', async (query) => {
  const { server } = await createTestServer();
  expect((await server.inject(`/fx?${query}`)).json().code).toBe('invalidRequest');
});

it('keeps nine significant digits of any cross rate, in decimal notation', async () => {
  const { server, rateStore } = await createTestServer();
  const rateArbitrary = fc.double({ min: 1e-4, max: 1e7, noNaN: true });
  await fc.assert(
    fc.asyncProperty(rateArbitrary, rateArbitrary, async (idrPerEuro, uahPerEuro) => {
      await rateStore.saveDailyRates([
        createEcbDay('2024-03-15', { IDR: idrPerEuro }),
        createNbuDay('2024-03-15', { EUR: uahPerEuro }),
      ]);
      const { rates } = ratesReplySchema.parse((await server.inject('/fx?base=UAH&date=2024-03-15')).json());
      const ratio = new Big(rates['2024-03-15'].IDR).times(idrPerEuro).div(uahPerEuro);
      expect(ratio.minus(1).abs().toNumber()).toBeLessThan(1e-9);
    }),
    { numRuns: 40 },
  );
});

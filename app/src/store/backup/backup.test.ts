import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createSampleState } from '../../../../dev/sampleData/createSampleState';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestStore } from '../../../../test/support/createTestStore';
import { loadStore } from '../loadStore';
import { serializeBackup } from './backupFile';
import { readBackup, restoreBackup } from './backupThunks';
import { flushStorage } from '../persistence/flushStorage';
import { deleteAllData } from '../settings/deleteAllData';

const toFile = (text) => ({
  name: 'backup.json',
  byteCount: text.length,
  readText: async () => text,
});

async function backUpDeleteAndRestore(state) {
  const { store, services } = await createTestStore(state);
  const stateBefore = store.getState();
  const text = serializeBackup(stateBefore);
  await store.dispatch(deleteAllData());
  store.dispatch(restoreBackup(await readBackup(toFile(text))));
  await store.dispatch(flushStorage());
  return { stateBefore, stateAfter: (await loadStore(services)).getState() };
}

async function createBackup() {
  const { store } = await createTestStore({ ledger: buildLedger([buildTransaction()]) });
  return JSON.parse(serializeBackup(store.getState()));
}

const anyText = fc.string({ unit: 'grapheme', maxLength: 20 });
const transactionArbitrary = fc
  .record(
    {
      source: fc.constantFrom('receipt', 'statement', 'applepay', 'manual'),
      date: fc
        .date({ min: new Date('2020-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10)),
      merchant: anyText,
      amount: fc.integer({ min: -1e9, max: 1e9 }),
      currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
      note: anyText,
      excludeReason: fc.constantFrom('transfer', 'cash', 'manual'),
      receipt: fc
        .array(fc.record({ name: anyText, total: fc.integer(), discount: fc.nat(500) }), { maxLength: 4 })
        .map((items) => buildReceipt(items)),
    },
    { requiredKeys: ['date', 'merchant', 'amount'] },
  )
  .map(buildTransaction);

test('gives back an equal ledger after backup, delete all and restore', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(transactionArbitrary, { maxLength: 20 }), async (transactions) => {
      const { stateBefore, stateAfter } = await backUpDeleteAndRestore({ ledger: buildLedger(transactions) });
      expect(stateAfter.ledger).toEqual(stateBefore.ledger);
    }),
    { numRuns: 40 },
  );
});

test('gives back every other part of a year of data', async () => {
  const { stateBefore, stateAfter } = await backUpDeleteAndRestore(createSampleState());

  expect(JSON.parse(serializeBackup(stateAfter))).toEqual(JSON.parse(serializeBackup(stateBefore)));
});

test('leaves the install id and the Premium token out of the file', async () => {
  const { data } = await createBackup();

  expect([data.settings.installId, data.premium]).toEqual([undefined, undefined]);
});

test.each([
  ['notABackup', 'a CSV file', () => 'Date,Amount'],
  ['notABackup', 'other JSON', () => '{"name":"x"}'],
  ['corrupt', 'a truncated backup', (backup) => JSON.stringify(backup).slice(0, 300)],
  [
    'newerFormat',
    'a newer format',
    (backup) => JSON.stringify({ ...backup, formatVersion: backup.formatVersion + 1 }),
  ],
  ['corrupt', 'an amount with a fraction', (backup) => JSON.stringify(backup).replace('-1000', '-10.5')],
  ['corrupt', 'a missing account', (backup) => JSON.stringify(backup).replace('"id":"visa"', '"id":"gone"')],
])('refuses with %s: %s', async (code, _name, createText) => {
  await expect(readBackup(toFile(createText(await createBackup())))).rejects.toMatchObject({ code });
});

test('refuses an oversized file without reading it', async () => {
  const readText = vi.fn();

  await expect(readBackup({ name: 'video.mov', byteCount: 2 ** 30, readText })).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});

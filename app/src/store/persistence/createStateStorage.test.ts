import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createStateStorage } from './createStateStorage';
import { MAX_CHUNK_LENGTH, splitIntoChunks } from './splitIntoChunks';
import { MemoryKeyValueStore } from '../../../../test/support/MemoryKeyValueStore';

const oldState = { settings: { name: 'old' }, ledger: { '2026-01': [1], '2026-02': [2], '2026-03': [3] } };
const newState = {
  settings: { name: 'new' },
  ledger: { '2026-01': oldState.ledger['2026-01'], '2026-03': [3, 4], '2026-04': [5] },
};
/** Three new parts, the manifest and three removals. */
const STEP_COUNT = 7;

async function createStoredStorage() {
  const keyValueStore = new MemoryKeyValueStore();
  const storage = createStateStorage(keyValueStore);
  await storage.writeState(oldState);
  return { keyValueStore, storage };
}

const readAfterRestart = (keyValueStore) => createStateStorage(keyValueStore).readState();

test('reads undefined from an empty store', async () => {
  expect(await readAfterRestart(new MemoryKeyValueStore())).toBeUndefined();
});

test.each(Array.from({ length: STEP_COUNT }, (_, index) => index))(
  'leaves a complete state when a write stops after %i steps',
  async (stepCount) => {
    const { keyValueStore, storage } = await createStoredStorage();
    keyValueStore.remainingWriteCount = stepCount;

    await expect(storage.writeState(newState)).rejects.toThrow('Simulated');

    expect(await readAfterRestart(keyValueStore)).toEqual(stepCount > 3 ? newState : oldState);
  },
);

test('removes the leftovers of an interrupted write with the next write', async () => {
  const { keyValueStore, storage } = await createStoredStorage();
  const keyCount = keyValueStore.values.size;
  keyValueStore.remainingWriteCount = 2;
  await storage.writeState(newState).catch(() => {});
  keyValueStore.remainingWriteCount = Infinity;

  await storage.writeState(oldState);

  expect(keyValueStore.values.size).toBe(keyCount);
});

test('writes only the month that changed', async () => {
  const { keyValueStore, storage } = await createStoredStorage();
  const multiSet = vi.spyOn(keyValueStore, 'multiSet');

  await storage.writeState({ ...oldState, ledger: { ...oldState.ledger, '2026-03': [3, 4] } });

  expect(multiSet.mock.calls).toEqual([[[[expect.stringContaining('2026-03'), '[3,4]']]]]);
});

test('rejects when a listed key is missing', async () => {
  const { keyValueStore } = await createStoredStorage();
  keyValueStore.values.delete([...keyValueStore.values.keys()].find((key) => key.includes('2026-02')));

  await expect(readAfterRestart(keyValueStore)).rejects.toThrow('2026-02');
});

test('spreads a large month over several keys', async () => {
  const { keyValueStore, storage } = await createStoredStorage();
  const largeState = { ledger: { '2026-03': ['я'.repeat(3 * MAX_CHUNK_LENGTH)] } };

  await storage.writeState(largeState);

  expect(Math.max(...[...keyValueStore.values.values()].map(({ length }) => length))).toBe(MAX_CHUNK_LENGTH);
  expect(await readAfterRestart(keyValueStore)).toEqual(largeState);
});

test('splits text into chunks that each survive UTF-8 encoding', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.integer({ min: 2, max: 7 }), (text, maxLength) => {
      const storedChunks = splitIntoChunks(text, maxLength).map((chunk) => Buffer.from(chunk).toString());
      expect(storedChunks.join('')).toBe(text);
    }),
  );
});

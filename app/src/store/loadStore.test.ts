import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { changeLedger } from './ledger/changeLedger';
import { loadStore } from './loadStore';
import { createStateStorage } from './persistence/createStateStorage';
import { flushStorage } from './persistence/flushStorage';
import { FORMAT_VERSION } from './persistence/migrations';
import { selectHasWriteFailed } from './runtime/runtimeSlice';
import { createOnboardedState } from '../../../dev/sampleData/createSampleState';
import { storeState } from '../../../dev/sampleData/storeState';
import { buildTransaction } from '../../../test/support/buildTransaction';
import { createTestServices, createTestStore } from '../../../test/support/createTestStore';
import { listTransactions } from '../domain/ledger/ledger';

const transaction = buildTransaction();
const listAfterRestart = async (services) => listTransactions((await loadStore(services)).getState().ledger);

async function expectLoadToFailWithoutWriting(services) {
  const storedValues = new Map(services.keyValueStore.values);
  await expect(loadStore(services)).rejects.toThrow();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(services.keyValueStore.values).toEqual(storedValues);
}

async function saveWhileWritesFail() {
  const launched = await createTestStore();
  launched.services.keyValueStore.remainingWriteCount = 0;
  launched.store.dispatch(changeLedger({ added: [transaction] }));
  return { ...launched, isStored: await launched.store.dispatch(flushStorage()) };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('stores a change without an explicit flush', async () => {
  const { store, services } = await createTestStore();

  store.dispatch(changeLedger({ added: [transaction] }));
  await vi.advanceTimersByTimeAsync(100);

  expect(await listAfterRestart(services)).toEqual([transaction]);
});

test('writes nothing after a failed read', async () => {
  const services = createTestServices();
  await storeState(services.keyValueStore, createOnboardedState());
  services.keyValueStore.isReadFailing = true;

  await expectLoadToFailWithoutWriting(services);
});

test('writes nothing over a corrupt value', async () => {
  const services = createTestServices();
  await storeState(services.keyValueStore, createOnboardedState());
  services.keyValueStore.values.set([...services.keyValueStore.values.keys()][0], '[{"id":');

  await expectLoadToFailWithoutWriting(services);
});

test('writes nothing over a newer format', async () => {
  const services = createTestServices();
  await createStateStorage(services.keyValueStore).writeState({ _persist: { version: FORMAT_VERSION + 1 } });

  await expectLoadToFailWithoutWriting(services);
});

test('reports a failed write', async () => {
  const { store, isStored } = await saveWhileWritesFail();

  expect({ isStored, hasWriteFailed: selectHasWriteFailed(store.getState()) }).toEqual({
    isStored: false,
    hasWriteFailed: true,
  });
});

test('retries a failed write by itself', async () => {
  const { store, services } = await saveWhileWritesFail();

  services.keyValueStore.remainingWriteCount = Infinity;
  await vi.advanceTimersByTimeAsync(5000);

  expect(selectHasWriteFailed(store.getState())).toBe(false);
  expect(await listAfterRestart(services)).toEqual([transaction]);
});

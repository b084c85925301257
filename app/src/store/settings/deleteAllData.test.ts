import { expect, test, vi } from 'vitest';

import { createSampleState } from '../../../../dev/sampleData/createSampleState';
import { createTestServices, createTestStore } from '../../../../test/support/createTestStore';
import { loadStore } from '../loadStore';
import { completeOnboarding } from './completeOnboarding';
import { deleteAllData } from './deleteAllData';

const sampleState = createSampleState();
const { installId } = sampleState.settings;

async function launchOnline() {
  const deleteQuota = vi.fn(async () => {});
  return { ...(await createTestStore(sampleState, createTestServices({ deleteQuota }))), deleteQuota };
}

test('leaves no stored key', async () => {
  const { store, services } = await launchOnline();

  await store.dispatch(deleteAllData());

  await vi.waitFor(() => expect([...services.keyValueStore.values.keys()]).toEqual([]));
});

test('clears cached files, the widget, notifications and queued payments', async () => {
  const { store, services } = await launchOnline();
  const spies = [
    vi.spyOn(services.fileAccess, 'clearCache'),
    vi.spyOn(services.homeWidget, 'clear'),
    vi.spyOn(services.notifier, 'cancelAll'),
    vi.spyOn(services.paymentQueue, 'clear'),
  ];

  await store.dispatch(deleteAllData());

  for (const spy of spies) expect(spy).toHaveBeenCalled();
});

test('reports a part that could not be deleted', async () => {
  const { store, services } = await launchOnline();
  vi.spyOn(services.fileAccess, 'clearCache').mockRejectedValue(new Error('Simulated failure'));

  expect(await store.dispatch(deleteAllData())).toBe(false);
});

test('asks the server to drop the scan count', async () => {
  const { store, deleteQuota } = await launchOnline();

  await store.dispatch(deleteAllData());

  expect(deleteQuota).toHaveBeenCalledWith(installId);
});

test('sends the deletion after a restart when the server was unreachable', async () => {
  const { store, services } = await createTestStore(sampleState);
  await store.dispatch(deleteAllData());
  services.apiClient.deleteQuota = vi.fn(async () => {});

  await loadStore(services);

  expect(services.apiClient.deleteQuota).toHaveBeenCalledWith(installId);
});

test('gives the next onboarding a new install id', async () => {
  const { store } = await launchOnline();
  await store.dispatch(deleteAllData());

  store.dispatch(completeOnboarding('EUR', { name: 'Card', kind: 'card', currency: 'EUR' }));

  expect([installId, null]).not.toContain(store.getState().settings.installId);
});

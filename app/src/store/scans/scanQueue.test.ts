import { ApiError } from '@tallyroll/common/api/errors';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { selectRemainingScanCount, selectScans } from './scanSelectors';
import { CANNED_RECEIPT } from '../../../../test/fakeServer/cannedReplies';
import { createTestServices, createTestStore } from '../../../../test/support/createTestStore';
import { ServerUnreachableError } from '../../services/ApiClient';
import { loadStore } from '../loadStore';
import { flushStorage } from '../persistence/flushStorage';
import { stateReplaced } from '../rootReducer';
import { queuePhotos } from './queuePhotos';
import { quotaReceived, scanRemoved, scanRetried } from './scansSlice';
import { connectivityChanged } from '../runtime/runtimeSlice';

const buildQuota = (usedCount, month = '2026-03') => ({ month, usedCount, limit: 10 });
const REPLY = { ...CANNED_RECEIPT, quota: buildQuota(1) };
const buildPhotos = (count) =>
  Array.from({ length: count }, (_, index) => ({ uri: `photo-${index}`, width: 9, height: 9 }));
const neverReply = () => new Promise(() => {});
const getStates = (store) => selectScans(store.getState()).map(({ state }) => state);
const advanceTime = (durationMs = 10) => vi.advanceTimersByTimeAsync(durationMs);

async function launchWithPhotos(scanReceipt, photoCount = 1) {
  const launched = await createTestStore({}, createTestServices({ scanReceipt }));
  const outcome = await launched.store.dispatch(queuePhotos(buildPhotos(photoCount)));
  await advanceTime();
  return { ...launched, outcome };
}

beforeEach(() => vi.useFakeTimers({ now: new Date('2026-03-19T12:00:00Z') }));
afterEach(() => vi.useRealTimers());

describe('sending', () => {
  test('reads every photo of a batch', async () => {
    const { store } = await launchWithPhotos(async () => REPLY, 3);

    expect(getStates(store)).toEqual(['done', 'done', 'done']);
  });

  test('sends two photos at a time', async () => {
    const { store } = await launchWithPhotos(neverReply, 3);

    expect(getStates(store)).toEqual(['uploading', 'uploading', 'queued']);
  });

  test('shows a scan as reading once its upload has finished', async () => {
    const { store } = await launchWithPhotos(({ onUploaded }) => new Promise(() => onUploaded()));

    expect(getStates(store)).toEqual(['reading']);
  });

  test('holds photos while offline and sends them on reconnect', async () => {
    const { store } = await launchWithPhotos(async () => REPLY, 0);
    store.dispatch(connectivityChanged(false));
    await store.dispatch(queuePhotos(buildPhotos(1)));
    await advanceTime(60_000);
    expect(getStates(store)).toEqual(['queued']);

    store.dispatch(connectivityChanged(true));
    await advanceTime();

    expect(getStates(store)).toEqual(['done']);
  });

  test('doubles the delay between attempts while the server is unreachable', async () => {
    const attemptTimes = [];
    await launchWithPhotos(async () => {
      attemptTimes.push(Date.now());
      throw new ServerUnreachableError();
    });

    await advanceTime(15_000);

    expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 2000, 6000, 14_000]);
  });

  test('waits for Retry-After when the server is busy', async () => {
    const scanReceipt = vi
      .fn()
      .mockRejectedValueOnce(new ApiError('serverBusy', '', 20))
      .mockResolvedValue(REPLY);
    const { store } = await launchWithPhotos(scanReceipt);
    await advanceTime(19_000);
    expect(getStates(store)).toEqual(['queued']);

    await advanceTime(1000);

    expect(getStates(store)).toEqual(['done']);
  });

  test.each([
    ['internalError', 'serverError'],
    ['recognitionTimeout', 'recognitionTimeout'],
    ['quotaExceeded', 'quotaExceeded'],
    ['noReceiptFound', 'noReceiptFound'],
  ])('fails a scan that gets %s', async (code, failure) => {
    const { store } = await launchWithPhotos(() => Promise.reject(new ApiError(code, '')));

    expect(selectScans(store.getState())).toMatchObject([{ state: 'failed', failure }]);
  });

  test('retries under the same scan id', async () => {
    const scanReceipt = vi
      .fn()
      .mockRejectedValueOnce(new ApiError('internalError', ''))
      .mockResolvedValue(REPLY);
    const { store } = await launchWithPhotos(scanReceipt);
    const [{ id }] = selectScans(store.getState());

    store.dispatch(scanRetried(id));
    await advanceTime();

    expect(scanReceipt.mock.calls.map(([{ scanId }]) => scanId)).toEqual([id, id]);
  });

  test('ignores a reply that arrives after all data was deleted', async () => {
    const { store } = await launchWithPhotos(
      () => new Promise((resolve) => setTimeout(resolve, 1000, REPLY)),
    );

    store.dispatch(stateReplaced({}));
    await advanceTime(1000);

    expect(store.getState().scans).toMatchObject({ queue: [], quota: null });
  });
});

describe('after a restart', () => {
  async function restartDuringUpload(prepareServices = () => {}) {
    const { store, services } = await launchWithPhotos(neverReply);
    await store.dispatch(flushStorage());
    services.apiClient.scanReceipt = async () => REPLY;
    prepareServices(services);
    const restartedStore = await loadStore(services);
    await advanceTime();
    return { store: restartedStore, services };
  }

  test('sends an interrupted upload again', async () => {
    const { store } = await restartDuringUpload();

    expect(getStates(store)).toEqual(['done']);
  });

  test('fails a scan whose photo was purged', async () => {
    const { store } = await restartDuringUpload(({ photoStore }) => photoStore.photos.clear());

    expect(selectScans(store.getState())).toMatchObject([{ failure: 'photoMissing' }]);
  });

  test('deletes a photo that belongs to no scan', async () => {
    const { store, services } = await restartDuringUpload(({ photoStore }) =>
      photoStore.photos.set('orphan', {}),
    );

    expect(await services.photoStore.listScanIds()).toEqual([selectScans(store.getState())[0].id]);
  });
});

describe('limits', () => {
  test('trims a batch to 10 photos', async () => {
    const { outcome } = await launchWithPhotos(neverReply, 11);

    expect(outcome).toMatchObject({ queuedCount: 10, reachedLimit: 'batch' });
  });

  test('trims a batch to the remaining quota, counting unfinished scans', async () => {
    const { store } = await launchWithPhotos(neverReply, 1);
    store.dispatch(quotaReceived(buildQuota(7)));

    expect(await store.dispatch(queuePhotos(buildPhotos(5)))).toMatchObject({
      queuedCount: 2,
      reachedLimit: 'quota',
    });
  });

  test('gives the full quota in a new month', async () => {
    const { store } = await launchWithPhotos(neverReply, 0);

    store.dispatch(quotaReceived(buildQuota(10, '2026-02')));

    expect(selectRemainingScanCount(store.getState())).toBe(10);
  });
});

describe('photos', () => {
  test('deletes the source copies, also of trimmed photos', async () => {
    const { services } = await launchWithPhotos(neverReply, 11);

    expect(services.photoStore.deletedSourceUris).toHaveLength(11);
  });

  test('keeps the photo of a removed scan until the removal is stored', async () => {
    const { store, services } = await launchWithPhotos(async () => REPLY);
    services.keyValueStore.remainingWriteCount = 0;
    store.dispatch(scanRemoved(selectScans(store.getState())[0].id));
    await advanceTime();
    expect(services.photoStore.photos.size).toBe(1);

    services.keyValueStore.remainingWriteCount = Infinity;
    await advanceTime(5000);

    expect(services.photoStore.photos.size).toBe(0);
  });
});

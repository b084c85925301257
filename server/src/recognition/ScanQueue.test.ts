import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { ScanQueue } from './ScanQueue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Returns a queue whose only slot is taken for `busyMs`. */
function createBusyQueue(busyMs = 100) {
  const queue = new ScanQueue({ concurrency: 1, maxQueueLength: 2, maxWaitMs: 1000 });
  void queue.run(() => new Promise((resolve) => setTimeout(resolve, busyMs)));
  return queue;
}

it('starts waiting scans in order of arrival', async () => {
  const queue = createBusyQueue();
  const started = [];
  for (const name of ['first', 'second']) void queue.run(async () => started.push(name));
  await vi.advanceTimersByTimeAsync(99);
  expect(started).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(started).toEqual(['first', 'second']);
});

it('refuses a scan when the queue is full and says when to retry', async () => {
  const queue = createBusyQueue();
  void queue.run(vi.fn());
  void queue.run(vi.fn());
  await expect(queue.run(vi.fn())).rejects.toMatchObject({ code: 'serverBusy', retryAfterSeconds: 5 });
});

it('refuses a scan that has waited for maxWaitMs', async () => {
  const result = createBusyQueue(5000)
    .run(vi.fn())
    .catch((error) => error);
  await vi.advanceTimersByTimeAsync(1000);
  expect(await result).toMatchObject({ code: 'serverBusy' });
});

it('never starts a scan that was aborted while waiting', async () => {
  const controller = new AbortController();
  const scan = vi.fn();
  const result = createBusyQueue().run(scan, controller.signal);
  controller.abort();
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  await vi.runAllTimersAsync();
  expect(scan).not.toHaveBeenCalled();
});

it('frees the slot of a failed scan', async () => {
  const queue = new ScanQueue({ concurrency: 1, maxQueueLength: 0, maxWaitMs: 1000 });
  await expect(queue.run(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
  expect(await queue.run(async () => 'done')).toBe('done');
});

it('refuses the waiting scans on request', async () => {
  const queue = createBusyQueue();
  const result = queue.run(vi.fn());
  queue.rejectWaitingScans();
  await expect(result).rejects.toMatchObject({ code: 'serverBusy' });
});

import { afterEach, describe, expect, it, vi } from 'vitest';

import { runInChunks, runSynchronously, scaleProgress, TaskAbortedError } from './runInChunks';

/** Each step takes a second on the mocked clock, so each one ends a time slice. */
function* countSteps(stepCount, onStep = () => {}) {
  for (let step = 1; step <= stepCount; step++) {
    onStep();
    vi.setSystemTime(Date.now() + 1000);
    yield step / stepCount;
  }
  return stepCount;
}

afterEach(() => vi.useRealTimers());

describe('runInChunks', () => {
  it('reports progress after each time slice and resolves with the result', async () => {
    const onProgress = vi.fn();
    await expect(runInChunks(countSteps(2), { onProgress })).resolves.toBe(2);
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('does no work before the caller has returned to the event loop', async () => {
    const onStep = vi.fn();
    const result = runInChunks(countSteps(1, onStep));
    expect(onStep).not.toHaveBeenCalled();
    await result;
  });

  it('stops at the next slice once the signal aborts', async () => {
    const controller = new AbortController();
    const onStep = vi.fn(() => controller.abort());
    await expect(runInChunks(countSteps(5, onStep), { signal: controller.signal })).rejects.toThrow(
      TaskAbortedError,
    );
    expect(onStep).toHaveBeenCalledTimes(1);
  });
});

describe('runSynchronously', () => {
  it('returns the result of the task', () => {
    expect(runSynchronously(countSteps(3))).toBe(3);
  });
});

describe('scaleProgress', () => {
  it('maps the progress of a task into its part of the whole', () => {
    expect([...scaleProgress(countSteps(2), 0.5, 1)]).toEqual([0.75, 1]);
  });
});

import { useEffect, useRef, useState } from 'react';

import type { ChunkOptions } from '../../domain/runInChunks';
import { waitForPaint } from '../../hooks/waitForPaint';

/** Runs one long task at a time. `progress` is null while none runs. Leaving the screen cancels the task. */
export function useCancellableTask() {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask() {
    controllerRef.current?.abort();
    setProgress(null);
  }

  /** Resolves to undefined if the task is cancelled. */
  async function runTask<Result>(
    task: (options: ChunkOptions) => Promise<Result>,
  ): Promise<Result | undefined> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      // A task can start with a library call that blocks, so the progress state is drawn first.
      await waitForPaint();
      const result = await task({ signal, onProgress: setProgress });
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (signal.aborted) return undefined;
      throw error;
    } finally {
      if (!signal.aborted) setProgress(null);
    }
  }

  return { progress, runTask, cancelTask };
}

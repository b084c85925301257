/** Long work, written as a generator that yields its progress from 0 to 1 every few hundred items. */
export type ChunkedTask<Result> = Generator<number, Result, void>;

export interface ChunkOptions {
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** React Native fires a timer on a later frame, so a much shorter slice would spend most of the time waiting. */
const TIME_SLICE_MS = 32;

export class TaskAbortedError extends Error {
  constructor() {
    super('The task was aborted through its signal');
    this.name = 'TaskAbortedError';
  }
}

export function runSynchronously<Result>(task: ChunkedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/**
 * Runs `task` in time slices, so the screen keeps painting, and rejects with TaskAbortedError once `signal` aborts.
 * It waits before the first slice too, so a progress state is drawn before a library call that blocks.
 */
export async function runInChunks<Result>(
  task: ChunkedTask<Result>,
  { onProgress, signal }: ChunkOptions = {},
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new TaskAbortedError();
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}

/** Runs `task` as the part from `start` to `end` of a longer task: `yield* scaleProgress(task, 0, 0.5)`. */
export function* scaleProgress<Result>(
  task: ChunkedTask<Result>,
  start: number,
  end: number,
): ChunkedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

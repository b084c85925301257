import { ApiError } from '@tallyroll/common/api/errors';
import type { RecognizedReceipt } from '@tallyroll/common/api/scan';
import workerpool, { type Pool } from 'workerpool';

import { validateImageHeader } from './ocr/decodeImage';
import type { ReceiptRecognizer } from './ReceiptRecognizer';
import { ScanQueue } from './ScanQueue';
import type { RecognitionResult, WorkerMethods } from './workerProtocol';

const CLOSE_TIMEOUT_MS = 2000;
/** By default glibc keeps a heap for each thread and retains large freed buffers, which costs about 200 MB a process. */
const ALLOCATOR_SETTINGS = {
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: String(8 * 2 ** 20),
  MALLOC_TRIM_THRESHOLD_: String(32 * 2 ** 20),
};

export interface RecognitionPoolOptions {
  /** The TypeScript entry of a child process, which registers WorkerMethods. */
  workerPath: string;
  workerArguments: string[];
  processCount: number;
  maxQueueLength: number;
  /** Counts from the call to `recognize`, so it includes the time in the queue. */
  timeoutMs: number;
}

/** Runs scans in child processes, because a thread cannot be stopped during inference without aborting its process. */
export class RecognitionPool implements ReceiptRecognizer {
  /** Resolves when the first process has loaded its models or has failed to. `isReady` tells which. */
  readonly startup: Promise<void>;
  private readonly processes: Pool;
  private readonly queue: ScanQueue;
  private readonly processCount: number;
  private readonly timeoutMs: number;
  private hasReadyProcess = false;
  private isClosed = false;

  constructor({
    workerPath,
    workerArguments,
    processCount,
    maxQueueLength,
    timeoutMs,
  }: RecognitionPoolOptions) {
    this.processCount = processCount;
    this.timeoutMs = timeoutMs;
    // A scan that starts has at least half of the timeout left. One that waits longer is refused, and the app retries it.
    this.queue = new ScanQueue({ concurrency: processCount, maxQueueLength, maxWaitMs: timeoutMs / 2 });
    this.processes = workerpool.pool(workerPath, {
      workerType: 'process',
      minWorkers: processCount,
      maxWorkers: processCount,
      forkArgs: workerArguments,
      forkOpts: {
        execArgv: ['--require', require.resolve('tsx/cjs')],
        serialization: 'advanced',
        env: { ...ALLOCATOR_SETTINGS, ...process.env },
      },
    });
    // The check takes a slot, so that no task waits inside workerpool, whose queue stalls after a crash.
    this.startup = this.queue.run(() => this.checkReadiness());
  }

  async recognize(image: Buffer, signal?: AbortSignal): Promise<RecognizedReceipt> {
    const deadlineMs = performance.now() + this.timeoutMs;
    await validateImageHeader(image);
    const result = await this.queue.run(() => this.runScan(image, deadlineMs), signal);
    if ('code' in result) throw new ApiError(result.code, result.message);
    return result.receipt;
  }

  isReady(): boolean {
    return this.hasReadyProcess && !this.isClosed;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.queue.rejectWaitingScans();
    // workerpool would wait forever for a process that exited while idle. A live one is killed within the timeout.
    await this.processes.terminate(true, CLOSE_TIMEOUT_MS).catch((error) => {
      if (!(error instanceof workerpool.Promise.TimeoutError)) throw error;
    });
  }

  private async checkReadiness(): Promise<void> {
    this.hasReadyProcess = await this.processes.exec('checkReadiness').then(
      () => true,
      () => false,
    );
  }

  /** `retryCount` counts the processes that had exited while idle, which workerpool notices only on their next task. */
  private async runScan(image: Buffer, deadlineMs: number, retryCount = 0): Promise<RecognitionResult> {
    if (this.isClosed) throw new Error('The recognition pool is closed.');
    let hasStarted = false;
    const task = this.processes.exec<WorkerMethods['recognizeReceipt']>('recognizeReceipt', [image], {
      on: () => (hasStarted = true),
    });
    // Cancelling makes workerpool replace the process. Its own timeout omits the time that a task waits for one.
    const timer = setTimeout(() => task.cancel(), deadlineMs - performance.now());
    try {
      const result = await task;
      this.hasReadyProcess = true;
      return result;
    } catch (error) {
      if (error instanceof workerpool.Promise.CancellationError) {
        throw new ApiError('recognitionTimeout', `Recognition exceeded ${this.timeoutMs} ms.`);
      }
      if (hasStarted) throw error;
      if (retryCount < this.processCount) return this.runScan(image, deadlineMs, retryCount + 1);
      this.hasReadyProcess = false;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }
}

import { ApiError } from '@tallyroll/common/api/errors';

const RETRY_AFTER_SECONDS = 5;

export interface ScanQueueOptions {
  /** The number of scans that run at once. */
  concurrency: number;
  /** The number of scans that may wait in addition. */
  maxQueueLength: number;
  maxWaitMs: number;
}

interface WaitingScan {
  start(): void;
  cancel(reason: unknown): void;
}

function createBusyError(): ApiError {
  return new ApiError('serverBusy', 'Every recognition process is busy.', RETRY_AFTER_SECONDS);
}

/** A first-in, first-out queue that is bounded in length and in waiting time. */
export class ScanQueue {
  private runningCount = 0;
  private readonly waitingScans = new Set<WaitingScan>();

  constructor(private readonly options: ScanQueueOptions) {}

  /** Calls `scan` when a slot is free. Rejects with `serverBusy`, or with the reason of `signal`, if it never starts. */
  async run<Result>(scan: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    signal?.throwIfAborted();
    if (this.runningCount < this.options.concurrency) this.runningCount++;
    else await this.waitForSlot(signal);
    try {
      return await scan();
    } finally {
      this.releaseSlot();
    }
  }

  rejectWaitingScans(): void {
    for (const waitingScan of this.waitingScans) waitingScan.cancel(createBusyError());
  }

  private async waitForSlot(signal?: AbortSignal): Promise<void> {
    if (this.waitingScans.size >= this.options.maxQueueLength) throw createBusyError();
    return new Promise((resolve, reject) => {
      const removeScan = () => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', handleAbort);
        this.waitingScans.delete(waitingScan);
      };
      const waitingScan: WaitingScan = {
        start() {
          removeScan();
          resolve();
        },
        cancel(reason) {
          removeScan();
          reject(reason);
        },
      };
      const handleAbort = () => waitingScan.cancel(signal?.reason);
      const timer = setTimeout(() => waitingScan.cancel(createBusyError()), this.options.maxWaitMs);
      signal?.addEventListener('abort', handleAbort);
      this.waitingScans.add(waitingScan);
    });
  }

  private releaseSlot(): void {
    const [nextScan] = this.waitingScans;
    if (nextScan) nextScan.start();
    else this.runningCount--;
  }
}

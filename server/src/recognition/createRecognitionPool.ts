import { RECOGNITION_TIMEOUT_MS } from '@tallyroll/common/api/scan';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { RecognitionPool, type RecognitionPoolOptions } from './RecognitionPool';

const QUEUED_SCANS_PER_PROCESS = 8;

type Options = Pick<RecognitionPoolOptions, 'processCount'> &
  Partial<Pick<RecognitionPoolOptions, 'maxQueueLength' | 'timeoutMs'>>;

/** Starts `processCount` processes with the production recogniser. They load their models in the background. */
export function createRecognitionPool({
  processCount,
  maxQueueLength = QUEUED_SCANS_PER_PROCESS * processCount,
  timeoutMs = RECOGNITION_TIMEOUT_MS,
}: Options): RecognitionPool {
  // A second thread shortens a scan only if there is a core to spare.
  const threadCount = availableParallelism() >= 2 * processCount ? 2 : 1;
  return new RecognitionPool({
    workerPath: join(__dirname, 'recognitionWorker.ts'),
    workerArguments: [String(threadCount)],
    processCount,
    maxQueueLength,
    timeoutMs,
  });
}

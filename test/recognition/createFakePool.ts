import { join } from 'node:path';
import sharp from 'sharp';

import { RecognitionPool } from '../../server/src/recognition/RecognitionPool';

/** Returns a pool of fake processes, whose receipts have the process id as their store. */
export function createFakePool(options = {}) {
  return new RecognitionPool({
    workerPath: join(__dirname, 'fakeRecognitionWorker.ts'),
    workerArguments: [],
    processCount: 1,
    maxQueueLength: 4,
    timeoutMs: 30_000,
    ...options,
  });
}

export function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** Returns a valid JPEG followed by `command` for the fake process. */
export async function createCommandImage(command) {
  return Buffer.concat([await createBlankImage(64, 64).jpeg().toBuffer(), Buffer.from(`\n${command}`)]);
}

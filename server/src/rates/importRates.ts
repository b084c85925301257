import { createReadStream } from 'node:fs';

import { MAX_RATE_FILE_BYTES, parseRateFile } from './parseRateFile';
import type { DailyRates } from './RateReader';
import type { RateStore } from './RateStore';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Imports each file path or HTTP(S) URL in `locations`. One bad input leaves the store unchanged. */
export async function importRates(
  rateStore: RateStore,
  locations: readonly string[],
): Promise<{ dayCount: number; changedDayCount: number }> {
  const files: DailyRates[][] = [];
  for (const location of locations) {
    try {
      files.push(parseRateFile(await readBytes(location)));
    } catch (cause) {
      throw new Error(`Cannot import ${location}`, { cause });
    }
  }
  const days = files.flat();
  return { dayCount: days.length, changedDayCount: await rateStore.saveDailyRates(days) };
}

async function readBytes(location: string): Promise<Buffer> {
  const stream = /^https?:\/\//i.test(location) ? await openDownload(location) : createReadStream(location);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_RATE_FILE_BYTES) throw new Error(`The file exceeds ${MAX_RATE_FILE_BYTES} bytes.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function openDownload(url: string): Promise<AsyncIterable<Uint8Array>> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`The server replied with status ${response.status}.`);
  return response.body;
}

// Prints one JSON line for each photo: {file, durationMs, receipt} or {file, error}.
import { readFile } from 'node:fs/promises';

import { createRecognitionPool } from '../server/src/recognition/createRecognitionPool';
import type { ReceiptRecognizer } from '../server/src/recognition/ReceiptRecognizer';

async function recognizeFile(recognizer: ReceiptRecognizer, file: string): Promise<object> {
  try {
    const image = await readFile(file);
    const startMs = performance.now();
    const receipt = await recognizer.recognize(image);
    return { file, durationMs: Math.round(performance.now() - startMs), receipt };
  } catch (error) {
    return { file, error: (error as Error).message };
  }
}

async function recognizeFiles(files: string[]): Promise<void> {
  const pool = createRecognitionPool({ processCount: 1 });
  await pool.startup;
  for (const file of files) console.log(JSON.stringify(await recognizeFile(pool, file)));
  await pool.close();
}

const files = process.argv.slice(2);
if (files.length > 0) {
  void recognizeFiles(files);
} else {
  console.error('Usage: npm run -s receipts:recognize -- FILE...');
  process.exitCode = 2;
}

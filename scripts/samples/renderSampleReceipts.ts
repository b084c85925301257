// Rewrites the photos in dev/samples/receipts. Usage: npx tsx scripts/samples/renderSampleReceipts.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { renderReceiptPhoto } from './renderReceiptPhoto';
import { SAMPLE_RECEIPTS } from './sampleReceipts';

const OUTPUT_DIRECTORY = join(__dirname, '../../dev/samples/receipts');

async function renderSampleReceipts(): Promise<void> {
  for (const [name, { lines, ...options }] of Object.entries(SAMPLE_RECEIPTS)) {
    await writeFile(join(OUTPUT_DIRECTORY, `${name}.jpg`), await renderReceiptPhoto(lines, options));
  }
}

void renderSampleReceipts();

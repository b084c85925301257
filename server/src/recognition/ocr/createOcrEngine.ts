import { LANGUAGES } from '@tallyroll/common/languages';

import type { TextRow } from '../textRow';
import { decodeImage } from './decodeImage';
import { groupRows } from './groupRows';
import { locateText } from './locateText';
import { loadPaddleModels, type PaddleModels } from './paddleModels';
import { createPaddleReader } from './paddleReader';
import { readBoxes } from './readBoxes';
import { createTesseractReader, type TesseractReader } from './tesseractReader';

export interface OcrEngine {
  /** Returns the rows of text in an encoded image, top to bottom. Rejects with an ApiError if it cannot be decoded. */
  readRows(bytes: Uint8Array): Promise<TextRow[]>;
  close(): Promise<void>;
}

/** Runs each model once, so that the first scan does not pay for compilation and allocation. */
async function warmUp(models: PaddleModels, tesseract: TesseractReader, threadCount: number): Promise<void> {
  const image = {
    pixels: new Uint8Array(256 * 64).map((_, index) => (index % 16 < 4 ? 1 : 255)),
    width: 256,
    height: 64,
  };
  const box = { x: 128, y: 32, width: 256, height: 32, angle: 0, curvature: 0 };
  await models.detectText(image);
  const [line] = await Promise.all(
    Array.from({ length: threadCount }, () => createPaddleReader(models)(image, box)),
  );
  await Promise.all(LANGUAGES.map((language) => tesseract.readBox(image, line!, language)));
}

/** `threadCount` is the number of threads that PP-OCR uses. Tesseract has threads of its own. */
export async function createOcrEngine({ threadCount }: { threadCount: number }): Promise<OcrEngine> {
  const [models, tesseract] = await Promise.all([loadPaddleModels(threadCount), createTesseractReader()]);
  const readers = { paddle: createPaddleReader(models), tesseract };
  await warmUp(models, tesseract, threadCount);
  return {
    async readRows(bytes) {
      const image = await decodeImage(bytes);
      const layout = await locateText(models, image);
      if (layout.boxes.length === 0) return [];
      return groupRows(await readBoxes(readers, image, layout), layout.pageAngle);
    },
    async close() {
      await Promise.all([models.close(), tesseract.close()]);
    },
  };
}

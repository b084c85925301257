import type { TextRow } from '../textRow';
import { decodeImage } from './decodeImage';
import { groupRows } from './groupRows';
import { locateText } from './locateText';
import { loadPaddleModels } from './paddleModels';
import { createPaddleReader } from './paddleReader';
import { readBoxes } from './readBoxes';
import { createTesseractReader } from './tesseractReader';
import { T } from './tuning';

export interface OcrEngine {
  /** Returns the rows of text in an encoded image, top to bottom. Rejects with an ApiError if it cannot be decoded. */
  readRows(bytes: Uint8Array): Promise<TextRow[]>;
  close(): Promise<void>;
}

export async function createOcrEngine(): Promise<OcrEngine> {
  const [models, tesseract] = await Promise.all([loadPaddleModels(T('TH', 1)), createTesseractReader()]);
  const readers = { paddle: createPaddleReader(models), tesseract };
  return {
    async readRows(bytes) {
      const image = await decodeImage(bytes);
      const layout = await locateText(models, image);
      if (layout.boxes.length === 0) return [];
      return groupRows(await readBoxes(readers, image, layout), layout.pageAngle);
    },
    close: () => tesseract.close(),
  };
}

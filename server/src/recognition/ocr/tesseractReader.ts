import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Word } from 'tesseract.js';

import type { GrayImage } from './grayImage';
import type { Reading } from './reading';

export type TesseractLanguage = 'eng' | 'deu' | 'fra' | 'spa' | 'por' | 'ita' | 'ukr';

/** Tesseract for one language, in a thread of its own. */
export interface TesseractReader {
  readLine(line: GrayImage): Promise<Reading>;
  close(): Promise<void>;
}

/** Encodes `image` as a portable graymap, the cheapest format that Tesseract reads. */
function encodeGraymap({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

function toReading(words: Word[], lineWidth: number): Reading {
  return words.flatMap(({ symbols, bbox }, wordIndex) => [
    ...(wordIndex > 0 ? [{ text: ' ', confidence: 1, position: bbox.x0 / lineWidth }] : []),
    ...symbols.flatMap((symbol) =>
      symbol.text.split('').map((text) => ({
        text,
        confidence: symbol.confidence / 100,
        position: (symbol.bbox.x0 + symbol.bbox.x1) / 2 / lineWidth,
      })),
    ),
  ]);
}

export async function createTesseractReader(language: TesseractLanguage): Promise<TesseractReader> {
  const packageDirectory = dirname(require.resolve(`@tesseract.js-data/${language}`));
  const worker = await createWorker(language, OEM.LSTM_ONLY, {
    // Without these two options, tesseract.js downloads the data and writes it to the working directory.
    langPath: join(packageDirectory, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, tessedit_do_invert: '0' });
  return {
    async readLine(line) {
      const { data } = await worker.recognize(encodeGraymap(line), {}, { text: false, blocks: true });
      const lines = (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);
      return toReading(
        lines.flatMap(({ words }) => words),
        line.width,
      );
    },
    async close() {
      await worker.terminate();
    },
  };
}

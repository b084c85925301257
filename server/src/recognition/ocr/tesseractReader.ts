import type { Language } from '@tallyroll/common/languages';
import { dirname, join } from 'node:path';
import { createScheduler, createWorker, OEM, PSM, type Page, type Scheduler } from 'tesseract.js';

import { cropImage } from './cropImage';
import type { GrayImage } from './grayImage';
import { measurePitch, type Reading, type RecognizedBox } from './reading';
import { clampValue } from './statistics';

interface LineGeometry {
  /** The crop's height relative to the box's. */
  heightRatio: number;
  /** The distance between characters in the crop, in pixels. */
  pitch: number;
}

/** Tesseract, which runs in threads of its own and so beside PP-OCR. */
export interface TesseractReader {
  /** Reads again a box of `image` that PP-OCR has read. */
  readBox(
    image: GrayImage,
    recognizedBox: RecognizedBox,
    language: Language,
    geometry?: LineGeometry,
  ): Promise<Reading>;
  close(): Promise<void>;
}

/** Russian has no package. Each model takes 40 MB, and the French one covers Italian's usual accents. */
const MODEL_BY_LANGUAGE = {
  en: 'eng',
  de: 'deu',
  fr: 'fra',
  it: 'fra',
  es: 'spa',
  pt: 'por',
  uk: 'ukr',
  ru: 'ukr',
} satisfies Record<Language, string>;
/** Tesseract reads every word of a Cyrillic receipt, which takes longer than PP-OCR, so that model has two threads. */
const THREAD_COUNT_BY_MODEL = { eng: 1, deu: 1, fra: 1, spa: 1, por: 1, ukr: 2 };

const LINE_HEIGHT = 36;

const MAX_LINE_WIDTH = 2000;
/** Tesseract needs more paper above and below a line than PP-OCR. */
const DEFAULT_GEOMETRY: LineGeometry = { heightRatio: 1.25, pitch: 16 };
export const COMPACT_GEOMETRY: LineGeometry = { heightRatio: 1.55, pitch: 11 };

function cropLine(image: GrayImage, { box, reading }: RecognizedBox, geometry: LineGeometry): GrayImage {
  const height = box.height * geometry.heightRatio;
  const naturalWidth = (box.width / height) * LINE_HEIGHT;
  const pitch = measurePitch(reading);
  const width =
    pitch > 0 ? clampValue(geometry.pitch / pitch, 0.6 * naturalWidth, 1.5 * naturalWidth) : naturalWidth;
  return cropImage(
    image,
    { ...box, height },
    Math.round(clampValue(width, geometry.pitch, MAX_LINE_WIDTH)),
    LINE_HEIGHT,
  );
}

/** Encodes `image` as a portable graymap, the cheapest format that Tesseract reads. */
function encodeGraymap({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

function toReading({ blocks }: Page, lineWidth: number): Reading {
  const lines = (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap((paragraph) => paragraph.lines);
  return lines
    .flatMap(({ words }) => words)
    .flatMap(({ symbols, bbox }, wordIndex) => [
      ...(wordIndex > 0 ? [{ text: ' ', confidence: 100, bbox }] : []),
      ...symbols,
    ])
    .flatMap(({ text, confidence, bbox }) =>
      text.split('').map((codeUnit) => ({
        text: codeUnit,
        // Even a wrong character scores about 85 of 100. The cube spreads the scores as PP-OCR's are spread.
        confidence: (confidence / 100) ** 3,
        position: (bbox.x0 + bbox.x1) / 2 / lineWidth,
      })),
    );
}

async function loadModel(model: string, threadCount: number): Promise<Scheduler> {
  const scheduler = createScheduler();
  for (let index = 0; index < threadCount; index++) {
    const worker = await createWorker(model, OEM.LSTM_ONLY, {
      // Without these two options, tesseract.js downloads the model and writes it to the working directory.
      langPath: join(dirname(require.resolve(`@tesseract.js-data/${model}`)), '4.0.0_best_int'),
      cacheMethod: 'none',
    });
    await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, tessedit_do_invert: '0' });
    scheduler.addWorker(worker);
  }
  return scheduler;
}

export async function createTesseractReader(): Promise<TesseractReader> {
  const schedulers = new Map(
    await Promise.all(
      Object.entries(THREAD_COUNT_BY_MODEL).map(
        async ([model, threadCount]) => [model, await loadModel(model, threadCount)] as const,
      ),
    ),
  );
  return {
    async readBox(image, recognizedBox, language, geometry = DEFAULT_GEOMETRY) {
      const line = cropLine(image, recognizedBox, geometry);
      const scheduler = schedulers.get(MODEL_BY_LANGUAGE[language])!;
      const { data } = await scheduler.addJob(
        'recognize',
        encodeGraymap(line),
        {},
        { text: false, blocks: true },
      );
      return toReading(data, line.width);
    },
    async close() {
      await Promise.all([...schedulers.values()].map((scheduler) => scheduler.terminate()));
    },
  };
}

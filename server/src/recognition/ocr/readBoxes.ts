import type { Language } from '@tallyroll/common/languages';

import { correctSpelling } from './correctSpelling';
import { isCyrillic } from './detectScript';
import { rotatePoint, type TextBox } from './geometry';
import type { GrayImage } from './grayImage';
import { guessLanguage } from './guessLanguage';
import type { TextLayout } from './locateText';
import type { PaddleReader } from './paddleReader';
import { getText, measurePitch, type Reading, type RecognizedBox } from './reading';
import { refineReading } from './refineReading';
import { computeWeightedMedian } from './statistics';
import type { TesseractReader } from './tesseractReader';

export interface Readers {
  paddle: PaddleReader;
  tesseract: TesseractReader;
}

const PITCH_SAMPLE_COUNT = 4;
/** Enough to keep PP-OCR's threads busy while a long line holds up the order. */
const MAX_PENDING_LINE_COUNT = 8;
const HEADER_BOX_COUNT = 8;
const MIN_PARTIAL_LANGUAGE_MARGIN = 2;
const AMOUNT_PATTERN = /\d[.,]\d\d(?![\d.,])/;

/** Returns a few boxes of the wider half, spread over the order of `boxes`. */
function selectSamples(boxes: TextBox[]): TextBox[] {
  const medianWidth = computeWeightedMedian(
    boxes,
    ({ width }) => width,
    () => 1,
  );
  const wideBoxes = boxes.filter(({ width }) => width >= medianWidth);
  const step = Math.ceil(wideBoxes.length / PITCH_SAMPLE_COUNT);
  return wideBoxes.filter((_, index) => index % step === Math.floor(step / 2));
}

/** Reads `boxes` in order with PP-OCR. A few samples come first, to measure the receipt's character pitch. */
async function* readWithPaddle(
  paddle: PaddleReader,
  image: GrayImage,
  boxes: TextBox[],
): AsyncGenerator<RecognizedBox> {
  const samples = new Map(
    await Promise.all(selectSamples(boxes).map(async (box) => [box, await paddle(image, box)] as const)),
  );
  const pitch = computeWeightedMedian(
    [...samples.values()],
    ({ box, reading }) => measurePitch(reading) * box.width,
    ({ reading }) => reading.length,
  );
  const pendingLines: Promise<RecognizedBox>[] = [];
  for (const box of boxes) {
    pendingLines.push(Promise.resolve(samples.get(box) ?? paddle(image, box, pitch)));
    if (pendingLines.length > MAX_PENDING_LINE_COUNT) yield pendingLines.shift()!;
  }
  yield* pendingLines;
}

function joinText(readings: Reading[]): string {
  return readings.map(getText).join(' ');
}

/** Returns undefined if `isPartial` and `lines` are too few to tell. Any Cyrillic text counts as Ukrainian. */
function detectLanguage(lines: RecognizedBox[], isPartial: boolean): Language | undefined {
  const readings = lines.map(({ reading }) => reading);
  if (isCyrillic(readings.flat(), isPartial)) return 'uk';
  const { language, margin } = guessLanguage(joinText(readings));
  return isPartial && margin < MIN_PARTIAL_LANGUAGE_MARGIN ? undefined : language;
}

/**
 * Reads the boxes of `layout` from the bottom up. The footer and the totals reveal the language, so that
 * Tesseract can refine the items while PP-OCR goes on.
 */
export async function readBoxes(
  { paddle, tesseract }: Readers,
  image: GrayImage,
  { boxes, pageAngle }: TextLayout,
): Promise<RecognizedBox[]> {
  const getY = (box: TextBox) => rotatePoint(box, -pageAngle).y;
  const bottomUpBoxes = boxes.toSorted((left, right) => getY(right) - getY(left));
  const lines: RecognizedBox[] = [];
  const refinements: Promise<Reading>[] = [];
  let language: Language | undefined;
  let isFooter = true;

  for await (const newLine of readWithPaddle(paddle, image, bottomUpBoxes)) {
    lines.push(newLine);
    language ??= detectLanguage(lines, lines.length < boxes.length);
    if (!language) continue;
    for (const line of lines.slice(refinements.length)) {
      isFooter &&= !AMOUNT_PATTERN.test(getText(line.reading));
      const isHeader = refinements.length >= boxes.length - HEADER_BOX_COUNT;
      refinements.push(refineReading(line, { tesseract, image, language, isFooter, isHeader }));
    }
  }

  const readings = await Promise.all(refinements);
  const isRussian = guessLanguage(joinText(readings)).language === 'ru';
  return lines.map(({ box }, index) => ({ box, reading: correctSpelling(readings[index]!, isRussian) }));
}

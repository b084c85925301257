import { cropImage } from './cropImage';
import { createCharacterDecoder } from './decodeCharacters';
import { fitBoxToInk } from './fitBoxToInk';
import type { TextBox } from './geometry';
import type { GrayImage } from './grayImage';
import { insertSpaces } from './insertSpaces';
import { LINE_HEIGHT, type PaddleModels } from './paddleModels';
import {
  findMatches,
  getText,
  isSpace,
  measurePitch,
  UNREAD_INK,
  type Reading,
  type RecognizedBox,
} from './reading';
import { clampValue, computeSum } from './statistics';
import { T } from './tuning';

/** Reads `box` of `image`. `pitch` is the receipt's distance between characters in pixels, if known. */
export type PaddleReader = (image: GrayImage, box: TextBox, pitch?: number) => Promise<RecognizedBox>;

const FRAME_WIDTH = 8;
/** Time grows with the width, and a doubled letter needs two frames a character, so lines are scaled to this pitch. */
const TARGET_PITCH = T('TP', 16);
const SECOND_READING_PITCH = T('TP2', 23);
/** Outside this range the box has another font than the rest of the receipt. */
const MIN_PITCH = 14;
const MAX_PITCH = 30;
/** Memory grows with the square of the width. This is about 110 characters. */
const MAX_LINE_WIDTH = 1920;
const MIN_NUMBER_CONFIDENCE = T('NC', 0.85);
/** Matches an amount or date, even with a wrong or missing separator, and any unread ink beside it. */
const NUMBER_PATTERN = new RegExp(
  `${UNREAD_INK}?(?<!\\d)\\d{1,6}( ?[-.,:/${UNREAD_INK}] ?\\d{2,4})+${UNREAD_INK}?`,
  'g',
);
const BARE_NUMBER_PATTERN = /^\W?\d{2,5}\W?\w?$/;

function isNumberDoubtful(reading: Reading): boolean {
  const characters = findMatches(reading, NUMBER_PATTERN).flat();
  return (
    characters.some(({ confidence }) => confidence < MIN_NUMBER_CONFIDENCE) ||
    BARE_NUMBER_PATTERN.test(getText(reading))
  );
}

/** Rewards each confident character, so that a reading gains nothing by dropping one. */
function scoreReading(reading: Reading): number {
  const characters = reading.filter((character) => !isSpace(character) && character.text !== UNREAD_INK);
  return computeSum(characters.map(({ confidence }) => confidence - T('SC', 0.6)));
}

export function createPaddleReader(models: PaddleModels): PaddleReader {
  const decodeCharacters = createCharacterDecoder(models.alphabet);

  async function readAtWidth(image: GrayImage, box: TextBox, width: number): Promise<RecognizedBox> {
    const frameCount = Math.round(clampValue(width, 3 * FRAME_WIDTH, MAX_LINE_WIDTH) / FRAME_WIDTH);
    const line = cropImage(image, box, frameCount * FRAME_WIDTH, LINE_HEIGHT);
    return { box, reading: insertSpaces(decodeCharacters(await models.recognizeLine(line)), line) };
  }

  return async (image, detectedBox, pitch) => {
    const box = fitBoxToInk(image, {
      ...detectedBox,
      width: detectedBox.width + T('PX', 0.2) * detectedBox.height,
    });
    const naturalWidth = (box.width / box.height) * LINE_HEIGHT;
    const width = pitch
      ? clampValue((box.width / pitch) * TARGET_PITCH, 0.6 * naturalWidth, 1.4 * naturalWidth)
      : naturalWidth;
    const first = await readAtWidth(image, box, width);
    const firstPitch = measurePitch(first.reading) * width;
    const isOtherFont = firstPitch > 0 && (firstPitch < MIN_PITCH || firstPitch > MAX_PITCH);
    if (!isOtherFont && !isNumberDoubtful(first.reading)) return first;

    // The detector's own height and wider margins give an independent view, which can include a missed sign or comma.
    const widerBox = { ...detectedBox, width: detectedBox.width + T('PX2', 0.8) * detectedBox.height };
    const second = await readAtWidth(
      image,
      widerBox,
      (width * (widerBox.width / box.width) * SECOND_READING_PITCH) / firstPitch,
    );
    return scoreReading(second.reading) > scoreReading(first.reading) ? second : first;
  };
}

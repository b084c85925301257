import { cropImage } from './cropImage';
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

/** Reads `box` of `image`. `pitch` is the receipt's distance between characters in pixels, if known. */
export type PaddleReader = (image: GrayImage, box: TextBox, pitch?: number) => Promise<RecognizedBox>;

const FRAME_WIDTH = 8;
/** Time grows with the width, and a doubled letter needs two frames a character, so lines are scaled to this pitch. */
const TARGET_PITCH = 16;
const SECOND_READING_PITCH = 23;
const SECOND_READING_MARGIN = 0.4;
/** Outside this range the box has another font than the rest of the receipt. */
const MIN_PITCH = 12.5;
const MAX_PITCH = 30;
/** Memory grows with the square of the width. This is about 110 characters. */
const MAX_LINE_WIDTH = 1920;
const MIN_DOUBTFUL_UNREAD_COUNT = 2;
/** A character adds to a reading's score from this confidence. */
const NEUTRAL_CONFIDENCE = 0.6;
const MIN_NUMBER_CONFIDENCE = 0.85;
/** A heading or total is over this many pitches high, and ordinary text about 2.5. */
const MIN_HEADING_HEIGHT = 4.5;
/** Matches an amount or date, also with an unread separator. */
const NUMBER_PATTERN = new RegExp(`(?<!\\d)\\d{1,6}( ?[-.,:/${UNREAD_INK}] ?\\d{2,4})+`, 'g');
/** Matches what is left of an amount without its separator. */
const BARE_NUMBER_PATTERN = /^\W?\d{2,5}\W?\w?$/;

function isDoubtful(reading: Reading): boolean {
  if (reading.filter(({ text }) => text === UNREAD_INK).length >= MIN_DOUBTFUL_UNREAD_COUNT) return true;
  // A point and a comma always compete, and either will do.
  const characters = findMatches(reading, NUMBER_PATTERN)
    .flat()
    .filter(({ text }) => text !== '.' && text !== ',');
  return (
    characters.some(({ confidence }) => confidence < MIN_NUMBER_CONFIDENCE) ||
    BARE_NUMBER_PATTERN.test(getText(reading))
  );
}

/** Rewards each confident character, so that a reading gains nothing by dropping one. */
function scoreReading(reading: Reading): number {
  const characters = reading.filter((character) => !isSpace(character) && character.text !== UNREAD_INK);
  return computeSum(characters.map(({ confidence }) => confidence - NEUTRAL_CONFIDENCE));
}

function chooseLineWidth(box: TextBox, pitch: number | undefined): number {
  const naturalWidth = (box.width / box.height) * LINE_HEIGHT;
  if (!pitch) return naturalWidth;
  return clampValue((box.width / pitch) * TARGET_PITCH, 0.6 * naturalWidth, 1.4 * naturalWidth);
}

export function createPaddleReader(models: PaddleModels): PaddleReader {
  async function readAtWidth(image: GrayImage, box: TextBox, width: number): Promise<RecognizedBox> {
    const frameCount = Math.round(clampValue(width, 3 * FRAME_WIDTH, MAX_LINE_WIDTH) / FRAME_WIDTH);
    const line = cropImage(image, box, frameCount * FRAME_WIDTH, LINE_HEIGHT);
    return { box, reading: insertSpaces(await models.recognizeLine(line), line) };
  }

  return async (image, detectedBox, pitch) => {
    const box = fitBoxToInk(image, detectedBox);
    const width = chooseLineWidth(box, pitch);
    const first = await readAtWidth(image, box, width);
    const firstPitch = measurePitch(first.reading) * width;
    const isHeading = pitch !== undefined && box.height > MIN_HEADING_HEIGHT * pitch;
    const isOtherFont = isHeading || firstPitch < MIN_PITCH || firstPitch > MAX_PITCH;
    if (firstPitch === 0 || !(isOtherFont || isDoubtful(first.reading))) return first;

    // Another height, margin and scale make the second reading's errors independent of the first's.
    const secondBox = {
      ...box,
      height: detectedBox.height,
      width: box.width + SECOND_READING_MARGIN * box.height,
    };
    const secondWidth = width * (secondBox.width / box.width) * (SECOND_READING_PITCH / firstPitch);
    const second = await readAtWidth(image, secondBox, secondWidth);
    return scoreReading(second.reading) > scoreReading(first.reading) ? second : first;
  };
}

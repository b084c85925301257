import type { TextBox } from './geometry';
import { computeMean } from './statistics';

export interface RecognizedCharacter {
  /** One UTF-16 code unit. */
  text: string;
  confidence: number;
  /** The centre of the character, as a fraction of the line's width. */
  position: number;
}

/** One engine's result for one text box. */
export type Reading = RecognizedCharacter[];

export interface RecognizedBox {
  box: TextBox;
  reading: Reading;
}

/** Stands for a gap of two or more characters, which separates columns. */
export const COLUMN_GAP = '\t';
/** Stands for ink in which PP-OCR found no character. Its confidence is 0. */
export const UNREAD_INK = '\ufffd';

export function getText(reading: Reading): string {
  return reading.map(({ text }) => text).join('');
}

export function isSpace({ text }: RecognizedCharacter): boolean {
  return text === ' ' || text === COLUMN_GAP;
}

export function isLetter({ text }: RecognizedCharacter): boolean {
  return /\p{L}/u.test(text);
}

export function computeMeanConfidence(reading: Reading): number {
  return computeMean(reading.filter((character) => !isSpace(character)).map(({ confidence }) => confidence));
}

/** Returns the characters of each match of the global `pattern` in the text of `reading`. */
export function findMatches(reading: Reading, pattern: RegExp): Reading[] {
  return [...getText(reading).matchAll(pattern)].map(({ index, 0: match }) =>
    reading.slice(index, index + match.length),
  );
}

/** Returns the usual distance between the characters of a word, as a fraction of the line's width, or 0 if unknown. */
export function measurePitch(reading: Reading): number {
  const positions = reading.filter((character) => !isSpace(character)).map(({ position }) => position);
  const distances = positions.slice(1).map((position, index) => position - positions[index]!);
  const median = distances.toSorted((left, right) => left - right)[Math.floor((distances.length - 1) / 2)]!;
  // Positions are whole frames, so a mean is more exact than the median.
  return computeMean(distances.filter((distance) => distance < 1.55 * median));
}

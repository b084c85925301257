import type { DecodedCharacter } from './decodeCharacters';
import { findBlankColumns } from './findBlankColumns';
import type { GrayImage } from './grayImage';
import { COLUMN_GAP, measurePitch, UNREAD_INK, type Reading } from './reading';

/** These three lengths are in character pitches. */
const MIN_COLUMN_GAP_WIDTH = 2.1;
const MIN_UNREAD_INK_WIDTH = 0.4;
const GLYPH_RADIUS = 0.7;

function measureLongestRun(flags: boolean[]): number {
  let runLength = 0;
  return Math.max(0, ...flags.map((flag) => (runLength = flag ? runLength + 1 : 0)));
}

/**
 * Decides on a space by logistic regression. `distance` is between the characters' centres and `blankWidth` is the
 * widest gap in the ink, both in pitches. The model's own probability drops spaces and adds others beside "l" and ".".
 */
function isWordBoundary(spaceProbability: number, distance: number, blankWidth: number): boolean {
  const logOdds = Math.log((spaceProbability + 1e-4) / (1 - spaceProbability + 1e-4));
  return 0.92 * logOdds + 6.2 * Math.min(distance, 3) + 10.9 * blankWidth > 14.8;
}

/** Returns `characters` with the spaces, column gaps and unread ink that `line` shows between and around them. */
export function insertSpaces(characters: DecodedCharacter[], line: GrayImage): Reading {
  const pitch = measurePitch(characters);
  if (pitch === 0) return characters;
  const blankColumns = findBlankColumns(line);
  const sliceColumns = (start: number, end: number) =>
    blankColumns.slice(Math.max(0, start * line.width), Math.max(0, end * line.width));
  const measureWidth = (flags: boolean[]) => measureLongestRun(flags) / line.width / pitch;

  function findUnreadInk(start: number, end: number): Reading {
    const inkWidth = measureWidth(sliceColumns(start, end).map((isBlank) => !isBlank));
    return inkWidth < MIN_UNREAD_INK_WIDTH
      ? []
      : [{ text: UNREAD_INK, confidence: 0, position: (start + end) / 2 }];
  }

  function findSpace(previous: DecodedCharacter, next: DecodedCharacter, unreadCount: number): Reading {
    const distance = (next.position - previous.position) / pitch - unreadCount;
    const blankWidth = measureWidth(sliceColumns(previous.position, next.position));
    if (!isWordBoundary(next.spaceProbability, distance, blankWidth)) return [];
    const text = blankWidth < MIN_COLUMN_GAP_WIDTH ? ' ' : COLUMN_GAP;
    return [{ text, confidence: 1, position: (previous.position + next.position) / 2 }];
  }

  const reach = GLYPH_RADIUS * pitch;
  const reading = characters.flatMap((character, index) => {
    const previous = characters[index - 1];
    const unreadInk = findUnreadInk(previous ? previous.position + reach : 0, character.position - reach);
    if (!previous) return [...unreadInk, character];
    const space = findSpace(previous, character, unreadInk.length);
    // Unread ink belongs to the word on its side of the space.
    const middle = (previous.position + character.position) / 2;
    const countBlanks = (start: number, end: number) => sliceColumns(start, end).filter(Boolean).length;
    const isSpaceFirst = countBlanks(previous.position, middle) >= countBlanks(middle, character.position);
    return isSpaceFirst ? [...space, ...unreadInk, character] : [...unreadInk, ...space, character];
  });
  const lastPosition = characters.at(-1)!.position;
  const trailingInk = findUnreadInk(lastPosition + reach, 1);
  const hasTrailingSpace =
    trailingInk.length > 0 && measureWidth(sliceColumns(lastPosition, lastPosition + 2 * pitch)) >= 1;
  return [
    ...reading,
    ...(hasTrailingSpace ? [{ text: ' ', confidence: 1, position: lastPosition + pitch }] : []),
    ...trailingInk,
  ];
}

import { isLetter, type Reading } from './reading';
import { computeMean } from './statistics';

const MIN_SURE_CONFIDENCE = 0.8;
/** Matches a Latin letter that PP-OCR does not confidently read in Cyrillic text. */
const LATIN_LETTER_PATTERN = /[DFGLNRSUVZdfghlmqstuvwz]/;
/** PP-OCR doubts over a fifth of the letters of Cyrillic text, but also of blurred Latin text. */
const MIN_DOUBTFUL_SHARE = 0.12;
/** Among the sure letters of a whole receipt, Latin ones are under 0.17 in Cyrillic text and over 0.3 in Latin text. */
const MAX_LATIN_SHARE = 0.23;
/** Part of a receipt varies more, so it must be long enough and show a clearer result. */
const MAX_PARTIAL_LATIN_SHARE = 0.1;
const MIN_PARTIAL_LETTER_COUNT = 100;

/** Tells from PP-OCR's Latin `reading` of a whole receipt, or with `isPartial` of a part, that the text is Cyrillic. */
export function isCyrillic(reading: Reading, isPartial: boolean): boolean {
  const letters = reading.filter(isLetter);
  if (isPartial && letters.length < MIN_PARTIAL_LETTER_COUNT) return false;
  const sureLetters = letters.filter(({ confidence }) => confidence >= MIN_SURE_CONFIDENCE);
  const doubtfulShare = 1 - sureLetters.length / letters.length;
  const latinShare = computeMean(sureLetters.map(({ text }) => Number(LATIN_LETTER_PATTERN.test(text))));
  return (
    doubtfulShare > MIN_DOUBTFUL_SHARE && latinShare < (isPartial ? MAX_PARTIAL_LATIN_SHARE : MAX_LATIN_SHARE)
  );
}

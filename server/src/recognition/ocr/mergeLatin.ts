import { foldText } from '@tallyroll/common/text';

import { alignReadings, type CharacterPair } from './alignReadings';
import { isLetter, isSpace, UNREAD_INK, type Reading, type RecognizedCharacter } from './reading';

const MIN_TESSERACT_CONFIDENCE = 0.9;
const MIN_SYMBOL_CONFIDENCE = 0.5;
const MAX_REPLACED_LETTER_CONFIDENCE = 0.7;
const MAX_REPLACED_DIGIT_CONFIDENCE = 0.9;
/** What PP-OCR prints for the characters that its alphabet lacks, apart from accented letters. */
const SUBSTITUTES: Record<string, string> = { '€': 'eE', '£': 'eECf', ß: 'B' };

function isEquivalent(paddleText: string, tesseractText: string): boolean {
  return (
    paddleText === UNREAD_INK ||
    foldText(paddleText) === foldText(tesseractText) ||
    isSubstitute(paddleText, tesseractText)
  );
}

function isSubstitute(paddleText: string, tesseractText: string): boolean {
  return SUBSTITUTES[tesseractText]?.includes(paddleText) ?? false;
}

function isCurrencySymbol({ paddle, tesseract }: CharacterPair): boolean {
  if (!tesseract || !'€£'.includes(tesseract.text) || tesseract.confidence < MIN_SYMBOL_CONFIDENCE)
    return false;
  if (!paddle) return tesseract.text === '£';
  // A pound sign often reads as a leading 0, 2 or 5, while a euro sign resembles the tax letter C.
  const maxConfidence = tesseract.text === '£' ? MAX_REPLACED_DIGIT_CONFIDENCE : 0.5;
  return isSubstitute(paddle.text, tesseract.text) || paddle.confidence < maxConfidence;
}

function chooseCharacter(pair: CharacterPair): RecognizedCharacter | undefined {
  const { paddle, tesseract } = pair;
  if (isCurrencySymbol(pair)) return tesseract;
  if (!paddle || !tesseract || isSpace(paddle) || tesseract.confidence < MIN_TESSERACT_CONFIDENCE)
    return paddle;
  // Tesseract misreads digits far more often than PP-OCR, so it supplies only letters and punctuation.
  if (paddle.text === UNREAD_INK) return /\d/.test(tesseract.text) ? paddle : tesseract;
  if (!isLetter(paddle) || !isLetter(tesseract)) return paddle;
  const addsAccent = tesseract.text > '~' && isEquivalent(paddle.text, tesseract.text);
  return addsAccent || paddle.confidence < MAX_REPLACED_LETTER_CONFIDENCE ? tesseract : paddle;
}

/** Returns PP-OCR's reading of a Latin line with Tesseract's accents, currency symbols and surer letters. */
export function mergeLatin(paddle: Reading, tesseract: Reading): Reading {
  return alignReadings(paddle, tesseract, isEquivalent).flatMap((pair) => chooseCharacter(pair) ?? []);
}

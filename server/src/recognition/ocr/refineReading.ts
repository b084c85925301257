import type { Language } from '@tallyroll/common/languages';

import type { GrayImage } from './grayImage';
import { mergeCyrillic } from './mergeCyrillic';
import { mergeLatin } from './mergeLatin';
import {
  computeMeanConfidence,
  findMatches,
  getText,
  isLetter,
  UNREAD_INK,
  type Reading,
  type RecognizedBox,
} from './reading';
import { COMPACT_GEOMETRY, type TesseractReader } from './tesseractReader';

export interface RefinementContext {
  tesseract: TesseractReader;
  image: GrayImage;
  language: Language;
  /** True for text below the last amount, whose exact spelling no user sees. */
  isFooter: boolean;
  /** True for the top lines, which name the store. */
  isHeader: boolean;
}

const MIN_HEADER_CONFIDENCE = 0.95;
/** Matches the characters on either side of an amount, and its first digit. Any of them can be a misread € or £. */
const SYMBOL_POSITION_PATTERN = /\S?(?<!\d)\d(?=\d*[.,]\d\d)|(?<=\d[.,]\d\d ?)[^\s\d]/g;
/** Capitals seldom have accents, except in the Portuguese endings ÃO and ÕES. */
const ACCENTABLE_PATTERN = /[a-z]{3}|AO|OES/;

function hasWord(reading: Reading): boolean {
  return reading.filter((character) => isLetter(character) || character.text === UNREAD_INK).length >= 2;
}

function mayHaveCurrencySymbol(reading: Reading): boolean {
  const characters = findMatches(reading, SYMBOL_POSITION_PATTERN).flat();
  return characters.some(({ text, confidence }) => confidence < 0.8 || text === 'e');
}

function mayBeMisspelled(reading: Reading, language: Language): boolean {
  const letters = reading.filter(isLetter);
  const mayHaveAccent = language !== 'en' && ACCENTABLE_PATTERN.test(getText(reading));
  return letters.length >= 4 && (mayHaveAccent || letters.some(({ confidence }) => confidence < 0.7));
}

/** Headers have unusual fonts, so a doubtful one is read at a second scale too. */
async function readCyrillic(
  line: RecognizedBox,
  { tesseract, image, language, isHeader }: RefinementContext,
): Promise<Reading> {
  const first = await tesseract.readBox(image, line, language);
  if (!isHeader || computeMeanConfidence(first) >= MIN_HEADER_CONFIDENCE) return first;
  const second = await tesseract.readBox(image, line, language, COMPACT_GEOMETRY);
  return computeMeanConfidence(second) > computeMeanConfidence(first) ? second : first;
}

/** Returns PP-OCR's reading of `line`, merged with Tesseract's if that can add anything. */
export async function refineReading(line: RecognizedBox, context: RefinementContext): Promise<Reading> {
  const { tesseract, image, language, isFooter } = context;
  const { reading } = line;
  if (language === 'uk' || language === 'ru') {
    return hasWord(reading) ? mergeCyrillic(reading, await readCyrillic(line, context)) : reading;
  }
  const isDoubtful = mayHaveCurrencySymbol(reading) || (!isFooter && mayBeMisspelled(reading, language));
  return isDoubtful ? mergeLatin(reading, await tesseract.readBox(image, line, language)) : reading;
}

import { alignReadings, type CharacterPair } from './alignReadings';
import { CONFUSIONS, HOMOGLYPHS } from './cyrillicGlyphs';
import {
  computeMeanConfidence,
  findMatches,
  getText,
  isLetter,
  isSpace,
  UNREAD_INK,
  type Reading,
  type RecognizedCharacter,
} from './reading';

const NUMBER_PATTERN = /[-=*]?\d+([.,:/-] ?\d+)+|\d{3,}/g;
/** Matches a Latin letter that resembles no Cyrillic one. */
const LATIN_ONLY_PATTERN = /[DFGLQRSVZdfghqstvwz]/;
/** Matches a Latin letter that PP-OCR also prints for a Cyrillic one, but with less confidence. */
const MOSTLY_LATIN_PATTERN = /[JNUWjlmnru]/;
const HIGH_PADDLE_CONFIDENCE = 0.9;
const MEDIUM_PADDLE_CONFIDENCE = 0.7;
const LOW_PADDLE_CONFIDENCE = 0.5;
const MIN_LATIN_WORD_CONFIDENCE = 0.88;
const MIN_AMBIGUOUS_WORD_CONFIDENCE = 0.95;
const HIGH_TESSERACT_CONFIDENCE = 0.92;
const MEDIUM_TESSERACT_CONFIDENCE = 0.7;

function isEquivalent(paddleText: string, tesseractText: string): boolean {
  if (paddleText === UNREAD_INK) return /\p{L}/u.test(tesseractText);
  return (
    paddleText === tesseractText ||
    (CONFUSIONS[paddleText.toLowerCase()]?.includes(tesseractText.toLowerCase()) ?? false)
  );
}

/** Settles a space that only one engine read: Tesseract is right beside letters, and PP-OCR elsewhere. */
function isFalseSpace(pairs: CharacterPair[], index: number): boolean {
  const { paddle, tesseract } = pairs[index]!;
  if ((paddle && tesseract) || (paddle ?? tesseract)!.text !== ' ') return false;
  const neighbors = [pairs[index - 1], pairs[index + 1]];
  const letterCount = neighbors.filter((pair) => pair?.tesseract && isLetter(pair.tesseract)).length;
  if (paddle) return letterCount === 2;
  return (
    letterCount === 0 || neighbors.some((pair) => !pair?.tesseract || (pair.paddle && isSpace(pair.paddle)))
  );
}

function splitWords(pairs: CharacterPair[]): CharacterPair[][] {
  const words: CharacterPair[][] = [[]];
  for (const pair of pairs) {
    if (isSpace((pair.paddle ?? pair.tesseract)!)) words.push([pair], []);
    else words.at(-1)!.push(pair);
  }
  return words;
}

/** Returns true for a number, a space or a Latin word such as a brand, all of which PP-OCR reads better. */
function isPaddleWord(word: Reading, tesseractWord: Reading): boolean {
  if (word.length === 0 || getText(word).includes(UNREAD_INK)) return false;
  const letters = word.filter(isLetter);
  if (letters.length === 0) return word.every(({ confidence }) => confidence >= LOW_PADDLE_CONFIDENCE);
  const sureText = getText(letters.filter(({ confidence }) => confidence >= HIGH_PADDLE_CONFIDENCE));
  if (LATIN_ONLY_PATTERN.test(sureText)) return computeMeanConfidence(letters) >= MIN_LATIN_WORD_CONFIDENCE;
  const isLatinShaped =
    letters.length >= 4 && MOSTLY_LATIN_PATTERN.test(sureText) && !/\d/.test(getText(word));
  return (
    isLatinShaped &&
    computeMeanConfidence(letters) >
      Math.max(MIN_AMBIGUOUS_WORD_CONFIDENCE, computeMeanConfidence(tesseractWord))
  );
}

/** Returns PP-OCR's character as Cyrillic text would have it, if it is sure enough to stand alone. */
function toCyrillic(paddle: RecognizedCharacter): RecognizedCharacter | undefined {
  if (paddle.confidence < MEDIUM_PADDLE_CONFIDENCE) return undefined;
  const text = isLetter(paddle) ? HOMOGLYPHS[paddle.text] : paddle.text;
  return text ? { ...paddle, text } : undefined;
}

function chooseBetween(paddle: RecognizedCharacter, tesseract: RecognizedCharacter): RecognizedCharacter {
  const candidate = toCyrillic(paddle);
  if (!isLetter(tesseract)) {
    return candidate ?? (isLetter(paddle) || paddle.text === UNREAD_INK ? tesseract : paddle);
  }
  if (!candidate || paddle.confidence < HIGH_PADDLE_CONFIDENCE) return tesseract;
  if (candidate.text.toLowerCase() === tesseract.text.toLowerCase()) {
    return { ...tesseract, confidence: paddle.confidence };
  }

  if (!isLetter(paddle)) return isEquivalent(paddle.text, tesseract.text) ? tesseract : candidate;
  const isPlausible =
    isEquivalent(paddle.text, tesseract.text) && tesseract.confidence >= MEDIUM_TESSERACT_CONFIDENCE;
  return isPlausible || tesseract.confidence >= HIGH_TESSERACT_CONFIDENCE ? tesseract : candidate;
}

/** Tesseract invents punctuation at the ends of a line, and reads one letter twice, often in two cases ("кК"). */
function isSpurious(word: CharacterPair[], index: number): boolean {
  const character = word[index]!.tesseract!;
  const isDuplicate = [word[index - 1], word[index + 1]].some((pair) => {
    const text = pair?.paddle && pair.tesseract?.text;
    if (text === character.text) return character.confidence < HIGH_TESSERACT_CONFIDENCE;
    return text?.toLowerCase() === character.text.toLowerCase();
  });
  return !isLetter(character) || isDuplicate || character.confidence < MEDIUM_TESSERACT_CONFIDENCE;
}

/** Most Cyrillic letters have one shape in both cases, so a word takes the case of its majority. */
function normalizeCase(word: Reading): Reading {
  const text = getText(word);
  const isUpperCase =
    (text.match(/\p{Lu}/gu)?.length ?? 0) > Math.max(1, (text.match(/\p{Ll}/gu)?.length ?? 0) - 1);
  return word.map((character, index) => {
    const previous = word[index - 1];
    if (!isUpperCase && !(previous && isLetter(previous))) return character;
    return { ...character, text: isUpperCase ? character.text.toUpperCase() : character.text.toLowerCase() };
  });
}

/** Returns Tesseract's reading of a Cyrillic line with PP-OCR's numbers, punctuation and Latin words. */
export function mergeCyrillic(paddleLine: Reading, tesseractLine: Reading): Reading {
  const numberCharacters = new Set(findMatches(paddleLine, NUMBER_PATTERN).flat());
  // Tesseract's Ukrainian model has no ы, which PP-OCR reads as two strokes.
  const yeruStrokes = findMatches(paddleLine, /b[lI]/g);
  const firstYeruStrokes = new Set(yeruStrokes.map(([stroke]) => stroke));
  const secondYeruStrokes = new Set(yeruStrokes.map(([, stroke]) => stroke));

  function chooseCharacter({ paddle, tesseract }: CharacterPair, index: number, word: CharacterPair[]) {
    if (!paddle) return isSpurious(word, index) ? undefined : tesseract;
    if (numberCharacters.has(paddle)) return paddle;
    if (firstYeruStrokes.has(paddle)) return { ...paddle, text: 'ы' };
    if (secondYeruStrokes.has(paddle)) return undefined;
    return tesseract ? chooseBetween(paddle, tesseract) : toCyrillic(paddle);
  }

  const pairs = alignReadings(paddleLine, tesseractLine, isEquivalent);
  return splitWords(pairs.filter((_, index) => !isFalseSpace(pairs, index))).flatMap((word) => {
    const paddleWord = word.flatMap(({ paddle }) => paddle ?? []);
    const tesseractWord = word.flatMap(({ tesseract }) => tesseract ?? []);
    if (isPaddleWord(paddleWord, tesseractWord)) return paddleWord;
    if (getText(tesseractWord) === ' ') return tesseractWord;
    return normalizeCase(word.flatMap((pair, index) => chooseCharacter(pair, index, word) ?? []));
  });
}

import { foldText } from '@tallyroll/common/text';

/** Each key stands for the characters that OCR confuses with it, across the Latin and Cyrillic scripts. */
const LOOKALIKES: Record<string, string> = {
  a: 'адя',
  b: 'вьъ8',
  bl: 'ы',
  c: 'с',
  e: 'еє',
  h: 'н',
  k: 'к',
  l: 'iі1ł',
  m: 'м',
  o: 'о0',
  p: 'р',
  r: 'г',
  s: '5',
  t: 'т',
  x: 'х',
  y: 'у',
  з: 'э3',
  ч: '4',
  б: '6',
};

const skeletonByCharacter = new Map(
  Object.entries(LOOKALIKES).flatMap(([skeleton, characters]) =>
    [...characters].map((character) => [character, skeleton] as const),
  ),
);

/** Returns a comparison key that lookalike spellings share: "T0TAL" and "Total", or "CYMA" and "СУМА". */
export function toSkeleton(text: string): string {
  const characters = foldText(text).match(/[\p{L}\d]/gu) ?? [];
  return characters.map((character) => skeletonByCharacter.get(character) ?? character).join('');
}

export interface Word {
  skeleton: string;
  start: number;
  end: number;
}

/** A single digit counts as a misread letter only inside a word, or before at least three letters. "000" is "ООО". */
const WORD_PATTERN =
  /(?<![\d.,] ?)000(?= ?["«\p{Script=Cyrillic}])|(?:(?<![\d.,])[01345](?=\p{L}{3}))?\p{L}+(?:(?:\d|00)\p{L}+)*/gu;

export function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    skeleton: toSkeleton(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** OCR splits and joins words freely, so phrases are compared without their spaces. */
const MAX_PHRASE_WORD_COUNT = 6;

interface Phrase extends Word {
  wordCount: number;
}

/** Returns the runs of consecutive words from `firstIndex`, the longest first. */
export function listPhrases(words: Word[], firstIndex: number): Phrase[] {
  const phrases: Phrase[] = [];
  for (const { skeleton, end } of words.slice(firstIndex, firstIndex + MAX_PHRASE_WORD_COUNT)) {
    const prefix = phrases[0]?.skeleton ?? '';
    phrases.unshift({
      skeleton: prefix + skeleton,
      start: words[firstIndex]!.start,
      end,
      wordCount: phrases.length + 1,
    });
  }
  return phrases;
}

import { type Language, LANGUAGES } from '@tallyroll/common/languages';
import { distance } from 'fastest-levenshtein';

import { computeSum } from '../../ocr/statistics';
import { countLetters } from '../lines/textLine';
import { ENGLISH_VOCABULARY } from './english';
import { FRENCH_VOCABULARY } from './french';
import { GERMAN_VOCABULARY } from './german';
import { INTERNATIONAL_VOCABULARY } from './international';
import { ITALIAN_VOCABULARY } from './italian';
import { PORTUGUESE_VOCABULARY } from './portuguese';
import { RUSSIAN_VOCABULARY } from './russian';
import { splitWords, toSkeleton, type Word } from './skeleton';
import { SPANISH_VOCABULARY } from './spanish';
import { UKRAINIAN_VOCABULARY } from './ukrainian';
import type { KeywordKind, Vocabulary } from './Vocabulary';

export interface KeywordMatch {
  kinds: ReadonlySet<KeywordKind>;
  skeleton: string;
  start: number;
  end: number;
  isExact: boolean;
}

type KeywordTable = Map<string, Set<KeywordKind>>;

const VOCABULARIES: Record<Language, Vocabulary> = {
  en: ENGLISH_VOCABULARY,
  uk: UKRAINIAN_VOCABULARY,
  ru: RUSSIAN_VOCABULARY,
  es: SPANISH_VOCABULARY,
  pt: PORTUGUESE_VOCABULARY,
  de: GERMAN_VOCABULARY,
  fr: FRENCH_VOCABULARY,
  it: ITALIAN_VOCABULARY,
};

/** OCR splits and joins words freely, so phrases are compared without their spaces. */
const MAX_PHRASE_WORD_COUNT = 6;
/** Shorter keywords of another language collide with product names. */
const MIN_FOREIGN_LENGTH = 5;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_AFFIX_LENGTH = 5;
/** The kinds that occur inside compounds ("Treuerabatt") or joined to a neighbour ("TOTALEUR"). */
const AFFIX_KINDS: KeywordKind[] = ['amountDue', 'total', 'subtotal', 'discount', 'deposit', 'address'];

function buildTable(vocabularies: Partial<Vocabulary>[]): KeywordTable {
  const table: KeywordTable = new Map();
  for (const [kind, phrases] of vocabularies.flatMap((vocabulary) => Object.entries(vocabulary))) {
    for (const skeleton of phrases.split(',').map(toSkeleton)) {
      table.set(skeleton, (table.get(skeleton) ?? new Set()).add(kind as KeywordKind));
    }
  }
  return table;
}

const tableByLanguage = new Map(
  LANGUAGES.map((language) => [language, buildTable([VOCABULARIES[language]])]),
);
const foreignTable = buildTable(Object.values(VOCABULARIES));

/** Yields the runs of consecutive words from `firstIndex`, the longest first. */
function* listPhrases(words: Word[], firstIndex: number): Generator<Word & { wordCount: number }> {
  for (
    let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - firstIndex);
    wordCount > 0;
    wordCount--
  ) {
    const phraseWords = words.slice(firstIndex, firstIndex + wordCount);
    const skeleton = phraseWords.map((word) => word.skeleton).join('');
    yield { skeleton, start: phraseWords[0]!.start, end: phraseWords.at(-1)!.end, wordCount };
  }
}

/** Scores each language by the length of its keywords in `texts`. A shared keyword is split between its languages. */
export function scoreLanguages(texts: string[]): Map<Language, number> {
  const skeletons = new Set<string>();
  for (const words of texts.map(splitWords)) {
    for (const index of words.keys()) {
      for (const { skeleton } of listPhrases(words, index)) {
        if (skeleton.length > 2 && foreignTable.has(skeleton)) skeletons.add(skeleton);
      }
    }
  }
  const scores = new Map(LANGUAGES.map((language) => [language, 0]));
  for (const skeleton of skeletons) {
    const languages = LANGUAGES.filter((language) => tableByLanguage.get(language)!.has(skeleton));
    for (const language of languages) {
      scores.set(language, scores.get(language)! + (skeleton.length - 2) / languages.length);
    }
  }
  return scores;
}

export type KeywordFinder = (text: string) => KeywordMatch[];

function createKeywordFinder(languages: Language[]): KeywordFinder {
  const table = buildTable([
    ...languages.map((language) => VOCABULARIES[language]),
    INTERNATIONAL_VOCABULARY,
  ]);
  const longKeywords = [...table.keys()].filter((keyword) => keyword.length >= MIN_LENGTH_FOR_ONE_EDIT);
  // These are too short to tolerate an error, except on a line with no other word.
  const shortTotalKeywords = [...table]
    .filter(
      ([keyword, kinds]) =>
        keyword.length === MIN_LENGTH_FOR_ONE_EDIT - 1 && (kinds.has('total') || kinds.has('amountDue')),
    )
    .map(([keyword]) => keyword);
  const affixKeywords = longKeywords
    .filter((keyword) => keyword.length >= MIN_AFFIX_LENGTH)
    .filter((keyword) => AFFIX_KINDS.some((kind) => table.get(keyword)!.has(kind)))
    .sort((left, right) => right.length - left.length);

  const findExactKinds = (skeleton: string) =>
    table.get(skeleton) ?? (skeleton.length >= MIN_FOREIGN_LENGTH ? foreignTable.get(skeleton) : undefined);

  function findSimilarKeyword(skeleton: string): string | undefined {
    let best: { keyword: string; editCount: number } | undefined;
    for (const keyword of longKeywords) {
      const maxEditCount = keyword.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
      if (Math.abs(keyword.length - skeleton.length) > 1) continue;
      const editCount = distance(keyword, skeleton);
      if (editCount <= maxEditCount && editCount < (best?.editCount ?? Infinity))
        best = { keyword, editCount };
    }
    return best?.keyword;
  }

  function matchAt(words: Word[], index: number): (KeywordMatch & { wordCount: number }) | undefined {
    const phrases = [...listPhrases(words, index)];
    const exactPhrase = phrases.find(({ skeleton }) => findExactKinds(skeleton));
    // A misread longer phrase ("TOTAL A PAGAP") outranks its exact first word.
    const minLength = exactPhrase ? exactPhrase.skeleton.length + 3 : MIN_LENGTH_FOR_ONE_EDIT - 1;
    for (const phrase of phrases.filter(({ skeleton }) => skeleton.length >= minLength)) {
      const keyword = findSimilarKeyword(phrase.skeleton);
      if (keyword && (!exactPhrase || keyword.startsWith(exactPhrase.skeleton))) {
        return { ...phrase, skeleton: keyword, kinds: table.get(keyword)!, isExact: false };
      }
    }
    if (exactPhrase) return { ...exactPhrase, kinds: findExactKinds(exactPhrase.skeleton)!, isExact: true };

    const word = phrases.at(-1)!;
    const shortTotal =
      words.length === 1 && shortTotalKeywords.find((keyword) => distance(keyword, word.skeleton) === 1);
    if (shortTotal) return { ...word, skeleton: shortTotal, kinds: table.get(shortTotal)!, isExact: false };
    const affix = affixKeywords.find(
      (keyword) => word.skeleton.startsWith(keyword) || word.skeleton.endsWith(keyword),
    );
    return affix ? { ...word, skeleton: affix, kinds: table.get(affix)!, isExact: false } : undefined;
  }

  return (text) => {
    const words = splitWords(text);
    const matches: KeywordMatch[] = [];
    for (let index = 0; index < words.length;) {
      const match = matchAt(words, index);
      if (match) matches.push(match);
      index += match?.wordCount ?? 1;
    }
    return matches;
  };
}

/** Holds at most one finder for each subset of the languages. */
const finderByLanguages = new Map<string, KeywordFinder>();

/** Returns a function that finds the keywords of a line, tolerating OCR errors in those of `languages`. */
export function getKeywordFinder(languages: Language[]): KeywordFinder {
  const orderedLanguages = LANGUAGES.filter((language) => languages.includes(language));
  const key = orderedLanguages.join();
  if (!finderByLanguages.has(key)) finderByLanguages.set(key, createKeywordFinder(orderedLanguages));
  return finderByLanguages.get(key)!;
}

export function hasKeyword(matches: KeywordMatch[], ...kinds: KeywordKind[]): boolean {
  return matches.some((match) => kinds.some((kind) => match.kinds.has(kind)));
}

export function hasExactKeyword(matches: KeywordMatch[], ...kinds: KeywordKind[]): boolean {
  return matches.some((match) => match.isExact && kinds.some((kind) => match.kinds.has(kind)));
}

/** Returns the share of a line's letters that belong to keywords of `kinds`. */
export function measureKeywordShare(
  line: { text: string; keywords: KeywordMatch[] },
  ...kinds: KeywordKind[]
): number {
  const letterCounts = line.keywords
    .filter((keyword) => hasKeyword([keyword], ...kinds))
    .map(({ start, end }) => countLetters(line.text.slice(start, end)));
  return computeSum(letterCounts) / Math.max(1, countLetters(line.text));
}

import { type Language, LANGUAGES } from '@tallyroll/common/languages';
import { distance } from 'fastest-levenshtein';

import { INTERNATIONAL_VOCABULARY } from './international';
import type { KeywordMatch } from './keywordMatch';
import { ALL_LANGUAGES_TABLE, buildTable, VOCABULARIES } from './keywordTables';
import { listPhrases, splitWords, type Word } from './skeleton';
import type { KeywordKind } from './Vocabulary';

/** Shorter keywords of another language collide with product names. */
const MIN_FOREIGN_LENGTH = 5;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
/** German joins the kind of street to its name: "Lindenweg". */
const MIN_STREET_SUFFIX_LENGTH = 3;
/** The kinds that occur inside compounds ("Treuerabatt") or joined to a neighbour ("TOTALEUR"). */
const AFFIX_KINDS: KeywordKind[] = ['amountDue', 'total', 'subtotal', 'discount', 'deposit'];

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
  const similarLengthKeywords = Array.from(
    { length: Math.max(...longKeywords.map(({ length }) => length)) + 2 },
    (_, length) => longKeywords.filter((keyword) => Math.abs(keyword.length - length) <= 1),
  );
  const affixKeywords = longKeywords
    .filter((keyword) => AFFIX_KINDS.some((kind) => table.get(keyword)!.has(kind)))
    .sort((left, right) => right.length - left.length);

  const streetSuffixes = [...table]
    .filter(([keyword, kinds]) => keyword.length >= MIN_STREET_SUFFIX_LENGTH && kinds.has('address'))
    .map(([keyword]) => keyword);

  const findExactKinds = (skeleton: string) =>
    table.get(skeleton) ??
    (skeleton.length >= MIN_FOREIGN_LENGTH ? ALL_LANGUAGES_TABLE.get(skeleton) : undefined);

  function findSimilarKeyword(skeleton: string): string | undefined {
    let best: { keyword: string; editCount: number } | undefined;
    for (const keyword of similarLengthKeywords[skeleton.length] ?? []) {
      const maxEditCount = keyword.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
      const editCount = distance(keyword, skeleton);
      if (editCount <= maxEditCount && editCount < (best?.editCount ?? Infinity))
        best = { keyword, editCount };
    }
    return best?.keyword;
  }

  function matchAt(words: Word[], index: number): (KeywordMatch & { wordCount: number }) | undefined {
    const phrases = listPhrases(words, index);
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
    const affix =
      affixKeywords.find((keyword) => word.skeleton.startsWith(keyword) || word.skeleton.endsWith(keyword)) ??
      streetSuffixes.find((keyword) => word.skeleton.endsWith(keyword));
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

import { foldText, normalizeText } from '@tallyroll/common/text';

const CYRILLIC_WORD_PATTERN = /[a-z]*[\u0400-\u04ff][a-z\u0400-\u04ff]*/g;
const LATIN_HOMOGLYPHS = 'abcehikmoptxy';
const CYRILLIC_HOMOGLYPHS = 'авсенікмортху';
/** Longer cells are cut: keywords stand near the start, and matching time stays bounded. */
const MAX_KEYWORD_TEXT_LENGTH = 300;

function replaceHomoglyphs(word: string): string {
  return word.replace(/[a-z]/g, (letter) => CYRILLIC_HOMOGLYPHS[LATIN_HOMOGLYPHS.indexOf(letter)] ?? letter);
}

/** Reads "Währung" and "Waehrung" alike, and Latin letters inside a Cyrillic word as Cyrillic. */
function foldSpelling(text: string): string {
  return foldText(text)
    .replace(CYRILLIC_WORD_PATTERN, replaceHomoglyphs)
    .replace(/([aou])e/g, '$1');
}

/** Returns the form of `text` that patterns from `compileKeywords` match. */
export function toKeywordText(text: string): string {
  return ` ${normalizeText(foldSpelling(text.slice(0, MAX_KEYWORD_TEXT_LENGTH)))} `;
}

export function splitPhrases(phrases: string): string[] {
  return phrases.split(',').map((phrase) => phrase.trim());
}

/**
 * Compiles comma-separated phrases that match whole words in any letter case, with or without accents.
 * "*" stands for any letters of one word, "#" for a number, "^" for the start of the text and "$" for its end.
 */
export function compileKeywords(phrases: string): RegExp {
  const alternatives = splitPhrases(foldSpelling(phrases)).map((phrase) => {
    const start = phrase.startsWith('^') ? '^ ' : phrase.startsWith('*') ? '' : ' ';
    const end = phrase.endsWith('$') ? ' $' : phrase.endsWith('*') ? '' : ' ';
    const words = phrase.replace(/^[*^]|[*$]$/g, '');
    return start + words.replaceAll('*', '[^ ]*').replaceAll('#', '\\d+') + end;
  });
  return new RegExp(alternatives.join('|'));
}

/** Returns a function that gives the first kind in `phrasesByKind` whose phrases match a keyword text. */
export function createClassifier<Kind extends string>(
  phrasesByKind: readonly (readonly [Kind, string])[],
): (keywordText: string) => Kind | undefined {
  let patterns: (readonly [Kind, RegExp])[] | undefined;
  return (keywordText) => {
    // Compiled on first use, to keep the work out of the app's start.
    patterns ??= phrasesByKind.map(([kind, phrases]) => [kind, compileKeywords(phrases)] as const);
    return patterns.find(([, pattern]) => pattern.test(keywordText))?.[0];
  };
}

/** Returns a function that tells whether a keyword text matches one of `phrases`. */
export function createMatcher(phrases: string): (keywordText: string) => boolean {
  const classify = createClassifier([['match', phrases]]);
  return (keywordText) => classify(keywordText) !== undefined;
}

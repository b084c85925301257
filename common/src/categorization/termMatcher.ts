import { tokenizeText } from '../text';

/**
 * Comma-separated terms by value. A term is one or more words, compared without case or accents.
 * - `apotek*` matches a word by prefix and `*apotheke` by suffix; both need 3 or more letters.
 * - `^dia` matches only at the start of the name, for names that are also ordinary words.
 * - `?market` is weak: it loses to every term without the `?`.
 * A word of 4 or more letters also matches its plural in -s, and ä, ö, ü also match ae, oe, ue.
 */
export type TermTable<Value extends string> = Partial<Record<Value, string>>;

export type TermMatcher<Value extends string> = (text: string) => Value | null;

interface TermMatcherOptions<Value> {
  /** From 0 to 9. It decides between terms with equally many words. */
  getPriority?: (value: Value) => number;
  /** Returns the index of the token at which the name starts, for `^` terms. The default is 0. */
  findNameIndex?: (tokens: string[]) => number;
}

interface WordPattern {
  kind: 'word' | 'prefix' | 'suffix';
  letters: string;
  plural?: string;
}

interface Term<Value> {
  patterns: WordPattern[];
  isAnchored: boolean;
  rank: number;
  value: Value;
}

/** Terms by their first pattern: the whole word, or AFFIX_KEY_LENGTH letters of a prefix or suffix. */
type TermIndex<Value> = Record<WordPattern['kind'], Map<string, Term<Value>[]>>;

const AFFIX_KEY_LENGTH = 3;
const MIN_PLURAL_STEM_LENGTH = 4;
const UMLAUT_PATTERN = /[äöü]/g;
/** A term's rank is its letter count plus these weights, so each criterion outweighs those after it. */
const RANK_WEIGHTS = { isStrong: 100_000, wordCount: 1_000, priority: 100 };

function parseWord(source: string): WordPattern[] {
  const tokens = tokenizeText(source);
  return tokens.map((letters, index) => {
    if (source.startsWith('*') && index === 0) return { kind: 'suffix', letters };
    if (source.endsWith('*') && index === tokens.length - 1) return { kind: 'prefix', letters };
    const plural = letters.length >= MIN_PLURAL_STEM_LENGTH ? `${letters}s` : undefined;
    return { kind: 'word', letters, plural };
  });
}

function parseTerm<Value>(source: string, value: Value, priority: number): Term<Value> {
  const patterns = source
    .replace(/^[?^]+/, '')
    .split(/\s+/)
    .flatMap(parseWord);
  const rank =
    (source.startsWith('?') ? 0 : RANK_WEIGHTS.isStrong) +
    patterns.length * RANK_WEIGHTS.wordCount +
    priority * RANK_WEIGHTS.priority +
    patterns.reduce((letterCount, pattern) => letterCount + pattern.letters.length, 0);
  return { patterns, isAnchored: source.includes('^'), rank, value };
}

function getSpellings(source: string): Set<string> {
  return new Set([source, source.replace(UMLAUT_PATTERN, (umlaut) => `${umlaut}e`)]);
}

function getIndexKeys({ kind, letters, plural }: WordPattern): string[] {
  if (kind === 'prefix') return [letters.slice(0, AFFIX_KEY_LENGTH)];
  if (kind === 'suffix') return [letters.slice(-AFFIX_KEY_LENGTH)];
  return plural ? [letters, plural] : [letters];
}

function addTerm<Value>(index: TermIndex<Value>, term: Term<Value>): void {
  const firstPattern = term.patterns[0]!;
  const termsByKey = index[firstPattern.kind];
  for (const key of getIndexKeys(firstPattern)) termsByKey.set(key, [...(termsByKey.get(key) ?? []), term]);
}

function buildIndex<Value extends string>(
  tables: TermTable<Value>[],
  getPriority: (value: Value) => number,
): TermIndex<Value> {
  const index: TermIndex<Value> = { word: new Map(), prefix: new Map(), suffix: new Map() };
  for (const [value, list] of tables.flatMap((table) => Object.entries(table) as [Value, string][])) {
    for (const source of list.split(',')) {
      for (const spelling of getSpellings(source.trim())) {
        addTerm(index, parseTerm(spelling, value, getPriority(value)));
      }
    }
  }
  return index;
}

function matchesWord(pattern: WordPattern, token: string | undefined): boolean {
  if (token === undefined) return false;
  if (pattern.kind === 'prefix') return token.startsWith(pattern.letters);
  if (pattern.kind === 'suffix') return token.endsWith(pattern.letters);
  return token === pattern.letters || token === pattern.plural;
}

function matchesTerm<Value>({ patterns }: Term<Value>, tokens: string[], start: number): boolean {
  for (let offset = 0; offset < patterns.length; offset++) {
    if (!matchesWord(patterns[offset]!, tokens[start + offset])) return false;
  }
  return true;
}

function findBestTerm<Value>(
  index: TermIndex<Value>,
  tokens: string[],
  nameIndex: number,
): Term<Value> | undefined {
  let bestTerm: Term<Value> | undefined;
  const compareTerms = (terms: Term<Value>[] | undefined, start: number) => {
    if (!terms) return;
    for (const term of terms) {
      if (term.isAnchored && start > nameIndex) continue;
      if (term.rank > (bestTerm?.rank ?? 0) && matchesTerm(term, tokens, start)) bestTerm = term;
    }
  };
  tokens.forEach((token, start) => {
    compareTerms(index.word.get(token), start);
    compareTerms(index.prefix.get(token.slice(0, AFFIX_KEY_LENGTH)), start);
    compareTerms(index.suffix.get(token.slice(-AFFIX_KEY_LENGTH)), start);
  });
  return bestTerm;
}

/**
 * Returns a function that finds the value of the most specific term in a text: the term with the most
 * words, then the highest priority, then the most letters. The first call builds the index.
 */
export function createTermMatcher<Value extends string>(
  tables: TermTable<Value>[],
  { getPriority = () => 0, findNameIndex = () => 0 }: TermMatcherOptions<Value> = {},
): TermMatcher<Value> {
  let index: TermIndex<Value> | undefined;
  return (text) => {
    index ??= buildIndex(tables, getPriority);
    const tokens = tokenizeText(text);
    return findBestTerm(index, tokens, findNameIndex(tokens))?.value ?? null;
  };
}

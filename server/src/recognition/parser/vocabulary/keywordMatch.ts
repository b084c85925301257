import type { KeywordKind } from './Vocabulary';
import { computeSum } from '../../ocr/statistics';
import { countLetters } from '../lines/textLine';

export interface KeywordMatch {
  kinds: ReadonlySet<KeywordKind>;
  skeleton: string;
  start: number;
  end: number;
  isExact: boolean;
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

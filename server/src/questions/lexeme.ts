import type { AverageUnit, CalendarPeriod } from '@tallyroll/common/api/ask';
import type { CategoryKey } from '@tallyroll/common/categories';

import type { Role, Vocabulary } from './vocabulary/Vocabulary';

export type TimeUnit = keyof Vocabulary['units'];

export interface LexemeValues {
  category?: CategoryKey;
  unit?: TimeUnit;
  frequency?: AverageUnit;
  /** A period that one phrase names in full: "yesterday", "March", "2026-03-05". */
  period?: CalendarPeriod;
  number?: number;
  ordinal?: number;
}

/** A phrase of the question, with every meaning that it can have in one language. */
export interface Lexeme extends LexemeValues {
  /** Offsets in the question. */
  start: number;
  end: number;
  /** As typed. */
  text: string;
  roles: Role[];
  /** True for words outside the vocabulary, which can name a merchant or an item. */
  isTerm: boolean;
  isBrand: boolean;
  /** True where a capital letter marks the phrase as a name. */
  isProperNoun: boolean;
}

export function hasRole(lexeme: Lexeme | undefined, ...roles: Role[]): boolean {
  return lexeme !== undefined && roles.some((role) => lexeme.roles.includes(role));
}

export function containsRole(lexemes: readonly Lexeme[], ...roles: Role[]): boolean {
  return lexemes.some((lexeme) => hasRole(lexeme, ...roles));
}

/** Returns the nearest lexeme before `index` that is not only an article. */
export function findPredecessor(lexemes: readonly Lexeme[], index: number): Lexeme | undefined {
  return lexemes
    .slice(0, index)
    .findLast((lexeme) => !hasRole(lexeme, 'article') || hasRole(lexeme, 'merchantPreposition'));
}

/** Returns the lexeme that introduces the list which `lexemes[index]` belongs to: "at" in "at Lidl and Aldi". */
export function findIntroducer(lexemes: Lexeme[], index: number): Lexeme | undefined {
  const predecessor = findPredecessor(lexemes, index);
  if (!hasRole(predecessor, 'conjunction')) return predecessor;
  const siblingIndex = lexemes
    .slice(0, index)
    .findLastIndex((lexeme) => !hasRole(lexeme, 'conjunction', 'article'));
  const sibling = lexemes[siblingIndex];
  return sibling?.isTerm || sibling?.category ? findIntroducer(lexemes, siblingIndex) : undefined;
}

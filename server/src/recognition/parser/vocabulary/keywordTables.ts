import type { Language } from '@tallyroll/common/languages';

import { ENGLISH_VOCABULARY } from './english';
import { FRENCH_VOCABULARY } from './french';
import { GERMAN_VOCABULARY } from './german';
import { ITALIAN_VOCABULARY } from './italian';
import { PORTUGUESE_VOCABULARY } from './portuguese';
import { RUSSIAN_VOCABULARY } from './russian';
import { toSkeleton } from './skeleton';
import { SPANISH_VOCABULARY } from './spanish';
import { UKRAINIAN_VOCABULARY } from './ukrainian';
import type { KeywordKind, Vocabulary } from './Vocabulary';

type KeywordTable = Map<string, Set<KeywordKind>>;

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en: ENGLISH_VOCABULARY,
  uk: UKRAINIAN_VOCABULARY,
  ru: RUSSIAN_VOCABULARY,
  es: SPANISH_VOCABULARY,
  pt: PORTUGUESE_VOCABULARY,
  de: GERMAN_VOCABULARY,
  fr: FRENCH_VOCABULARY,
  it: ITALIAN_VOCABULARY,
};

/** Maps the skeleton of each phrase to the kinds that it can be. */
export function buildTable(vocabularies: Partial<Vocabulary>[]): KeywordTable {
  const table: KeywordTable = new Map();
  for (const [kind, phrases] of vocabularies.flatMap((vocabulary) => Object.entries(vocabulary))) {
    for (const skeleton of phrases.split(',').map(toSkeleton)) {
      table.set(skeleton, (table.get(skeleton) ?? new Set()).add(kind as KeywordKind));
    }
  }
  return table;
}

export const ALL_LANGUAGES_TABLE = buildTable(Object.values(VOCABULARIES));

import type { CalendarPeriod } from '@tallyroll/common/api/ask';

import type { LexemeValues } from './lexeme';
import { PhraseTrie } from './PhraseTrie';
import type { Phrases, Role, Vocabulary } from './vocabulary/Vocabulary';

export type Meaning = LexemeValues & { role?: Role };

export interface Lexicon {
  vocabulary: Vocabulary;
  phrases: PhraseTrie<Meaning>;
}

const AVERAGE_UNITS = ['day', 'week', 'month', 'year'] as const;

function getEntries<Key extends string | number>(record: Partial<Record<Key, Phrases>>) {
  return Object.entries(record) as [Key, Phrases][];
}

function createMonths(month: number): CalendarPeriod {
  return { kind: 'months', month, monthCount: 3 };
}

export function createLexicon(vocabulary: Vocabulary): Lexicon {
  const phrases = new PhraseTrie<Meaning>();
  const addList = (list: readonly Phrases[] | undefined, getMeaning: (index: number) => Meaning) =>
    list?.forEach((entry, index) => phrases.addPhrases(entry, getMeaning(index)));
  const addRelativePeriods = (list: readonly Phrases[] | undefined, unit: 'day' | 'month' | 'year') =>
    addList(list, (index) => ({ period: { kind: 'relative', unit, offset: 0 - index } }));

  for (const [role, entry] of getEntries(vocabulary.roles)) phrases.addPhrases(entry, { role });
  for (const [category, entry] of [vocabulary.categories, vocabulary.services].flatMap(getEntries))
    phrases.addPhrases(entry, { category });
  for (const [unit, entry] of getEntries(vocabulary.units)) phrases.addPhrases(entry, { unit });
  for (const [key, entry] of getEntries(vocabulary.numbers))
    phrases.addPhrases(entry, { number: Number(key) });
  for (const [key, entry] of getEntries(vocabulary.ordinals))
    phrases.addPhrases(entry, { ordinal: Number(key) });
  addList(vocabulary.frequencies, (index) => ({ frequency: AVERAGE_UNITS[index] }));
  addList(vocabulary.weekdays, (index) => ({ period: { kind: 'weekday', weekday: index + 1 } }));
  addList(vocabulary.seasons, (index) => ({ period: createMonths(index * 3 + 3) }));
  addList(['(q|t)1', '(q|t)2', '(q|t)3', '(q|t)4'], (index) => ({ period: createMonths(index * 3 + 1) }));
  addRelativePeriods(vocabulary.relativeDays, 'day');
  addRelativePeriods(vocabulary.relativeMonths, 'month');
  addRelativePeriods(vocabulary.relativeYears, 'year');
  return { vocabulary, phrases };
}

import { MAX_QUESTION_LENGTH, spendingQuerySchema } from '@tallyroll/common/api/ask';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseQuestion } from './parseQuestion';

// scripts/questions/fixtures holds the example questions of every language.

const WORDS = `how much many on at in from to since and last this ago most top by per average week month year March
  Monday 5 31 2025 3/15 groceries coffee Lidl store category spent bought скільки на в з по de del seit , - &`;
const wordSequences = fc
  .array(fc.constantFrom(...WORDS.split(/\s+/)), { maxLength: 10 })
  .map((words) => words.join(' '));
const questions = fc.oneof(wordSequences, fc.string({ unit: 'grapheme', maxLength: MAX_QUESTION_LENGTH }));

describe('parseQuestion', () => {
  it('leaves the period symbolic', () => {
    expect(parseQuestion('How much last month?').period).toEqual({
      kind: 'relative',
      unit: 'month',
      offset: -1,
    });
  });

  it('names the unit of an average over time', () => {
    expect(parseQuestion('Wie viel gebe ich pro Woche aus?')).toMatchObject({
      aggregate: 'average',
      averageUnit: 'week',
    });
  });

  it('puts the smallest group first when asked for the least', () => {
    expect(parseQuestion('Where do I spend the least?')).toMatchObject({
      groupBy: 'merchant',
      isAscending: true,
    });
  });

  it('reads decomposed accents', () => {
    expect(parseQuestion('¿Cuánto gasté en café?'.normalize('NFD')).itemTerms).toEqual(['café']);
  });

  it('returns null or a valid query for any text', () => {
    fc.assert(
      fc.property(questions, (question) => {
        expect(spendingQuerySchema.nullable().safeParse(parseQuestion(question)).success).toBe(true);
      }),
      { numRuns: 500 },
    );
  });

  it('returns terms as they were typed', () => {
    fc.assert(
      fc.property(wordSequences, (question) => {
        const { merchants = [], itemTerms = [] } = parseQuestion(question) ?? {};
        for (const term of [...merchants, ...itemTerms]) expect(question).toContain(term);
      }),
    );
  });

  it('refuses any question with a negation', () => {
    fc.assert(
      fc.property(wordSequences, (words) => {
        expect(parseQuestion(`How much did I spend without counting ${words}`)).toBeNull();
      }),
    );
  });
});

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { describeQuestion } from './describeQuestion';
import { getMonthRange } from '../../app/src/domain/calendar/calendarDates';

const TODAY = '2026-03-19';
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

/** Reads `2025`, `2026-02`, `2026-03-18` or `2026-01-01..2026-02-28`, where either end can be missing. */
function parseRange(field = '..') {
  if (/^\d{4}$/.test(field)) return { startDate: `${field}-01-01`, endDate: `${field}-12-31` };
  if (/^\d{4}-\d\d$/.test(field)) return getMonthRange(field);
  const [startDate, endDate = startDate] = field.split('..');
  return { startDate: startDate || null, endDate: endDate || null };
}

/** A line is a question and the fields of its query, separated by " | ". `null` means not understood. */
function parseLine(line) {
  const [question, ...fields] = line.split(' | ');
  if (fields[0] === 'null') return { question, error: 'question is not understood' };
  const getValues = (name) =>
    fields.filter((field) => field.startsWith(`${name}=`)).map((field) => field.slice(name.length + 1));
  return {
    question,
    ...parseRange(fields.find((field) => /^[\d.]/.test(field))),
    categories: getValues('category'),
    merchants: getValues('merchant'),
    itemTerms: getValues('item'),
    aggregate: fields.find((field) => /^[a-z]+$/.test(field)) ?? 'sum',
    groupBy: getValues('by')[0] ?? null,
  };
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (fileName) => {
  const lines = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8').split('\n');
  const expectedQueries = lines.filter((line) => line && !line.startsWith('#')).map(parseLine);

  it.each(expectedQueries.map((query) => [query.question, query]))(
    'reads "%s"',
    (question, expectedQuery) => {
      expect(describeQuestion(question, TODAY)).toEqual(expectedQuery);
    },
  );
});

it('refuses a question over the length limit', () => {
  expect(describeQuestion('coffee '.repeat(50), TODAY).error).toBe('question must have 1 to 300 characters');
});

import { expect, test } from 'vitest';

import { proposeRule } from './correction';

const correction = { merchant: 'Cafe Luna', fromCategoryId: 'groceries', toCategoryId: 'eatingOut' };
const rule = { pattern: 'Cafe Luna', matchField: 'merchant', categoryId: 'eatingOut' };

test('proposes a rule after the second identical correction', () => {
  expect(proposeRule(correction, [correction, correction], [])).toEqual(rule);
});

test.each([1, 3])('proposes nothing after correction number %i', (count) => {
  expect(proposeRule(correction, Array(count).fill(correction), [])).toBeUndefined();
});

test('proposes nothing when the corrections disagree', () => {
  expect(
    proposeRule(correction, [{ ...correction, toCategoryId: 'travel' }, correction], []),
  ).toBeUndefined();
});

test('proposes nothing that a rule already does', () => {
  expect(proposeRule(correction, [correction, correction], [rule])).toBeUndefined();
});

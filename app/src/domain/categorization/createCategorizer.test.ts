import { expect, test } from 'vitest';

import { createCategorizer } from './createCategorizer';
import { SYSTEM_CATEGORIES } from '../ledger/category';

const buildRule = (fields) => ({
  id: 'rule',
  pattern: 'café',
  matchField: 'merchant',
  categoryId: 'eatingOut',
  ...fields,
});
const buildCorrection = (fields) => ({
  merchant: 'Cafe Luna',
  fromCategoryId: 'other',
  toCategoryId: 'travel',
  ...fields,
});

function getCategoryId({
  rules = [],
  corrections = [],
  subject = { merchant: 'CAFE LUNA' },
  suggestion = 'groceries',
}) {
  return createCategorizer(rules, corrections, SYSTEM_CATEGORIES)(subject, () => suggestion).categoryId;
}

test('prefers a rule to a correction', () => {
  expect(getCategoryId({ rules: [buildRule()], corrections: [buildCorrection()] })).toBe('eatingOut');
});

test('prefers the earlier of two matching rules', () => {
  expect(getCategoryId({ rules: [buildRule({ categoryId: 'fees' }), buildRule()] })).toBe('fees');
});

test('prefers a correction to the suggestion', () => {
  expect(getCategoryId({ corrections: [buildCorrection()] })).toBe('travel');
});

test('prefers the newest correction', () => {
  expect(
    getCategoryId({ corrections: [buildCorrection(), buildCorrection({ toCategoryId: 'health' })] }),
  ).toBe('health');
});

test('applies an item correction at any merchant', () => {
  const subject = { merchant: 'Other Shop', itemName: 'OAT BAR' };

  expect(getCategoryId({ corrections: [buildCorrection({ itemName: 'Oat bar' })], subject })).toBe('travel');
});

test('falls back to Other when the suggested category does not exist', () => {
  expect(getCategoryId({ suggestion: 'deleted-category' })).toBe('other');
});

test('treats a pattern as plain text', () => {
  expect(getCategoryId({ rules: [buildRule({ pattern: '.*' })] })).toBe('groceries');
});

import { expect, test } from 'vitest';

import { createMoneyField, parseTypedDecimal } from './decimalField';
import { i18n } from '../i18n/i18n';

test.each([
  ['12,5', '12.5'],
  ['0.734', '0.734'],
  ['1,234', '1.234'],
  ['1.234,56', '1234.56'],
  ['12.', '12'],
  ['-3,20', '-3.20'],
])('parses the typed number %s', (text, expected) => {
  expect(parseTypedDecimal(text)).toBe(expected);
});

test.each(['', 'abc', '1e5', '999999999999'])('rejects the typed number "%s"', (text) => {
  expect(parseTypedDecimal(text)).toBeNull();
});

test('rejects more decimals than the currency has', () => {
  expect(createMoneyField(i18n.t, 'EUR').safeParse('1,234').error.issues[0].message).toBe(
    'Too many decimals for EUR',
  );
});

test('rejects text with a message', () => {
  expect(createMoneyField(i18n.t, 'EUR').safeParse('abc').error.issues[0].message).toBe('Enter a number');
});

test('accepts three decimals for dinars', () => {
  expect(createMoneyField(i18n.t, 'KWD').parse('1,234')).toBe(1234);
});

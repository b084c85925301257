import { expect, test } from 'vitest';

import { createFormatter } from './createFormatter';

test.each([
  ['en-GB', -102_640, 'EUR', '−€1,026.40'],
  ['de-DE', 102_640, 'EUR', '1.026,40\u00a0€'],
  ['en-US', 1200, 'JPY', '¥1,200'],
  ['en-US', 1234, 'KWD', 'KWD\u00a01.234'],
])('formats money in %s: %i %s', (locale, amount, currency, expected) => {
  expect(createFormatter(locale).formatMoney(amount, currency)).toBe(expected);
});

test('keeps the third decimal of a fuel price', () => {
  expect(createFormatter('en-GB').formatUnitPrice('1.709', 'EUR')).toBe('€1.709');
});

test('formats a calendar date', () => {
  expect(createFormatter('en-GB').formatDate('2026-03-01', 'full')).toBe('1 Mar 2026');
});

test('names a currency in the language of the locale', () => {
  expect(createFormatter('uk-UA').getCurrencyName('USD')).toBe('Долар США');
});

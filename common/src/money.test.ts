import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CURRENCY_CODES } from './currencies';
import { allocateAmount, convertAmount, sumAmounts, toDecimalString, toMinorUnits } from './money';

test.each([
  ['12.50', 'EUR', 1250],
  ['1200', 'JPY', 1200],
  ['1.234', 'KWD', 1234],
])('converts %s %s to minor units by its exponent', (decimal, currency, expected) => {
  expect(toMinorUnits(decimal, currency)).toBe(expected);
});

test('rounds half away from zero', () => {
  expect([toMinorUnits('1.005', 'EUR'), toMinorUnits('-1.005', 'EUR')]).toEqual([101, -101]);
});

test('never returns negative zero', () => {
  expect(toMinorUnits('-0.001', 'EUR')).toBe(0);
});

test('restores any amount from its decimal string', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e13, max: 1e13 }),
      fc.constantFrom(...CURRENCY_CODES),
      (amount, currency) => {
        expect(toMinorUnits(toDecimalString(amount, currency), currency)).toBe(amount);
      },
    ),
  );
});

test('converts between currencies with different exponents', () => {
  expect(convertAmount(-1500, 'JPY', 'EUR', '0.0061')).toBe(-915);
});

test('allocates in proportion to the weights', () => {
  expect(allocateAmount(1100, [600, 400])).toEqual([660, 440]);
});

test('allocates parts that equal the total exactly', () => {
  const weightsArbitrary = fc
    .array(fc.integer({ min: -5000, max: 100_000 }), { minLength: 1 })
    .filter((weights) => sumAmounts(weights) !== 0);
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), weightsArbitrary, (total, weights) => {
      expect(sumAmounts(allocateAmount(total, weights))).toBe(total);
    }),
  );
});

test('rejects weights that sum to zero', () => {
  expect(() => allocateAmount(100, [5, -5])).toThrow(RangeError);
});

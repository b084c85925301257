import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { convertTransaction } from './convertTransaction';
import { buildTransaction } from '../../../../test/support/buildTransaction';

const date = '2026-03-10';
const createRates = (rate) => ({ [date]: { rate, date } });
const rateTable = {
  'USD/EUR': createRates('0.9'),
  'JPY/EUR': createRates('0.0061'),
  'EUR/JPY': createRates('163.93'),
  'EUR/KWD': createRates('0.3351'),
  'USD/GBP': createRates('0.77'),
  'EUR/GBP': createRates('0.85'),
  'MAD/GBP': { [date]: null },
};

describe('convertTransaction', () => {
  it.each([
    ['USD', -1000, 'EUR', -900],
    ['JPY', -1500, 'EUR', -915],
    ['EUR', -1050, 'JPY', -1721],
    ['EUR', -1050, 'KWD', -3519],
  ])('converts %s %i to %s in its own minor units', (currency, amount, baseCurrency, expectedAmount) => {
    const transaction = buildTransaction({ currency, amount });
    expect(convertTransaction(transaction, baseCurrency, rateTable).baseAmount).toBe(expectedAmount);
  });

  it('drops the rate of a former date', () => {
    const converted = convertTransaction(buildTransaction({ currency: 'USD' }), 'EUR', rateTable);
    const moved = convertTransaction({ ...converted, date: '2026-03-11' }, 'EUR', rateTable);
    expect([moved.baseAmount, moved.fxRate, moved.fxDate]).toEqual([null, undefined, undefined]);
  });

  it('gives the same result after any earlier base currencies', () => {
    const currency = fc.constantFrom('EUR', 'USD', 'JPY', 'GBP', 'KWD');
    fc.assert(
      fc.property(
        fc.integer(),
        currency,
        fc.array(currency),
        currency,
        (amount, ownCurrency, formerBases, base) => {
          const transaction = buildTransaction({ amount, currency: ownCurrency });
          const reconverted = formerBases.reduce(
            (current, formerBase) => convertTransaction(current, formerBase, rateTable),
            transaction,
          );
          expect(convertTransaction(reconverted, base, rateTable)).toEqual(
            convertTransaction(transaction, base, rateTable),
          );
        },
      ),
    );
  });
});

describe('a typed rate', () => {
  const transaction = buildTransaction({
    currency: 'USD',
    manualRate: { currency: 'USD', baseCurrency: 'EUR', rate: '0.95' },
  });

  it('overrides the published one', () => {
    expect(convertTransaction(transaction, 'EUR', rateTable).baseAmount).toBe(-950);
  });

  it('stops applying when the currency changes', () => {
    expect(convertTransaction({ ...transaction, currency: 'JPY' }, 'EUR', rateTable).fxRate).toBe('0.0061');
  });

  it('is carried into a new base currency at the purchase date', () => {
    expect(convertTransaction(transaction, 'GBP', rateTable).fxRate).toBe('0.8075');
  });

  it('is pending until the rate between the two base currencies is known', () => {
    expect(convertTransaction(transaction, 'GBP', { 'USD/GBP': createRates('0.77') }).baseAmount).toBeNull();
  });

  it('gives way to the published one when it cannot be carried over', () => {
    const manualRate = { currency: 'USD', baseCurrency: 'MAD', rate: '10' };
    expect(convertTransaction({ ...transaction, manualRate }, 'GBP', rateTable).fxRate).toBe('0.77');
  });
});

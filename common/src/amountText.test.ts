import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseAmountText, splitAmountText } from './amountText';

describe('parseAmountText', () => {
  it.each([
    ['1.234,56', '1234.56'],
    ['1 234,56', '1234.56'],
    ["1'234.56", '1234.56'],
    ['12,34,567.50', '1234567.50'],
    ['-,01', '-0.01'],
    ['- 45,10', '-45.10'],
    ['18,45-', '-18.45'],
    ['($47.18)', '-47.18'],
    ['−315,40', '-315.40'],
    ['4,00 €', '4.00'],
    ['Fr. 12.–', '12'],
    ['58,30 D', '-58.30'],
    ['-0.00', '0.00'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseAmountText(text)).toBe(expected);
  });

  it.each(['', '-', 'about 12', '12.03.2025', '1,2,3', '12 34', '1e5', '12 apples'])(
    'rejects "%s"',
    (text) => {
      expect(parseAmountText(text)).toBeNull();
    },
  );

  it('reads a separator before three digits as grouping', () => {
    expect(parseAmountText('-2.400')).toBe('-2400');
  });

  it('reads three decimals when the separator is given', () => {
    expect(parseAmountText('2.400', '.')).toBe('2.400');
  });

  it('rejects digits that do not fit the given separator', () => {
    expect(parseAmountText('12.50', ',')).toBeNull();
  });

  it('recovers any amount that Intl formats as a currency', () => {
    const locales = fc.constantFrom('en-US', 'uk', 'ru', 'es', 'pt-BR', 'de', 'de-CH', 'fr', 'it');
    const currencies = fc.constantFrom('EUR', 'USD', 'UAH', 'RUB', 'BRL', 'GBP', 'CHF');
    fc.assert(
      fc.property(fc.integer({ min: -1e11, max: 1e11 }), locales, currencies, (cents, locale, currency) => {
        const text = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(cents / 100);
        expect(parseAmountText(text)).toBe((cents / 100).toFixed(2));
      }),
    );
  });
});

describe('splitAmountText', () => {
  it('returns the currency symbol apart from the sign and digits', () => {
    expect(splitAmountText('-R$ 1.058,30')).toEqual({ digits: '1.058,30', sign: -1, currencySymbol: 'R$' });
  });
});

import { getCurrencyExponent } from '@tallyroll/common/currencies';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parsePaymentAmount } from './parsePaymentAmount';

const LOCALES = [
  'en-US',
  'en-GB',
  'uk-UA',
  'ru-RU',
  'es-ES',
  'es-MX',
  'pt-BR',
  'de-DE',
  'de-CH',
  'fr-FR',
  'fr-CA',
  'it-IT',
];
const CURRENCIES = [
  'EUR',
  'USD',
  'GBP',
  'UAH',
  'RUB',
  'BRL',
  'MXN',
  'CAD',
  'AUD',
  'CHF',
  'PLN',
  'SEK',
  'JPY',
  'KRW',
  'KWD',
];

describe('parsePaymentAmount', () => {
  it.each([
    ['4,00 €', 400, 'EUR'],
    ['£1,234.56', 123_456, 'GBP'],
    ['1 250,00 ₴', 125_000, 'UAH'],
    ['R$ 19,90', 1990, 'BRL'],
    ['US$6.50', 650, 'USD'],
    ['JP¥1,250', 1250, 'JPY'],
    ['KWD 1.250', 1250, 'KWD'],
  ])('takes the currency of "%s" from the text', (text, price, currency) => {
    expect(parsePaymentAmount(text, 'CHF')).toEqual({ status: 'complete', price, currency });
  });

  it('uses the account currency when the text has none', () => {
    expect(parsePaymentAmount('12.5', 'GBP')).toEqual({ status: 'complete', price: 1250, currency: 'GBP' });
  });

  it('resolves "$" to the account currency when that is a dollar', () => {
    expect(parsePaymentAmount('$6.50', 'CAD')).toEqual({ status: 'complete', price: 650, currency: 'CAD' });
  });

  it('flags "$" on an account in euros', () => {
    expect(parsePaymentAmount('$6.50', 'EUR')).toEqual({
      status: 'ambiguousCurrency',
      price: 650,
      currency: 'USD',
    });
  });

  it.each(['', 'Amount', '0,00 €', '-4,00 €', '1.2.3 €', '4 zorkmids', '9'.repeat(30)])(
    'cannot read "%s"',
    (text) => {
      expect(parsePaymentAmount(text, 'EUR').status).toBe('unreadable');
    },
  );

  it('reads back any amount that a locale formats', () => {
    const priceArbitrary = fc.integer({ min: 1, max: 999_999_999 });
    fc.assert(
      fc.property(
        fc.constantFrom(...LOCALES),
        fc.constantFrom(...CURRENCIES),
        priceArbitrary,
        (locale, currency, price) => {
          const text = (price / 10 ** getCurrencyExponent(currency)).toLocaleString(locale, {
            style: 'currency',
            currency,
          });
          expect(parsePaymentAmount(text, currency), text).toEqual({ status: 'complete', price, currency });
        },
      ),
      { numRuns: 500 },
    );
  });

  it('returns a positive integer price or none for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0159.,- €$k') }), (text) => {
        const { price } = parsePaymentAmount(text, 'EUR');
        return price === undefined || (Number.isSafeInteger(price) && price > 0);
      }),
    );
  });
});

import { describe, expect, it } from 'vitest';

import { suggestMerchantCategory } from './suggestMerchantCategory';

describe('suggestMerchantCategory', () => {
  it.each([
    ['Hollow Lane Bakery', 'groceries'],
    ['АЗС Промінь', 'transport'],
    ['Оплата коммунальных услуг', 'utilities'],
    ['Alquiler marzo', 'housing'],
    ['Drogaria Ipê', 'health'],
    ['Rathausapotheke', 'health'],
    ['Frais de tenue de compte', 'fees'],
    ['Trattoria del Faro', 'eatingOut'],
  ])('reads the generic word in "%s"', (text, expected) => {
    expect(suggestMerchantCategory(text)).toBe(expected);
  });

  it.each([
    ['UBER *TRIP', 'transport'],
    ['UBER *EATS', 'eatingOut'],
    ['AMAZON.DE', 'shopping'],
    ['Amazon Prime', 'subscriptions'],
    ['Rent a Car Faro', 'travel'],
    ['Tesco salary', 'income'],
  ])('prefers the most specific term in "%s"', (text, expected) => {
    expect(suggestMerchantCategory(text)).toBe(expected);
  });

  it('finds an ambiguous brand after the payment type', () => {
    expect(suggestMerchantCategory('CARD PAYMENT 12/03 TO SHELL 881')).toBe('transport');
  });

  it.each(['Trenton', 'Piazza Barberini', 'Университетский проезд', 'Michelle Shell', 'Laura Dias', ''])(
    'suggests nothing for "%s"',
    (text) => {
      expect(suggestMerchantCategory(text)).toBeNull();
    },
  );
});

import { describe, expect, it } from 'vitest';

import { isPaymentToPerson } from './isPaymentToPerson';

describe('isPaymentToPerson', () => {
  it.each([
    'Zelle to Quill',
    'VENMO *QUILL',
    'Pix enviado',
    'Bizum cena',
    'Переказ на картку',
    'Bonifico a Quill',
  ])('recognises the service in "%s"', (description) => {
    expect(isPaymentToPerson(description)).toBe(true);
  });

  it.each([
    'Chidi Okafor',
    'Chidi Okafor 2026',
    'CHIDI OKAFOR · Dinner',
    'Gift · Sarah Quill',
    'Maria Sá',
    'C.OKAFOR',
    'Петренко',
    'ФОП Гнатюк О.В.',
    'Bill payment to Okafor',
    'PAYPAL *COKAFOR',
    'chidi@example.com',
    '****9921',
  ])('recognises the person in "%s"', (description) => {
    expect(isPaymentToPerson(description)).toBe(true);
  });

  it.each([
    'CARD PAYMENT TO LUMO VERDE',
    'LUMO VERDE 4412',
    'Lumo Verde Ltd',
    'Lumo Bakery',
    'LUMO.COM',
    'SQ *LUMO VERDE',
    'Lumo',
    'Оплата товаров LUMO 4412',
  ])('treats "%s" as a business', (description) => {
    expect(isPaymentToPerson(description)).toBe(false);
  });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { maskAccountNumbers } from './masking';

test.each([
  ['Card 4111 1111 1111 1234 Shop', 'Card ••••1234 Shop'],
  ['4111-1111-1111-1234', '••••1234'],
  ['4111\u00a01111\u00a01111\u00a01234', '••••1234'],
  ['счёт 40817810099910004312', 'счёт ••••4312'],
  ['DE89 3704 0044 0532 0130 00 Miete', '••••3000 Miete'],
  ['IBAN:GB29NWBK60161331926819', 'IBAN:••••6819'],
  ['fr14 2004 1010 0505 0001 3m02 606', '••••2606'],
])('masks %s', (text, expected) => {
  expect(maskAccountNumbers(text)).toBe(expected);
});

test.each([
  'REWE Markt 4412 Berlin 12.03.2024',
  'Order 12345678901',
  'How much did I spend from 2025-01-01 to 2025-03-31?',
  'Spending in 2025 on groceries and transport',
  'Was habe ich vom 10 bis 20 Januar 2025 ausgegeben?',
  '¿Cuánto gasté del 10 de enero al 20 de marzo de 2025?',
  'Quanto gastei de 2024 a 2025 no mercado?',
  'Expenses in 2024 and 2025',
  'Dépenses du 2025-01-01 au 2025-03-31',
])('leaves %s unchanged', (text) => {
  expect(maskAccountNumbers(text)).toBe(text);
});

const surroundingText = fc.stringMatching(/^[A-Za-z0-9 .,:/*-]{0,24}$/);
const separator = fc.constantFrom('', ' ', '-');
const groupByFour = (text, groupSeparator) => text.match(/.{1,4}/g).join(groupSeparator);
const removeSeparators = (text) => text.replace(/[ -]/g, '');

test('leaves no card number, whatever surrounds it', () => {
  fc.assert(
    fc.property(
      surroundingText,
      fc.stringMatching(/^\d{12,24}$/),
      separator,
      surroundingText,
      (before, number, groupSeparator, after) => {
        const masked = maskAccountNumbers(`${before} ${groupByFour(number, groupSeparator)} ${after}`);
        expect(removeSeparators(masked)).not.toContain(number.slice(0, 9));
        expect(removeSeparators(masked)).not.toContain(number.slice(-9));
      },
    ),
    { numRuns: 2000 },
  );
});

test('leaves no IBAN, whatever surrounds it', () => {
  const ibanArbitrary = fc.stringMatching(/^[A-Z]{2}\d{2}([A-Z]{4}|\d{4})\d{7,10}[A-Z0-9]{0,11}$/);
  fc.assert(
    fc.property(
      surroundingText,
      ibanArbitrary,
      separator,
      surroundingText,
      (before, iban, groupSeparator, after) => {
        const masked = maskAccountNumbers(`${before} ${groupByFour(iban, groupSeparator)} ${after}`);
        expect(removeSeparators(masked)).not.toContain(iban.slice(0, 10));
        expect(removeSeparators(masked)).not.toContain(iban.slice(6, 15));
      },
    ),
    { numRuns: 2000 },
  );
});

import { expect, it } from 'vitest';

import { correctSpelling } from './correctSpelling';
import { getText } from './reading';
import { createReading } from '../../../../test/recognition/ocrFixtures';

const correctText = (text, isRussian = false) => getText(correctSpelling(createReading(text), isRussian));

it.each([
  ['0liven', 'Oliven'],
  ['CL0R0', 'CLORO'],
  ['Cho0se', 'Choose'],
  ['Spu1mittel', 'Spulmittel'],
  ['0.83 1b', '0.83 lb'],
  ['O,5O', '0,50'],
  ['1O5', '105'],
  ['4ООг', '400г'],
  ['СКИДКД', 'СКИДКА'],
])('corrects %s to %s', (text, expectedText) => {
  expect(correctText(text)).toBe(expectedText);
});

it.each(['12OZ', '1.5OZ', 'EUR0.50', '3in1', 'A0000000041010', 'X10', 'PK10', '50CL', 'НДС', 'ПДВ'])(
  'leaves %s alone',
  (text) => {
    expect(correctText(text)).toBe(text);
  },
);

it.each([
  ['Кефирньй', 'Кефирный'],
  ['НАЛИЧНЬІМИ', 'НАЛИЧНЫМИ'],
  ['Зконом', 'Эконом'],
  ['Детскоє', 'Детское'],
  ['ЗДО "Ромашка"', 'ЗАО "Ромашка"'],
])('spells Russian %s as %s', (text, expectedText) => {
  expect(correctText(text, true)).toBe(expectedText);
});

it('keeps Ukrainian letters on a Ukrainian receipt', () => {
  expect(correctText('Своя лінія, яєчня')).toBe('Своя лінія, яєчня');
});

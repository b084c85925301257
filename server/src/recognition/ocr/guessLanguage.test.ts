import { expect, it } from 'vitest';

import { guessLanguage } from './guessLanguage';

it.each([
  ['de', 'SUMME 10,42 Rückgeld'],
  ['fr', 'TOTAL TTC, merci'],
  ['es', 'TARJETA, gracias'],
  ['pt', 'Cartão, troco'],
  ['it', 'TOTALE COMPLESSIVO'],
  ['ru', 'ИТОГ НДС'],
  ['uk', 'СУМА ФІСКАЛЬНИЙ ЧЕК'],
])('recognises %s', (language, text) => {
  expect(guessLanguage(text)).toEqual({ language, margin: 2 });
});

it('falls back to English with no margin', () => {
  expect(guessLanguage('12.50')).toEqual({ language: 'en', margin: 0 });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isSimilarMerchant } from './isSimilarMerchant';

describe('isSimilarMerchant', () => {
  it.each([
    ['REWE', 'REWE Markt 4412'],
    ['Сільпо', 'SILPO KYIV'],
    ['Пятёрочка', 'PYATEROCHKA 881'],
    ['Магнит', 'MAGNIT MM LIRA'],
    ['Bäckerei Müller', 'BAECKEREI MUELLER'],
    ['Hollowbrook Kitchen', 'HOLLOWBROOK KITC'],
    ['Amazon', 'AMZN Mktp'],
    ['Aldi Süd', 'ALDI KREUZBERG'],
    ['BP', 'BP Eastgate'],
  ])('matches "%s" with "%s"', (left, right) => {
    expect(isSimilarMerchant(left, right)).toBe(true);
  });

  it.each([
    ['Blue Heron', 'Blue Lantern'],
    ['Cafe Lumo', 'Cafe Verde'],
    ['Spar', 'Sparkasse'],
    ['Aldi', 'Lidl'],
    ['', ''],
  ])('does not match "%s" with "%s"', (left, right) => {
    expect(isSimilarMerchant(left, right)).toBe(false);
  });

  it('is symmetric', () => {
    const names = fc.array(fc.constantFrom('Aldi', 'Cafe', 'Lumo', 'Lumoverde', 'Verde', 'BP', '4412'));
    fc.assert(
      fc.property(names, names, (leftWords, rightWords) => {
        const [left, right] = [leftWords.join(' '), rightWords.join(' ')];
        expect(isSimilarMerchant(left, right)).toBe(isSimilarMerchant(right, left));
      }),
    );
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getMerchantKey } from './getMerchantKey';

describe('getMerchantKey', () => {
  it.each([
    ['REWE Markt GmbH', 'Rewe 4412'],
    ["McDonald's", 'MC DONALDS'],
    ['Café Lumo S.A.', 'CAFE LUMO'],
    ['Сільпо', 'SILPO'],
    ['Amazon.com', 'AMZN Mktp'],
  ])('groups "%s" with "%s"', (left, right) => {
    expect(getMerchantKey(left)).toBe(getMerchantKey(right));
  });

  it.each([
    ['Uber', 'Uber Eats'],
    ['Store 101', 'Store 102'],
    ['☕', '🍕'],
  ])('keeps "%s" apart from "%s"', (left, right) => {
    expect(getMerchantKey(left)).not.toBe(getMerchantKey(right));
  });

  it('ignores letter case', () => {
    fc.assert(
      fc.property(fc.string(), (merchant) => {
        expect(getMerchantKey(merchant.toUpperCase())).toBe(getMerchantKey(merchant.toLowerCase()));
      }),
    );
  });
});

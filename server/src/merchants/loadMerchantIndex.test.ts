import { describe, expect, it } from 'vitest';

import { loadMerchantIndex } from './loadMerchantIndex';

const { findBrand } = loadMerchantIndex();

describe('loadMerchantIndex', () => {
  it('finds a brand and its country by a transliterated name', () => {
    expect(findBrand('SILPO')).toMatchObject({ name: 'Сільпо', category: 'groceries', countryCodes: ['UA'] });
  });

  it.each([
    ['Tesco', 'groceries'],
    ['Shell', 'transport'],
    ['IKEA', 'household'],
  ])('gives %s, which has several place types, its main category', (name, expected) => {
    expect(findBrand(name)?.category).toBe(expected);
  });

  it('has no banks', () => {
    expect(findBrand('Barclays')).toBeNull();
  });
});

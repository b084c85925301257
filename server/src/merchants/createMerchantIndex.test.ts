import { describe, expect, it } from 'vitest';

import { createMerchantIndex } from './createMerchantIndex';

const { findBrand } = createMerchantIndex([
  { name: 'Corvid Foods', category: 'groceries', countryCodes: ['GB'] },
  { name: 'Комора', category: 'groceries', countryCodes: ['UA'], aliases: ['Komora'] },
  { name: 'Total', category: 'transport', countryCodes: [] },
  { name: 'Next', category: 'shopping', countryCodes: [] },
  { name: 'Lumo', category: 'shopping', countryCodes: ['DE'] },
  { name: 'Lumo', category: 'eatingOut', countryCodes: ['BR'] },
]);

describe('findBrand', () => {
  it.each([
    ['Welcome to CORVID FOODS Ltd 0412', 'exact'],
    ['CORVIDFOODS', 'exact'],
    ['Corvid Foods, S.A.', 'exact'],
    ['Corvid Foods Eastgate', 'partial'],
    ['C0RVID FOODS', 'fuzzy'],
  ])('matches "%s" with quality %s', (text, quality) => {
    expect(findBrand(text)).toEqual({
      name: 'Corvid Foods',
      category: 'groceries',
      countryCodes: ['GB'],
      quality,
    });
  });

  it('reads Latin homoglyphs as Cyrillic', () => {
    expect(findBrand('ТОВ "KОMОPA"')?.name).toBe('Комора');
  });

  it('finds a brand by its alias', () => {
    expect(findBrand('KOMORA')?.name).toBe('Комора');
  });

  it('does not tolerate an error in a short name', () => {
    expect(findBrand('Luma')).toBeNull();
  });

  it('never matches a receipt word', () => {
    expect(findBrand('TOTAL 12.50')).toBeNull();
  });

  it('matches an ordinary word only as the whole text', () => {
    expect([findBrand('NEXT')?.name, findBrand('Next visit is free')]).toEqual(['Next', null]);
  });

  it('does not match a street name', () => {
    expect(findBrand('12 Lumo Street')).toBeNull();
  });

  it.each([{ countryCode: 'br' }, { language: 'pt' }])('chooses between equal names by %o', (options) => {
    expect(findBrand('Lumo', options)?.category).toBe('eatingOut');
  });

  it('does not match a brand from another country among other words', () => {
    expect(findBrand('Lumo Eastgate', { language: 'en' })).toBeNull();
  });
});

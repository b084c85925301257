import { describe, expect, it } from 'vitest';

import { inferStoreCategory, suggestItemCategory } from './suggestItemCategory';

describe('suggestItemCategory', () => {
  it.each([
    'Mint toothpaste',
    'Зубна паста',
    'Паста зубная',
    'Dentífrico',
    'CR DENTAL 90G',
    'Zahncreme',
    'Dentifrice',
    'Dentifricio',
  ])('files "%s" from a supermarket under personal care', (itemName) => {
    expect(suggestItemCategory(itemName, 'groceries')).toBe('personalCare');
  });

  it.each([
    'Lemon dish soap',
    'Пральний порошок',
    'Гель для стирки',
    'Lejía',
    'Amaciante',
    'Colorwaschmittel',
    'Lessive',
    'Detersivo',
  ])('files "%s" from a supermarket under household', (itemName) => {
    expect(suggestItemCategory(itemName, 'groceries')).toBe('household');
  });

  it.each(['Coffee beans', 'Espresso 250g', 'Frozen pizza', 'Sponge cake', 'XQ 4411'])(
    'keeps "%s" from a supermarket in groceries',
    (itemName) => {
      expect(suggestItemCategory(itemName, 'groceries')).toBe('groceries');
    },
  );

  it('keeps a drink from a restaurant in eating out', () => {
    expect(suggestItemCategory('Cola', 'eatingOut')).toBe('eatingOut');
  });

  it('files food from a hotel under eating out', () => {
    expect(suggestItemCategory('Beer', 'travel')).toBe('eatingOut');
  });

  it('files food from a fuel station under groceries', () => {
    expect(suggestItemCategory('Vollmilch', 'transport')).toBe('groceries');
  });

  it('ignores a flavour beside a product', () => {
    expect(suggestItemCategory('Chicken cat food', 'groceries')).toBe('household');
  });

  it('falls back to other when the item and the store are unknown', () => {
    expect(suggestItemCategory('XQ 4411', null)).toBe('other');
  });
});

describe('inferStoreCategory', () => {
  it('returns the category of most recognised items', () => {
    expect(inferStoreCategory(['Milk', 'Bread', 'Shampoo', 'XQ 4411'])).toBe('groceries');
  });

  it('infers eating out from dishes beside drinks', () => {
    expect(inferStoreCategory(['Cheeseburger', 'Beer', 'Cola'])).toBe('eatingOut');
  });

  it('returns null when no item is recognised', () => {
    expect(inferStoreCategory(['XQ 4411'])).toBeNull();
  });
});

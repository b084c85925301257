import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createItemMatcher, createMerchantMatcher } from './termMatchers';

describe('createItemMatcher', () => {
  it.each([
    ['bananas', 'BANANA LOOSE'],
    ['strawberry', 'Strawberries 400g'],
    ['Milch', 'Vollmilch 3,5%'],
    ['Kaffee', 'Kaffeebohnen'],
    ['aceite de oliva', 'ACEITE OLIVA VIRGEN'],
    ['pomodori', 'Pomodoro ramato'],
    ['pães', 'PAO FRANCES'],
    ['зубну пасту', 'Паста зубна 75мл'],
    ['чаю', 'Чай зелёный'],
  ])('finds "%s" in "%s"', (term, text) => {
    expect(createItemMatcher([term])(text)).toBe(true);
  });

  it.each([
    ['tea', 'Steak'],
    ['rice', 'Price cut'],
    ['Wein', 'Hack vom Schwein'],
    ['Milch', 'Milchschokolade'],
    ['olive oil', 'Sunflower oil'],
    ['воду', 'Водка'],
    ['сир', 'Сироп'],
  ])('does not find "%s" in "%s"', (term, text) => {
    expect(createItemMatcher([term])(text)).toBe(false);
  });

  it('treats the symbols of a term as text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'.*+?()[]{}|^$\\') }), (symbols) => {
        expect(createItemMatcher([symbols])('milk')).toBe(false);
      }),
    );
  });
});

describe('createMerchantMatcher', () => {
  it.each([
    ['lidl', 'LIDL Dienstleistung 4412'],
    ['mcdonalds', "McDonald's"],
    ['Media Markt', 'MediaMarkt Berlin'],
    ['Пятёрочке', 'PYATEROCHKA 1234'],
    ['Ашане', 'Ашан'],
    ['Розетці', 'Rozetka'],
    ['Новій Пошті', 'Нова Пошта'],
    ['bar Manolo', 'MANOLO SL'],
  ])('finds "%s" in "%s"', (term, merchant) => {
    expect(createMerchantMatcher([term])(merchant)).toBe(true);
  });

  it.each([
    ['Uber Eats', 'Uber'],
    ['Spar', 'Sparkasse'],
    ['Aldi Süd', 'Aldi Nord'],
    ['Lidl', ''],
  ])('does not find "%s" in "%s"', (term, merchant) => {
    expect(createMerchantMatcher([term])(merchant)).toBe(false);
  });
});

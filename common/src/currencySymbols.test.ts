import { describe, expect, it } from 'vitest';

import { findCurrencyCandidates } from './currencySymbols';

describe('findCurrencyCandidates', () => {
  it.each([
    ['€', 'EUR'],
    ['Грн.', 'UAH'],
    ['RUR', 'RUB'],
    ['R$', 'BRL'],
    ['usd', 'USD'],
  ])('reads %s as %s alone', (symbol, currency) => {
    expect(findCurrencyCandidates(symbol)).toEqual([currency]);
  });

  it('lists the US dollar first among the meanings of a bare dollar sign', () => {
    expect(findCurrencyCandidates('$').slice(0, 2)).toEqual(['USD', 'CAD']);
  });

  it('finds nothing for an ordinary word', () => {
    expect(findCurrencyCandidates('tea')).toEqual([]);
  });
});

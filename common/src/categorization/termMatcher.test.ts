import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTermMatcher } from './termMatcher';

describe('createTermMatcher', () => {
  it.each([
    ['matches a word without case or accents', 'café', 'Le CAFE du coin', true],
    ['does not match inside a word', 'rent', 'Trenton', false],
    ['matches a plural', 'ticket', 'tickets', true],
    ['matches a prefix', 'аптек*', 'в аптеці та аптеках', true],
    ['matches the end of a compound', '*apotheke', 'Löwenapotheke', true],
    ['matches an umlaut spelled with e', 'bäcker', 'BAECKER', true],
    ['matches a phrase only in sequence', 'car wash', 'wash car', false],
    ['matches an anchored term at the start', '^dia', 'DIA 123', true],
    ['does not match an anchored term later', '^dia', 'menu del dia', false],
  ])('%s', (_, term, text, isMatch) => {
    expect(createTermMatcher([{ value: term }])(text)).toBe(isMatch ? 'value' : null);
  });

  it('prefers the term with more words', () => {
    expect(createTermMatcher([{ word: 'supermarket', phrase: 'a b' }])('supermarket a b')).toBe('phrase');
  });

  it('prefers any term to a weak one', () => {
    expect(createTermMatcher([{ weak: '?market', strong: 'pub' }])('market pub')).toBe('strong');
  });

  it('prefers a higher priority to a longer word', () => {
    const getPriority = (value) => (value === 'high' ? 1 : 0);
    expect(createTermMatcher([{ low: 'coconut', high: 'soap' }], { getPriority })('coconut soap')).toBe(
      'high',
    );
  });

  it('finds a term among any other text', () => {
    const findValue = createTermMatcher([{ value: 'car wash' }]);
    fc.assert(
      fc.property(fc.string(), fc.string(), (before, after) => {
        expect(findValue(`${before} car wash ${after}`)).toBe('value');
      }),
    );
  });
});

import { describe, expect, it } from 'vitest';

import { LANGUAGES } from '../languages';
import { findMonthNumber } from './monthNames';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

describe('findMonthNumber', () => {
  describe.each(LANGUAGES)('in %s', (language) => {
    it.each([
      { month: 'long' },
      { month: 'short' },
      { month: 'long', day: 'numeric' },
      { month: 'short', day: 'numeric' },
    ])('reads every month that Intl writes with %j', (options) => {
      const format = new Intl.DateTimeFormat(language, options);
      const names = MONTHS.map(
        (month) =>
          format.formatToParts(new Date(2025, month - 1, 15)).find(({ type }) => type === 'month').value,
      );
      expect(names.map(findMonthNumber)).toEqual(MONTHS);
    });
  });

  it('finds nothing for another word', () => {
    expect(findMonthNumber('market')).toBeUndefined();
  });
});

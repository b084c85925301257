import { LANGUAGES } from '@tallyroll/common/languages';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDateReader } from './createDateReader';
import { parseDateText } from './dateText';

describe('parseDateText', () => {
  it.each([
    '14.03.25',
    '14-Mar-2025',
    '14MAR25',
    'March 14th, 2025',
    'Fri, 14 Mar 2025 23:10:00 GMT',
    '14 de março de 2025',
    '14 березня 2025 р.',
    '2025-03-14T23:45:00-08:00',
    '2025/3/14',
    '23:10 14.03.2025',
    '14.03.2025 10.30.00',
    '14/03/2025 à 10h30',
    '20250314',
    '14032025',
    '45730',
  ])('reads %s', (text) => {
    expect(parseDateText(text, 'DMY')).toBe('2025-03-14');
  });

  it.each(['29.02.2025', '31/04/2025', '00/00/0000', '1.234.567', '14.03', '12,50', 'Balance 14.03.2025'])(
    'rejects %s',
    (text) => {
      expect(parseDateText(text, 'DMY')).toBeNull();
    },
  );

  it('recovers any date that Intl writes in a supported language', () => {
    const dates = fc.date({ min: new Date('2000-01-01'), max: new Date('2049-12-31'), noInvalidDate: true });
    const dateStyles = fc.constantFrom('short', 'medium', 'long');
    const timeStyles = fc.constantFrom(undefined, 'short', 'medium');
    fc.assert(
      fc.property(
        dates,
        fc.constantFrom(...LANGUAGES),
        dateStyles,
        timeStyles,
        (date, language, dateStyle, timeStyle) => {
          const text = new Intl.DateTimeFormat(language, { dateStyle, timeStyle, timeZone: 'UTC' }).format(
            date,
          );
          expect(createDateReader(language === 'en' ? 'MDY' : 'DMY')(text)).toBe(
            date.toISOString().slice(0, 10),
          );
        },
      ),
      { numRuns: 1000 },
    );
  });
});

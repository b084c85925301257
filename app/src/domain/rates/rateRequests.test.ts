import { MAX_RATE_RANGE_DAYS } from '@tallyroll/common/api/rates';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { groupIntoRanges, readRate } from './rateRequests';
import { getDayNumber, shiftDate } from '../calendar/calendarDates';

describe('readRate', () => {
  const reply = {
    base: 'EUR',
    rates: { '2024-03-14': { USD: '0.91', RUB: '0.01' }, '2024-03-15': { USD: '0.92' } },
    loadedThrough: { USD: '2024-03-15', RUB: '2024-12-31' },
    hasRates: true,
  };

  it.each([
    ['the rate of the day itself', 'USD', '2024-03-15', { rate: '0.92', date: '2024-03-15' }],
    ['a rate from 7 days earlier', 'RUB', '2024-03-21', { rate: '0.01', date: '2024-03-14' }],
    ['no rate from 8 days earlier', 'RUB', '2024-03-22', null],
    ['no rate from a later day', 'USD', '2024-03-13', null],
    [
      'a provisional rate for a day that is not loaded',
      'USD',
      '2024-03-18',
      { rate: '0.92', date: '2024-03-15', isProvisional: true },
    ],
    ['pending for a day long after the last loaded one', 'USD', '2024-04-18', undefined],
    ['no rate for a currency without a source', 'MAD', '2024-03-15', null],
  ])('gives %s', (_name, currency, date, expectedRate) => {
    expect(readRate(reply, { currency, date })).toEqual(expectedRate);
  });

  it('gives pending while the server has imported nothing', () => {
    const emptyReply = { base: 'EUR', rates: {}, loadedThrough: {}, hasRates: false };
    expect(readRate(emptyReply, { currency: 'USD', date: '2024-03-15' })).toBeUndefined();
  });
});

describe('groupIntoRanges', () => {
  it('covers every date once with ranges that the server accepts', () => {
    const date = fc.nat(2000).map((dayCount) => shiftDate('2020-01-01', dayCount));
    fc.assert(
      fc.property(fc.array(date), (dates) => {
        const ranges = groupIntoRanges(dates);
        for (const { startDate, endDate } of ranges) {
          expect(getDayNumber(endDate) - getDayNumber(startDate)).toBeLessThanOrEqual(MAX_RATE_RANGE_DAYS);
        }
        for (const day of dates) {
          expect(ranges.filter(({ startDate, endDate }) => startDate <= day && day <= endDate)).toHaveLength(
            1,
          );
        }
      }),
    );
  });
});

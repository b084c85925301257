import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { resolvePeriod } from './resolvePeriod';
import { getDayNumber, shiftDate } from '../calendar/calendarDates';

const days = fc.integer({ min: 0, max: 4000 }).map((dayCount) => shiftDate('2020-01-01', dayCount));
const calendarUnits = fc.constantFrom('day', 'week', 'month', 'quarter', 'year');

describe('resolvePeriod', () => {
  it('leaves both ends open without a period', () => {
    expect(resolvePeriod(null, '2026-03-19')).toEqual({});
  });

  it('ends the week on Sunday', () => {
    expect(resolvePeriod({ kind: 'relative', unit: 'week', offset: 0 }, '2026-03-22')).toEqual({
      startDate: '2026-03-16',
      endDate: '2026-03-22',
    });
  });

  it.each([
    ['2026-03-20', 0, '2026-03-14'],
    ['2026-03-21', 0, '2026-03-21'],
    ['2026-03-21', -1, '2026-03-14'],
  ])('on %s, starts the weekend at offset %i on %s', (today, offset, startDate) => {
    expect(resolvePeriod({ kind: 'relative', unit: 'weekend', offset }, today).startDate).toBe(startDate);
  });

  it('finds the latest 29 February', () => {
    expect(resolvePeriod({ kind: 'date', day: 29, month: 2 }, '2026-03-19').startDate).toBe('2024-02-29');
  });

  it('refuses a day that its month lacks', () => {
    expect(resolvePeriod({ kind: 'date', day: 31, monthOffset: -1 }, '2026-03-19')).toBeNull();
  });

  it('refuses a range that ends before it starts', () => {
    const period = { kind: 'range', start: { kind: 'year', year: 2025 }, end: { kind: 'year', year: 2024 } };
    expect(resolvePeriod(period, '2026-03-19')).toBeNull();
  });

  it('gives the last N days exactly N days, ending today', () => {
    fc.assert(
      fc.property(days, fc.integer({ min: 1, max: 1000 }), (today, count) => {
        const { startDate, endDate } = resolvePeriod({ kind: 'rolling', unit: 'day', count }, today);
        expect([endDate, getDayNumber(endDate) - getDayNumber(startDate) + 1]).toEqual([today, count]);
      }),
    );
  });

  it('leaves no gap between consecutive calendar units', () => {
    fc.assert(
      fc.property(days, calendarUnits, fc.integer({ min: -20, max: 0 }), (today, unit, offset) => {
        const later = resolvePeriod({ kind: 'relative', unit, offset }, today);
        const earlier = resolvePeriod({ kind: 'relative', unit, offset: offset - 1 }, today);
        expect(shiftDate(earlier.endDate, 1)).toBe(later.startDate);
      }),
    );
  });

  it('starts a bare month within the past year', () => {
    fc.assert(
      fc.property(days, fc.integer({ min: 1, max: 12 }), (today, month) => {
        const { startDate } = resolvePeriod({ kind: 'months', month, monthCount: 1 }, today);
        expect(getDayNumber(today) - getDayNumber(startDate)).toSatisfy(
          (dayCount) => dayCount >= 0 && dayCount < 366,
        );
      }),
    );
  });
});

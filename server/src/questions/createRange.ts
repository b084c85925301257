import type { CalendarPeriod, Period } from '@tallyroll/common/api/ask';

import { isPossibleDate } from './combinePeriodParts';

type NamedPeriod = Extract<CalendarPeriod, { kind: 'date' | 'months' }>;

function isNamedPeriod(period: CalendarPeriod): period is NamedPeriod {
  return period.kind === 'date' || period.kind === 'months';
}

/** Gives a bare day the month of the other boundary: "March 1 to 15", "1 to 15 March". */
function inheritMonth(period: NamedPeriod, source: NamedPeriod): NamedPeriod {
  const isBareDay = period.kind === 'date' && period.month === undefined && period.monthOffset === undefined;
  if (!isBareDay || source.kind !== 'date') return period;
  return { ...source, day: period.day };
}

/** Gives `end` the year of `start`, or the next year where the range crosses New Year. */
function inheritYear(end: NamedPeriod, start: NamedPeriod): NamedPeriod {
  if (!start.month || !end.month || end.year !== undefined || end.yearOffset !== undefined) return end;
  const yearCount = end.month < start.month ? 1 : 0;
  if (start.year !== undefined) return { ...end, year: start.year + yearCount };
  return start.yearOffset === undefined ? end : { ...end, yearOffset: start.yearOffset + yearCount };
}

export function createRange(start: CalendarPeriod, end: CalendarPeriod): Period | null {
  if (!isNamedPeriod(start) || !isNamedPeriod(end)) return { kind: 'range', start, end };
  const isEarlierDay = start.kind === 'date' && end.kind === 'date' && start.day > end.day;
  // In "from the 28th to 3 March", the 28th lies in February.
  const fullStart = isEarlierDay ? start : inheritMonth(start, end);
  const fullEnd = inheritYear(inheritMonth(end, start), start);
  return [fullStart, fullEnd].every(isPossibleDate)
    ? { kind: 'range', start: fullStart, end: fullEnd }
    : null;
}

/** True when `second` directly follows `first`, so that "January and February" is one range. */
export function areConsecutive(first: CalendarPeriod, second: CalendarPeriod): boolean {
  if (first.kind === 'months' && second.kind === 'months') {
    const haveDifferentYears =
      first.year && second.year && second.year - first.year !== (second.month === 1 ? 1 : 0);
    return !haveDifferentYears && (first.month + first.monthCount - second.month) % 12 === 0;
  }
  if (first.kind === 'relative' && second.kind === 'relative') {
    return first.unit === second.unit && first.unit !== 'weekend' && first.offset + 1 === second.offset;
  }
  if (first.kind === 'year' && second.kind === 'year') return first.year + 1 === second.year;
  return first.kind === 'weekday' && second.kind === 'weekday' && first.weekday + 1 === second.weekday;
}

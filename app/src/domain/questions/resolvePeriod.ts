import type { CalendarPeriod, Period, PeriodUnit } from '@tallyroll/common/api/ask';
import {
  addDays,
  addMonths,
  addQuarters,
  addWeeks,
  addYears,
  getISODay,
  parseISO,
  setDate,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
  startOfQuarter,
  startOfYear,
} from 'date-fns';

import {
  type CalendarDate,
  type DateRange,
  getMonth,
  shiftDate,
  toCalendarDate,
} from '../calendar/calendarDates';

type PeriodOfKind<Kind extends CalendarPeriod['kind']> = Extract<CalendarPeriod, { kind: Kind }>;

const CALENDAR_UNITS = {
  day: { getStart: startOfDay, add: addDays },
  week: { getStart: startOfISOWeek, add: addWeeks },
  month: { getStart: startOfMonth, add: addMonths },
  quarter: { getStart: startOfQuarter, add: addQuarters },
  year: { getStart: startOfYear, add: addYears },
};
const ISO_SATURDAY = 6;
/** The cycles searched for a recurring period. 29 February can be 8 years ago. */
const RECENT_OFFSETS = [0, -1, -2, -3, -4, -5, -6, -7, -8];

function createRange(start: Date, exclusiveEnd: Date): DateRange {
  return { startDate: toCalendarDate(start), endDate: toCalendarDate(addDays(exclusiveEnd, -1)) };
}

function getWeekday(today: Date, weekOffset: number, isoWeekday: number): Date {
  return addDays(addWeeks(startOfISOWeek(today), weekOffset), isoWeekday - 1);
}

function resolveRelative(unit: PeriodUnit, offset: number, today: Date): DateRange {
  if (unit === 'weekend') {
    // On a weekday, "this weekend" is the one that has just ended.
    const weekOffset = offset === 0 && getISODay(today) < ISO_SATURDAY ? -1 : offset;
    const saturday = getWeekday(today, weekOffset, ISO_SATURDAY);
    return createRange(saturday, addDays(saturday, 2));
  }
  const { getStart, add } = CALENDAR_UNITS[unit];
  const start = add(getStart(today), offset);
  return createRange(start, add(start, 1));
}

function listMonthStarts({ month, year, yearOffset }: PeriodOfKind<'date' | 'months'>, today: Date): Date[] {
  const offsets = year === undefined && yearOffset === undefined ? RECENT_OFFSETS : [yearOffset ?? 0];
  return offsets.map((offset) => new Date((year ?? today.getFullYear()) + offset, month! - 1));
}

function listDates(period: PeriodOfKind<'date'>, today: Date): Date[] {
  const monthOffsets = period.monthOffset === undefined ? RECENT_OFFSETS : [period.monthOffset];
  const monthStarts = period.month
    ? listMonthStarts(period, today)
    : monthOffsets.map((offset) => addMonths(startOfMonth(today), offset));
  // A day that its month lacks overflows into the next month.
  return monthStarts
    .map((start) => setDate(start, period.day))
    .filter((date) => date.getDate() === period.day);
}

/** Returns every range that `period` can mean, newest first. The first can lie in the future. */
function listOccurrences(period: CalendarPeriod, today: Date): DateRange[] {
  const createDayRange = (date: Date) => createRange(date, addDays(date, 1));
  switch (period.kind) {
    case 'relative':
      return [resolveRelative(period.unit, period.offset, today)];
    case 'rolling':
      return [
        createRange(addDays(CALENDAR_UNITS[period.unit].add(today, -period.count), 1), addDays(today, 1)),
      ];
    case 'year':
      return [createRange(new Date(period.year, 0), new Date(period.year + 1, 0))];
    case 'months':
      return listMonthStarts(period, today).map((start) =>
        createRange(start, addMonths(start, period.monthCount)),
      );
    case 'date':
      return listDates(period, today).map(createDayRange);
    case 'weekday': {
      const weekOffsets = period.weekOffset === undefined ? RECENT_OFFSETS : [period.weekOffset];
      return weekOffsets.map((offset) => createDayRange(getWeekday(today, offset, period.weekday)));
    }
  }
}

/** Like listOccurrences, without those of a recurring period that start after `latestStartDate`. */
function listPastOccurrences(
  period: CalendarPeriod,
  today: CalendarDate,
  latestStartDate = today,
): DateRange[] {
  const occurrences = listOccurrences(period, parseISO(today));
  if (occurrences.length <= 1) return occurrences;
  const excludesToday = 'excludesToday' in period && period.excludesToday;
  return occurrences.filter(({ startDate, endDate }) =>
    excludesToday ? endDate < today : startDate <= latestStartDate,
  );
}

function resolveRange(start: CalendarPeriod, end: CalendarPeriod, today: CalendarDate): DateRange | null {
  // "1 to 31 March" means the current March while it is running, and "Monday to Friday" the current week.
  const latestEndDate =
    end.kind === 'weekday' ? resolveRelative('week', 0, parseISO(today)).endDate : `${getMonth(today)}-31`;
  const starts = listOccurrences(start, parseISO(today));
  for (const { endDate } of listPastOccurrences(end, today, latestEndDate)) {
    const startDate = starts.find((occurrence) => occurrence.startDate <= endDate)?.startDate;
    if (startDate && (startDate <= today || starts.length === 1)) return { startDate, endDate };
  }
  return null;
}

/**
 * Resolves `period` with the phone's calendar. Weeks start on Monday, and a missing end is unbounded.
 * Returns null for a period that does not exist, such as a range that ends before it starts.
 */
export function resolvePeriod(period: Period | null, today: CalendarDate): Partial<DateRange> | null {
  if (period === null) return {};
  if (period.kind === 'range') return resolveRange(period.start, period.end, today);
  const [range] = listPastOccurrences('boundary' in period ? period.boundary : period, today);
  if (!range) return null;

  if (period.kind === 'until') return { endDate: range.endDate };
  if (period.kind === 'before') return { endDate: shiftDate(range.startDate, -1) };
  if (period.kind !== 'since' && period.kind !== 'after') return range;
  const startDate = period.kind === 'since' ? range.startDate : shiftDate(range.endDate, 1);
  return startDate <= today ? { startDate, endDate: today } : null;
}

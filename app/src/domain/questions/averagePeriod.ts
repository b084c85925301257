import type { AverageUnit } from '@tallyroll/common/api/ask';
import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  differenceInMonths,
  getDaysInMonth,
  parseISO,
} from 'date-fns';

import {
  type CalendarDate,
  type DateRange,
  getDayNumber,
  getMonth,
  getMonthRange,
  shiftMonth,
} from '../calendar/calendarDates';
import { type Ledger, listMonths } from '../ledger/ledger';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Narrows `range` to the time that the ledger covers, because empty time would lower an average. */
export function getCoveredRange(
  range: Partial<DateRange>,
  unit: AverageUnit,
  ledger: Ledger,
  today: CalendarDate,
): DateRange {
  const firstMonth = listMonths(ledger).at(-1) ?? getMonth(today);
  const isMonthly = unit === 'month' || unit === 'year';
  const firstDate = isMonthly ? `${firstMonth}-01` : (ledger[firstMonth]?.at(-1)?.date ?? today);
  if (range.endDate && range.endDate < firstDate)
    return { startDate: range.startDate ?? range.endDate, endDate: range.endDate };

  const startDate = range.startDate && range.startDate > firstDate ? range.startDate : firstDate;
  if (range.endDate && range.endDate <= today) return { startDate, endDate: range.endDate };

  // The running month has paid its monthly bills in part of its days, which would raise a monthly average.
  const previousMonthEnd = getMonthRange(shiftMonth(getMonth(today), -1)).endDate;
  return { startDate, endDate: isMonthly && startDate <= previousMonthEnd ? previousMonthEnd : today };
}

function countMonths({ startDate, endDate }: DateRange): number {
  const start = parseISO(startDate);
  const exclusiveEnd = addDays(parseISO(endDate), 1);
  const wholeMonthCount = differenceInMonths(exclusiveEnd, start);
  const remainderStart = addMonths(start, wholeMonthCount);
  return (
    wholeMonthCount + differenceInCalendarDays(exclusiveEnd, remainderStart) / getDaysInMonth(remainderStart)
  );
}

/** Returns how many of `unit` fit in `range`. It is at least 1, so that an average never extrapolates. */
export function countUnits(range: DateRange, unit: AverageUnit): number {
  const dayCount = getDayNumber(range.endDate) - getDayNumber(range.startDate) + 1;
  const monthCount = countMonths(range);
  const counts = {
    day: dayCount,
    week: dayCount / DAYS_PER_WEEK,
    month: monthCount,
    year: monthCount / MONTHS_PER_YEAR,
  };
  return Math.max(counts[unit], 1);
}

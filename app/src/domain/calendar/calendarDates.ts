import { addDays, addMonths, format, getDaysInMonth, parseISO } from 'date-fns';

/** A day as YYYY-MM-DD, never an instant. Such strings sort chronologically. */
export type CalendarDate = string;
/** A month as YYYY-MM. */
export type Month = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

export function getMonth(date: CalendarDate): Month {
  return date.slice(0, 7);
}

export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthRange(month: Month): DateRange {
  return { startDate: `${month}-01`, endDate: `${month}-${getDaysInMonth(parseISO(month))}` };
}

/** Returns the days since 1970-01-01. It creates no Date object, so loops over the ledger can call it. */
export function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

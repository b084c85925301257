import {
  type CalendarDate,
  type DateRange,
  getMonth,
  getMonthRange,
  shiftMonth,
} from '../calendar/calendarDates';

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getDatePresets(today: CalendarDate) {
  const year = Number(today.slice(0, 4));
  return {
    thisMonth: getMonthRange(getMonth(today)),
    lastMonth: getMonthRange(shiftMonth(getMonth(today), -1)),
    thisYear: getYearRange(year),
    lastYear: getYearRange(year - 1),
  };
}

export type DatePreset = keyof ReturnType<typeof getDatePresets>;

export function findDatePreset(range: DateRange, today: CalendarDate): DatePreset | undefined {
  const presets = getDatePresets(today);
  return (Object.keys(presets) as DatePreset[]).find(
    (preset) => presets[preset].startDate === range.startDate && presets[preset].endDate === range.endDate,
  );
}

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Adds `dayCount` to a YYYY-MM-DD date, whatever the server's time zone. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getUtcToday(): string {
  return new Date().toISOString().slice(0, 10);
}

export const getEarlierDate = (left: string, right: string) => (left < right ? left : right);
export const getLaterDate = (left: string, right: string) => (left > right ? left : right);

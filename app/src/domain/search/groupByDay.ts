import { type FilterResult, sumMatches, type TransactionMatch } from './filterTransactions';
import type { CalendarDate } from '../calendar/calendarDates';

export interface DayGroup extends FilterResult {
  date: CalendarDate;
}

/** Groups the first `minMatchCount` matches and the rest of their last day, so that every subtotal is complete. */
export function groupByDay(matches: readonly TransactionMatch[], minMatchCount: number): DayGroup[] {
  const groups: DayGroup[] = [];
  let startIndex = 0;
  while (startIndex < Math.min(matches.length, minMatchCount)) {
    const { date } = matches[startIndex]!.transaction;
    let endIndex = startIndex + 1;
    while (matches[endIndex]?.transaction.date === date) endIndex++;
    const dayMatches = matches.slice(startIndex, endIndex);
    groups.push({ date, matches: dayMatches, ...sumMatches(dayMatches) });
    startIndex = endIndex;
  }
  return groups;
}

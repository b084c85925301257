import { memoize } from '../memoize';
import type { DateOrder } from '../types';
import { cleanCell } from './cellText';
import { parseDateText } from './dateText';

/** A time makes each cell unique, so the cache is keyed by the text before the space or "T" that precedes it. */
function removeTime(cell: string): string {
  const colonIndex = cell.indexOf(':');
  if (colonIndex < 0) return cell;
  const hasOneDigitHour = cell[colonIndex - 2] === ' ';
  return cell.slice(0, Math.max(0, colonIndex - (hasOneDigitHour ? 2 : 3)));
}

/** Returns a cached function from the cell of a date column to YYYY-MM-DD, or null. */
export function createDateReader(order: DateOrder): (cell: string) => string | null {
  const readDate = memoize((cell) => parseDateText(cleanCell(cell), order));
  return (cell) => (cell.length > 10 ? (readDate(removeTime(cell)) ?? readDate(cell)) : readDate(cell));
}

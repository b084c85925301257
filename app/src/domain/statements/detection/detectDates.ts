import { createDateReader } from '../parsing/createDateReader';
import type { DateOrder, StatementLayout } from '../types';
import { isNumberDate } from './cellShapes';
import { classifyDateHeader } from './headerKeywords';
import type { ColumnProfile } from './profileColumns';
import { countMatches } from './statistics';

const RANK_BY_DATE_KIND = { purchase: 0, date: 1, booking: 2, value: 3, unknown: 4, other: 5 };
/** More than one, so that a single mistyped date does not decide the order of a long file. */
const DECISIVE_DATE_COUNT = 5;
const MS_PER_YEAR = 365 * 86_400_000;
/** A leading year or a month name. */
const ORDERED_DATE_PATTERN = /^\d{4}\D|^\d{1,2}[\s./-]*[^\d\s./-]{3}|^[^\d\s]{3,}\s\d{1,2},/;

function getDateRank({ headerText }: ColumnProfile): number {
  return RANK_BY_DATE_KIND[classifyDateHeader(headerText) ?? 'unknown'];
}

function holdsNumberDates({ shape, filledTexts }: ColumnProfile): boolean {
  return shape !== 'empty' && countMatches(filledTexts, isNumberDate) > filledTexts.length / 2;
}

/** Returns the date columns, the purchase date first. */
export function detectDateColumns(profiles: readonly ColumnProfile[]): ColumnProfile[] {
  const writtenColumns = profiles.filter(({ shape }) => shape === 'date');
  const hasTransactionDate = writtenColumns.some((profile) => getDateRank(profile) < RANK_BY_DATE_KIND.other);
  // Serials and compact dates look like any other number, so they count only where no date is written out.
  const numberColumns = hasTransactionDate ? [] : profiles.filter(holdsNumberDates);
  const columns = [...writtenColumns, ...numberColumns].sort(
    (left, right) => getDateRank(left) - getDateRank(right),
  );
  return columns.filter(
    (profile, index) =>
      index === 0 ||
      (profile.shape === 'date'
        ? getDateRank(profile) < RANK_BY_DATE_KIND.other
        : /dat|fecha|дат/.test(profile.headerText)),
  );
}

function measureSpan(dates: readonly (string | null)[]): number {
  const times = dates.filter((date) => date !== null).map((date) => Date.parse(date));
  return Math.max(...times) - Math.min(...times);
}

/** "24-03-15" fits day-first order too, but a statement read that way spans years instead of weeks. */
function isYearFirst(cells: readonly string[]): boolean {
  const [yearFirstDates, ...otherReadings] = (['YMD', 'DMY', 'MDY'] as const).map((order) =>
    cells.map(createDateReader(order)),
  ) as [(string | null)[], ...(string | null)[][]];
  const validCount = countMatches(yearFirstDates, Boolean);
  const isCompact = new Set(yearFirstDates).size >= 3 && measureSpan(yearFirstDates) < MS_PER_YEAR;
  return otherReadings.every((dates) => {
    const otherValidCount = countMatches(dates, Boolean);
    return (
      otherValidCount < validCount ||
      (otherValidCount === validCount && isCompact && measureSpan(dates) > 2 * MS_PER_YEAR)
    );
  });
}

/** Reads every row until the order is certain, since one late date can decide it. */
export function detectDateOrder(
  rows: readonly string[][],
  startIndex: number,
  columnIndexes: readonly number[],
  sampleCells: readonly string[],
): { dateOrder: DateOrder; dateAmbiguity: StatementLayout['dateAmbiguity'] } {
  if (isYearFirst(sampleCells)) return { dateOrder: 'YMD', dateAmbiguity: null };

  const readDayFirst = createDateReader('DMY');
  const readMonthFirst = createDateReader('MDY');
  // ISO dates, month names and other text read the same in both orders, however many rows follow.
  const isOrderIrrelevant = sampleCells.every(
    (cell) => ORDERED_DATE_PATTERN.test(cell) || (readDayFirst(cell) ?? readMonthFirst(cell)) === null,
  );
  let dayFirstCount = 0;
  let monthFirstCount = 0;
  let dateAmbiguity: StatementLayout['dateAmbiguity'] = null;
  const endIndex = isOrderIrrelevant ? Math.min(rows.length, startIndex + sampleCells.length) : rows.length;
  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
    for (const columnIndex of columnIndexes) {
      // A label such as "Pending" can precede the date.
      const text = (rows[rowIndex]![columnIndex] ?? '').replace(/^\D+(?=\d+\/)/, '');
      const dayFirstDate = readDayFirst(text);
      const monthFirstDate = readMonthFirst(text);
      if (dayFirstDate === monthFirstDate) continue;
      if (monthFirstDate === null) dayFirstCount++;
      else if (dayFirstDate === null) monthFirstCount++;
      else dateAmbiguity ??= { text: text.trim(), dayFirstDate, monthFirstDate };
    }
    if (Math.abs(dayFirstCount - monthFirstCount) >= DECISIVE_DATE_COUNT) break;
  }
  if (dayFirstCount !== monthFirstCount) {
    return { dateOrder: dayFirstCount > monthFirstCount ? 'DMY' : 'MDY', dateAmbiguity: null };
  }
  // The order that keeps the dates closer together is the better proposal.
  const isMonthFirstCloser =
    measureSpan(sampleCells.map(readMonthFirst)) < measureSpan(sampleCells.map(readDayFirst));
  return { dateOrder: isMonthFirstCloser ? 'MDY' : 'DMY', dateAmbiguity };
}

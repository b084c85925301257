import type { CalendarPeriod } from '@tallyroll/common/api/ask';
import { findMonthNumber } from '@tallyroll/common/dates/monthNames';

import type { Meaning } from './createLexicon';

export type DateOrder = 'DMY' | 'MDY' | 'ambiguous';

const YEAR_PATTERN = /^((?:19|20)\d\d)(?:-?\p{Script=Cyrillic}{1,2})?$/u;
const ORDINAL_PATTERN = /^(\d{1,2})(?:st|nd|rd|th|er|ere|e|eme|[ºª°o]|-?\p{Script=Cyrillic}{1,2})$/u;
const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)(?:-(\d\d))?$/;
const MONTH_YEAR_PATTERN = /^(\d\d?)[./](\d{4})$/;
const DAY_MONTH_PATTERN = /^(\d\d?)([./])(\d\d?)(?:[./](\d+))?$/;
const MONTHS_PER_YEAR = 12;

const UNSUPPORTED: Meaning[] = [{ role: 'unsupported' }];

function parseSymbol(symbol: string): Meaning[] | undefined {
  if (/^[,;&+]$/.test(symbol)) return [{ role: 'conjunction' }];
  if (/^[-–—]$/.test(symbol)) return [{ role: 'rangeEnd' }, { role: 'filler' }];
  if (/^\p{Sc}$/u.test(symbol)) return [{ role: 'spendingNoun' }];
  return /^[<>%•]$/.test(symbol) ? UNSUPPORTED : undefined;
}

function createMonth(month: number, year?: number): CalendarPeriod {
  return { kind: 'months', month, monthCount: 1, year };
}

function parseDayMonth(
  [, first, separator, second, yearText]: RegExpExecArray,
  dateOrder: DateOrder,
): Meaning[] {
  const order = separator === '.' ? 'DMY' : dateOrder;
  if (order === 'ambiguous' && Number(first) !== Number(second)) return UNSUPPORTED;
  const [day, month] = order === 'MDY' ? [second, first] : [first, second];
  const year = yearText === undefined ? undefined : Number(yearText.padStart(4, '20'));
  return [{ period: { kind: 'date', day: Number(day), month: Number(month), year } }];
}

/** Returns the order that the numeric dates among `words` prove, as 3/15 does. */
export function detectDateOrder(words: readonly string[]): DateOrder {
  for (const word of words) {
    const [, first, , second] = DAY_MONTH_PATTERN.exec(word) ?? [];
    if (Number(first) > MONTHS_PER_YEAR) return 'DMY';
    if (Number(second) > MONTHS_PER_YEAR) return 'MDY';
  }
  return 'ambiguous';
}

/** Returns the meanings of a symbol, a number, a numeric date or a month name. They hold in every language. */
export function parseLiteral(word: string, dateOrder: DateOrder): Meaning[] | undefined {
  const namedMonth = findMonthNumber(word);
  if (namedMonth) return [{ period: createMonth(namedMonth) }];
  if (!/^\d/.test(word)) return parseSymbol(word);

  const year = YEAR_PATTERN.exec(word);
  if (year) return [{ period: { kind: 'year', year: Number(year[1]) } }];
  if (/^\d+$/.test(word)) return [{ number: Number(word) }];
  const ordinal = ORDINAL_PATTERN.exec(word);
  if (ordinal) return [{ ordinal: Number(ordinal[1]) }];
  const monthYear = MONTH_YEAR_PATTERN.exec(word);
  if (monthYear) return [{ period: createMonth(Number(monthYear[1]), Number(monthYear[2])) }];
  const dayMonth = DAY_MONTH_PATTERN.exec(word);
  if (dayMonth) return parseDayMonth(dayMonth, dateOrder);

  const [, isoYear, month, day] = (ISO_DATE_PATTERN.exec(word) ?? []).map(Number);
  if (month === undefined) return undefined;
  if (Number.isNaN(day)) return [{ period: createMonth(month, isoYear) }];
  return [{ period: { kind: 'date', day: day!, month, year: isoYear } }];
}

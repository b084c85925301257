import { findMonthNumber } from '@tallyroll/common/dates/monthNames';
import { foldText } from '@tallyroll/common/text';

import type { DateOrder } from '../types';

const MIN_YEAR = 1970;
const MAX_YEAR = 2069;
const MAX_DATE_TEXT_LENGTH = 64;
const MS_PER_DAY = 86_400_000;
const SECONDS_PER_DAY = 86_400;
/** The spreadsheet serial of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

const TIME_PATTERN =
  /(?:^|[\s,t_-])\d{1,2}[:h]\d{2}(?::\d{2}(?:[.,]\d+)?)?(?:\s?[ap]\.?\s?m\.?)?\s?(?:z|utc|gmt|msk|[a-z]{1,3}t)?\s?(?:[+-]\d{2}(?::?\d{2})?)?(?=$|[\s,])/;
const NUMERIC_DATE_PATTERN =
  /^(?:([a-zа-яі-]+)\.?,? )?(\d{1,4})([./\- ]) ?(\d{1,2})\3 ?(\d{1,4})(?:\.|z|[+-]\d\d:\d\d| ?[гр]\.?|[ -]+\d\d?\.\d\d(?:\.\d+){0,2})?(?:[ ,-]+(?:at|um|a|as|alle|в|о)?)?$/;
const WORD_OR_NUMBER_PATTERN = /\d+|[a-zа-яєіґ]+/g;
const FILLER_WORDS = new Set(
  'de del of st nd rd th er o at um a as las alle ore г р года року в о feira uhr'.split(' '),
);
const WEEKDAY_PATTERN =
  /^(?:mo|tu|we|th|fr|sa|su|di|mi|do|so|lu|ma|me|je|ve|ju|vi|gi|se|te|qu|пн|вт|ср|чт|пт|сб|вс|нд)(?:[a-z]{0,2}|[a-z]*(?:day|tag|woch|di|che|es|do|ngo|ica|ato|nda|rca|ta)(?:-feira)?)$/;
const SERIAL_PATTERN = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const COMPACT_DATE_PATTERN = /^(\d{6}|\d{8})(?:t?\d{6}(?:\D.*)?)?$/;

function toIsoDate(yearText: string, month: number, day: number): string | null {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  let year = Number(yearText);
  if (yearText.length === 2) year += 2000 + year > MAX_YEAR ? 1900 : 2000;
  if (!(year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12)) return null;
  // Date.UTC carries an invalid day into the next month.
  if (new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== day) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

function readNumericParts(first: string, second: string, third: string, order: DateOrder): string | null {
  if (first.length === 4 || (order === 'YMD' && third.length <= 2)) {
    return toIsoDate(first, Number(second), Number(third));
  }
  if (order === 'MDY') return toIsoDate(third, Number(first), Number(second));
  return toIsoDate(third, Number(second), Number(first));
}

function readNamedMonthDate(text: string): string | null {
  const tokens = (text.match(WORD_OR_NUMBER_PATTERN) ?? []).filter((token) => !FILLER_WORDS.has(token));
  if (tokens.length === 4 && WEEKDAY_PATTERN.test(tokens[0]!)) tokens.shift();
  if (tokens.length !== 3) return null;
  const [first, second, third] = tokens as [string, string, string];
  const leadingMonth = findMonthNumber(first);
  if (leadingMonth) return toIsoDate(third, leadingMonth, Number(second));
  const month = findMonthNumber(second);
  if (!month) return null;
  return first.length === 4 ? toIsoDate(first, month, Number(third)) : toIsoDate(third, month, Number(first));
}

/** Converts a spreadsheet serial to YYYY-MM-DD. The time is rounded to seconds, as a spreadsheet shows it. */
export function convertSerialToDate(serial: number): string {
  const dayCount = Math.floor(Math.round(serial * SECONDS_PER_DAY) / SECONDS_PER_DAY) - UNIX_EPOCH_SERIAL;
  const date = new Date(dayCount * MS_PER_DAY);
  return Number.isNaN(date.getTime()) ? String(serial) : date.toISOString().slice(0, 10);
}

/** Reads a date written with separators or a month name. A time and its offset are ignored. */
export function parseWrittenDate(text: string, order: DateOrder): string | null {
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  const dateText = foldText(text)
    .replace(/[\s\u200e\u200f\u202a-\u202e]+/g, ' ')
    .replace(/ as of .*/, '')
    .replace(TIME_PATTERN, '')
    .replace(/^[ ,]+| $/g, '');
  const match = NUMERIC_DATE_PATTERN.exec(dateText);
  if (!match || (match[1] && !WEEKDAY_PATTERN.test(match[1]))) return readNamedMonthDate(dateText);
  return readNumericParts(match[2]!, match[4]!, match[5]!, order);
}

/** Reads a date that looks like a number: a spreadsheet serial, 20240315, 15032024 or 150324. */
export function parseNumberDate(text: string, order: DateOrder): string | null {
  if (SERIAL_PATTERN.test(text)) return convertSerialToDate(Number(text.replace(',', '.')));
  const digits = COMPACT_DATE_PATTERN.exec(text.toLowerCase())?.[1];
  if (!digits) return null;
  const yearFirstDate =
    digits.length === 8
      ? readNumericParts(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6), order)
      : null;
  return yearFirstDate ?? readNumericParts(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4), order);
}

/** Reads the cell of a date column as YYYY-MM-DD, the day as printed. */
export function parseDateText(text: string, order: DateOrder): string | null {
  return parseNumberDate(text, order) ?? parseWrittenDate(text, order);
}

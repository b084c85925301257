import { findMonthNumber } from '@tallyroll/common/dates/monthNames';

import type { TextRange } from '../lines/textLine';
import type { ReceiptLocale } from '../locale/detectLocale';

type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** A date as printed, with each calendar date that it can mean. */
export interface PrintedDate extends TextRange {
  readings: { year: string; month: number; day: string; likelihood: number }[];
  /** From 0 to 1: how much the format alone looks like a date. */
  formatWeight: number;
}

/** A date may be followed by its time without a space. */
const END = String.raw`(?=\d\d:\d\d|(?!:\d)\D|$)`;
const YEAR = String.raw`(?:19|20)\d\d|\d\d`;
const SEPARATOR = String.raw` ?[./,-] ?| `;
const NUMERIC_PATTERN = new RegExp(
  String.raw`(?<!\d[./-]?)(\d\d?)(${SEPARATOR})(\d\d?)(${SEPARATOR})(${YEAR})${END}(?![./-]\d\d(?!:))`,
  'g',
);
const ISO_PATTERN = /(?<!\d)((?:19|20)\d\d) ?[./年-] ?(\d\d?) ?[./月-] ?(\d\d?)/g;
/** OCR reads a slash as 1 or 7, loses one separator, or joins the date to the number before it. */
const DAMAGED_PATTERN = new RegExp(
  String.raw`(\d\d)([./-]|[17:]?)(\d\d)([./-]|[17:]?)(20[0-3]\d)${END}`,
  'g',
);
const DAY_MONTH_NAME_PATTERN = new RegExp(
  String.raw`(?<!\d)(\d\d?)(?:st|nd|rd|th|er)?[\s./-]*(?:de )?(\p{L}{3,10})[\s.,/'-]*(?:del? )?(${YEAR})${END}(?![.,:/]\d)`,
  'giu',
);
const MONTH_NAME_DAY_PATTERN = new RegExp(
  String.raw`(\p{L}{3,10})[\s./-]*(\d\d?)(?:st|nd|rd|th)?[\s.,/'’-]+(${YEAR})${END}(?![.,:/]\d)`,
  'giu',
);
const MISREAD_DIGIT_PATTERN =
  /(?<=\d[./-]?)[OoОоCDIl](?=[\d./-])|(?<!\p{L})[OoОоIl](?=\d[./-])|(?<=[./-]\d)[OoОо](?!\p{L})/gu;

const UNUSUAL_ORDER_LIKELIHOOD = 0.15;
export const DOUBTFUL_ORDER_LIKELIHOOD = 0.7;

function getOrderLikelihoods(
  { country, isDateOrderCertain }: ReceiptLocale,
  separator: string,
): Record<DateOrder, number> {
  const order = country.dateOrder ?? 'dayFirst';
  if (order === 'mixed')
    return { monthFirst: 1, dayFirst: DOUBTFUL_ORDER_LIKELIHOOD, yearFirst: DOUBTFUL_ORDER_LIKELIHOOD };
  // Month-first dates are almost never written with dots.
  const isDoubtful = !isDateOrderCertain && !(separator === '.' && order === 'dayFirst');
  const otherLikelihood = isDoubtful ? DOUBTFUL_ORDER_LIKELIHOOD : UNUSUAL_ORDER_LIKELIHOOD;
  return {
    dayFirst: otherLikelihood,
    monthFirst: otherLikelihood,
    yearFirst: UNUSUAL_ORDER_LIKELIHOOD,
    [order]: 1,
  };
}

function readNumericDate(match: RegExpExecArray, locale: ReceiptLocale, weight: number): PrintedDate {
  const [first, firstSeparator, second, secondSeparator, third] = match
    .slice(1)
    .map((part) => part.trim()) as [string, string, string, string, string];
  const likelihoods = getOrderLikelihoods(locale, firstSeparator);
  const readings = [
    { day: first, month: Number(second), year: third, likelihood: likelihoods.dayFirst },
    { day: second, month: Number(first), year: third, likelihood: likelihoods.monthFirst },
    ...(third.length === 2 && first.length === 2
      ? [{ day: third, month: Number(second), year: first, likelihood: likelihoods.yearFirst }]
      : []),
  ];
  const separatorCount = [firstSeparator, secondSeparator].filter((separator) =>
    /[./-]/.test(separator),
  ).length;
  const isRegular = separatorCount === 2 && firstSeparator === secondSeparator;
  const isPadded = first.length === 2 && second.length === 2;
  const irregularWeight =
    third.length === 4 ? 0.2 + 0.2 * separatorCount : isPadded ? 0.1 + 0.15 * separatorCount : 0;
  const regularWeight = isPadded || third.length === 4 || firstSeparator === '/' ? 1 : 0.5;
  return {
    ...getRange(match),
    readings,
    formatWeight: weight * (isRegular ? regularWeight : irregularWeight),
  };
}

function getRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

export function findPrintedDates(lineText: string, locale: ReceiptLocale): PrintedDate[] {
  const text = lineText
    .replace(MISREAD_DIGIT_PATTERN, (letter) => (/[Il]/.test(letter) ? '1' : '0'))
    .replaceAll('\t', ' ');
  const readOrdered = (
    match: RegExpExecArray,
    year: string,
    month: number | undefined,
    day: string,
  ): PrintedDate[] =>
    month ? [{ ...getRange(match), readings: [{ year, month, day, likelihood: 1 }], formatWeight: 1 }] : [];
  const dates = [
    ...[...text.matchAll(ISO_PATTERN)].flatMap((match) =>
      readOrdered(match, match[1]!, Number(match[2]), match[3]!),
    ),
    ...[...text.matchAll(DAY_MONTH_NAME_PATTERN)].flatMap((match) =>
      readOrdered(match, match[3]!, findMonthNumber(match[2]!), match[1]!),
    ),
    ...[...text.matchAll(MONTH_NAME_DAY_PATTERN)].flatMap((match) =>
      readOrdered(match, match[3]!, findMonthNumber(match[1]!), match[2]!),
    ),
    ...[...text.matchAll(NUMERIC_PATTERN)].map((match) => readNumericDate(match, locale, 1)),
    ...[...text.matchAll(DAMAGED_PATTERN)].map((match) => readNumericDate(match, locale, 0.7)),
  ];
  const overlaps = (left: TextRange, right: TextRange) => left.start < right.end && right.start < left.end;
  return dates
    .sort((left, right) => right.formatWeight - left.formatWeight)
    .filter((date, index) => !dates.slice(0, index).some((other) => overlaps(date, other)));
}

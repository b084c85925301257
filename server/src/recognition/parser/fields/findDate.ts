import { findMonthNumber } from '@tallyroll/common/dates/monthNames';
import { addDays, isExists, lightFormat, parseISO } from 'date-fns';

import type { ReceiptLine } from '../lines/ReceiptLine';
import { getDigitConfidence, type TextRange } from '../lines/textLine';
import type { ReceiptLocale } from '../locale/detectLocale';
import { hasKeyword } from '../vocabulary/findKeywords';
import { type Field, UNREADABLE_FIELD } from './Field';

type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** A date as printed, with each calendar date that it can mean. */
interface PrintedDate extends TextRange {
  readings: { year: string; month: number; day: string; likelihood: number }[];
  /** From 0 to 1: how much the format alone looks like a date. */
  formatWeight: number;
}

const EARLIEST_YEAR = 1995;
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
  String.raw`(?<!\d)(\d\d?)(?:st|nd|rd|th|er)?[\s./-]*(?:de )?(\p{L}{3,10})[\s.,/'-]*(?:del? )?(${YEAR})${END}(?![.,:]\d)`,
  'giu',
);
const MONTH_NAME_DAY_PATTERN = new RegExp(
  String.raw`(\p{L}{3,10})[\s./-]*(\d\d?)(?:st|nd|rd|th)?[\s.,/'’-]+(${YEAR})${END}(?![.,:]\d)`,
  'giu',
);
const TIME_PATTERN = /(?:[01]?\d|2[0-3]) ?[:hH] ?[0-5]\d|\d ?[ap]m\b/i;
const MISREAD_DIGIT_PATTERN =
  /(?<=\d[./-]?)[OoОоIl](?=[\d./-])|(?<!\p{L})[OoОоIl](?=\d[./-])|(?<=[./-]\d)[OoОо](?!\p{L})/gu;

const UNUSUAL_ORDER_LIKELIHOOD = 0.15;
const DOUBTFUL_ORDER_LIKELIHOOD = 0.7;
const UNUSUAL_ORDER_WEIGHT = 0.6;
const MIN_SCORE = 0.25;
const MAX_CONFIDENCE = 0.98;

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

function findPrintedDates(lineText: string, locale: ReceiptLocale): PrintedDate[] {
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

function toCalendarDate({ year, month, day }: PrintedDate['readings'][number]): string | null {
  const fullYear = year.length === 4 ? Number(year) : 2000 + Number(year);
  if (fullYear < EARLIEST_YEAR || !isExists(fullYear, month - 1, Number(day))) return null;
  return lightFormat(new Date(fullYear, month - 1, Number(day)), 'yyyy-MM-dd');
}

/** A purchase date has a time or a date label beside it; an expiry date has a label of its own. */
function weighContext(line: ReceiptLine, date: PrintedDate, nextLine?: ReceiptLine): number {
  const nearestLabel = line.keywords.findLast(
    (keyword) => keyword.end <= date.start && hasKeyword([keyword], 'date', 'otherDate'),
  );
  if (nearestLabel?.kinds.has('otherDate')) return 0.1;
  const otherText = `${line.text.slice(0, date.start)} ${line.text.slice(date.end)}`;
  const timeWeight = TIME_PATTERN.test(otherText) ? 1 : TIME_PATTERN.test(nextLine?.text ?? '') ? 0.3 : 0;
  return 1 + timeWeight + (nearestLabel ? 1 : 0);
}

/** The support that one printed date gives to each calendar date that it can mean. */
interface Ballot {
  scoreByDate: Map<string, number>;
  /** The probability that the digits are a well-read purchase date. */
  certainty: number;
}

function createBallot(
  printedDate: PrintedDate,
  line: ReceiptLine,
  contextWeight: number,
  latestDate: string,
): Ballot {
  const readings = printedDate.readings
    .flatMap((reading) => {
      const date = toCalendarDate(reading);
      return date !== null && date <= latestDate ? { date, likelihood: reading.likelihood } : [];
    })
    // Where two orders give one date, the likelier comes last and is kept.
    .sort((left, right) => left.likelihood - right.likelihood);
  const bestLikelihood = readings.at(-1)?.likelihood ?? 0;
  // A date that fits only an order unusual for the country is as likely to be misread.
  const orderWeight = bestLikelihood >= DOUBTFUL_ORDER_LIKELIHOOD ? 1 : UNUSUAL_ORDER_WEIGHT;
  const digitConfidence = getDigitConfidence(line, printedDate);
  const weight = printedDate.formatWeight * contextWeight;
  const score = (weight * orderWeight * (1 + digitConfidence)) / 2;
  return {
    scoreByDate: new Map(
      readings.map(({ date, likelihood }) => [date, (score * likelihood) / bestLikelihood]),
    ),
    certainty: Math.min(1, 0.45 + weight / 2) * Math.min(1, 0.1 + digitConfidence) * orderWeight,
  };
}

function countVotes(ballots: Ballot[], date: string): number {
  return ballots.reduce((sum, { scoreByDate }) => sum + (scoreByDate.get(date) ?? 0), 0);
}

/** Finds the purchase date. Every printed date votes for the calendar dates that it can mean. */
export function findDate(lines: ReceiptLine[], locale: ReceiptLocale, today: string): Field {
  // The phone's time zone can be a day ahead of the server's.
  const latestDate = lightFormat(addDays(parseISO(today), 1), 'yyyy-MM-dd');
  const ballots = lines.flatMap((line) =>
    findPrintedDates(line.text, locale).map((printedDate) =>
      createBallot(printedDate, line, weighContext(line, printedDate, lines[line.index + 1]), latestDate),
    ),
  );
  const dates = [...new Set(ballots.flatMap(({ scoreByDate }) => [...scoreByDate.keys()]))];
  const ranking = dates
    .map((date) => ({ date, score: countVotes(ballots, date) }))
    .sort((left, right) => right.score - left.score);
  const [best, ...rivals] = ranking;
  if (!best || best.score < MIN_SCORE) return UNREADABLE_FIELD;

  const supporters = ballots.filter(({ scoreByDate }) => scoreByDate.has(best.date));
  const opponents = ballots.filter((ballot) => !supporters.includes(ballot));
  // Two dates printed in different orders settle each other's order.
  const rivalScores = rivals.map(({ date, score }) =>
    supporters.every(({ scoreByDate }) => scoreByDate.has(date)) ? score : countVotes(opponents, date),
  );
  const doubt = supporters.reduce((product, { certainty }) => product * (1 - certainty), 1);
  return {
    value: best.date,
    confidence: Math.min(MAX_CONFIDENCE, 1 - doubt, 1.35 - Math.max(0, ...rivalScores) / best.score),
  };
}

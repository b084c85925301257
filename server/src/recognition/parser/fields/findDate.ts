import { addDays, isExists, lightFormat, parseISO } from 'date-fns';

import { type Field, UNREADABLE_FIELD } from './Field';
import { DOUBTFUL_ORDER_LIKELIHOOD, findPrintedDates, type PrintedDate } from './printedDates';
import type { ReceiptLine } from '../lines/ReceiptLine';
import { getDigitConfidence } from '../lines/textLine';
import type { ReceiptLocale } from '../locale/detectLocale';
import { hasKeyword } from '../vocabulary/keywordMatch';

const EARLIEST_YEAR = 1995;
const TIME_PATTERN = /(?:[01]?\d|2[0-3]) ?[:hH] ?[0-5]\d|\d ?[ap]m\b/i;
const UNUSUAL_ORDER_WEIGHT = 0.6;
const MAX_USUAL_AGE_IN_YEARS = 15;
const OLD_DATE_WEIGHT = 0.6;
const MIN_SCORE = 0.25;
const MAX_CONFIDENCE = 0.98;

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
  const isOld =
    Number(latestDate.slice(0, 4)) - Number(readings.at(-1)?.date.slice(0, 4)) > MAX_USUAL_AGE_IN_YEARS;
  const weight = printedDate.formatWeight * contextWeight * (isOld ? OLD_DATE_WEIGHT : 1);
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

import type { TextRange } from './textLine';
import { CURRENCY_MARK, MEASURE_UNIT, MULTIPLICATION_SIGN, UNIT } from '../vocabulary/units';

export interface NumberToken extends TextRange {
  /** The unsigned value as a decimal string. */
  decimal: string;
  value: number;
  fractionLength: number;
  isNegative: boolean;
  isPercentage: boolean;
  /** Followed by a unit of weight or volume: "0,410 kg". */
  isMeasure: boolean;
  /** Followed by any unit: "2 Stk". */
  hasUnit: boolean;
  /** Followed by a slash and a unit: "1,99 EUR/kg". */
  isPerUnit: boolean;
  /** Joined to the end of a word: "GR.200". */
  isInWord: boolean;
  followsMultiplication: boolean;
  precedesMultiplication: boolean;
}

/** Longer numbers are codes, and their sums would leave the range of exact integers. */
const MAX_INTEGER_DIGITS = 9;

const NUMBER_PATTERN =
  /\d+(?: [.,] ?|[.,] |[.,]\t[.,]?)\d{2}(?![.,]?\d)|\d+(?:[.,'’]\d+)*|(?<![\p{L}.,])[.,]\d{2,3}(?!\d)/gu;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(?:[.,'’]\d{2,3})*[.,'’]\d{3}$/;
const DATE_OR_TIME_PATTERN =
  /(?<![\d.,])(?:\d{1,4}([./-]) ?\d{1,2}\1 ?\d{2,4}|\d{1,2}:\d\d:\d\d)(?![.,]?\d)/g;
const MISREAD_AMOUNT_PATTERN =
  /(?<=^|[^\p{L}\d]|\t\p{L})[\dOoОоIlЗб]{1,5}[.,][\dOoОоDIlSBЗб][\dOoОоDSЗб](?![\p{L}\d]{3}|\d\d)/gu;
const DIGIT_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  О: '0',
  о: '0',
  D: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
  З: '3',
  б: '6',
};

const MINUS = '[-–—−~]';
const createPattern = (source: string) => new RegExp(source, 'iu');
/** A hyphen after a word or in a run of dashes is no sign. "S" is a misread dollar sign. */
const LEADING_MINUS_PATTERN = createPattern(
  `(?:^|[\\s=:(]|${CURRENCY_MARK})${MINUS}\\s?(?:${CURRENCY_MARK}|s)?\\s?$`,
);
const TRAILING_MINUS_PATTERN = createPattern(
  `^ ?(?:${CURRENCY_MARK} ?)?${MINUS}(?!${MINUS}|\\s?\\d+[.,]|\\p{L}{3})`,
);
const OPENING_BRACKET_PATTERN = createPattern(`[(<]${CURRENCY_MARK}?$`);
const MEASURE_PATTERN = createPattern(`^ ?${MEASURE_UNIT}(?!\\p{L})`);
const UNIT_PATTERN = createPattern(`^\\s?${UNIT}`);
const PER_UNIT_PATTERN = createPattern(
  `^\\s*(?:${CURRENCY_MARK}|e)?\\s?(?:/|per |pro )\\s?(?:\\d* ?${UNIT})`,
);
const WORD_END_PATTERN = /\p{L}{2}\.?$/u;
const MARK_END_PATTERN = createPattern(`(?:${CURRENCY_MARK}|${UNIT}x?|\\p{L}{4}\\.?)$`);
const MULTIPLICATION_BEFORE_PATTERN = createPattern(
  `(?:${MULTIPLICATION_SIGN}|\\d\\s?${UNIT}x)\\s*${CURRENCY_MARK}?\\s*$`,
);
const MULTIPLICATION_AFTER_PATTERN = createPattern(
  `^\\.?\\s*(?:${UNIT}|${CURRENCY_MARK}(?:/${UNIT})?)?\\s*(?:${MULTIPLICATION_SIGN}|x(?=\\s?\\d))`,
);

/** Puts right the characters in and beside amounts that OCR takes for their lookalikes. The length stays the same. */
export function restoreDigits(text: string): string {
  return text
    .replace(/(?<=(?:^|\t)\d{1,2} )[0e©®](?= \$?\d+[.,]\d\d)/g, '@')
    .replace(/(?<=[\d /])1b(?!\p{L})/gu, 'lb')
    .replace(MISREAD_AMOUNT_PATTERN, (amount) =>
      /\d/.test(amount) ? amount.replace(/\p{L}/gu, (letter) => DIGIT_BY_LETTER[letter]!) : amount,
    );
}

/** Returns the integer and fraction digits, or null for a run of groups such as a telephone number. */
function splitDigits(digits: string, isGroupingPreferred: boolean): [string, string] | null {
  const removeSeparators = (text: string) => text.replace(/\D/g, '');
  const separatorIndex = digits.search(/[.,]\d+$/);
  const isGroupedInteger =
    GROUPED_INTEGER_PATTERN.test(digits) && (isGroupingPreferred || /([.,])\d+\1|['’]\d+$/.test(digits));
  if (separatorIndex < 0 || isGroupedInteger) return [removeSeparators(digits), ''];
  const integerPart = digits.slice(0, separatorIndex);
  if (/\D/.test(integerPart) && !GROUPED_INTEGER_PATTERN.test(integerPart)) return null;
  return [removeSeparators(integerPart), digits.slice(separatorIndex + 1)];
}

/** Finds the numbers of a line. With `hasWholeAmounts`, "1.990" is 1990 unless a unit follows it. */
export function findNumberTokens(text: string, hasWholeAmounts: boolean): NumberToken[] {
  const maskedText = text.replace(DATE_OR_TIME_PATTERN, (match) => '#'.repeat(match.length));
  return [...maskedText.matchAll(NUMBER_PATTERN)].flatMap(({ 0: digits, index: start }) => {
    const end = start + digits.length;
    const before = maskedText.slice(Math.max(0, start - 16), start);
    const after = maskedText.slice(end, end + 16);
    const isMeasure = MEASURE_PATTERN.test(after);
    const parts = splitDigits(digits.replace(/(?<=[.,])\t[.,]|\s/g, ''), hasWholeAmounts && !isMeasure);
    if (!parts || parts[0].length > MAX_INTEGER_DIGITS) return [];
    const decimal = `${Number(parts[0])}${parts[1] && '.'}${parts[1]}`;
    return {
      start,
      end,
      decimal,
      value: Number(decimal),
      fractionLength: parts[1].length,
      isNegative:
        LEADING_MINUS_PATTERN.test(before) ||
        TRAILING_MINUS_PATTERN.test(after) ||
        (OPENING_BRACKET_PATTERN.test(before) && /^[)>]/.test(after)),
      isPercentage: /^\s?%/.test(after),
      isMeasure,
      hasUnit: UNIT_PATTERN.test(after),
      isPerUnit: PER_UNIT_PATTERN.test(after),
      isInWord: WORD_END_PATTERN.test(before) && !MARK_END_PATTERN.test(before),
      followsMultiplication: MULTIPLICATION_BEFORE_PATTERN.test(before),
      precedesMultiplication: MULTIPLICATION_AFTER_PATTERN.test(after),
    };
  });
}

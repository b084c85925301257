import { computeMedian } from './computeMedian';
import type { NumberToken } from './numberTokens';
import type { AmountCandidate } from './ReceiptLine';
import type { TextLine } from './textLine';
import { CURRENCY_MARK } from '../vocabulary/units';

export interface NumberedLine extends TextLine {
  numbers: NumberToken[];
}

/** The price column is estimated from this many amounts near a line, since perspective bends it. */
const COLUMN_SAMPLE_SIZE = 5;
const COLUMN_TOLERANCE_IN_CHARACTERS = 3.5;

const REINTERPRETATION_COSTS = {
  joinedTaxCode: 0.2,
  spacedThousands: 0.5,
  markedWholeAmount: 0.5,
  misreadSeparator: 0.6,
  missingLastDigit: 1,
  missingSeparator: 1.5,
  wholeAmount: 1.8,
};

const TWO_DECIMALS_PATTERN = /\d[.,] ?\d\d(?![.,]?\d)(?!\s?%)\P{L}*\p{L}{0,3}\P{L}*$/u;
const THREE_DECIMALS_PATTERN = /\d[.,]\d{3}\s*\p{L}{0,3}$/u;
const WHOLE_AMOUNT_PATTERN = /\p{L}{3}.*(?:\t|[$¥₩=] ?)-?\d{1,3}(?:[., ]?\d{3})*(?:[.,]-)?\s*\D{0,4}$/u;
const MALFORMED_AMOUNT_PATTERN = new RegExp(
  `(?<=^|[\\t=]|${CURRENCY_MARK}) ?(?<sign>-?)(?<integer>\\d{1,6})(?:(?<separator>[.,]|\\s?[\\s:;'-]\\s?)(?<fraction>\\d{1,2}))?(?<suffix>[.,]-+)?(?:\\s?${CURRENCY_MARK})?(?:\\s?[\\p{L}*]{1,2})?\\.?$`,
  'diu',
);
const CURRENCY_MARK_PATTERN = new RegExp(`${CURRENCY_MARK}|=`, 'iu');

/** Returns the count of decimals that most amounts are printed with: 0, 2 or 3. */
export function detectFractionLength(texts: string[], currencyExponent: number): number {
  const countMatches = (pattern: RegExp) => texts.filter((text) => pattern.test(text)).length;
  const twoDecimalCount = countMatches(TWO_DECIMALS_PATTERN);
  if (currencyExponent === 3 && countMatches(THREE_DECIMALS_PATTERN) >= twoDecimalCount) return 3;
  // Telephone, till and card numbers look like whole amounts, so those need a clear majority.
  const requiredRatio = currencyExponent === 0 ? 1 : 4;
  return countMatches(WHOLE_AMOUNT_PATTERN) > requiredRatio * twoDecimalCount ? 0 : 2;
}

export function toMagnitude(value: number, fractionLength: number): number {
  return Math.round(value * 10 ** fractionLength);
}

export function isAmountToken(token: NumberToken, fractionLength: number): boolean {
  return token.fractionLength === fractionLength && !token.isPercentage && !token.isPerUnit;
}

/** A whole number is an amount only in a column of its own or beside a currency mark. */
function standsApart(line: TextLine, { start, end }: NumberToken): boolean {
  // A tax code after the amount can be misread as one digit.
  const isLast = !/\d|\p{L}{4}/u.test(line.text.slice(end).replace(/^ \d$/, ''));
  const prefix =
    end - start === 3 ? line.text.slice(0, start).replace(/(?:\d{1,3} )+$/, '') : line.text.slice(0, start);
  const isCode = /^0\d/.test(line.text.slice(prefix.length)) || /\d{8}/.test(line.text.slice(start, end));
  return (
    isLast &&
    !isCode &&
    (/(?:^|\t)\W{0,3}$/.test(prefix) || CURRENCY_MARK_PATTERN.test(line.text.slice(Math.max(0, start - 4))))
  );
}

function findAmountToken(line: NumberedLine, fractionLength: number): NumberToken | undefined {
  return line.numbers.findLast((token) => {
    if (fractionLength === 0)
      return isAmountToken(token, 0) && !token.hasUnit && !token.isInWord && standsApart(line, token);
    const hasJoinedTaxCode =
      token.fractionLength === fractionLength + 1 &&
      isAmountToken(token, token.fractionLength) &&
      /^\W*$/.test(line.text.slice(token.end)) &&
      !token.followsMultiplication;
    // A tax code such as "G" or "L" looks like a unit, but follows an amount in its own column.
    const isMeasure = token.isMeasure && !/\t[^\t]{0,2}$/.test(line.text.slice(0, token.start));
    const isPartOfName = token.isInWord && line.text.length - token.end > 2;
    return !isPartOfName && (hasJoinedTaxCode || (isAmountToken(token, fractionLength) && !isMeasure));
  });
}

function readAmountToken(line: NumberedLine, token: NumberToken, fractionLength: number): AmountCandidate[] {
  const extraDigitCount = token.fractionLength - fractionLength;
  const candidate = {
    start: token.start,
    end: token.end - extraDigitCount,
    magnitude: Math.floor(toMagnitude(token.value, token.fractionLength) / 10 ** extraDigitCount),
    isNegative: token.isNegative,
    cost: extraDigitCount * REINTERPRETATION_COSTS.joinedTaxCode,
  };
  const thousands = /(?<=^|[\s=$€£+-])[1-9]\d{0,2}(?: \d{3})* $/.exec(line.text.slice(0, token.start));
  if (!thousands || !/^\d{3}(?!\d)/.test(line.text.slice(token.start))) return [candidate];

  const joinedCandidate = {
    ...candidate,
    start: thousands.index,
    magnitude:
      candidate.magnitude + toMagnitude(1000 * Number(thousands[0].replaceAll(' ', '')), fractionLength),
    isNegative: candidate.isNegative || line.text[thousands.index - 1] === '-',
  };
  // Inside a column, "1 900,00" is one number; after a name, the 1 is more likely a count.
  const startsColumn = /(?:^|[\t=:$€£+-]) ?$/.test(line.text.slice(0, thousands.index));
  const [likely, unlikely] = startsColumn ? [joinedCandidate, candidate] : [candidate, joinedCandidate];
  return [likely, { ...unlikely, cost: unlikely.cost + REINTERPRETATION_COSTS.spacedThousands }];
}

/** Reads the second of two amounts that lost the space between them: "5,2015,60". */
function readJoinedAmounts(line: TextLine): AmountCandidate[] {
  const match = /(?<=\d[.,]\d\d)[1-9]\d{0,3}[.,]\d\d(?=\s?\p{L}?$)/u.exec(line.text);
  if (!match) return [];
  const magnitude = Number(match[0].replace(/\D/, ''));
  return [
    {
      start: match.index,
      end: match.index + match[0].length,
      magnitude,
      isNegative: false,
      cost: REINTERPRETATION_COSTS.misreadSeparator,
    },
  ];
}

/** Reads the end of a line whose decimal separator or last digit is misread, lost or never printed. */
function readMalformedAmount(line: TextLine): AmountCandidate[] {
  const match = MALFORMED_AMOUNT_PATTERN.exec(line.text);
  if (!match) return readJoinedAmounts(line);
  const { sign, integer, separator, fraction, suffix } = match.groups!;
  const ranges = match.indices!.groups!;
  const create = (magnitude: number, cost: number): AmountCandidate => ({
    start: ranges.integer![0],
    end: (ranges.fraction ?? ranges.integer!)[1],
    magnitude,
    isNegative: sign === '-',
    cost,
  });
  if (fraction?.length === 2)
    return [create(Number(integer + fraction), REINTERPRETATION_COSTS.misreadSeparator)];
  if (fraction) {
    const isDecimal = /[.,]/.test(separator!);
    return isDecimal
      ? [create(Number(`${integer}${fraction}0`), REINTERPRETATION_COSTS.missingLastDigit)]
      : [];
  }
  const isMarked =
    suffix !== undefined || CURRENCY_MARK_PATTERN.test(line.text.slice(Math.max(0, match.index - 3)));
  const wholeCost = isMarked ? REINTERPRETATION_COSTS.markedWholeAmount : REINTERPRETATION_COSTS.wholeAmount;
  const candidates = [create(100 * Number(integer), wholeCost)];
  if (integer!.length > 1) candidates.push(create(Number(integer), REINTERPRETATION_COSTS.missingSeparator));
  return candidates.sort((left, right) => left.cost - right.cost);
}

interface ColumnSample {
  lineIndex: number;
  right: number;
  characterWidth: number;
}

function sampleAmount(line: TextLine, lineIndex: number, { start, end }: AmountCandidate): ColumnSample {
  const right = line.rights[end - 1]!;
  return { lineIndex, right, characterWidth: (right - line.lefts[start]!) / (end - start) };
}

/** Returns how far `sample` ends to the right of the price column, in character widths. */
function measureColumnOffset(sample: ColumnSample, samples: ColumnSample[]): number {
  const nearSamples = samples
    .toSorted(
      (left, right) =>
        Math.abs(left.lineIndex - sample.lineIndex) - Math.abs(right.lineIndex - sample.lineIndex),
    )
    .slice(0, COLUMN_SAMPLE_SIZE);
  if (nearSamples.length === 0) return 0;
  // Unit prices stand left of the column on up to half of the lines, so the median would be too far left.
  const rights = nearSamples.map(({ right }) => right).sort((left, right) => right - left);
  const columnRight = rights[rights.length > 2 ? 1 : 0]!;
  return (
    (sample.right - columnRight) / computeMedian(nearSamples.map(({ characterWidth }) => characterWidth))
  );
}

/** Returns the well-formed amounts to the left of `amount`. Without decimals, they look like any other number. */
export function findEarlierAmounts(
  line: NumberedLine,
  amount: AmountCandidate | undefined,
  fractionLength: number,
): AmountCandidate[] {
  if (!amount || fractionLength === 0) return [];
  return line.numbers
    .filter((token) => token.end <= amount.start && isAmountToken(token, fractionLength) && !token.hasUnit)
    .map(({ start, end, value, isNegative }) => ({
      start,
      end,
      magnitude: toMagnitude(value, fractionLength),
      isNegative,
      cost: 0,
    }));
}

/** Finds the amount of each line, and whether it stands in the column of line totals. */
export function findAmounts(
  lines: NumberedLine[],
  fractionLength: number,
): { amounts: AmountCandidate[]; isInPriceColumn: boolean }[] {
  const wellFormedAmounts = lines.map((line) => {
    const token = findAmountToken(line, fractionLength);
    return token ? readAmountToken(line, token, fractionLength) : [];
  });
  const samples = wellFormedAmounts.flatMap(([amount], index) =>
    amount ? [sampleAmount(lines[index]!, index, amount)] : [],
  );

  return lines.map((line, index) => {
    const measureOffset = (amount: AmountCandidate) =>
      measureColumnOffset(sampleAmount(line, index, amount), samples);
    const amounts = wellFormedAmounts[index]!;
    if (amounts[0] && measureOffset(amounts[0]) > -COLUMN_TOLERANCE_IN_CHARACTERS) {
      return { amounts: [...amounts, ...readJoinedAmounts(line)], isInPriceColumn: true };
    }
    const malformedAmounts = (fractionLength === 2 ? readMalformedAmount(line) : []).filter((amount) => {
      const isMarked = amount.cost === REINTERPRETATION_COSTS.markedWholeAmount;
      const isAligned = isMarked
        ? measureOffset(amount) > -2 * COLUMN_TOLERANCE_IN_CHARACTERS
        : Math.abs(measureOffset(amount)) < COLUMN_TOLERANCE_IN_CHARACTERS;
      // After a well-formed amount, a short number is its tax code.
      const isTaxCode =
        amounts[0] !== undefined && (amount.end - amount.start <= 2 || amount.start <= amounts[0].end);
      return isAligned && !isTaxCode;
    });
    return { amounts: [...malformedAmounts, ...amounts], isInPriceColumn: malformedAmounts.length > 0 };
  });
}

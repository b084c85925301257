import { getCurrencyExponent } from '@tallyroll/common/currencies';

import { classifyLine, MIN_FIRM_STRENGTH } from './classifyLine';
import {
  detectFractionLength,
  findAmounts,
  findEarlierAmounts,
  isAmountToken,
  type NumberedLine,
} from './findAmounts';
import { findLabel, isInsideName } from './findLabel';
import { findPricing } from './findPricing';
import { markTaxTables } from './markTaxTables';
import { findPrintedMultiplication } from './multiplication';
import { findNumberTokens, restoreDigits } from './numberTokens';
import type { AmountCandidate, LineKind, ReceiptLayout } from './ReceiptLine';
import { joinLines, sliceLine, type TextLine } from './textLine';
import type { ReceiptLocale } from '../locale/detectLocale';
import { getKeywordFinder, type KeywordFinder } from '../vocabulary/findKeywords';
import { hasExactKeyword, type KeywordMatch } from '../vocabulary/keywordMatch';

/** The kinds whose label may stand on one row and whose amount on the next. */
const WRAPPING_KINDS: LineKind[] = [
  'amountDue',
  'total',
  'subtotal',
  'savingsSummary',
  'discount',
  'saving',
  'tax',
  'payment',
  'change',
  'rounding',
];
const MIN_WRAPPING_STRENGTH = 0.7;
const LONE_AMOUNT_PATTERN =
  /^[^\p{L}\d]{0,3}(?:\p{L}{1,3}\W{0,2})?\d[\d ]*(?:[.,] ?\d+)+\W{0,2}(?:\p{L}{1,3}\W?)?$/u;

/** Splits a row that holds two labelled amounts: "TAX .93  BAL 45.44". */
function splitLabelledAmounts(
  line: TextLine,
  fractionLength: number,
  findKeywords: KeywordFinder,
): TextLine[] {
  const amounts = findNumberTokens(line.text, fractionLength === 0).filter((token) =>
    isAmountToken(token, fractionLength),
  );
  if (amounts.length !== 2 || fractionLength === 0) return [line];
  const splitIndex = amounts[0]!.end;
  const firstLabel = line.text.slice(0, amounts[0]!.start);
  const secondLabel = line.text.slice(splitIndex, amounts[1]!.start);
  const hasTwoLabels =
    hasExactKeyword(
      findKeywords(secondLabel),
      'amountDue',
      'total',
      'subtotal',
      'change',
      'rounding',
      'payment',
    ) && classifyLine(firstLabel, findKeywords(firstLabel)).strength >= MIN_FIRM_STRENGTH / 2;
  return hasTwoLabels ? [sliceLine(line, 0, splitIndex), sliceLine(line, splitIndex + 1)] : [line];
}

/** Joins a summary label with its amount where the two stand on consecutive rows. */
function joinWrappedAmounts(lines: TextLine[], findKeywords: KeywordFinder): TextLine[] {
  const isLoneAmount = (line?: TextLine) => line !== undefined && LONE_AMOUNT_PATTERN.test(line.text);
  const isLoneLabel = (line?: TextLine) => {
    if (!line || /\d[.,]\d\d(?! ?%)/.test(line.text)) return false;
    const keywords = findKeywords(line.text);
    const { kind, strength } = classifyLine(line.text, keywords);
    const isColumnHeader = keywords.filter(({ kinds }) => kinds.has('columnHeader')).length > 1;
    return WRAPPING_KINDS.includes(kind) && strength >= MIN_WRAPPING_STRENGTH && !isColumnHeader;
  };
  const joinedLines: TextLine[] = [];
  for (let index = 0; index < lines.length; index++) {
    const [line, nextLine] = [lines[index]!, lines[index + 1]];
    // An amount that sits slightly higher than its label comes first.
    const overlapsNextLine =
      nextLine !== undefined &&
      nextLine.centerY - line.centerY < Math.max(line.height, nextLine.height) * 0.8;
    if (isLoneAmount(nextLine) && isLoneLabel(line)) joinedLines.push(joinLines(line, lines[++index]!));
    else if (overlapsNextLine && isLoneAmount(line) && isLoneLabel(nextLine))
      joinedLines.push(joinLines(lines[++index]!, line));
    else joinedLines.push(line);
  }
  return joinedLines;
}

/** Finds the pricing, label and kind of a line. Keywords that only annotate its figures are left out of the last two. */
function describeLine(
  line: NumberedLine,
  amounts: AmountCandidate[],
  keywords: KeywordMatch[],
  fractionLength: number,
) {
  const pricing = amounts[0] ? findPricing(line, amounts[0], keywords, fractionLength) : null;
  const multiplication = findPrintedMultiplication(line.numbers, fractionLength);
  const annotations = keywords.filter(
    ({ kinds, isExact }) =>
      isExact &&
      ((kinds.has('tax') && multiplication && pricing) || (kinds.has('regularPrice') && pricing?.discount)),
  );
  const label = findLabel(line, [
    ...amounts.filter(
      (amount) => (amount.cost === amounts[0]!.cost || amount.cost === 0) && !isInsideName(line.text, amount),
    ),
    ...(pricing?.tokens ?? []),
    ...(multiplication && !isInsideName(line.text, multiplication.unitPrice)
      ? [multiplication.quantity, multiplication.unitPrice]
      : []),
    ...annotations,
  ]);
  const labelKeywords = keywords.filter((keyword) => !annotations.includes(keyword));
  return { ...classifyLine(line.text, labelKeywords), pricing, label, keywords };
}

/** Finds the numbers, amount, label and kind of every line. */
export function buildLayout(textLines: TextLine[], locale: ReceiptLocale): ReceiptLayout {
  const findKeywords = getKeywordFinder(locale.languages);
  const restoredLines = textLines.map((line) => ({ ...line, text: restoreDigits(line.text) }));
  const fractionLength = detectFractionLength(
    restoredLines.map(({ text }) => text),
    getCurrencyExponent(locale.currency ?? locale.country.currency),
  );
  const numberedLines = joinWrappedAmounts(restoredLines, findKeywords)
    .flatMap((line) => splitLabelledAmounts(line, fractionLength, findKeywords))
    .map((line) => ({ ...line, numbers: findNumberTokens(line.text, fractionLength === 0) }));
  const amountsByLine = findAmounts(numberedLines, fractionLength);

  const lines = numberedLines.map((line, index) => {
    const { amounts, isInPriceColumn } = amountsByLine[index]!;
    return {
      ...line,
      index,
      amounts,
      earlierAmounts: findEarlierAmounts(line, amounts[0], fractionLength),
      isInPriceColumn,
      ...describeLine(line, amounts, findKeywords(line.text), fractionLength),
    };
  });
  return { lines: markTaxTables(lines), fractionLength };
}

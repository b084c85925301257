import { getCurrencyExponent } from '@tallyroll/common/currencies';

import type { ReceiptLocale } from '../locale/detectLocale';
import { createKeywordFinder, hasExactKeyword, type KeywordFinder } from '../vocabulary/findKeywords';
import { classifyLine } from './classifyLine';
import { detectFractionLength, findAmounts, isAmountToken } from './findAmounts';
import { findLabel } from './findLabel';
import { findPricing, findPrintedMultiplication } from './findPricing';
import { findNumberTokens, restoreDigits } from './numberTokens';
import type { LineKind, ReceiptLayout } from './ReceiptLine';
import { countLetters, joinLines, sliceLine, type TextLine } from './textLine';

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
  /^\P{L}{0,3}(?:\p{L}{1,3}\W{0,2})?\d[\d ]*(?:[.,] ?\d+)+\W{0,2}(?:\p{L}{1,3}\W?)?$/u;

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
    ) && classifyLine(firstLabel, findKeywords(firstLabel)).strength >= MIN_WRAPPING_STRENGTH;
  return hasTwoLabels ? [sliceLine(line, 0, splitIndex), sliceLine(line, splitIndex + 1)] : [line];
}

/** Joins a summary label with its amount where the two stand on consecutive rows. */
function joinWrappedAmounts(lines: TextLine[], findKeywords: KeywordFinder): TextLine[] {
  const isLoneAmount = (line?: TextLine) => line !== undefined && LONE_AMOUNT_PATTERN.test(line.text);
  const isLoneLabel = (line?: TextLine) => {
    if (!line || /\d[.,]\d\d(?! ?%)/.test(line.text)) return false;
    const { kind, strength } = classifyLine(line.text, findKeywords(line.text));
    return WRAPPING_KINDS.includes(kind) && strength >= MIN_WRAPPING_STRENGTH;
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

/** Finds the numbers, amount, label and kind of every line. */
export function buildLayout(textLines: TextLine[], locale: ReceiptLocale): ReceiptLayout {
  const findKeywords = createKeywordFinder(locale.languages);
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
    const pricing = amounts[0] ? findPricing(line, amounts[0], fractionLength) : null;
    const multiplication = findPrintedMultiplication(line.numbers, fractionLength);
    const label = findLabel(line.text, [
      ...amounts.filter((amount) => amount.cost === amounts[0]!.cost || amount.cost === 0),
      ...(pricing?.tokens ?? []),
      ...(multiplication ? [multiplication.quantity, multiplication.unitPrice] : []),
    ]);
    const keywords = countLetters(line.text) > 1 ? findKeywords(line.text) : [];
    return {
      ...line,
      ...classifyLine(line.text, keywords),
      index,
      amounts,
      isInPriceColumn,
      pricing,
      label,
      keywords,
    };
  });
  return { lines, fractionLength };
}

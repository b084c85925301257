import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';

import { toKeywordText } from '../keywords';
import { countBalanceSteps, getValues, negateValues } from './balances';
import { type AmountColumns, hasNegativeAmount } from './detectAmountColumns';
import { isCardHeader, isDirectionHeader } from './headerKeywords';
import type { ColumnProfile } from './profileColumns';
import { countMatches } from './statistics';
import { readDirection } from '../parsing/createAmountReader';
import { hasCreditKeyword, hasPurchaseKeyword, hasTransferKeyword } from '../parsing/rowKeywords';

const MIN_MARKED_SHARE = 0.7;
const MAX_DIRECTION_VALUE_COUNT = 12;
/** With this many negative amounts, and more than positive ones, a file needs no further evidence. */
const DECISIVE_NEGATIVE_COUNT = 10;
/** Most rows of any statement are spending, so a positive row that nothing explains is weak evidence. */
const UNEXPLAINED_POSITIVE_SCORE = 0.25;
const MIN_SPENDING_POSITIVE_SCORE = 0.5;

/** Finds the debit/credit marks of an unsigned amount column. `rawRows` keep the "-" that cleaning removes. */
export function detectDirectionColumn(
  profiles: readonly ColumnProfile[],
  rawRows: readonly string[][],
  amount: ColumnProfile | undefined,
): ColumnProfile | undefined {
  if (!amount || hasNegativeAmount(amount)) return undefined;
  return profiles.find(({ index, shape, headerText }) => {
    if (shape !== 'text' && shape !== 'empty') return false;
    const cells = rawRows.map((row) => row[index]?.trim() ?? '').filter(Boolean);
    if (cells.length === 0 || new Set(cells).size > MAX_DIRECTION_VALUE_COUNT) return false;
    const directions = cells.map(readDirection);
    if (countMatches(directions, Boolean) < cells.length * MIN_MARKED_SHARE) return false;
    if (directions.includes(1) && directions.includes(-1)) return true;
    const isUnnamedMark = headerText.trim() === '' && index === amount.index + 1 && shape === 'text';
    return isUnnamedMark || (isDirectionHeader(headerText) && shape === 'text');
  });
}

/** Scores one row: above 0 if it suggests that spending is positive, below 0 if it suggests the opposite. */
function scoreRow(value: number, texts: readonly string[], hasMerchantCode: boolean): number {
  const sign = Math.sign(value);
  const keywordTexts = texts.map(toKeywordText);
  if (keywordTexts.some(hasCreditKeyword)) return -sign;
  if (keywordTexts.some(hasTransferKeyword)) return sign > 0 ? -UNEXPLAINED_POSITIVE_SCORE : -1;
  if (sign < 0 || hasMerchantCode || keywordTexts.some(hasPurchaseKeyword)) return sign;
  const category = suggestMerchantCategory(texts.join(' '));
  if (category === null) return UNEXPLAINED_POSITIVE_SCORE;
  return category === 'income' ? -1 : 1;
}

/** Decides whether a signed amount column lists purchases as positive, as many card statements do. */
export function detectSpendingPositive(
  { amount, balance, mcc }: AmountColumns,
  textColumns: readonly ColumnProfile[],
  headingTexts: readonly string[],
): boolean {
  if (!amount) return false;
  const values = getValues(amount);
  const negativeCount = countMatches(values, (value) => value !== null && value < 0);
  const positiveCount = countMatches(values, (value) => value !== null && value > 0);
  if (negativeCount >= DECISIVE_NEGATIVE_COUNT && negativeCount > positiveCount) return false;
  // Marks such as "CR", or a "+" on credits alone, state the direction themselves.
  const hasMarks = amount.texts.some((text) => /\d\s*(?:cr?|dr?|db|s|h)$/i.test(text));
  const signs = new Set(amount.amounts.filter((cell) => cell?.value).map((cell) => cell!.sign));
  if (hasMarks || (signs.has(1) && signs.has(0) && !signs.has(-1))) return false;

  const isCard = headingTexts.some((text) => isCardHeader(toKeywordText(text)));
  const rowScores = values.map((value, rowIndex) =>
    value
      ? scoreRow(
          value,
          textColumns.map(({ texts }) => texts[rowIndex]!),
          Boolean(mcc?.texts[rowIndex]),
        )
      : 0,
  );
  const score = rowScores.reduce((sum, rowScore) => sum + rowScore, Number(isCard));
  if (!balance || balance.shape === 'empty' || isCard) return score >= MIN_SPENDING_POSITIVE_SCORE;

  // A balance that rises with the amounts is a bank account's, unless it is a debt: then payments are negative.
  const risingCount = countBalanceSteps(values, getValues(balance));
  const fallingCount = countBalanceSteps(negateValues(values), getValues(balance));
  if (fallingCount > risingCount + 1) return true;
  const hasNegativeCredit = rowScores.some((rowScore, rowIndex) => rowScore > 0 && values[rowIndex]! < 0);
  return score >= MIN_SPENDING_POSITIVE_SCORE && (hasNegativeCredit || fallingCount > risingCount);
}

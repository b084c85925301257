import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';

import { toKeywordText } from '../keywords';
import { countBalanceSteps, findBalanceSigns, getValues, negateValues } from './balances';
import { type AmountColumns, hasNegativeAmount } from './detectAmountColumns';
import { classifyTextHeader, isBankAccountHeader, isCardHeader, isDirectionHeader } from './headerKeywords';
import type { ColumnProfile } from './profileColumns';
import { countMatches } from './statistics';
import { readDirection } from '../parsing/createAmountReader';
import {
  hasCardPaymentKeyword,
  hasCreditKeyword,
  hasPurchaseKeyword,
  hasTransferKeyword,
} from '../parsing/rowKeywords';

const MIN_MARKED_SHARE = 0.7;
const MAX_DIRECTION_VALUE_COUNT = 12;
const MAX_MARK_WORD_COUNT = 2;
const MAX_LABEL_WORD_COUNT = 4;
const DESCRIPTION_KINDS = new Set<string | undefined>(['party', 'payee', 'payer', 'description']);
/** With this many negative amounts, and more than positive ones, a file needs no further evidence. */
const DECISIVE_NEGATIVE_COUNT = 10;
/** Most rows of any statement are spending, so a positive row that nothing explains is weak evidence. */
const UNEXPLAINED_POSITIVE_SCORE = 0.25;
const MIN_SPENDING_POSITIVE_SCORE = 0.5;

/** Finds a column of debit/credit marks. `rawRows` keep the "-" that cleaning removes. */
function findMarkColumn(
  profiles: readonly ColumnProfile[],
  rawRows: readonly string[][],
  amount: ColumnProfile,
): ColumnProfile | undefined {
  return profiles.find(({ index, shape, headerText }) => {
    if ((shape !== 'text' && shape !== 'empty') || DESCRIPTION_KINDS.has(classifyTextHeader(headerText)))
      return false;
    const cells = rawRows.map((row) => row[index]?.trim() ?? '').filter(Boolean);
    if (cells.length === 0 || new Set(cells).size > MAX_DIRECTION_VALUE_COUNT) return false;
    const maxWordCount = isDirectionHeader(headerText) ? MAX_LABEL_WORD_COUNT : MAX_MARK_WORD_COUNT;
    const directions = cells.map((cell) => (cell.split(' ').length > maxWordCount ? 0 : readDirection(cell)));
    const markedShare = countMatches(directions, Boolean) / cells.length;
    if (directions.includes(1) && directions.includes(-1)) return markedShare >= MIN_MARKED_SHARE;
    if (markedShare < 1) return false;
    const isUnnamedMark = headerText.trim() === '' && index === amount.index + 1 && shape === 'text';
    return isUnnamedMark || (isDirectionHeader(headerText) && shape === 'text');
  });
}

/** Finds what gives unsigned amounts their sign: debit/credit marks, or a balance that both rises and falls. */
export function detectDirectionColumn(
  profiles: readonly ColumnProfile[],
  rawRows: readonly string[][],
  { amount, balance }: AmountColumns,
): ColumnProfile | undefined {
  if (!amount || hasNegativeAmount(amount)) return undefined;
  const markColumn = findMarkColumn(profiles, rawRows, amount);
  if (markColumn || !balance || amount.amounts.some((cell) => cell?.sign)) return markColumn;
  const signs = findBalanceSigns(getValues(amount), getValues(balance));
  return signs.includes(1) && signs.includes(-1) ? balance : undefined;
}

/** Scores one row, whose `texts` start with the payee: above 0 if it suggests that spending is positive, below 0 if it suggests the opposite. */
function scoreRow(value: number, texts: readonly string[], hasMerchantCode: boolean): number {
  const sign = Math.sign(value);
  const keywordTexts = texts.map(toKeywordText);
  if (keywordTexts.some(hasCreditKeyword)) return -sign;
  if (sign < 0 && hasCardPaymentKeyword(keywordTexts[0] ?? '')) return 0;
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
  // Marks such as "CR", or a "+" on credits, state the direction themselves.
  const hasMarks = amount.texts.some((text) => /\d\s*(?:cr?|dr?|db|s|h)$/i.test(text));
  const signs = new Set(amount.amounts.filter((cell) => cell?.value).map((cell) => cell!.sign));
  if (hasMarks || (signs.has(1) && signs.size > 1)) return false;

  const keywordHeadings = headingTexts.map(toKeywordText);
  const isCard = keywordHeadings.some(isCardHeader);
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
  const hasEvidence = (sign: number) =>
    rowScores.some((rowScore, rowIndex) => rowScore > 0 && Math.sign(values[rowIndex]!) === sign);
  const suggestsCard = score >= MIN_SPENDING_POSITIVE_SCORE && hasEvidence(1);
  const hasBalance = balance?.shape === 'number';
  if (isCard || (!hasBalance && !keywordHeadings.some(isBankAccountHeader))) return suggestsCard;

  // A bank account needs more: a balance that falls with the amounts, or payments received that are negative.
  const balances = hasBalance ? getValues(balance) : [];
  const fallingMargin =
    countBalanceSteps(negateValues(values), balances) - countBalanceSteps(values, balances);
  return fallingMargin > 1 || (suggestsCard && (fallingMargin > 0 || hasEvidence(-1)));
}

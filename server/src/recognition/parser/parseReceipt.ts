import type { RecognizedReceipt } from '@tallyroll/common/api/scan';
import {
  inferStoreCategory,
  suggestItemCategory,
} from '@tallyroll/common/categorization/suggestItemCategory';
import { getCurrencyExponent } from '@tallyroll/common/currencies';
import { sumAmounts } from '@tallyroll/common/money';

import type { MerchantIndex } from '../../merchants/MerchantIndex';
import type { TextRow } from '../textRow';
import { rateItem, rateTotal } from './confidence';
import { isReceipt, isUnsignedRefund } from './documentType';
import { findDate } from './fields/findDate';
import { type BodyRange, findStore } from './fields/findStore';
import { assembleItems } from './items/assembleItems';
import { type DraftItem, getItemName } from './items/DraftItem';
import { type AmountFormat, formatAmount, formatItemAmounts } from './items/formatItemAmounts';
import { buildLayout } from './lines/buildLayout';
import { sliceLine, type TextLine, toTextLine } from './lines/textLine';
import { detectLocale } from './locale/detectLocale';
import { fillMissingAmount } from './solver/fillMissingAmount';
import { readFuelSale } from './solver/readFuelSale';
import type { Role } from './solver/Reading';
import { repairDigit } from './solver/repairDigit';
import { type Solution, solveReceipt } from './solver/solveReceipt';

export interface ParseReceiptOptions {
  /** The current date as YYYY-MM-DD. A receipt is not dated after it. */
  today: string;
  merchantIndex: MerchantIndex;
}

/** Wider than any till prints. It bounds the time that the patterns spend on one row of noise. */
const MAX_LINE_LENGTH = 200;

function toTextLines(rows: TextRow[]): TextLine[] {
  return rows
    .map((row) => sliceLine(toTextLine(row), 0, MAX_LINE_LENGTH))
    .filter(({ text }) => text.trim() !== '');
}

function findBodyRange([firstItem]: DraftItem[], { totalCandidate }: Solution, lineCount: number): BodyRange {
  const lastIndex = totalCandidate?.line.index ?? lineCount;
  const firstLines = firstItem ? [firstItem.step.line, ...firstItem.nameLines] : [];
  return { firstIndex: Math.min(lastIndex, ...firstLines.map(({ index }) => index)), lastIndex };
}

function sumSteps({ steps }: Solution, role: Role): number {
  return sumAmounts(steps.filter((step) => step.role === role).map(({ amount }) => amount));
}

function roundConfidence(confidence: number): number {
  return Math.round(100 * Math.max(0, confidence)) / 100;
}

/** Reads a receipt from its OCR rows. Returns null if the text is not a receipt. */
export function parseReceipt(
  rows: TextRow[],
  { today, merchantIndex }: ParseReceiptOptions,
): RecognizedReceipt | null {
  const textLines = toTextLines(rows);
  const locale = detectLocale(textLines.map(({ text }) => text));
  const layout = buildLayout(textLines, locale);
  const { lines, fractionLength } = layout;
  const solution = fillMissingAmount(
    repairDigit(readFuelSale(solveReceipt(layout, locale.country), layout)),
    lines,
  );
  const date = findDate(lines, locale, today);
  if (!isReceipt(lines, solution, date.value !== null)) return null;

  const { items, basketDiscount } = assembleItems(solution.steps, layout);
  const body = findBodyRange(items, solution, lines.length);
  const store = findStore(lines, body, locale, merchantIndex);
  const storeCategory = store.category ?? inferStoreCategory(items.map(getItemName));
  const hasTotal = solution.totalCandidate !== null || items.length > 0;
  const format: AmountFormat = {
    fractionLength,
    exponent: locale.currency ? getCurrencyExponent(locale.currency) : fractionLength,
    sign: isUnsignedRefund(lines.slice(0, body.firstIndex), solution) ? -1 : 1,
  };

  return {
    store: store.value,
    date: date.value,
    total: hasTotal ? formatAmount(solution.total, format) : null,
    currency: locale.currency,
    category: storeCategory ?? 'other',
    receiptDiscount: formatAmount(basketDiscount, format),
    addedTax: formatAmount(sumSteps(solution, 'addedTax'), format),
    otherCharges: formatAmount(sumSteps(solution, 'charge') + solution.cashRounding, format),
    fieldConfidence: {
      store: roundConfidence(store.confidence),
      date: roundConfidence(date.confidence),
      total: hasTotal ? rateTotal(solution) : 0,
      currency: roundConfidence(locale.currencyConfidence),
    },
    lineItems: items.map((item) => ({
      name: getItemName(item),
      ...formatItemAmounts(item, format),
      category: suggestItemCategory(getItemName(item), storeCategory),
      confidence: roundConfidence(rateItem(item, solution)),
    })),
  };
}

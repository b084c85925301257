import type { RecognizedItem, RecognizedReceipt } from '@tallyroll/common/api/scan';
import {
  inferStoreCategory,
  suggestItemCategory,
} from '@tallyroll/common/categorization/suggestItemCategory';
import { getCurrencyExponent } from '@tallyroll/common/currencies';
import { sumAmounts } from '@tallyroll/common/money';
import Big from 'big.js';

import type { MerchantIndex } from '../../merchants/MerchantIndex';
import type { TextRow } from '../textRow';
import { rateItem, rateTotal } from './confidence';
import { findDate } from './fields/findDate';
import { findStore } from './fields/findStore';
import { assembleItems } from './items/assembleItems';
import { type DraftItem, getItemName, getItemTotal } from './items/DraftItem';
import { buildLayout } from './lines/buildLayout';
import type { ReceiptLine } from './lines/ReceiptLine';
import { toTextLine } from './lines/textLine';
import { detectLocale } from './locale/detectLocale';
import { fillMissingAmount } from './solver/fillMissingAmount';
import type { Role } from './solver/Reading';
import { repairDigit } from './solver/repairDigit';
import { type Solution, solveReceipt } from './solver/solveReceipt';
import { hasExactKeyword } from './vocabulary/findKeywords';

export interface ParseReceiptOptions {
  /** The current date as YYYY-MM-DD. A receipt is not dated after it. */
  today: string;
  merchantIndex: MerchantIndex;
}

/** Converts an amount in the receipt's smallest printed unit to a decimal string. */
type AmountFormatter = (amount: number) => string;

const MAX_UNIT_PRICE_DECIMALS = 4;

function roundConfidence(confidence: number): number {
  return Math.round(100 * Math.max(0, confidence)) / 100;
}

/** A menu or price list has amounts too, but no sum, payment or tax. */
function isReceipt(
  lines: ReceiptLine[],
  { totalCandidate, total, gap }: Solution,
  hasDate: boolean,
): boolean {
  const hasSummary = lines.some(
    ({ keywords, strength }) =>
      strength > 0.5 &&
      hasExactKeyword(keywords, 'amountDue', 'total', 'subtotal', 'payment', 'change', 'tax'),
  );
  const hasAmounts = lines.some(({ amounts }) => amounts[0] !== undefined && amounts[0].cost < 1);
  if (totalCandidate && gap === 0 && (hasSummary || hasAmounts)) return true;
  return hasAmounts
    ? hasSummary || hasDate || lines.some(({ keywords }) => hasExactKeyword(keywords, 'metadata'))
    : hasSummary && (hasDate || total !== 0);
}

/** Many tills print a refund with positive amounts, under a title or beside a total that says so. */
function isUnsignedRefund(
  lines: ReceiptLine[],
  { totalCandidate, total }: Solution,
  firstItemIndex: number,
): boolean {
  const isRefundLabel = (line: ReceiptLine) =>
    line.strength > 0.9 && hasExactKeyword(line.keywords, 'refund');
  return (
    total > 0 &&
    [...lines.slice(0, firstItemIndex), ...(totalCandidate ? [totalCandidate.line] : [])].some(isRefundLabel)
  );
}

function toItemAmounts(
  item: DraftItem,
  formatAmount: AmountFormatter,
): Pick<RecognizedItem, 'qty' | 'unitPrice' | 'discount' | 'total'> {
  const { pricing, step, containedSaving, subtractedDiscount } = item;
  const qty = pricing?.quantity ?? '1';
  const regularAmount = new Big(formatAmount(step.amount + containedSaving));
  const isPrintedPriceRegular = pricing?.unitPrice && pricing.discount === containedSaving;
  const computedPrice = regularAmount.div(qty).round(MAX_UNIT_PRICE_DECIMALS);
  const printedPrice = isPrintedPriceRegular
    ? `${regularAmount.lt(0) ? '-' : ''}${pricing.unitPrice}`
    : undefined;
  const amountDecimals = formatAmount(0).split('.')[1]?.length ?? 0;
  const roundedPrice = computedPrice.round(amountDecimals);
  const isRoundedPriceExact = roundedPrice.times(qty).round(amountDecimals).eq(regularAmount);
  return {
    qty: new Big(qty).toFixed(),
    unitPrice:
      printedPrice ?? (isRoundedPriceExact ? roundedPrice.toFixed(amountDecimals) : computedPrice.toFixed()),
    discount: formatAmount(containedSaving + subtractedDiscount),
    total: formatAmount(getItemTotal(item)),
  };
}

/** Reads a receipt from its OCR rows. Returns null if the text is not a receipt. */
export function parseReceipt(
  rows: TextRow[],
  { today, merchantIndex }: ParseReceiptOptions,
): RecognizedReceipt | null {
  const textLines = rows.map(toTextLine).filter(({ text }) => text.trim() !== '');
  const locale = detectLocale(textLines.map(({ text }) => text));
  const layout = buildLayout(textLines, locale);
  const { lines, fractionLength } = layout;
  const solution = fillMissingAmount(repairDigit(solveReceipt(layout, locale.country)), lines);
  const date = findDate(lines, locale, today);
  if (!isReceipt(lines, solution, date.value !== null)) return null;

  const { items, basketDiscount } = assembleItems(solution.steps, layout);
  const totalIndex = solution.totalCandidate?.line.index ?? lines.length;
  const firstItemIndex = Math.min(
    totalIndex,
    items[0]?.step.line.index ?? totalIndex,
    items[0]?.nameLines[0]?.index ?? totalIndex,
  );
  const store = findStore(
    lines,
    { firstIndex: firstItemIndex, lastIndex: totalIndex },
    locale,
    merchantIndex,
  );
  const storeCategory = store.category ?? inferStoreCategory(items.map(getItemName));

  const sign = isUnsignedRefund(lines, solution, firstItemIndex) ? -1 : 1;
  const exponent = locale.currency ? getCurrencyExponent(locale.currency) : fractionLength;
  const formatAmount: AmountFormatter = (amount) =>
    new Big(sign * amount + 0).div(10 ** fractionLength).toFixed(exponent);
  const sumRole = (role: Role) =>
    sumAmounts(solution.steps.filter((step) => step.role === role).map(({ amount }) => amount));
  const hasTotal = solution.totalCandidate !== null || items.length > 0;

  return {
    store: store.value,
    date: date.value,
    total: hasTotal ? formatAmount(solution.total) : null,
    currency: locale.currency,
    category: storeCategory ?? 'other',
    receiptDiscount: formatAmount(basketDiscount),
    addedTax: formatAmount(sumRole('addedTax')),
    otherCharges: formatAmount(sumRole('charge') + solution.cashRounding),
    fieldConfidence: {
      store: roundConfidence(store.confidence),
      date: roundConfidence(date.confidence),
      total: hasTotal ? rateTotal(solution) : 0,
      currency: roundConfidence(locale.currencyConfidence),
    },
    lineItems: items.map((item) => ({
      name: getItemName(item),
      ...toItemAmounts(item, formatAmount),
      category: suggestItemCategory(getItemName(item), storeCategory),
      confidence: roundConfidence(rateItem(item, solution)),
    })),
  };
}

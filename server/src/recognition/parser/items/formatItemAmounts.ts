import type { RecognizedItem } from '@tallyroll/common/api/scan';
import Big from 'big.js';

import { type DraftItem, getItemTotal } from './DraftItem';

export interface AmountFormat {
  /** The count of decimals that the receipt prints. */
  fractionLength: number;
  /** The count of decimals of the currency. */
  exponent: number;
  /** -1 for a refund that is printed with positive amounts. */
  sign: 1 | -1;
}

const MAX_UNIT_PRICE_DECIMALS = 4;

/** Converts an amount in the receipt's smallest printed unit to a decimal string in the currency. */
export function formatAmount(amount: number, { fractionLength, exponent, sign }: AmountFormat): string {
  return new Big(sign * amount)
    .div(10 ** fractionLength)
    .round(exponent)
    .toFixed(exponent);
}

/** Returns the printed unit price, or else the shortest one that gives the amount before discounts. */
function formatUnitPrice({ pricing, step, containedSaving }: DraftItem, format: AmountFormat): string {
  const regularAmount = new Big(formatAmount(step.amount + containedSaving, format));
  if (pricing?.unitPrice && pricing.discount === containedSaving) {
    const decimalCount = Math.max(format.exponent, pricing.unitPrice.split('.')[1]?.length ?? 0);
    return new Big(pricing.unitPrice).times(regularAmount.lt(0) ? -1 : 1).toFixed(decimalCount);
  }
  const quantity = pricing?.quantity ?? 1;
  const exactPrice = regularAmount.div(quantity);
  const isRoundedPriceExact = exactPrice
    .round(format.exponent)
    .times(quantity)
    .round(format.exponent)
    .eq(regularAmount);
  return exactPrice.toFixed(isRoundedPriceExact ? format.exponent : MAX_UNIT_PRICE_DECIMALS);
}

export function formatItemAmounts(
  item: DraftItem,
  format: AmountFormat,
): Pick<RecognizedItem, 'qty' | 'unitPrice' | 'discount' | 'total'> {
  return {
    qty: new Big(item.pricing?.quantity ?? 1).toFixed(),
    unitPrice: formatUnitPrice(item, format),
    discount: formatAmount(item.containedSaving + item.subtractedDiscount, format),
    total: formatAmount(getItemTotal(item), format),
  };
}

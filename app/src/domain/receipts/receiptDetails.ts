import { toMinorUnits, sumAmounts, toDecimalString } from '@tallyroll/common/money';
import Big from 'big.js';

import type { LineItem, ReceiptDetails } from '../ledger/transaction';

const SUM_TOLERANCE = '0.02';
const UNIT_PRICE_DECIMALS = 4;

/** Returns the total that the items, basket discount, tax and other charges of `receipt` come to. */
export function sumReceipt(receipt: Omit<ReceiptDetails, 'total'>): number {
  const { items, receiptDiscount, addedTax, otherCharges } = receipt;
  return sumAmounts(items.map(({ total }) => total)) - receiptDiscount + addedTax + otherCharges;
}

/** Returns by how much the items exceed the total, or 0 when they agree within 0.02 or there are none. */
export function getSumDifference(receipt: ReceiptDetails): number {
  if (receipt.items.length === 0) return 0;
  const difference = sumReceipt(receipt) - receipt.total;
  return new Big(toDecimalString(difference, receipt.currency)).abs().gt(SUM_TOLERANCE) ? difference : 0;
}

export function computeItemTotal(
  item: Pick<LineItem, 'qty' | 'unitPrice' | 'discount'>,
  currency: string,
): number {
  return toMinorUnits(new Big(item.qty).times(item.unitPrice), currency) - item.discount;
}

/** `item.qty` must not be 0. */
export function computeUnitPrice(
  item: Pick<LineItem, 'qty' | 'total' | 'discount'>,
  currency: string,
): string {
  const regularPrice = toDecimalString(item.total + item.discount, currency);
  const unitPrice = new Big(regularPrice).div(item.qty).round(UNIT_PRICE_DECIMALS);
  return unitPrice.eq(regularPrice) ? regularPrice : unitPrice.toFixed();
}

/** Returns the category on which the most was spent, or undefined without items. */
export function findMainCategoryId(items: readonly LineItem[]): string | undefined {
  const amountByCategoryId = new Map<string, number>();
  for (const { categoryId, total } of items) {
    amountByCategoryId.set(categoryId, (amountByCategoryId.get(categoryId) ?? 0) + Math.abs(total));
  }
  return [...amountByCategoryId].sort(([, left], [, right]) => right - left)[0]?.[0];
}

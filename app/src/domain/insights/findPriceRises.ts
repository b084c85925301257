import { normalizeText } from '@tallyroll/common/text';

import type { Insight, InsightContext } from './insight';
import { getMonth, shiftMonth } from '../calendar/calendarDates';
import { memoizeByMonth } from '../ledger/ledger';
import { isSpending } from '../ledger/spending';
import type { LineItem, Transaction } from '../ledger/transaction';
import { getMerchantKey } from '../merchants/getMerchantKey';
import { getMonthTransactions } from '../reports/monthSummary';

const MAX_RISE_COUNT = 2;
const EARLIER_MONTH_OFFSETS = [-1, -2, -3];
const MIN_RISE_RATIO = 0.03;
/** A larger rise is more likely another pack size or a misread digit. */
const MAX_RISE_RATIO = 0.6;

interface ProductPurchase {
  item: LineItem;
  transaction: Transaction;
}

/** Returns the latest purchase of each product. A product is one item name at one merchant in one currency. */
const getLatestPurchases = memoizeByMonth((transactions) => {
  const purchaseByProduct = new Map<string, ProductPurchase>();
  for (const transaction of transactions) {
    if (!transaction.receipt || !isSpending(transaction)) continue;
    const keyPrefix = `${transaction.receipt.currency}\n${getMerchantKey(transaction.merchant)}\n`;
    for (const item of transaction.receipt.items) {
      const key = keyPrefix + normalizeText(item.name);
      if (item.total > 0 && !purchaseByProduct.has(key)) purchaseByProduct.set(key, { item, transaction });
    }
  }
  return purchaseByProduct;
});

/** Returns the products whose price before discounts rose most since their last purchase in an earlier month. */
export function findPriceRises({ ledger, today }: InsightContext): Insight[] {
  const getPurchases = (monthOffset: number) =>
    getLatestPurchases(getMonthTransactions(ledger, shiftMonth(getMonth(today), monthOffset)));
  const earlierPurchases = EARLIER_MONTH_OFFSETS.map(getPurchases);

  return [...getPurchases(0)]
    .flatMap(([key, { item, transaction }]) => {
      const previous = earlierPurchases.find((purchases) => purchases.has(key))?.get(key);
      if (!previous) return [];
      return {
        kind: 'priceRise' as const,
        itemName: item.name,
        merchant: transaction.merchant,
        currency: transaction.receipt!.currency,
        unitPrice: item.unitPrice,
        previousUnitPrice: previous.item.unitPrice,
        riseRatio: Number(item.unitPrice) / Number(previous.item.unitPrice) - 1,
        filter: {
          transactionIds: [transaction.id, previous.transaction.id],
          itemNames: [item.name, previous.item.name],
        },
      };
    })
    .filter(({ riseRatio }) => riseRatio >= MIN_RISE_RATIO && riseRatio <= MAX_RISE_RATIO)
    .sort((left, right) => right.riseRatio - left.riseRatio)
    .slice(0, MAX_RISE_COUNT);
}

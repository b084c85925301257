import type { PayeeReader } from './createPayeeReader';
import { forEachInChunks, runInSequence } from './forEachInChunks';
import type { ReviewRow } from './types';
import type { Categorization } from '../categorization/createCategorizer';
import { createRuleMatcher, type Rule } from '../categorization/rule';
import { INCOME_CATEGORY_ID, OTHER_CATEGORY_ID } from '../ledger/category';
import { isSpending } from '../ledger/spending';
import type { Transaction } from '../ledger/transaction';
import { hasRefundKeyword } from '../merchants/descriptionKeywords';
import { getMerchantKey } from '../merchants/getMerchantKey';
import type { ChunkedTask } from '../runInChunks';
import { memoize } from '../statements/memoize';

const INCOME: Categorization = { categoryId: INCOME_CATEGORY_ID, reason: 'fallback' };

type Purchase = Pick<Transaction, 'date' | 'amount' | 'currency' | 'categoryId'>;

/** True when `purchase` is no later than `other` and at least as large. Both amounts are negative. */
function coversPurchase(purchase: Purchase, other: Omit<Purchase, 'categoryId'>): boolean {
  return (
    purchase.date <= other.date && purchase.amount <= other.amount && purchase.currency === other.currency
  );
}

/** Keeps only purchases that no other one covers, so the list stays short for a daily merchant. */
function addPurchase(purchasesByMerchant: Map<string, Purchase[]>, merchantKey: string, purchase: Purchase) {
  const purchases = purchasesByMerchant.get(merchantKey)!;
  if (purchases.some((other) => coversPurchase(other, purchase))) return;
  purchasesByMerchant.set(merchantKey, [
    purchase,
    ...purchases.filter((other) => !coversPurchase(purchase, other)),
  ]);
}

/**
 * Decides for each positive row whether it is a refund, which stays in the merchant's category, or income.
 * A rule decides before that, as everywhere.
 */
export function* categorizeCredits(
  rows: readonly ReviewRow[],
  transactions: readonly Transaction[],
  rules: readonly Rule[],
  readPayee: PayeeReader,
): ChunkedTask<void> {
  const credits = rows.filter((row) => row.parsed.amount > 0);
  if (credits.length === 0) return;

  const purchasesByMerchant = new Map(credits.map(({ merchantKey }) => [merchantKey, [] as Purchase[]]));
  const getKey = memoize(getMerchantKey);
  const findRule = createRuleMatcher(rules);
  const isRefundText = memoize(hasRefundKeyword);

  function collectSavedPurchase(transaction: Transaction): void {
    const merchantKey = getKey(transaction.merchant);
    if (purchasesByMerchant.has(merchantKey) && transaction.amount < 0 && isSpending(transaction)) {
      addPurchase(purchasesByMerchant, merchantKey, transaction);
    }
  }

  function collectImportedPurchase({ parsed, merchantKey, categorization, match }: ReviewRow): void {
    if (parsed.amount >= 0 || !purchasesByMerchant.has(merchantKey)) return;
    if (parsed.isCashWithdrawal || match?.kind === 'transfer') return;
    const { date, amount, currency } = parsed;
    addPurchase(purchasesByMerchant, merchantKey, {
      date,
      amount,
      currency,
      categoryId: categorization.categoryId,
    });
  }

  function categorizeCredit(row: ReviewRow): void {
    const { date, amount, currency, description } = row.parsed;
    const { text, hasIncomeKeyword } = readPayee(description);
    const rule = findRule({ merchant: row.merchant, description: text });
    if (rule) {
      row.categorization = { categoryId: rule.categoryId, reason: 'rule', rule };
      return;
    }

    const refundedPurchase = { date, amount: -amount, currency };
    const purchase = purchasesByMerchant
      .get(row.merchantKey)!
      .find((other) => coversPurchase(other, refundedPurchase));
    row.isRefund = isRefundText(text) || (purchase !== undefined && !hasIncomeKeyword);
    if (!row.isRefund) {
      row.categorization = INCOME;
    } else if (
      purchase &&
      purchase.categoryId !== OTHER_CATEGORY_ID &&
      row.categorization.reason !== 'correction'
    ) {
      row.categorization = { categoryId: purchase.categoryId, reason: 'suggestion' };
    }
  }

  // In the order oldest first, most purchases are already covered when they come.
  const isNewestFirst = rows[0]!.dayNumber > rows.at(-1)!.dayNumber;
  yield* runInSequence([
    forEachInChunks([...transactions].reverse(), collectSavedPurchase),
    forEachInChunks(isNewestFirst ? [...rows].reverse() : rows, collectImportedPurchase),
    forEachInChunks(credits, categorizeCredit),
  ]);
}

import type { Account } from '../ledger/account';
import type { Transaction } from '../ledger/transaction';

/** The days by which the bank's date may follow the purchase date, the likeliest first. */
export const BOOKING_DELAYS = [0, 1, 2, 3, 4, 5, -1];
export const CONVERSION_TOLERANCE = 0.05;

export type LinkKind = 'link' | 'suggestion';

export interface Money {
  amount: number;
  currency: string;
}

/** What links compare. A transaction and a statement row both reduce to it. */
export interface PurchaseRecord {
  merchant: string;
  /** The booked amount first, then the amounts that its sources gave in other currencies. */
  amounts: [Money, ...Money[]];
  baseAmount: number | null;
  isCashAccount: boolean;
}

export function isCashAccount(accounts: readonly Account[], accountId: string): boolean {
  return accounts.some(({ id, kind }) => id === accountId && kind === 'cash');
}

export function toPurchaseRecord(transaction: Transaction, accounts: readonly Account[]): PurchaseRecord {
  const { merchant, amount, currency, baseAmount, accountId, origins } = transaction;
  const amounts: PurchaseRecord['amounts'] = [{ amount, currency }];
  for (const origin of origins) {
    if (origins.length > 1 && origin.currency !== currency) amounts.push(origin);
    if (origin.originalAmount && origin.originalCurrency) {
      amounts.push({ amount: origin.originalAmount, currency: origin.originalCurrency });
    }
  }
  return { merchant, amounts, baseAmount, isCashAccount: isCashAccount(accounts, accountId) };
}

/** Transfers and cash withdrawals are not purchases, and a transaction marked as a duplicate has a twin. */
export function isLinkable({ excludeReason }: Transaction): boolean {
  return excludeReason === undefined || excludeReason === 'manual';
}

function isWithinTolerance(left: number | null, right: number | null): boolean {
  if (left === null || right === null) return false;
  return Math.abs(left - right) <= CONVERSION_TOLERANCE * Math.max(Math.abs(left), Math.abs(right));
}

/** Tells whether two records whose dates fit describe one purchase. Amounts in one currency must be equal. */
export function classifyLink(
  left: PurchaseRecord,
  right: PurchaseRecord,
  isSimilarMerchant: (left: string, right: string) => boolean,
): LinkKind | undefined {
  let hasCommonCurrency = false;
  let hasEqualAmount = false;
  for (const leftMoney of left.amounts) {
    for (const rightMoney of right.amounts) {
      if (leftMoney.currency !== rightMoney.currency) continue;
      hasCommonCurrency = true;
      hasEqualAmount ||= leftMoney.amount === rightMoney.amount;
    }
  }
  if (hasCommonCurrency ? !hasEqualAmount : !isWithinTolerance(left.baseAmount, right.baseAmount)) {
    return undefined;
  }
  if (!isSimilarMerchant(left.merchant, right.merchant)) return hasEqualAmount ? 'suggestion' : undefined;
  return left.isCashAccount || right.isCashAccount ? 'suggestion' : 'link';
}

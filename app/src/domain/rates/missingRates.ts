import { resolveRate } from './convertTransaction';
import { listForeignTransactions } from './rateRequests';
import type { RateTable } from './rateTable';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';

export interface MissingRateGroup {
  currency: string;
  /** True when no source has the rates, so the user must type them. False when they may still arrive. */
  isUnavailable: boolean;
  transactions: Transaction[];
}

/** Groups the transactions without a rate by currency and cause. Those that need the user come first. */
export function groupMissingRates(
  ledger: Ledger,
  baseCurrency: string,
  rateTable: RateTable,
): MissingRateGroup[] {
  const groupByKey = new Map<string, MissingRateGroup>();
  for (const transaction of listForeignTransactions(ledger)) {
    if (transaction.baseAmount !== null) continue;
    const { currency } = transaction;
    const isUnavailable = resolveRate(transaction, baseCurrency, rateTable) === null;
    const key = `${currency}/${isUnavailable}`;
    if (!groupByKey.has(key)) groupByKey.set(key, { currency, isUnavailable, transactions: [] });
    groupByKey.get(key)!.transactions.push(transaction);
  }
  return [...groupByKey.values()].sort(
    (left, right) => Number(right.isUnavailable) - Number(left.isUnavailable),
  );
}

import { getMonthTransactions } from './monthSummary';
import type { Month } from '../calendar/calendarDates';
import { type Ledger, memoizeByMonth } from '../ledger/ledger';
import { getSpendingAmount, isSpending } from '../ledger/spending';
import { getMerchantKey } from '../merchants/getMerchantKey';

export interface MerchantEntry {
  merchantKey: string;
  /** The name and category of the merchant's newest transaction. */
  merchant: string;
  categoryId: string;
  amount: number;
  transactionCount: number;
}

const createMerchantReport = memoizeByMonth((transactions) => {
  const keyByName = new Map<string, string>();
  const entryByKey = new Map<string, MerchantEntry>();
  for (const transaction of transactions.filter(isSpending)) {
    const { merchant, categoryId } = transaction;
    const merchantKey = keyByName.get(merchant) ?? getMerchantKey(merchant);
    const entry = entryByKey.get(merchantKey) ?? {
      merchantKey,
      merchant,
      categoryId,
      amount: 0,
      transactionCount: 0,
    };
    entry.amount += getSpendingAmount(transaction);
    entry.transactionCount += 1;
    keyByName.set(merchant, merchantKey);
    entryByKey.set(merchantKey, entry);
  }
  return [...entryByKey.values()].sort((left, right) => right.amount - left.amount);
});

/** Returns every merchant of `month`, largest first. The spellings of one name share an entry. */
export function getMerchantReport(ledger: Ledger, month: Month): readonly MerchantEntry[] {
  return createMerchantReport(getMonthTransactions(ledger, month));
}

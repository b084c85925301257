import { findLinkCandidate } from './findPurchaseMatch';
import { getMonth } from '../calendar/calendarDates';
import type { Account } from '../ledger/account';
import { type Ledger, memoizeByMonth } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { ChunkedTask } from '../runInChunks';
import { memoize } from '../statements/memoize';

/** Older transactions get rates when the base currency changes, which is no reason to search for links. */
const MAX_TRANSACTION_AGE_MS = 30 * 86_400_000;

const getPendingIds = memoizeByMonth(
  (transactions) => new Set(transactions.filter(({ baseAmount }) => baseAmount === null).map(({ id }) => id)),
);

/** Returns the recent transactions of `updated` whose rate was pending in `previousLedger` and is now known. */
export function listNewlyConverted(updated: readonly Transaction[], previousLedger: Ledger): Transaction[] {
  const minCreatedAt = new Date(Date.now() - MAX_TRANSACTION_AGE_MS).toISOString();
  return updated.filter(({ id, date, fxRate, createdAt, wasUnlinked }) => {
    if (!fxRate || wasUnlinked || createdAt < minCreatedAt) return false;
    const previousTransactions = previousLedger[getMonth(date)];
    return previousTransactions !== undefined && getPendingIds(previousTransactions).has(id);
  });
}

/** Finds, one to one, the links across currencies that could not be judged before `converted` had rates. */
export function* findConvertedLinks(
  converted: readonly Transaction[],
  ledger: Ledger,
  accounts: readonly Account[],
): ChunkedTask<[Transaction, Transaction][]> {
  const getOtherCurrencyLedger = memoize((currency): Record<string, Transaction[]> => {
    const isCandidate = (other: Transaction) => other.currency !== currency && !other.wasUnlinked;
    return Object.fromEntries(
      Object.entries(ledger).map(([month, rows]) => [month, rows.filter(isCandidate)]),
    );
  });
  const links: [Transaction, Transaction][] = [];
  const linkedIds = new Set<string>();

  for (const [index, transaction] of converted.entries()) {
    yield index / converted.length;
    const match = findLinkCandidate(transaction, getOtherCurrencyLedger(transaction.currency), accounts);
    if (match?.kind !== 'link' || linkedIds.has(transaction.id) || linkedIds.has(match.transaction.id))
      continue;
    linkedIds.add(transaction.id).add(match.transaction.id);
    links.push([transaction, match.transaction]);
  }
  return links;
}

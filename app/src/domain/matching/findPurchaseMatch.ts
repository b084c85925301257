import { BOOKING_DELAYS, classifyLink, isLinkable, type LinkKind, toPurchaseRecord } from './classifyLink';
import { getDayNumber, shiftDate } from '../calendar/calendarDates';
import type { Account } from '../ledger/account';
import { type Ledger, listTransactions } from '../ledger/ledger';
import { findOrigin, type Transaction } from '../ledger/transaction';
import { isSimilarMerchant } from '../merchants/isSimilarMerchant';

/** A linked transaction has the purchase date, so its bank date lies up to one more booking delay away. */
const SEARCH_RADIUS_DAYS = 2 * Math.max(...BOOKING_DELAYS);
/** Sources other than a statement record the purchase date itself, give or take a time zone. */
const PURCHASE_DATE_TOLERANCE_DAYS = 1;

export interface PurchaseMatch {
  kind: 'duplicate' | LinkKind;
  transaction: Transaction;
}

function getDayDistance(leftDate: string, rightDate: string): number {
  return Math.abs(getDayNumber(leftDate) - getDayNumber(rightDate));
}

/** Returns the other transactions around the date of `transaction`, the nearest first. */
function listNeighbors(transaction: Transaction, ledger: Ledger): Transaction[] {
  const { id, date } = transaction;
  const range = {
    startDate: shiftDate(date, -SEARCH_RADIUS_DAYS),
    endDate: shiftDate(date, SEARCH_RADIUS_DAYS),
  };
  return listTransactions(ledger, range)
    .filter((neighbor) => neighbor.id !== id)
    .sort((left, right) => getDayDistance(left.date, date) - getDayDistance(right.date, date));
}

function haveCompatibleDates(left: Transaction, right: Transaction): boolean {
  const [booked, purchase] = findOrigin(left, 'statement') ? [left, right] : [right, left];
  const bankDate = findOrigin(booked, 'statement')?.date;
  if (!bankDate) return getDayDistance(left.date, right.date) <= PURCHASE_DATE_TOLERANCE_DAYS;
  return BOOKING_DELAYS.includes(getDayNumber(bankDate) - getDayNumber(purchase.date));
}

function findLinkAmong(
  transaction: Transaction,
  neighbors: readonly Transaction[],
  accounts: readonly Account[],
): PurchaseMatch | undefined {
  if (!isLinkable(transaction)) return undefined;
  const record = toPurchaseRecord(transaction, accounts);
  let suggestion: PurchaseMatch | undefined;
  for (const neighbor of neighbors) {
    const hasCommonSource = transaction.origins.some(({ source }) => findOrigin(neighbor, source));
    if (hasCommonSource || !isLinkable(neighbor) || !haveCompatibleDates(transaction, neighbor)) continue;
    const kind = classifyLink(record, toPurchaseRecord(neighbor, accounts), isSimilarMerchant);
    if (kind === 'link') return { kind, transaction: neighbor };
    if (kind) suggestion ??= { kind, transaction: neighbor };
  }
  return suggestion;
}

function findDuplicateReceipt(
  incoming: Transaction,
  neighbors: readonly Transaction[],
  maxDayDistance: number,
): PurchaseMatch | undefined {
  if (!findOrigin(incoming, 'receipt')) return undefined;
  const transaction = neighbors.find((neighbor) => {
    const origin = findOrigin(neighbor, 'receipt');
    return (
      origin?.amount === incoming.amount &&
      origin.currency === incoming.currency &&
      getDayDistance(origin.date, incoming.date) <= maxDayDistance &&
      isSimilarMerchant(origin.description, incoming.merchant)
    );
  });
  return transaction && { kind: 'duplicate', transaction };
}

/** Finds another source's record of the purchase that the saved `transaction` describes. */
export function findLinkCandidate(
  transaction: Transaction,
  ledger: Ledger,
  accounts: readonly Account[],
): PurchaseMatch | undefined {
  return findLinkAmong(transaction, listNeighbors(transaction, ledger), accounts);
}

/**
 * Finds the saved transaction that records the same purchase as a new receipt or Apple Pay payment.
 * Only a receipt can be a duplicate: two equal payments are two purchases.
 */
export function findPurchaseMatch(
  incoming: Transaction,
  ledger: Ledger,
  accounts: readonly Account[],
): PurchaseMatch | undefined {
  const neighbors = listNeighbors(incoming, ledger);
  const link = findLinkAmong(incoming, neighbors, accounts);
  // An unlinked bank row shows that an equal receipt from another day was a separate purchase.
  const maxDayDistance = link?.kind === 'link' ? 0 : PURCHASE_DATE_TOLERANCE_DAYS;
  return findDuplicateReceipt(incoming, neighbors, maxDayDistance) ?? link;
}

import type { PayeeReader } from './createPayeeReader';
import { forEachInChunks, runInSequence } from './forEachInChunks';
import { type LinkSuggestion, matchPurchases } from './matchPurchases';
import { MAX_SETTLEMENT_DELAY_DAYS, matchStatementRows, type SavedRow } from './matchStatementRows';
import { assignMatch, type Candidate, runMatchPass } from './runMatchPass';
import type { ReviewContext, ReviewRow } from './types';
import { type DateRange, getDayNumber, shiftDate } from '../calendar/calendarDates';
import { findOrigin, type Origin, type Transaction } from '../ledger/transaction';
import { isLinkable } from '../matching/classifyLink';
import { isSimilarMerchant } from '../merchants/isSimilarMerchant';
import type { ChunkedTask } from '../runInChunks';
import { memoize } from '../statements/memoize';

const TRANSFER_DAY_OFFSETS = [0, 1, -1, 2, -2, 3, -3];

interface Candidates {
  savedRows: SavedRow[];
  /** Receipts, Apple Pay payments and manual entries that have no bank row yet. */
  purchases: Candidate[];
  transferSides: Candidate[];
}

/** A receipt or a payment at a terminal proves a purchase, whatever amount another account received. */
function canBeTransferSide({ transferPair, excludeReason, origins }: Transaction): boolean {
  return (
    !transferPair &&
    excludeReason !== 'duplicate' &&
    origins.every(({ source }) => source === 'statement' || source === 'manual')
  );
}

/** Returns a visitor that sorts transactions near `period` into `candidates`. */
function createCandidateCollector(candidates: Candidates, accountId: string, period: DateRange) {
  const startDate = shiftDate(period.startDate, -MAX_SETTLEMENT_DELAY_DAYS);
  const endDate = shiftDate(period.endDate, MAX_SETTLEMENT_DELAY_DAYS);
  const getDay = memoize(getDayNumber);

  function addSavedRow(transaction: Transaction, origin: Origin): void {
    if (origin.date < startDate || origin.date > endDate) return;
    candidates.savedRows.push({ transaction, dayNumber: getDay(origin.date), isMatched: false, origin });
  }

  return (transaction: Transaction) => {
    const origin = findOrigin(transaction, 'statement');
    const isInAccount = transaction.accountId === accountId;
    // The transaction's own account counts too, since the user can move a row that went to the wrong account.
    if (origin && (isInAccount || origin.accountId === accountId)) {
      addSavedRow(transaction, origin);
      if (transaction.pendingOrigin) addSavedRow(transaction, transaction.pendingOrigin);
      return;
    }
    if (transaction.date < startDate || transaction.date > endDate) return;
    const candidate = { transaction, dayNumber: getDay(transaction.date), isMatched: false };
    if (!origin && isLinkable(transaction)) candidates.purchases.push(candidate);
    if (!isInAccount && canBeTransferSide(transaction)) candidates.transferSides.push(candidate);
  };
}

function applySuggestion({ row, candidate }: LinkSuggestion): void {
  if (!row.match && !candidate.isMatched) assignMatch(row, candidate, 'suggestion');
}

/** Sets `match` on each row that relates to one of `transactions`. Earlier steps take precedence. */
export function matchRows(
  rows: readonly ReviewRow[],
  period: DateRange,
  transactions: readonly Transaction[],
  context: ReviewContext,
  readPayee: PayeeReader,
): ChunkedTask<void> {
  const candidates: Candidates = { savedRows: [], purchases: [], transferSides: [] };
  const suggestions: LinkSuggestion[] = [];
  const getComparer = memoize((left) => memoize((right) => isSimilarMerchant(left, right)));
  const isSimilar = (left: string, right: string) => getComparer(left)(right);

  // A generator starts only when its turn comes, so the later steps see the collected candidates.
  return runInSequence([
    forEachInChunks(transactions, createCandidateCollector(candidates, context.accountId, period)),
    matchStatementRows(rows, candidates.savedRows, { readPayee, isSimilarMerchant: isSimilar }),
    matchPurchases(rows, candidates.purchases, suggestions, context, isSimilar),
    runMatchPass(rows, {
      candidates: candidates.transferSides,
      getCandidateKey: ({ transaction }) => -transaction.amount || undefined,
      getRowKey: ({ parsed }) => parsed.amount,
      dayOffsets: TRANSFER_DAY_OFFSETS,
      classify: ({ parsed }, { transaction }) =>
        parsed.currency === transaction.currency ? 'transfer' : undefined,
    }),
    forEachInChunks(suggestions, applySuggestion),
  ]);
}

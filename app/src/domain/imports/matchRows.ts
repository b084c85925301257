import type { PayeeReader } from './createPayeeReader';
import { forEachInChunks, runInSequence } from './forEachInChunks';
import { MAX_SETTLEMENT_DELAY_DAYS, matchStatementRows, type SavedRow } from './matchStatementRows';
import { type Candidate, runMatchPass } from './runMatchPass';
import type { ReviewContext, ReviewRow } from './types';
import { type DateRange, getDayNumber, shiftDate } from '../calendar/calendarDates';
import { findOrigin, type Origin, type Transaction } from '../ledger/transaction';
import {
  BOOKING_DELAYS,
  classifyLink,
  isCashAccount,
  isLinkable,
  type LinkKind,
  type PurchaseRecord,
  toPurchaseRecord,
} from '../matching/classifyLink';
import { isSimilarMerchant } from '../merchants/isSimilarMerchant';
import type { ChunkedTask } from '../runInChunks';
import { memoize } from '../statements/memoize';

const TRANSFER_DAY_OFFSETS = [0, 1, -1, 2, -2, 3, -3];
const ANY_KEY = 0;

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

function* matchPurchases(
  kind: LinkKind,
  rows: readonly ReviewRow[],
  purchases: readonly Candidate[],
  { accountId, accounts, getBaseAmount }: ReviewContext,
  isSimilar: typeof isSimilarMerchant,
): ChunkedTask<void> {
  if (purchases.length === 0) return;
  const isCash = isCashAccount(accounts, accountId);

  function classify({ parsed, merchant }: ReviewRow, { transaction }: Candidate) {
    if (parsed.isCashWithdrawal && kind === 'suggestion') return undefined;
    const { originalAmount, originalCurrency } = parsed;
    const amounts: PurchaseRecord['amounts'] = [parsed];
    if (originalAmount && originalCurrency)
      amounts.push({ amount: originalAmount, currency: originalCurrency });
    const baseAmount = parsed.currency === transaction.currency ? null : getBaseAmount(parsed);
    const record = { merchant, amounts, baseAmount, isCashAccount: isCash };
    return classifyLink(record, toPurchaseRecord(transaction, accounts), isSimilar) === kind
      ? kind
      : undefined;
  }

  const pass = { candidates: purchases, dayOffsets: BOOKING_DELAYS, classify };
  const getCandidateKey = ({ transaction }: Candidate) => transaction.amount;
  const currencies = [...new Set(rows.map(({ parsed }) => parsed.currency))];
  yield* runInSequence([
    runMatchPass(rows, { ...pass, getCandidateKey, getRowKey: ({ parsed }) => parsed.amount }),
    runMatchPass(
      rows.filter(({ parsed }) => parsed.originalAmount),
      {
        ...pass,
        getCandidateKey,
        getRowKey: ({ parsed }) => parsed.originalAmount!,
      },
    ),
    // No amount is a key across currencies, so a row meets every purchase of the day in another currency.
    ...currencies.map((currency) =>
      runMatchPass(rows, {
        ...pass,
        getCandidateKey: ({ transaction }) => (transaction.currency === currency ? undefined : ANY_KEY),
        getRowKey: ({ parsed }) => (parsed.currency === currency ? ANY_KEY : undefined),
      }),
    ),
  ]);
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
  const getComparer = memoize((left) => memoize((right) => isSimilarMerchant(left, right)));
  const isSimilar = (left: string, right: string) => getComparer(left)(right);

  // A generator starts only when its turn comes, so the later steps see the collected candidates.
  return runInSequence([
    forEachInChunks(transactions, createCandidateCollector(candidates, context.accountId, period)),
    matchStatementRows(rows, candidates.savedRows, { readPayee, isSimilarMerchant: isSimilar }),
    matchPurchases('link', rows, candidates.purchases, context, isSimilar),
    runMatchPass(rows, {
      candidates: candidates.transferSides,
      getCandidateKey: ({ transaction }) => -transaction.amount || undefined,
      getRowKey: ({ parsed }) => parsed.amount,
      dayOffsets: TRANSFER_DAY_OFFSETS,
      classify: ({ parsed }, { transaction }) =>
        parsed.currency === transaction.currency ? 'transfer' : undefined,
    }),
    matchPurchases('suggestion', rows, candidates.purchases, context, isSimilar),
  ]);
}

import type { PayeeReader } from './createPayeeReader';
import { runInSequence } from './forEachInChunks';
import { type Candidate, type MatchPass, runMatchPass } from './runMatchPass';
import type { ReviewRow } from './types';
import type { Origin } from '../ledger/transaction';
import type { ChunkedTask } from '../runInChunks';

export const MAX_SETTLEMENT_DELAY_DAYS = 14;
/** A tip or a final exchange rate changes a pending amount by less than this share. */
const USUAL_SETTLEMENT_CHANGE = 0.3;
const SETTLEMENT_DELAYS = Array.from({ length: MAX_SETTLEMENT_DELAY_DAYS + 1 }, (_, days) => days);
const DUPLICATE_DAY_OFFSETS = [0, 1, -1];
const ANY_KEY = 0;

/** A row of an earlier import into the same account. */
export interface SavedRow extends Candidate {
  origin: Origin;
}

interface Comparers {
  readPayee: PayeeReader;
  isSimilarMerchant(left: string, right: string): boolean;
}

/** Returns the saved rows whose amount occurs in `rows` within a day. Comparing texts is far slower. */
function filterByAmount(savedRows: SavedRow[], rows: readonly ReviewRow[]): SavedRow[] {
  const amountsByDay = new Map<number, Set<number>>();
  for (const { dayNumber, parsed } of rows) {
    const amounts = amountsByDay.get(dayNumber);
    if (amounts) amounts.add(parsed.amount);
    else amountsByDay.set(dayNumber, new Set([parsed.amount]));
  }
  return savedRows.filter(({ dayNumber, origin }) =>
    DUPLICATE_DAY_OFFSETS.some((dayOffset) => amountsByDay.get(dayNumber + dayOffset)?.has(origin.amount)),
  );
}

function createDuplicatePasses(savedRows: SavedRow[], rows: readonly ReviewRow[], { readPayee }: Comparers) {
  const candidates = filterByAmount(savedRows, rows);
  const classify: MatchPass<SavedRow>['classify'] = ({ parsed }, { origin }) =>
    parsed.currency === origin.currency && parsed.isPending === Boolean(origin.isPending)
      ? 'duplicate'
      : undefined;

  return [
    runMatchPass(rows, {
      candidates,
      getCandidateKey: ({ origin }) => `${origin.amount} ${origin.description}`,
      getRowKey: ({ parsed }) => `${parsed.amount} ${parsed.description}`,
      dayOffsets: [0],
      classify,
    }),
    runMatchPass(rows, {
      candidates,
      getCandidateKey: ({ origin }) => `${origin.amount} ${readPayee(origin.description).merchantKey}`,
      getRowKey: ({ parsed, merchantKey }) => `${parsed.amount} ${merchantKey}`,
      dayOffsets: DUPLICATE_DAY_OFFSETS,
      classify,
    }),
  ];
}

/** Pairs `rows` with `candidates` of the opposite pending state: equal amounts, then close ones, then any. */
function createSettlementPasses(
  kind: 'settlement' | 'alreadyPosted',
  candidates: SavedRow[],
  rows: readonly ReviewRow[],
  { readPayee, isSimilarMerchant }: Comparers,
) {
  const direction = kind === 'settlement' ? 1 : -1;
  return [0, USUAL_SETTLEMENT_CHANGE, Infinity].map((maxChange) =>
    runMatchPass(rows, {
      candidates,
      getCandidateKey: ({ origin }) => (maxChange === 0 ? origin.amount : ANY_KEY),
      getRowKey: ({ parsed }) => (maxChange === 0 ? parsed.amount : ANY_KEY),
      // An equal amount a day earlier is within the tolerance for duplicates.
      dayOffsets: [...SETTLEMENT_DELAYS, ...(maxChange === 0 ? [-1] : [])].map((days) => days * direction),
      classify: ({ parsed, merchant }, { origin }) =>
        parsed.currency === origin.currency &&
        parsed.amount > 0 === origin.amount > 0 &&
        Math.abs(parsed.amount - origin.amount) <= maxChange * Math.max(Math.abs(origin.amount), 1) &&
        isSimilarMerchant(merchant, readPayee(origin.description).merchant)
          ? kind
          : undefined,
    }),
  );
}

/** Matches `rows` against earlier imports: duplicates first, then pending rows with their posted rows. */
export function* matchStatementRows(
  rows: readonly ReviewRow[],
  savedRows: SavedRow[],
  comparers: Comparers,
): ChunkedTask<void> {
  if (savedRows.length === 0) return;
  const pendingRows = rows.filter(({ parsed }) => parsed.isPending);
  const postedRows = rows.filter(({ parsed }) => !parsed.isPending);
  // A saved row takes part in one settlement only.
  const unsettledRows = savedRows.filter(({ transaction }) => !transaction.pendingOrigin);
  const savedPendingRows = unsettledRows.filter(({ origin }) => origin.isPending);
  const savedPostedRows = unsettledRows.filter(({ origin }) => !origin.isPending);

  yield* runInSequence([
    ...createDuplicatePasses(savedRows, rows, comparers),
    ...createSettlementPasses('settlement', savedPendingRows, postedRows, comparers),
    ...createSettlementPasses('alreadyPosted', savedPostedRows, pendingRows, comparers),
  ]);
}

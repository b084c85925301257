import { forEachInChunks, runInSequence } from './forEachInChunks';
import type { MatchKind, ReviewRow } from './types';
import type { Transaction } from '../ledger/transaction';
import { type ChunkedTask, scaleProgress } from '../runInChunks';

/** A saved record that at most one row can match. */
export interface Candidate {
  transaction: Transaction;
  dayNumber: number;
  isMatched: boolean;
}

type MatchKey = string | number;

export interface MatchPass<Item extends Candidate> {
  candidates: readonly Item[];
  /** A row meets only the candidates that have its key. Undefined leaves an item out of the pass. */
  getCandidateKey(candidate: Item): MatchKey | MatchKey[] | undefined;
  getRowKey(row: ReviewRow): MatchKey | undefined;
  /** The allowed values of the row's day minus the candidate's. Every row tries one before any tries the next. */
  dayOffsets: readonly number[];
  classify(row: ReviewRow, candidate: Item): MatchKind | undefined;
}

/** A row and the candidates of one day that have its key. */
interface Hit<Item> {
  row: ReviewRow;
  bucket: Item[];
}

export function assignMatch(row: ReviewRow, candidate: Candidate, kind: MatchKind): void {
  row.match = { kind, transaction: candidate.transaction };
  candidate.isMatched = true;
}

/** Pairs unmatched rows with unmatched candidates one to one, and sets `match` on those rows. */
export function* runMatchPass<Item extends Candidate>(
  rows: readonly ReviewRow[],
  { candidates, getCandidateKey, getRowKey, dayOffsets, classify }: MatchPass<Item>,
): ChunkedTask<void> {
  const indexByDay = new Map<number, Map<MatchKey, Item[]>>();
  const indexedKeys = new Set<MatchKey>();
  const hitsByOffset = dayOffsets.map((): Hit<Item>[] => []);

  function addToIndex(key: MatchKey, candidate: Item): void {
    indexedKeys.add(key);
    let bucketByKey = indexByDay.get(candidate.dayNumber);
    if (!bucketByKey) indexByDay.set(candidate.dayNumber, (bucketByKey = new Map()));
    const bucket = bucketByKey.get(key);
    if (bucket) bucket.push(candidate);
    else bucketByKey.set(key, [candidate]);
  }

  function indexCandidate(candidate: Item): void {
    const keys = candidate.isMatched ? undefined : getCandidateKey(candidate);
    if (typeof keys === 'object') keys.forEach((key) => addToIndex(key, candidate));
    else if (keys !== undefined) addToIndex(keys, candidate);
  }

  // A statement is sorted by date, so consecutive rows search the same days.
  let searchedDayNumber: number | undefined;
  let searchedDays: { bucketByKey: Map<MatchKey, Item[]>; hits: Hit<Item>[] }[] = [];

  function collectHits(row: ReviewRow): void {
    if (row.match) return;
    if (row.dayNumber !== searchedDayNumber) {
      searchedDayNumber = row.dayNumber;
      searchedDays = [];
      dayOffsets.forEach((dayOffset, offsetIndex) => {
        const bucketByKey = indexByDay.get(row.dayNumber - dayOffset);
        if (bucketByKey) searchedDays.push({ bucketByKey, hits: hitsByOffset[offsetIndex]! });
      });
    }
    const key = searchedDays.length > 0 ? getRowKey(row) : undefined;
    if (key === undefined || !indexedKeys.has(key)) return;
    for (const { bucketByKey, hits } of searchedDays) {
      const bucket = bucketByKey.get(key);
      if (bucket) hits.push({ row, bucket });
    }
  }

  function matchRow({ row, bucket }: Hit<Item>): void {
    for (let index = bucket.length - 1; index >= 0 && !row.match; index--) {
      const candidate = bucket[index]!;
      const kind = !candidate.isMatched && classify(row, candidate);
      if (kind) assignMatch(row, candidate, kind);
      if (candidate.isMatched) bucket.splice(index, 1);
    }
  }

  if (rows.every(({ match }) => match)) return;
  yield* scaleProgress(forEachInChunks(candidates, indexCandidate), 0, 0.3);
  if (indexByDay.size === 0) return;
  yield* scaleProgress(forEachInChunks(rows, collectHits), 0.3, 0.6);
  yield* scaleProgress(runInSequence(hitsByOffset.map((hits) => forEachInChunks(hits, matchRow))), 0.6, 1);
}

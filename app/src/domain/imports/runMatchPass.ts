import { forEachInChunks } from './forEachInChunks';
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
  /** A row meets only the candidates that have one of its keys. Undefined leaves an item out of the pass. */
  getCandidateKey(candidate: Item): MatchKey | undefined;
  getRowKey(row: ReviewRow): MatchKey | undefined;
  /** The allowed values of the row's day minus the candidate's. Every row tries one before any tries the next. */
  dayOffsets: readonly number[];
  classify(row: ReviewRow, candidate: Item): MatchKind | undefined;
}

type CandidatesByDay<Item> = Map<number, Item[]>;

/** Pairs unmatched rows with unmatched candidates one to one, and sets `match` on those rows. */
export function* runMatchPass<Item extends Candidate>(
  rows: readonly ReviewRow[],
  { candidates, getCandidateKey, getRowKey, dayOffsets, classify }: MatchPass<Item>,
): ChunkedTask<void> {
  const index = new Map<MatchKey, CandidatesByDay<Item>>();
  const searches: { row: ReviewRow; candidatesByDay: CandidatesByDay<Item> }[] = [];

  function indexCandidate(candidate: Item): void {
    const key = candidate.isMatched ? undefined : getCandidateKey(candidate);
    if (key === undefined) return;
    let candidatesByDay = index.get(key);
    if (!candidatesByDay) index.set(key, (candidatesByDay = new Map()));
    const dayCandidates = candidatesByDay.get(candidate.dayNumber);
    if (dayCandidates) dayCandidates.push(candidate);
    else candidatesByDay.set(candidate.dayNumber, [candidate]);
  }

  function addSearch(row: ReviewRow): void {
    const key = row.match ? undefined : getRowKey(row);
    const candidatesByDay = key === undefined ? undefined : index.get(key);
    if (candidatesByDay) searches.push({ row, candidatesByDay });
  }

  function matchRow(row: ReviewRow, dayCandidates: Item[]): void {
    for (let candidateIndex = dayCandidates.length - 1; candidateIndex >= 0; candidateIndex--) {
      const candidate = dayCandidates[candidateIndex]!;
      const kind = classify(row, candidate);
      if (!kind) continue;
      row.match = { kind, transaction: candidate.transaction };
      candidate.isMatched = true;
      dayCandidates.splice(candidateIndex, 1);
      return;
    }
  }

  yield* scaleProgress(forEachInChunks(candidates, indexCandidate), 0, 0.3);
  if (index.size === 0) return;
  yield* scaleProgress(forEachInChunks(rows, addSearch), 0.3, 0.6);
  for (const dayOffset of dayOffsets) {
    const search = forEachInChunks(searches, ({ row, candidatesByDay }) => {
      const dayCandidates = row.match ? undefined : candidatesByDay.get(row.dayNumber - dayOffset);
      if (dayCandidates) matchRow(row, dayCandidates);
    });
    yield* scaleProgress(search, 0.6, 0.6);
  }
}

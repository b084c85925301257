import { buildReview } from '../../app/src/domain/imports/buildReview';
import { createImportChange } from '../../app/src/domain/imports/createImportChange';
import { createUndoChange } from '../../app/src/domain/imports/createUndoChange';
import { createDecisions, type ReviewDecisions } from '../../app/src/domain/imports/decisions';
import type { ImportReview } from '../../app/src/domain/imports/types';
import { applyLedgerChange, type Ledger } from '../../app/src/domain/ledger/ledger';
import { runSynchronously } from '../../app/src/domain/runInChunks';
import type { ParsedRow } from '../../app/src/domain/statements/types';
import { getReviewContext } from '../../app/src/store/imports/importThunks';
import { type PersistedState, rootReducer, stateReplaced } from '../../app/src/store/rootReducer';
import { createOnboardedState } from '../../dev/sampleData/createSampleState';

export const TEST_STATE = rootReducer(undefined, stateReplaced(createOnboardedState()));

interface ImportOptions extends Partial<PersistedState> {
  accountId?: string;
  batchId?: string;
  /** Stands for the user's edits in the review. */
  decide?(decisions: ReviewDecisions, review: ImportReview): ReviewDecisions;
}

/** Returns the statement row of the default purchase of buildTransaction, with `fields` changed. */
export function buildRow(fields: Partial<ParsedRow> = {}): ParsedRow {
  return {
    lineNumber: 2,
    date: '2026-03-10',
    amount: -1000,
    currency: 'EUR',
    originalAmount: null,
    originalCurrency: null,
    description: 'Corner Shop',
    mcc: null,
    isPending: false,
    isCashWithdrawal: false,
    ...fields,
  };
}

export function createReview(
  rows: Partial<ParsedRow>[],
  ledger: Ledger = {},
  options: ImportOptions = {},
): ImportReview {
  const context = getReviewContext({ ...TEST_STATE, ...options, ledger }, options.accountId ?? 'visa');
  return runSynchronously(buildReview(rows.map(buildRow), context));
}

/** Returns `ledger` after a confirmed import of `rows`. */
export function importRows(
  rows: Partial<ParsedRow>[],
  ledger: Ledger = {},
  options: ImportOptions = {},
): Ledger {
  const { accountId = 'visa', batchId = 'first', decide = (decisions) => decisions } = options;
  const review = createReview(rows, ledger, options);
  const batch = { id: batchId, accountId, createdAt: '2026-03-19T12:00:00.000Z' };
  const change = createImportChange(review, decide(createDecisions(review), review), batch);
  return applyLedgerChange(ledger, runSynchronously(change));
}

export function undoBatch(ledger: Ledger, batchId: string): Ledger {
  return applyLedgerChange(ledger, createUndoChange(ledger, batchId, TEST_STATE));
}

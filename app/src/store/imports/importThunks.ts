import { convertAmount } from '@tallyroll/common/money';

import { importSaved, importUndone } from './importsSlice';
import { buildReview } from '../../domain/imports/buildReview';
import { createImportChange } from '../../domain/imports/createImportChange';
import { createUndoChange } from '../../domain/imports/createUndoChange';
import { rebaseDecisions, type ReviewDecisions } from '../../domain/imports/decisions';
import { hasChanges, type ImportBatch } from '../../domain/imports/importBatch';
import { summarizeReview } from '../../domain/imports/summarizeReview';
import type { ImportReview, ReviewContext } from '../../domain/imports/types';
import { resolveRate } from '../../domain/rates/convertTransaction';
import { type ChunkOptions, runInChunks } from '../../domain/runInChunks';
import type { ParsedRow } from '../../domain/statements/types';
import { selectAccounts } from '../accounts/accountsSlice';
import { selectCategories } from '../categories/categoriesSlice';
import { selectPurchaseCategorizer } from '../categories/selectPurchaseCategorizer';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import { selectRateTable } from '../rates/ratesSlice';
import type { RootState } from '../rootReducer';
import { selectRules } from '../rules/rulesSlice';
import { selectBaseCurrency } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

export function getReviewContext(state: RootState, accountId: string): ReviewContext {
  const baseCurrency = selectBaseCurrency(state);
  return {
    accountId,
    ledger: selectLedger(state),
    accounts: selectAccounts(state),
    categories: selectCategories(state),
    rules: selectRules(state),
    categorizePurchase: selectPurchaseCategorizer(state),
    getBaseAmount(row) {
      if (row.currency === baseCurrency) return row.amount;
      const rate = resolveRate(row, baseCurrency, selectRateTable(state))?.rate;
      return rate ? convertAmount(row.amount, row.currency, baseCurrency, rate) : null;
    },
  };
}

/** Groups `rows` for the review. It saves nothing. */
export function reviewRows(
  rows: readonly ParsedRow[],
  accountId: string,
  options?: ChunkOptions,
): AppThunk<Promise<ImportReview>> {
  return (_dispatch, getState) =>
    runInChunks(buildReview(rows, getReviewContext(getState(), accountId)), options);
}

export interface ReviewedImport {
  review: ImportReview;
  decisions: ReviewDecisions;
}

export type SaveResult =
  | { status: 'saved'; batch: ImportBatch }
  | { status: 'empty' }
  /** The ledger has changed in a way that affects rows, so the user must see them again. */
  | ({ status: 'outdated'; changedRowCount: number } & ReviewedImport);

/** Saves every row of a review in one step, or none. */
export function saveImport(
  fileName: string,
  { review, decisions }: ReviewedImport,
  options?: ChunkOptions,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState, { createId }) => {
    const { accountId, period } = review;
    const isCurrent = () => review.ledger === selectLedger(getState());

    if (!isCurrent()) {
      const nextReview = await dispatch(
        reviewRows(
          review.rows.map(({ parsed }) => parsed),
          accountId,
          options,
        ),
      );
      const rebased = rebaseDecisions(decisions, review, nextReview);
      if (rebased.changedRowCount > 0) return { status: 'outdated', review: nextReview, ...rebased };
      return dispatch(saveImport(fileName, { review: nextReview, decisions }, options));
    }

    const { totals, addedCountByGroup, ...counts } = summarizeReview(review, decisions);
    if (!period || !hasChanges(counts)) return { status: 'empty' };
    const batch = {
      id: createId(),
      fileName,
      accountId,
      period,
      ...counts,
      createdAt: new Date().toISOString(),
    };
    const change = await runInChunks(createImportChange(review, decisions, batch), options);
    // A payment or a rate can arrive between two chunks.
    if (!isCurrent()) return dispatch(saveImport(fileName, { review, decisions }, options));

    dispatch(changeLedger(change));
    dispatch(importSaved(batch));
    return { status: 'saved', batch };
  };
}

export function undoImport(batchId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(changeLedger(createUndoChange(selectLedger(state), batchId, state)));
    dispatch(importUndone(batchId));
  };
}

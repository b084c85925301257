import { createSelector } from '@reduxjs/toolkit';

import { findPurchaseMatch } from '../../domain/matching/findPurchaseMatch';
import { linkTransactions } from '../../domain/matching/linkTransactions';
import { getDraftRecategorizations, getNameCorrections } from '../../domain/receipts/draftCorrections';
import { createReceiptTransaction, type ReceiptDraft } from '../../domain/receipts/receiptDraft';
import { selectAccounts } from '../accounts/accountsSlice';
import { nameCorrected } from '../corrections/correctionsSlice';
import { recordCorrections, type RuleProposal } from '../corrections/recordCorrections';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import { selectReview } from './scanSelectors';
import { scanEdited, scanRemoved } from './scansSlice';

const selectDraft = (state: RootState, scanId: string) => selectReview(state, scanId)?.draft;

/** Returns the saved transaction that the scan duplicates or belongs to, and whether saving will link them. */
export const selectReviewMatch = createSelector(
  [selectDraft, selectLedger, selectAccounts],
  (draft, ledger, accounts) => {
    const match = draft && findPurchaseMatch(createReceiptTransaction('draft', draft), ledger, accounts);
    if (!draft || !match) return undefined;
    const userChoice =
      draft.linkChoice?.transactionId === match.transaction.id ? draft.linkChoice.isLinked : undefined;
    return { ...match, isLinked: match.kind !== 'duplicate' && (userChoice ?? match.kind === 'link') };
  },
);

export function editScan(scanId: string, draft: ReceiptDraft): AppThunk {
  return (dispatch, getState) => {
    const review = selectReview(getState(), scanId);
    if (review) dispatch(scanEdited({ id: scanId, edits: { initialDraft: review.initialDraft, draft } }));
  };
}

/** Turns the reviewed scan into a transaction and its edits into corrections. Returns the rules to offer. */
export function saveScan(scanId: string): AppThunk<RuleProposal[]> {
  return (dispatch, getState, { createId }) => {
    const review = selectReview(getState(), scanId);
    if (!review) return [];
    const { recognition, initialDraft, draft } = review;
    const match = selectReviewMatch(getState(), scanId);
    const transaction = createReceiptTransaction(createId(), draft);

    dispatch(
      changeLedger(
        match?.isLinked
          ? { updated: [linkTransactions(match.transaction, transaction)] }
          : { added: [transaction] },
      ),
    );
    dispatch(scanRemoved(scanId));
    for (const correction of getNameCorrections(recognition, initialDraft, draft))
      dispatch(nameCorrected(correction));
    return dispatch(recordCorrections(getDraftRecategorizations(initialDraft, draft)));
  };
}

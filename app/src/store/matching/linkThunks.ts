import { createSelector } from '@reduxjs/toolkit';

import { findTransaction } from '../../domain/ledger/ledger';
import type { Transaction } from '../../domain/ledger/transaction';
import { findLinkCandidate } from '../../domain/matching/findPurchaseMatch';
import { linkTransactions, splitTransaction } from '../../domain/matching/linkTransactions';
import { repairReferences } from '../../domain/matching/repairReferences';
import { selectAccounts } from '../accounts/accountsSlice';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import type { AppThunk } from '../types';

/** Selects the saved transaction that may record the same purchase as `transaction`. */
export const selectSuggestedLink = createSelector(
  [selectLedger, selectAccounts, (_state: unknown, transaction: Transaction) => transaction],
  (ledger, accounts, transaction) => findLinkCandidate(transaction, ledger, accounts)?.transaction,
);

/** Makes one transaction of two saved ones. It has the id `transactionId`. */
export function linkSavedTransactions(transactionId: string, otherId: string): AppThunk {
  return (dispatch, getState) => {
    const transaction = findTransaction(selectLedger(getState()), transactionId);
    const other = findTransaction(selectLedger(getState()), otherId);
    if (!transaction || !other) return;
    dispatch(changeLedger({ updated: [linkTransactions(transaction, other)], removedIds: [otherId] }));
  };
}

/** Splits a linked transaction into one for each source. The first keeps the id `transactionId`. */
export function unlinkTransaction(transactionId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const transaction = findTransaction(selectLedger(state), transactionId);
    if (!transaction?.linkedParts) return;
    const parts = splitTransaction(transaction).map((part) => ({
      ...repairReferences(part, transaction, state),
      wasUnlinked: true,
    }));
    dispatch(changeLedger({ updated: parts.slice(0, 1), added: parts.slice(1) }));
  };
}

import { listTransactions } from '../../domain/ledger/ledger';
import { replaceAccount, usesAccount } from '../../domain/ledger/references';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import type { AppThunk } from '../types';
import { accountDeleted } from './accountsSlice';

/** Deletes an account and moves its transactions to another one, `replacementId`. */
export function deleteAccount(accountId: string, replacementId: string): AppThunk {
  return (dispatch, getState) => {
    const updated = listTransactions(selectLedger(getState()))
      .filter((transaction) => usesAccount(transaction, accountId))
      .map((transaction) => replaceAccount(transaction, accountId, replacementId));
    dispatch(changeLedger({ updated }));
    dispatch(accountDeleted({ accountId, replacementId }));
  };
}

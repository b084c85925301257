import { listTransactions } from '../../domain/ledger/ledger';
import { replaceCategory, usesCategory } from '../../domain/ledger/references';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import type { AppThunk } from '../types';
import { categoryDeleted } from './categoriesSlice';

/** Deletes a category and moves its transactions, items and rules to another one, `replacementId`. */
export function deleteCategory(categoryId: string, replacementId: string): AppThunk {
  return (dispatch, getState) => {
    const updated = listTransactions(selectLedger(getState()))
      .filter((transaction) => usesCategory(transaction, categoryId))
      .map((transaction) => replaceCategory(transaction, categoryId, replacementId));
    dispatch(changeLedger({ updated }));
    dispatch(categoryDeleted({ categoryId, replacementId }));
  };
}

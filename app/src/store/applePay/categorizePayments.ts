import { MAX_DESCRIPTIONS_PER_REQUEST } from '@tallyroll/common/api/categorize';

import { selectIsServerCategorizationEnabled } from './applePaySelectors';
import { categoryRequestsSettled, selectApplePay } from './applePaySlice';
import { OTHER_CATEGORY_ID } from '../../domain/ledger/category';
import { findTransaction } from '../../domain/ledger/ledger';
import type { Transaction } from '../../domain/ledger/transaction';
import { selectPurchaseCategorizer } from '../categories/selectPurchaseCategorizer';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';

/** Omits the transactions that have been deleted or given a category in the meantime. */
function selectUncategorizedTransactions(state: RootState, transactionIds: readonly string[]): Transaction[] {
  return transactionIds
    .flatMap((id) => findTransaction(selectLedger(state), id) ?? [])
    .filter(({ categoryId, receipt }) => categoryId === OTHER_CATEGORY_ID && !receipt);
}

/** Asks the server for the categories that the phone could not find. After a failure the requests remain. */
export function categorizePayments(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const transactionIds = selectApplePay(getState()).uncategorizedTransactionIds.slice(
      0,
      MAX_DESCRIPTIONS_PER_REQUEST,
    );
    if (transactionIds.length === 0 || !selectIsServerCategorizationEnabled(getState())) return;

    const merchants = [
      ...new Set(selectUncategorizedTransactions(getState(), transactionIds).map(({ merchant }) => merchant)),
    ];
    const suggestions =
      merchants.length > 0 ? await apiClient.categorizeDescriptions(merchants).catch(() => null) : [];
    if (!suggestions) return;

    const categorize = selectPurchaseCategorizer(getState());
    const updated = selectUncategorizedTransactions(getState(), transactionIds)
      .map((transaction) => {
        const { merchant } = transaction;
        const { categoryId } = categorize({ merchant }, () => suggestions[merchants.indexOf(merchant)]);
        return { ...transaction, categoryId };
      })
      .filter(({ categoryId }) => categoryId !== OTHER_CATEGORY_ID);
    if (updated.length > 0) dispatch(changeLedger({ updated }));
    dispatch(categoryRequestsSettled(transactionIds));
  };
}

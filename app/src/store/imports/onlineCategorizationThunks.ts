import { MAX_DESCRIPTIONS_PER_REQUEST } from '@tallyroll/common/api/categorize';

import { createSuggestionFilter } from '../../domain/imports/createSuggestionFilter';
import type { ReviewRow } from '../../domain/imports/types';
import { OTHER_CATEGORY_ID } from '../../domain/ledger/category';
import { listTransactions } from '../../domain/ledger/ledger';
import { selectCategories } from '../categories/categoriesSlice';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import { selectIsOnline } from '../runtime/runtimeSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/**
 * Asks the server for the categories of `rows` and passes each reply to `onReply`, by merchant key.
 * It stops when a request fails, `signal` aborts or consent is withdrawn. The remaining rows stay in Other.
 */
export function requestOnlineCategories(
  rows: readonly ReviewRow[],
  onReply: (categoryIds: ReadonlyMap<string, string>) => void,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { apiClient }) => {
    const canSend = () =>
      !signal?.aborted &&
      selectIsOnline(getState()) &&
      selectSettings(getState()).isOnlineCategorizationAllowed;

    for (let start = 0; start < rows.length && canSend(); start += MAX_DESCRIPTIONS_PER_REQUEST) {
      const requestRows = rows.slice(start, start + MAX_DESCRIPTIONS_PER_REQUEST);
      const descriptions = requestRows.map(({ parsed }) => parsed.description);
      const categoryKeys = await apiClient.categorizeDescriptions(descriptions).catch(() => undefined);
      if (!categoryKeys || signal?.aborted) return;

      const filterSuggestion = createSuggestionFilter(selectCategories(getState()));
      const categoryIds = new Map<string, string>();
      requestRows.forEach(({ merchantKey }, index) => {
        const { categoryId, reason } = filterSuggestion(categoryKeys[index] ?? null);
        if (reason === 'suggestion') categoryIds.set(merchantKey, categoryId);
      });
      if (categoryIds.size > 0) onReply(categoryIds);
    }
  };
}

/** Applies a reply that came after Confirm to the saved rows in `merchantKeyById` that are still in Other. */
export function applyLateCategories(
  merchantKeyById: ReadonlyMap<string, string>,
  categoryIds: ReadonlyMap<string, string>,
): AppThunk {
  return (dispatch, getState) => {
    const updated = listTransactions(selectLedger(getState())).flatMap((transaction) => {
      const merchantKey = transaction.categoryId === OTHER_CATEGORY_ID && merchantKeyById.get(transaction.id);
      const categoryId = merchantKey && categoryIds.get(merchantKey);
      return categoryId ? { ...transaction, categoryId } : [];
    });
    if (updated.length > 0) dispatch(changeLedger({ updated }));
  };
}

import { isMoneyTransferMcc } from '@tallyroll/common/categorization/mcc';

import { getRowCategoryId, isUnresolved, type ReviewDecisions } from './decisions';
import { forEachInChunks } from './forEachInChunks';
import { getRowTransactionId } from './importBatch';
import type { ImportReview, ReviewRow } from './types';
import { OTHER_CATEGORY_ID } from '../ledger/category';
import { isPaymentToPerson } from '../merchants/isPaymentToPerson';
import type { ChunkedTask } from '../runInChunks';

/**
 * Returns the rows whose descriptions may go to the server: one unresolved purchase for each merchant.
 * Income, transfers, cash and payments to people are never among them.
 */
export function* listRowsToSend({ rowsByGroup }: ImportReview): ChunkedTask<ReviewRow[]> {
  const rowsToSend: ReviewRow[] = [];
  const seenMerchantKeys = new Set<string>();
  yield* forEachInChunks(rowsByGroup.new, (row) => {
    const { amount, mcc, description } = row.parsed;
    if (amount >= 0 || !isUnresolved(row) || seenMerchantKeys.has(row.merchantKey)) return;
    seenMerchantKeys.add(row.merchantKey);
    if (!(mcc && isMoneyTransferMcc(mcc)) && !isPaymentToPerson(description)) rowsToSend.push(row);
  });
  return rowsToSend;
}

/** Returns the merchant keys, by transaction id, of the saved rows that a late suggestion may still fill. */
export function listUnresolvedTransactions(
  { rows }: ImportReview,
  decisions: ReviewDecisions,
  batchId: string,
): Map<string, string> {
  const unresolvedRows = rows.filter(
    (row) =>
      isUnresolved(row) &&
      decisions.outcomes[row.index] === 'add' &&
      !decisions.categoryChoices.has(row.index) &&
      getRowCategoryId(row, decisions) === OTHER_CATEGORY_ID,
  );
  return new Map(unresolvedRows.map((row) => [getRowTransactionId(batchId, row.index), row.merchantKey]));
}

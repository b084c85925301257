import { replaceReceipt } from '../../domain/entry/editTransaction';
import { createManualTransaction, type TransactionEntry } from '../../domain/entry/transactionEntry';
import { findTransaction } from '../../domain/ledger/ledger';
import type { ReceiptDetails, Transaction } from '../../domain/ledger/transaction';
import { getItemRecategorizations } from '../../domain/receipts/getItemRecategorizations';
import { recordCorrections, type RuleProposal } from '../corrections/recordCorrections';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import { selectBaseCurrency } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/** A correction without a merchant would apply to every other unnamed transaction, so none is recorded. */
function recordMerchantCorrection(
  transaction: Transaction,
  fromCategoryId: string,
): AppThunk<RuleProposal[]> {
  const { merchant, categoryId: toCategoryId } = transaction;
  return recordCorrections(merchant === '' ? [] : [{ merchant, fromCategoryId, toCategoryId }]);
}

/** Saves a manual entry. Choosing another category than `suggestedCategoryId` is a correction. */
export function addEntry(entry: TransactionEntry, suggestedCategoryId?: string): AppThunk<RuleProposal[]> {
  return (dispatch, _getState, { createId }) => {
    const transaction = createManualTransaction(createId(), entry);
    dispatch(changeLedger({ added: [transaction] }));
    return dispatch(recordMerchantCorrection(transaction, suggestedCategoryId ?? transaction.categoryId));
  };
}

/** Saves an edit. A new category is a correction for the merchant. */
export function updateTransaction(before: Transaction, after: Transaction): AppThunk<RuleProposal[]> {
  return (dispatch) => {
    dispatch(changeLedger({ updated: [after] }));
    return dispatch(recordMerchantCorrection(after, before.categoryId));
  };
}

/** Saves edited items. Each new category is a correction for that item. */
export function updateReceipt(transaction: Transaction, receipt: ReceiptDetails): AppThunk<RuleProposal[]> {
  return (dispatch) => {
    dispatch(changeLedger({ updated: [replaceReceipt(transaction, receipt)] }));
    const before = transaction.receipt ?? receipt;
    return dispatch(recordCorrections(getItemRecategorizations(transaction.merchant, before, receipt)));
  };
}

/** Overrides the published rate with `rate`, in units of the base currency. Undefined removes the override. */
export function setManualRate(transactions: readonly Transaction[], rate: string | undefined): AppThunk {
  return (dispatch, getState) => {
    const baseCurrency = selectBaseCurrency(getState());
    const updated = transactions.map((transaction) => ({
      ...transaction,
      manualRate: rate === undefined ? undefined : { currency: transaction.currency, baseCurrency, rate },
    }));
    dispatch(changeLedger({ updated }));
  };
}

export function deleteTransaction(transaction: Transaction): AppThunk {
  return changeLedger({ removedIds: [transaction.id] });
}

/** Undoes deleteTransaction. A repeated call adds nothing. */
export function restoreTransaction(transaction: Transaction): AppThunk {
  return (dispatch, getState) => {
    if (findTransaction(selectLedger(getState()), transaction.id)) return;
    dispatch(changeLedger({ added: [transaction] }));
  };
}

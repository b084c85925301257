import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';

import { selectIsServerCategorizationEnabled } from './applePaySelectors';
import { categoryRequested, pendingPaymentRemoved, selectPendingPayments } from './applePaySlice';
import { getPaymentDate, type QueuedPayment } from '../../domain/applePay/payment';
import { createTransaction } from '../../domain/ledger/transaction';
import { findPurchaseMatch } from '../../domain/matching/findPurchaseMatch';
import { linkTransactions } from '../../domain/matching/linkTransactions';
import { cleanMerchantName } from '../../domain/merchants/cleanMerchantName';
import { selectAccounts } from '../accounts/accountsSlice';
import { selectPurchaseCategorizer } from '../categories/selectPurchaseCategorizer';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import type { AppThunk } from '../types';

export interface PaymentCharge {
  accountId: string;
  /** Positive minor units of `currency`. */
  price: number;
  currency: string;
}

/** Saves `payment` as a transaction, or links it to the receipt or statement row of the same purchase. */
export function savePayment(payment: QueuedPayment, { accountId, price, currency }: PaymentCharge): AppThunk {
  return (dispatch, getState, { createId }) => {
    const state = getState();
    const description = payment.merchant;
    const merchant = description && cleanMerchantName(description);
    const { categoryId, reason } = selectPurchaseCategorizer(state)({ merchant, description }, () =>
      suggestMerchantCategory(description),
    );
    const transaction = createTransaction('applepay', {
      id: createId(),
      accountId,
      date: getPaymentDate(payment),
      merchant,
      amount: -price,
      currency,
      categoryId,
    });

    const match = findPurchaseMatch(transaction, selectLedger(state), selectAccounts(state));
    if (match?.kind === 'link') {
      dispatch(changeLedger({ updated: [linkTransactions(match.transaction, transaction)] }));
      return;
    }
    dispatch(changeLedger({ added: [transaction] }));
    if (reason === 'fallback' && merchant && selectIsServerCategorizationEnabled(state)) {
      dispatch(categoryRequested(transaction.id));
    }
  };
}

/** Does nothing when `payment` is no longer pending, as after a double tap. */
export function completePendingPayment(payment: QueuedPayment, charge: PaymentCharge): AppThunk {
  return (dispatch, getState) => {
    if (!selectPendingPayments(getState()).some(({ id }) => id === payment.id)) return;
    dispatch(pendingPaymentRemoved(payment.id));
    dispatch(savePayment(payment, charge));
  };
}

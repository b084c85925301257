import { selectPaymentAccount } from './applePaySelectors';
import { paymentsReceived, pendingPaymentAdded, selectApplePay } from './applePaySlice';
import { savePayment } from './savePayment';
import { parsePaymentAmount } from '../../domain/applePay/parsePaymentAmount';
import type { QueuedPayment } from '../../domain/applePay/payment';
import { selectIsOnboarded } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

function receivePayment(payment: QueuedPayment): AppThunk {
  return (dispatch, getState) => {
    const account = selectPaymentAccount(getState(), payment.cardName);
    const amount = parsePaymentAmount(payment.amountText, account.currency);
    if (amount.status === 'complete') dispatch(savePayment(payment, { ...amount, accountId: account.id }));
    else dispatch(pendingPaymentAdded(payment));
  };
}

/**
 * Moves the queued payments into the state, each exactly once. Their ids are stored in the same write as their
 * transactions, and they leave the queue only after that write. Calls must not overlap.
 */
export function receivePayments(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { paymentQueue, flushStorage }) => {
    const payments = await paymentQueue.listPayments();
    if (payments.length === 0 || !selectIsOnboarded(getState())) return;

    const receivedIds = new Set(selectApplePay(getState()).receivedPaymentIds);
    for (const payment of payments) {
      if (!receivedIds.has(payment.id)) dispatch(receivePayment(payment));
    }
    dispatch(paymentsReceived(payments));
    if (await flushStorage()) await paymentQueue.removePayments(payments.map(({ id }) => id));
  };
}

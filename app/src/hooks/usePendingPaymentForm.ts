import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { useSaveFeedback } from './useSaveFeedback';
import { useAppDispatch, useAppSelector } from './useStore';
import { parsePaymentAmount } from '../domain/applePay/parsePaymentAmount';
import type { QueuedPayment } from '../domain/applePay/payment';
import {
  createPaymentFormSchema,
  type PaymentFormInput,
  type PaymentFormOutput,
} from '../schemas/paymentForm';
import { selectPaymentAccount } from '../store/applePay/applePaySelectors';
import { pendingPaymentAdded, pendingPaymentRemoved } from '../store/applePay/applePaySlice';
import { completePendingPayment } from '../store/applePay/savePayment';

export function usePendingPaymentForm(payment: QueuedPayment, onClose: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoneyInput } = useFormat();
  const showSaveFeedback = useSaveFeedback();
  const account = useAppSelector((state) => selectPaymentAccount(state, payment.cardName));
  const { status, price, currency } = parsePaymentAmount(payment.amountText, account.currency);

  const { control, formState, handleSubmit } = useForm<PaymentFormInput, unknown, PaymentFormOutput>({
    resolver: (values, ...rest) => zodResolver(createPaymentFormSchema(t, values.currency))(values, ...rest),
    defaultValues: {
      price: price === undefined ? '' : formatMoneyInput(price, currency),
      currency,
      merchant: payment.merchant,
      accountId: account.id,
    },
  });

  const save = handleSubmit(({ merchant, ...charge }) => {
    onClose();
    dispatch(completePendingPayment({ ...payment, merchant }, charge));
    void showSaveFeedback(t('common.saved'));
  });

  function discard() {
    onClose();
    dispatch(pendingPaymentRemoved(payment.id));
    void showSaveFeedback(t('applePay.pending.discarded'), {
      label: t('common.undo'),
      onPress: () => dispatch(pendingPaymentAdded(payment)),
    });
  }

  return { control, isDirty: formState.isDirty, status, save, discard };
}

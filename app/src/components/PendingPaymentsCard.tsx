import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PendingPaymentSheet } from './PendingPaymentSheet';
import { ListCard } from './ui/Card';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';
import { Text } from './ui/Text';
import { parsePaymentAmount } from '../domain/applePay/parsePaymentAmount';
import { getPaymentDate, type QueuedPayment } from '../domain/applePay/payment';
import { useDayLabel } from '../hooks/useDayLabel';
import { useAppSelector } from '../hooks/useStore';
import { selectPaymentAccount } from '../store/applePay/applePaySelectors';
import { selectPendingPayments } from '../store/applePay/applePaySlice';

const MAX_ROW_COUNT = 3;

function PendingPaymentRow({ payment, onPress }: { payment: QueuedPayment; onPress(): void }) {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const { currency } = useAppSelector((state) => selectPaymentAccount(state, payment.cardName));
  const hasAmount = parsePaymentAmount(payment.amountText, currency).status !== 'unreadable';
  const task = t(hasAmount ? 'applePay.pending.checkCurrency' : 'applePay.pending.addAmount');
  return (
    <ListRow
      isSingleLine
      leading={<IconTile icon="wallet" tone="warning" />}
      title={payment.merchant || t('applePay.unnamedPayment')}
      subtitle={`${task} · ${getDayLabel(getPaymentDate(payment))}`}
      onPress={onPress}
    />
  );
}

/** The Apple Pay payments that need an amount or a currency from the user, newest first. */
export function PendingPaymentsCard() {
  const { t } = useTranslation();
  const payments = useAppSelector(selectPendingPayments);
  const [openPayment, setOpenPayment] = useState<QueuedPayment>();
  if (payments.length === 0) return null;

  return (
    <View>
      <ListCard>
        <Text role="heading" variant="label" weight="semibold" color="warningText" className="py-3">
          {t('applePay.pending.heading', { count: payments.length })}
        </Text>
        {payments
          .slice(-MAX_ROW_COUNT)
          .reverse()
          .map((payment) => (
            <PendingPaymentRow key={payment.id} payment={payment} onPress={() => setOpenPayment(payment)} />
          ))}
      </ListCard>
      {openPayment && <PendingPaymentSheet payment={openPayment} onClose={() => setOpenPayment(undefined)} />}
    </View>
  );
}

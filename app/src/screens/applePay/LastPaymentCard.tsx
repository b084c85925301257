import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { getPaymentDate, type QueuedPayment } from '../../domain/applePay/payment';
import { useDayLabel } from '../../hooks/useDayLabel';

/** Shows the payment as Wallet reported it, so the user can tell whether the automation works. */
export function LastPaymentCard({ payment }: { payment: QueuedPayment }) {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  return (
    <Section title={t('applePay.lastPayment')}>
      <ListCard>
        <ListRow
          isSingleLine
          leading={<IconTile icon="wallet" tone="primary" />}
          title={payment.merchant || t('applePay.unnamedPayment')}
          subtitle={[getDayLabel(getPaymentDate(payment)), payment.cardName].filter(Boolean).join(' · ')}
          trailing={
            <Text variant="row" isNumeric numberOfLines={1} className="max-w-[55%]">
              {payment.amountText}
            </Text>
          }
        />
      </ListCard>
    </Section>
  );
}

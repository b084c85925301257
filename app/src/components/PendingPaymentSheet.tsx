import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet } from './FormSheet';
import { AccountField, CurrencyField } from './pickers/PickerFields';
import { Text } from './ui/Text';
import { FormTextField } from './ui/TextField';
import { getPaymentDate, type QueuedPayment } from '../domain/applePay/payment';
import { useDayLabel } from '../hooks/useDayLabel';
import { usePendingPaymentForm } from '../hooks/usePendingPaymentForm';

const MAX_MERCHANT_LENGTH = 120;

export function PendingPaymentSheet({ payment, onClose }: { payment: QueuedPayment; onClose(): void }) {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const { control, isDirty, status, save, discard } = usePendingPaymentForm(payment, onClose);
  const { amountText, cardName } = payment;

  return (
    <FormSheet
      title={t('applePay.pending.title')}
      isDirty={isDirty}
      onSubmit={save}
      onClose={onClose}
      onDelete={discard}
    >
      <View>
        <Text variant="label">
          {[getDayLabel(getPaymentDate(payment)), cardName].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary" numberOfLines={3}>
          {amountText ? t('applePay.pending.reported', { amountText }) : t('applePay.pending.notReported')}
        </Text>
      </View>

      <FormTextField
        control={control}
        name="price"
        label={t('common.amount')}
        keyboardType="decimal-pad"
        autoFocus={status === 'unreadable'}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field, fieldState }) => (
          <CurrencyField
            value={field.value}
            warning={
              status === 'ambiguousCurrency' && !fieldState.isDirty
                ? t('applePay.pending.checkCurrency')
                : undefined
            }
            onChange={field.onChange}
          />
        )}
      />

      <FormTextField
        control={control}
        name="merchant"
        label={t('common.merchant')}
        maxLength={MAX_MERCHANT_LENGTH}
      />
      <Controller
        control={control}
        name="accountId"
        render={({ field }) => <AccountField value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}

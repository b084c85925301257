import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useItemForm } from './useItemForm';
import { SIGNED_DECIMAL_KEYBOARD } from '../../constants/keyboards';
import type { LineItem } from '../../domain/ledger/transaction';
import { MAX_NAME_LENGTH } from '../../schemas/receiptForms';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../ui/TextField';

interface ItemSheetProps {
  item: LineItem;
  currency: string;
  onSubmit(item: LineItem): void;
  /** Absent for an item that is not on the receipt yet. */
  onDelete?(): void;
  onClose(): void;
}

export function ItemSheet({ item, currency, onSubmit, onDelete, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const { form, updateTotal, updateUnitPrice } = useItemForm(item, currency);
  const numberField = { control: form.control, className: 'flex-1', selectTextOnFocus: true };
  return (
    <FormSheet
      title={t(onDelete ? 'scan.item.editTitle' : 'scan.item.addTitle')}
      isDirty={form.formState.isDirty}
      // An item that the user has confirmed is no longer uncertain.
      onSubmit={form.handleSubmit((values) => onSubmit({ ...item, ...values, confidence: 1 }))}
      onDelete={onDelete}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('scan.item.name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={!onDelete}
      />
      <View className="flex-row gap-2.5">
        <FormTextField
          {...numberField}
          name="qty"
          label={t('scan.item.quantity')}
          keyboardType="decimal-pad"
          onEdit={updateTotal}
        />
        <FormTextField
          {...numberField}
          name="unitPrice"
          label={t('scan.item.unitPrice')}
          keyboardType={SIGNED_DECIMAL_KEYBOARD}
          onEdit={updateTotal}
        />
      </View>
      <View className="flex-row gap-2.5">
        <FormTextField
          {...numberField}
          name="discount"
          label={t('scan.item.discount')}
          placeholder="0"
          keyboardType="decimal-pad"
          onEdit={updateTotal}
        />
        <FormTextField
          {...numberField}
          name="total"
          label={t('scan.item.pricePaid')}
          keyboardType={SIGNED_DECIMAL_KEYBOARD}
          onEdit={updateUnitPrice}
        />
      </View>
    </FormSheet>
  );
}

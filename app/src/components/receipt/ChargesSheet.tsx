import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SIGNED_DECIMAL_KEYBOARD } from '../../constants/keyboards';
import type { ReceiptDetails } from '../../domain/ledger/transaction';
import { useFormat } from '../../hooks/useFormat';
import { createChargesFormSchema } from '../../schemas/receiptForms';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../ui/TextField';

export const CHARGE_NAMES = ['receiptDiscount', 'addedTax', 'otherCharges'] as const;

interface ChargesSheetProps {
  receipt: ReceiptDetails;
  onSubmit(receipt: ReceiptDetails): void;
  onClose(): void;
}

/** Edits the amounts that apply to the whole receipt. */
export function ChargesSheet({ receipt, onSubmit, onClose }: ChargesSheetProps) {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormat();
  const toText = (amount: number) => (amount === 0 ? '' : formatMoneyInput(amount, receipt.currency));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createChargesFormSchema(t, receipt.currency)),
    defaultValues: {
      receiptDiscount: toText(receipt.receiptDiscount),
      addedTax: toText(receipt.addedTax),
      otherCharges: toText(receipt.otherCharges),
    },
  });
  return (
    <FormSheet
      title={t('scan.charges.title')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((charges) => onSubmit({ ...receipt, ...charges }))}
      onClose={onClose}
    >
      {CHARGE_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`scan.charges.${name}`)}
          placeholder="0"
          keyboardType={name === 'receiptDiscount' ? 'decimal-pad' : SIGNED_DECIMAL_KEYBOARD}
          selectTextOnFocus
        />
      ))}
    </FormSheet>
  );
}

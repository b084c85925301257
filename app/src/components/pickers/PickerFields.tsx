import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSheet } from './AccountSheet';
import { CategorySheet } from './CategorySheet';
import { CurrencySheet } from './CurrencySheet';
import { DateSheet } from './DateSheet';
import type { CalendarDate } from '../../domain/calendar/calendarDates';
import { useCategories } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../store/accounts/accountsSlice';
import type { FieldProps } from '../ui/FieldFrame';
import type { PickerProps } from '../ui/OptionSheet';
import { SelectField } from '../ui/SelectField';

interface PickerFieldProps<Value> extends Partial<FieldProps> {
  value: Value;
  /** Replaces the usual text for `value`. */
  valueLabel?: string;
  hiddenIds?: readonly string[];
  onChange(value: Value): void;
}

/** A SelectField together with the sheet that it opens. */
export function PickerField<Value>({
  Picker,
  value,
  valueLabel,
  hiddenIds,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value> & {
  label: string;
  valueLabel: string;
  Picker: ComponentType<PickerProps<Value>>;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField {...fieldProps} value={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Picker
          hiddenIds={hiddenIds}
          title={fieldProps.label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AccountField(props: PickerFieldProps<string>) {
  const { t } = useTranslation();
  const account = useAppSelector((state) => selectAccount(state, props.value));
  return (
    <PickerField
      Picker={AccountSheet}
      label={t('common.account')}
      valueLabel={account?.name ?? ''}
      {...props}
    />
  );
}

export function CategoryField(props: PickerFieldProps<string>) {
  const { t } = useTranslation();
  const { label } = useCategories().getCategory(props.value);
  return <PickerField Picker={CategorySheet} label={t('common.category')} valueLabel={label} {...props} />;
}

export function CurrencyField(props: PickerFieldProps<string>) {
  const { t } = useTranslation();
  const valueLabel = `${props.value} · ${useFormat().getCurrencyName(props.value)}`;
  return (
    <PickerField Picker={CurrencySheet} label={t('common.currency')} valueLabel={valueLabel} {...props} />
  );
}

export function DateField(props: PickerFieldProps<CalendarDate>) {
  const { t } = useTranslation();
  const valueLabel = useFormat().formatDate(props.value, 'full');
  return <PickerField Picker={DateSheet} label={t('common.date')} valueLabel={valueLabel} {...props} />;
}

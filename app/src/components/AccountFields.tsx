import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_KINDS, MAX_ACCOUNT_NAME_LENGTH } from '../domain/ledger/account';
import type { AccountFormValues } from '../schemas/accountForm';
import { CurrencyField } from './pickers/PickerFields';
import { SegmentedControl } from './ui/SegmentedControl';
import { FormTextField } from './ui/TextField';

/** The kind, name and currency of an account. */
export function AccountFields({ control }: { control: Control<AccountFormValues> }) {
  const { t } = useTranslation();
  const kindOptions = ACCOUNT_KINDS.map((kind) => ({ value: kind, label: t(`common.accountKinds.${kind}`) }));
  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl options={kindOptions} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('common.accountName')}
        placeholder={t('common.accountNameExample')}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencyField label={t('common.accountCurrency')} value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}

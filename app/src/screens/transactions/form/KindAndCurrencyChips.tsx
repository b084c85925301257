import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TransactionForm } from './useTransactionForm';
import { CurrencySheet } from '../../../components/pickers/CurrencySheet';
import { Chip } from '../../../components/ui/Chip';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { ENTRY_KINDS, type EntryKind } from '../../../domain/entry/transactionEntry';

const KIND_ICONS: Record<EntryKind, IconName> = { expense: 'cart', refund: 'arrow-undo', income: 'wallet' };

export function KindAndCurrencyChips({ form: { values, changeValues } }: { form: TransactionForm }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'kind' | 'currency'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <View className="-mb-1 -mt-2 flex-row justify-center gap-2">
      <Chip
        label={t(`transactions.kinds.${values.kind}`)}
        trailingIcon="chevron-down"
        isOnHeader
        onPress={() => setOpenSheet('kind')}
      />
      <Chip
        label={values.currency}
        trailingIcon="chevron-down"
        isOnHeader
        onPress={() => setOpenSheet('currency')}
      />
      {openSheet === 'kind' && (
        <OptionSheet
          title={t('transactions.form.kind')}
          options={ENTRY_KINDS.map((kind) => ({
            value: kind,
            label: t(`transactions.kinds.${kind}`),
            subtitle: t(`transactions.form.kindHints.${kind}`),
            leading: <IconTile icon={KIND_ICONS[kind]} />,
          }))}
          value={values.kind}
          onSelect={(kind) => changeValues({ kind })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          value={values.currency}
          onSelect={(currency) => changeValues({ currency })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

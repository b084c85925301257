import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DateRangeChip } from './DateRangeChip';
import { type MultiSelectProps, MultiSelectSheet } from './MultiSelectSheet';
import type { FilterSelection } from './useTransactionSearch';
import { CategoryTile } from '../../../components/CategoryTile';
import { Chip } from '../../../components/ui/Chip';
import { IconTile } from '../../../components/ui/IconTile';
import { ACCOUNT_KIND_ICONS } from '../../../constants/icons';
import { TRANSACTION_SOURCES } from '../../../domain/ledger/transaction';
import { useCategories } from '../../../hooks/useCategories';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAccounts } from '../../../store/accounts/accountsSlice';
import { SOURCE_ICONS } from '../sourceIcons';

function MultiSelectChip<Value extends string>(props: MultiSelectProps<Value>) {
  const { title, options, values } = props;
  const [isOpen, setIsOpen] = useState(false);
  const firstLabel = options.find(({ value }) => value === values[0])?.label ?? title;
  return (
    <>
      <Chip
        label={values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel}
        isOnHeader
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MultiSelectSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface FilterChipsProps {
  selection: FilterSelection;
  onChange(change: Partial<FilterSelection>): void;
}

export function FilterChips({ selection, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const { categories } = useCategories();
  const accounts = useAppSelector(selectAccounts);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1"
      contentContainerStyle={{ gap: 8, paddingHorizontal: 20 }}
    >
      <DateRangeChip range={selection.range} onChange={(range) => onChange({ range })} />
      <MultiSelectChip
        title={t('common.category')}
        options={categories.map((category) => ({
          value: category.id,
          label: category.label,
          leading: <CategoryTile category={category} size={40} />,
          isIndented: category.parentId !== null,
        }))}
        values={selection.categoryIds}
        onChange={(categoryIds) => onChange({ categoryIds })}
      />
      <MultiSelectChip
        title={t('common.account')}
        options={accounts.map(({ id, name, kind }) => ({
          value: id,
          label: name,
          leading: <IconTile icon={ACCOUNT_KIND_ICONS[kind]} />,
        }))}
        values={selection.accountIds}
        onChange={(accountIds) => onChange({ accountIds })}
      />
      <MultiSelectChip
        title={t('transactions.filters.source')}
        options={TRANSACTION_SOURCES.map((source) => ({
          value: source,
          label: t(`common.sources.${source}`),
          leading: <IconTile icon={SOURCE_ICONS[source]} />,
        }))}
        values={selection.sources}
        onChange={(sources) => onChange({ sources })}
      />
    </ScrollView>
  );
}

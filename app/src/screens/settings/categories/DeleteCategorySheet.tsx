import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '../../../components/pickers/PickerFields';
import { INCOME_CATEGORY_ID, OTHER_CATEGORY_ID } from '../../../domain/ledger/category';
import { listTransactions } from '../../../domain/ledger/ledger';
import { usesCategory } from '../../../domain/ledger/references';
import type { LabeledCategory } from '../../../hooks/useCategories';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLedger } from '../../../store/ledger/ledgerReducer';
import { selectRules } from '../../../store/rules/rulesSlice';
import { ReassignSheet } from '../ReassignSheet';

interface DeleteCategorySheetProps {
  category: LabeledCategory;
  onDelete(replacementId: string): void;
  onClose(): void;
}

export function DeleteCategorySheet({ category, onDelete, onClose }: DeleteCategorySheetProps) {
  const { t } = useTranslation();
  const ledger = useAppSelector(selectLedger);
  const ruleCount = useAppSelector(selectRules).filter(({ categoryId }) => categoryId === category.id).length;
  const [replacementId, setReplacementId] = useState(category.parentId ?? OTHER_CATEGORY_ID);
  const transactionCount = useMemo(
    () => listTransactions(ledger).filter((transaction) => usesCategory(transaction, category.id)).length,
    [category.id, ledger],
  );
  const usages = [
    ...(transactionCount > 0 ? [t('common.transactionCount', { count: transactionCount })] : []),
    ...(ruleCount > 0 ? [t('settings.rules.count', { count: ruleCount })] : []),
  ];
  return (
    <ReassignSheet
      name={category.label}
      usages={usages}
      onDelete={() => onDelete(replacementId)}
      onClose={onClose}
    >
      <CategoryField
        label={t('settings.reassign.moveTo')}
        value={replacementId}
        hiddenIds={[category.id, INCOME_CATEGORY_ID]}
        onChange={setReplacementId}
      />
    </ReassignSheet>
  );
}

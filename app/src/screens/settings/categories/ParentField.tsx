import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '../../../components/CategoryTile';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { SelectField } from '../../../components/ui/SelectField';
import { isProtectedCategory } from '../../../domain/ledger/category';
import { useCategories } from '../../../hooks/useCategories';

interface ParentFieldProps {
  categoryId: string;
  value: string | null;
  onChange(parentId: string | null): void;
}

/** Renders nothing for a category that cannot have a parent: Other, Income, or one that has children. */
export function ParentField({ categoryId, value, onChange }: ParentFieldProps) {
  const { t } = useTranslation();
  const { categories, getCategory } = useCategories();
  const [isPicking, setIsPicking] = useState(false);
  if (isProtectedCategory(categoryId) || categories.some(({ parentId }) => parentId === categoryId))
    return null;

  const label = t('settings.categories.parent');
  const noParentOption = { value: null, label: t('settings.categories.noParent') };
  const parentOptions = categories
    .filter(({ id, parentId }) => parentId === null && id !== categoryId && !isProtectedCategory(id))
    .map((parent) => ({
      value: parent.id,
      label: parent.label,
      leading: <CategoryTile category={parent} size={40} />,
    }));
  return (
    <>
      <SelectField
        label={label}
        value={value ? getCategory(value).label : noParentOption.label}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={label}
          options={[noParentOption, ...parentOptions]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

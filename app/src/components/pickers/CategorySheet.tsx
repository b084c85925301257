import { useTranslation } from 'react-i18next';

import { useCategories } from '../../hooks/useCategories';
import { CategoryTile } from '../CategoryTile';
import { OptionSheet, type PickerProps } from '../ui/OptionSheet';

export function CategorySheet({ hiddenIds = [], title, ...props }: PickerProps<string>) {
  const { t } = useTranslation();
  const options = useCategories()
    .categories.filter(({ id }) => !hiddenIds.includes(id))
    .map((category) => ({
      value: category.id,
      label: category.label,
      leading: <CategoryTile category={category} size={40} />,
      isIndented: category.parentId !== null,
    }));
  return <OptionSheet title={title ?? t('common.category')} options={options} {...props} />;
}

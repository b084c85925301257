import type { CategoryKey } from '@tallyroll/common/categories';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from './useStore';
import type { IconName } from '../components/ui/Icon';
import { type Category, OTHER_CATEGORY_ID } from '../domain/ledger/category';
import { selectCategories } from '../store/categories/categoriesSlice';

export interface LabeledCategory extends Category {
  label: string;
  icon: IconName;
}

/** Returns the categories with their display names, each parent followed by its children. */
export function useCategories() {
  const { t } = useTranslation();
  const storedCategories = useAppSelector(selectCategories);
  return useMemo(() => {
    const categories: LabeledCategory[] = storedCategories
      .filter(({ parentId }) => parentId === null)
      .flatMap((parent) => [parent, ...storedCategories.filter(({ parentId }) => parentId === parent.id)])
      .map((category) => ({
        ...category,
        label: category.name ?? t(`common.categories.${category.id as CategoryKey}`),
        icon: category.icon as IconName,
      }));
    const categoryById = new Map(categories.map((category) => [category.id, category]));
    const getCategory = (categoryId: string) =>
      categoryById.get(categoryId) ?? categoryById.get(OTHER_CATEGORY_ID)!;
    return { categories, getCategory };
  }, [storedCategories, t]);
}

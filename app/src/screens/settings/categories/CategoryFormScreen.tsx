import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorGrid, IconGrid } from './AppearanceFields';
import { DeleteCategorySheet } from './DeleteCategorySheet';
import { ParentField } from './ParentField';
import { CategoryTile } from '../../../components/CategoryTile';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { FormTextField } from '../../../components/ui/TextField';
import { isProtectedCategory } from '../../../domain/ledger/category';
import { useCategories } from '../../../hooks/useCategories';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import {
  type CategoryFormValues,
  createCategoryFormSchema,
  MAX_CATEGORY_NAME_LENGTH,
} from '../../../schemas/categoryForm';
import { categorySaved } from '../../../store/categories/categoriesSlice';
import { deleteCategory } from '../../../store/categories/deleteCategory';
import { FormScreen } from '../FormScreen';
import { useFinishForm } from '../useFinishForm';

const NEW_CATEGORY: CategoryFormValues = { name: '', icon: 'cafe', color: 'brown', parentId: null };

export function CategoryFormScreen({ route }: ScreenProps<'CategoryForm'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const { categories } = useCategories();
  const [id] = useState(() => route.params?.categoryId ?? createId());
  const [isDeleting, setIsDeleting] = useState(false);
  const category = categories.find((other) => other.id === id);
  const otherNames = categories.filter((other) => other !== category).map(({ label }) => label);
  const { control, formState, handleSubmit } = useForm<CategoryFormValues>({
    resolver: zodResolver(createCategoryFormSchema(t, otherNames)),
    defaultValues: category
      ? { name: category.label, icon: category.icon, color: category.color, parentId: category.parentId }
      : NEW_CATEGORY,
  });
  const [icon, color] = useWatch({ control, name: ['icon', 'color'] });
  const finishForm = useFinishForm(formState.isDirty);

  const saveCategory = handleSubmit((values) => {
    // A system category whose name was not edited keeps following the interface language.
    const name = values.name === category?.label ? category.name : values.name;
    dispatch(categorySaved({ ...values, id, name, isSystem: category?.isSystem ?? false }));
    return finishForm(t('common.saved'));
  });

  function confirmDeletion(replacementId: string) {
    dispatch(deleteCategory(id, replacementId));
    void finishForm(t('settings.categories.deleted'));
  }

  const canDelete = category !== undefined && !isProtectedCategory(id);
  return (
    <FormScreen
      title={t(route.params ? 'common.category' : 'settings.categories.add')}
      onSave={saveCategory}
      onDelete={canDelete ? () => setIsDeleting(true) : undefined}
    >
      <Card className="gap-3">
        <View className="flex-row gap-3">
          <CategoryTile category={{ icon: icon as IconName, color }} size={56} />
          <FormTextField
            control={control}
            name="name"
            label={t('settings.categories.name')}
            maxLength={MAX_CATEGORY_NAME_LENGTH}
            className="flex-1"
          />
        </View>
        <Controller
          control={control}
          name="parentId"
          render={({ field }) => (
            <ParentField categoryId={id} value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorGrid value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => <IconGrid value={field.value} color={color} onChange={field.onChange} />}
      />
      {isDeleting && category && (
        <DeleteCategorySheet
          category={category}
          onDelete={confirmDeletion}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

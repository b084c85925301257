import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TransactionForm } from './useTransactionForm';
import { CategoryTile } from '../../../components/CategoryTile';
import { CategorySheet } from '../../../components/pickers/CategorySheet';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { listCategoryShortcuts } from '../../../domain/entry/entryHistory';
import { INCOME_CATEGORY_ID, OTHER_CATEGORY_ID } from '../../../domain/ledger/category';
import { type LabeledCategory, useCategories } from '../../../hooks/useCategories';

function CategoryOption({
  category,
  isSelected,
  onPress,
}: {
  category: LabeledCategory;
  isSelected: boolean;
  onPress(): void;
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`grow basis-[30%] items-center gap-1.5 rounded-card border-2 px-0.5 py-2 ${isSelected ? 'border-primary bg-header' : 'border-surface bg-surface'}`}
    >
      <View className="rounded-field bg-surface">
        <CategoryTile category={category} size={40} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={isSelected ? 'headerText' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {category.label}
      </Text>
    </Touchable>
  );
}

/** The most used categories as tiles. `itemCount` is the number of receipt items that a choice would move. */
export function CategoryGrid({ form, itemCount }: { form: TransactionForm; itemCount: number }) {
  const { t } = useTranslation();
  const { categories, getCategory } = useCategories();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectCategory = (categoryId: string) => form.changeValues({ categoryId });
  const isUndecided = form.values.categoryId === null && form.categoryId === OTHER_CATEGORY_ID;
  const shortcutIds = listCategoryShortcuts(
    form.history,
    categories,
    isUndecided ? undefined : form.categoryId,
  );

  return (
    <Section
      title={t('common.category')}
      action={{ label: t('common.seeAll'), onPress: () => setIsSheetOpen(true) }}
    >
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {shortcutIds.map((categoryId) => (
          <CategoryOption
            key={categoryId}
            category={getCategory(categoryId)}
            isSelected={categoryId === form.categoryId}
            onPress={() => selectCategory(categoryId)}
          />
        ))}
      </View>
      {itemCount > 1 && (
        <Text variant="caption" color="textSecondary" className="px-0.5 pt-2">
          {t('transactions.form.movesItems')}
        </Text>
      )}
      {isSheetOpen && (
        <CategorySheet
          value={form.categoryId}
          hiddenIds={[INCOME_CATEGORY_ID]}
          onSelect={selectCategory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

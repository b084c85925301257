import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import type { TransactionForm } from './useTransactionForm';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { FormTextField } from '../../../components/ui/TextField';
import { Touchable } from '../../../components/ui/Touchable';
import { suggestMerchants } from '../../../domain/entry/entryHistory';
import { type LabeledCategory, useCategories } from '../../../hooks/useCategories';
import { useColors } from '../../../hooks/useColors';

const MAX_SUGGESTION_COUNT = 8;

function SuggestionChip({
  name,
  category,
  onPress,
}: {
  name: string;
  category: LabeledCategory;
  onPress(): void;
}) {
  const { getCategoryColor } = useColors();
  return (
    <Touchable
      aria-label={`${name}, ${category.label}`}
      onPress={onPress}
      className="min-h-11 max-w-60 justify-center"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3">
        <Icon name={category.icon} size={15} colorValue={getCategoryColor(category.color)} />
        <Text variant="label" numberOfLines={1} className="shrink">
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

/** The merchant's name, above the known merchants that match it. */
export function MerchantField({ form }: { form: TransactionForm }) {
  const { t } = useTranslation();
  const { getCategory } = useCategories();
  const { merchant, kind } = form.values;
  const suggestions = suggestMerchants(form.history, merchant, kind === 'income')
    .filter(({ name }) => name !== merchant)
    .slice(0, MAX_SUGGESTION_COUNT);

  function selectMerchant(name: string) {
    form.selectMerchant(name);
    Keyboard.dismiss();
  }

  return (
    <View>
      <FormTextField
        control={form.control}
        name="merchant"
        label={t(kind === 'income' ? 'transactions.form.payer' : 'common.merchant')}
        placeholder={t('transactions.form.optional')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 -mb-1 mt-1"
          contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
        >
          {suggestions.map(({ name, categoryId }) => (
            <SuggestionChip
              key={name}
              name={name}
              category={getCategory(form.suggestCategoryId(name) ?? categoryId)}
              onPress={() => selectMerchant(name)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPeriod } from './formatPeriod';
import { CategoryChip } from '../../../components/CategoryChip';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { Answer } from '../../../domain/questions/answerQuery';
import { useCategories } from '../../../hooks/useCategories';
import { useFormat } from '../../../hooks/useFormat';

function Tag({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="min-h-6 max-w-full flex-row items-center gap-1 rounded-field bg-surfaceMuted px-2">
      <Icon name={icon} size={13} color="textSecondary" />
      <Text variant="caption" weight="medium" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Shows how the question was understood, so that the user can tell what the figure covers. */
export function Interpretation({ answer: { query, scope, filter } }: { answer: Answer }) {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { getCategory } = useCategories();
  return (
    <View className="gap-2">
      <Text variant="caption" color="textSecondary">
        {t('ask.understood.title')}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag icon="calculator" label={t(`ask.understood.${query.aggregate}`)} />
        {query.groupBy && <Tag icon="podium" label={t(`ask.understood.by.${query.groupBy}`)} />}
        {scope.categoryIds.map((categoryId) => (
          <CategoryChip key={categoryId} category={getCategory(categoryId)} />
        ))}
        {scope.merchantTerms.length > 0 && <Tag icon="storefront" label={scope.merchantTerms.join(', ')} />}
        {scope.itemTerms.length > 0 && <Tag icon="pricetag" label={scope.itemTerms.join(', ')} />}
        <Tag icon="calendar" label={formatPeriod(filter, formatter, t)} />
      </View>
    </View>
  );
}

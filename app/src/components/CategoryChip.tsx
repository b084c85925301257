import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LabeledCategory } from '../hooks/useCategories';
import { useColors } from '../hooks/useColors';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

/** Extends the 24-point chip to a 44-point target. */
const HIT_SLOP = { top: 10, bottom: 10 };

/** A category's icon and name. With `onPress` it opens the category picker. */
export function CategoryChip({ category, onPress }: { category: LabeledCategory; onPress?(): void }) {
  const { t } = useTranslation();
  const { getCategoryColor, getCategoryTint } = useColors();
  const chip = (
    <View
      className="min-h-6 shrink flex-row items-center gap-1 rounded-full px-2"
      style={{ backgroundColor: getCategoryTint(category.color) }}
    >
      <Icon name={category.icon} size={13} colorValue={getCategoryColor(category.color)} />
      <Text variant="caption" weight="medium" numberOfLines={1} className="shrink">
        {category.label}
      </Text>
      {onPress && <Icon name="chevron-down" size={12} color="textSecondary" />}
    </View>
  );
  if (!onPress) return chip;
  return (
    <Touchable
      aria-label={`${t('common.category')}: ${category.label}`}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      className="max-w-full shrink"
    >
      {chip}
    </Touchable>
  );
}

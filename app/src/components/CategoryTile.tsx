import { View } from 'react-native';

import type { LabeledCategory } from '../hooks/useCategories';
import { useColors } from '../hooks/useColors';
import { Icon } from './ui/Icon';

export function CategoryTile({
  category,
  size = 44,
}: {
  category: Pick<LabeledCategory, 'icon' | 'color'>;
  size?: number;
}) {
  const { getCategoryColor, getCategoryTint } = useColors();
  return (
    <View
      className="items-center justify-center rounded-field"
      style={{ width: size, height: size, backgroundColor: getCategoryTint(category.color) }}
    >
      <Icon name={category.icon} size={size * 0.46} colorValue={getCategoryColor(category.color)} />
    </View>
  );
}

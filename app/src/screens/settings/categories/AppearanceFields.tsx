import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile } from '../../../components/CategoryTile';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { Touchable } from '../../../components/ui/Touchable';
import { CATEGORY_COLORS, type CategoryColor, SYSTEM_CATEGORIES } from '../../../domain/ledger/category';
import { useColors } from '../../../hooks/useColors';

const EXTRA_ICONS: IconName[] = [
  'cafe',
  'beer',
  'pizza',
  'car',
  'bicycle',
  'train',
  'paw',
  'gift',
  'shirt',
  'barbell',
  'football',
  'game-controller',
  'musical-notes',
  'book',
  'laptop',
  'phone-portrait',
  'construct',
  'leaf',
  'happy',
  'heart',
  'briefcase',
  'umbrella',
  'bed',
  'cut',
];
const ICONS = [...EXTRA_ICONS, ...SYSTEM_CATEGORIES.map(({ icon }) => icon as IconName)];

const GRID_CLASS_NAME = 'flex-row flex-wrap justify-center gap-2';

export function ColorGrid({
  value,
  onChange,
}: {
  value: CategoryColor;
  onChange(color: CategoryColor): void;
}) {
  const { t } = useTranslation();
  const { getCategoryColor } = useColors();
  return (
    <Section title={t('settings.categories.color')}>
      <Card role="radiogroup" className={GRID_CLASS_NAME}>
        {CATEGORY_COLORS.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === value}
            aria-label={`${t('settings.categories.color')} ${index + 1}`}
            onPress={() => onChange(color)}
            className="h-11 w-11 items-center justify-center"
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: getCategoryColor(color) }}
            >
              {color === value && <Icon name="checkmark" color="surface" />}
            </View>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

export function IconGrid({
  value,
  color,
  onChange,
}: {
  value: string;
  color: CategoryColor;
  onChange(icon: IconName): void;
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.categories.icon')}>
      <Card role="radiogroup" className={GRID_CLASS_NAME}>
        {ICONS.map((icon, index) => (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={icon === value}
            aria-label={`${t('settings.categories.icon')} ${index + 1}`}
            onPress={() => onChange(icon)}
            className={`h-11 w-11 items-center justify-center rounded-[14px] border-2 ${icon === value ? 'border-text' : 'border-surface'}`}
          >
            {icon === value ? (
              <CategoryTile category={{ icon, color }} size={40} />
            ) : (
              <Icon name={icon} size={22} color="textSecondary" />
            )}
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

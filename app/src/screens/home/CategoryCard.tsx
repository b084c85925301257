import { useNavigation } from '@react-navigation/native';
import { sumAmounts } from '@tallyroll/common/money';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CategoryRing } from '../../components/CategoryRing';
import { Card, ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Month } from '../../domain/calendar/calendarDates';
import type { CategoryEntry } from '../../domain/reports/categoryReport';
import { useBaseMoney } from '../../hooks/useBaseMoney';
import { useCategories } from '../../hooks/useCategories';
import { useColors } from '../../hooks/useColors';
import { useFormat } from '../../hooks/useFormat';
import { useOpenSpending } from '../../hooks/useOpenSpending';
import { useAppSelector } from '../../hooks/useStore';
import { selectCategoryReport } from '../../store/reports/reportSelectors';

const MAX_LEGEND_LENGTH = 5;
/** The ring takes this share of the screen's width beyond what the legend and the margins need. */
const RING_WIDTH_RATIO = 0.5;
const LEGEND_MIN_WIDTH = 150;
const MIN_LABELED_RING_SIZE = 104;
const MAX_RING_SIZE = 128;

/** Returns a segment for each of the largest categories, and one for all the rest. */
function useSegments(month: Month, entries: readonly CategoryEntry[]) {
  const { t } = useTranslation();
  const colors = useColors();
  const { getCategory } = useCategories();
  const openSpending = useOpenSpending();

  const createSegment = (label: string, colorValue: string, segmentEntries: readonly CategoryEntry[]) => ({
    label,
    colorValue,
    amount: sumAmounts(segmentEntries.map(({ amount }) => amount)),
    onPress: () =>
      openSpending(month, label, { categoryIds: segmentEntries.flatMap(({ categoryIds }) => categoryIds) }),
  });

  const hasRest = entries.length > MAX_LEGEND_LENGTH;
  const segments = entries.slice(0, hasRest ? MAX_LEGEND_LENGTH - 1 : undefined).map((entry) => {
    const { label, color } = getCategory(entry.categoryId);
    return createSegment(label, colors.getCategoryColor(color), [entry]);
  });
  if (!hasRest) return segments;
  return [
    ...segments,
    createSegment(t('home.otherCategories'), colors.track, entries.slice(segments.length)),
  ];
}

export function CategoryCard({ month }: { month: Month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormat();
  const { formatRounded } = useBaseMoney();
  const { width } = useWindowDimensions();
  const entries = useAppSelector((state) => selectCategoryReport(state, month));
  const segments = useSegments(month, entries);
  const ringSize = Math.min(Math.round((width - LEGEND_MIN_WIDTH) * RING_WIDTH_RATIO), MAX_RING_SIZE);
  const openReports = () => navigation.navigate('Tabs', { screen: 'Reports' });

  if (entries.length === 0) {
    return (
      <ListCard>
        <ListRow
          title={t('home.noSpending.title')}
          subtitle={t('home.noSpending.message')}
          leading={<IconTile icon="pie-chart" tone="primary" />}
          onPress={openReports}
        />
      </ListCard>
    );
  }
  return (
    <Card className="flex-row items-center gap-4">
      <CategoryRing segments={segments} size={ringSize}>
        <Text variant="button">{formatPercent(entries[0]!.share)}</Text>
        {ringSize >= MIN_LABELED_RING_SIZE && (
          <Text
            variant="tab"
            weight="regular"
            color="textSecondary"
            numberOfLines={2}
            className="text-center"
          >
            {segments[0]!.label}
          </Text>
        )}
      </CategoryRing>
      <Touchable onPress={openReports} className="min-h-11 flex-1 justify-center gap-1">
        {segments.map(({ label, colorValue, amount }, index) => (
          <View key={index} className="flex-row items-center gap-2">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colorValue }} />
            <Text variant="label" weight="regular" numberOfLines={1} className="flex-1">
              {label}
            </Text>
            <Text variant="label" weight="semibold" isNumeric>
              {formatRounded(amount)}
            </Text>
          </View>
        ))}
      </Touchable>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportRow } from './ReportRow';
import { useChangeText } from './useChangeText';
import { CategoryRing } from '../../components/CategoryRing';
import { CategoryTile } from '../../components/CategoryTile';
import { ListCard } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import type { Month } from '../../domain/calendar/calendarDates';
import { type CategoryEntry, sumCategories } from '../../domain/reports/categoryReport';
import { useBaseMoney } from '../../hooks/useBaseMoney';
import { useCategories } from '../../hooks/useCategories';
import { useColors } from '../../hooks/useColors';
import { useFormat } from '../../hooks/useFormat';
import { useOpenSpending } from '../../hooks/useOpenSpending';
import { useAppSelector } from '../../hooks/useStore';
import { selectCategoryReport, selectComparisonSummary } from '../../store/reports/reportSelectors';

const RING_SIZE = 184;
const CHILD_TILE_SIZE = 32;

function useCategoryReport(month: Month) {
  const { getCategory } = useCategories();
  const openSpending = useOpenSpending();
  return {
    getCategory,
    entries: useAppSelector((state) => selectCategoryReport(state, month)),
    openEntry: ({ categoryId, categoryIds }: CategoryEntry) =>
      openSpending(month, getCategory(categoryId).label, { categoryIds }),
  };
}

export function CategoryChart({ month }: { month: Month }) {
  const { formatPercent } = useFormat();
  const { getCategoryColor } = useColors();
  const { entries, getCategory, openEntry } = useCategoryReport(month);
  const [largestEntry] = entries;
  if (!largestEntry?.share) return null;

  const segments = entries.map((entry) => ({
    amount: entry.amount,
    colorValue: getCategoryColor(getCategory(entry.categoryId).color),
    onPress: () => openEntry(entry),
  }));
  return (
    <View className="items-center pb-1 pt-3">
      <CategoryRing key={month} segments={segments} size={RING_SIZE}>
        <Text variant="title">{formatPercent(largestEntry.share)}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2} className="text-center">
          {getCategory(largestEntry.categoryId).label}
        </Text>
      </CategoryRing>
    </View>
  );
}

export function CategoryList({ month }: { month: Month }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { formatExact } = useBaseMoney();
  const describeChange = useChangeText(month);
  const { entries, getCategory, openEntry } = useCategoryReport(month);
  const comparison = useAppSelector((state) => selectComparisonSummary(state, month));
  if (entries.length === 0) return null;

  function renderRow(entry: CategoryEntry) {
    const { categoryId, categoryIds, amount, share } = entry;
    const category = getCategory(categoryId);
    return (
      <ReportRow
        key={categoryId}
        leading={
          <View className="w-11 items-end">
            <CategoryTile category={category} size={category.parentId ? CHILD_TILE_SIZE : undefined} />
          </View>
        }
        title={category.label}
        subtitle={amount < 0 ? t('reports.netRefund') : t('reports.share', { percent: formatPercent(share) })}
        amountText={formatExact(amount)}
        change={describeChange(amount, sumCategories(comparison, categoryIds))}
        onPress={() => openEntry(entry)}
      />
    );
  }

  return (
    <ListCard>
      {entries.map((entry) => (
        <View key={entry.categoryId}>
          {renderRow(entry)}
          {entry.children.map(renderRow)}
        </View>
      ))}
    </ListCard>
  );
}

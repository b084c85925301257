import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CategoryTile } from '../../components/CategoryTile';
import { RecurringSheet } from '../../components/RecurringSheet';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getDayNumber } from '../../domain/calendar/calendarDates';
import type { RecurringItem } from '../../domain/recurring/recurringItem';
import { useCategories } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectUpcomingItems } from '../../store/recurring/recurringSelectors';
import { selectToday } from '../../store/runtime/runtimeSlice';

function useDueLabel({ nextDate }: RecurringItem): string {
  const { t } = useTranslation();
  const dayCount = getDayNumber(nextDate) - getDayNumber(useAppSelector(selectToday));
  if (dayCount === 0) return t('common.today');
  return dayCount === 1 ? t('home.tomorrow') : t('home.inDays', { count: dayCount });
}

function BillCard({ item, onPress }: { item: RecurringItem; onPress(): void }) {
  const { formatMoney } = useFormat();
  const { getCategory } = useCategories();
  const dueLabel = useDueLabel(item);
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-2.5 rounded-card bg-surface p-3 pr-5">
      <CategoryTile category={getCategory(item.categoryId)} size={40} />
      <View>
        <View className="flex-row">
          <Text variant="row" numberOfLines={1} className="max-w-36">
            {item.merchant}
          </Text>
          <Text variant="row">{`\u00a0· ${formatMoney(item.amount, item.currency)}`}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {dueLabel}
        </Text>
      </View>
    </Touchable>
  );
}

export function UpcomingBills() {
  const { t } = useTranslation();
  const items = useAppSelector(selectUpcomingItems);
  const [openItem, setOpenItem] = useState<RecurringItem>();
  if (items.length === 0) return null;
  return (
    <Section title={t('home.upcoming')}>
      <View className="-mx-4">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: 10, paddingHorizontal: 16 }}
        >
          {items.map((item) => (
            <BillCard key={item.id} item={item} onPress={() => setOpenItem(item)} />
          ))}
        </ScrollView>
      </View>
      {openItem && <RecurringSheet item={openItem} onClose={() => setOpenItem(undefined)} />}
    </Section>
  );
}

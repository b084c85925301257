import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportRow } from './ReportRow';
import { CategoryTile } from '../../components/CategoryTile';
import { RatePendingBanner } from '../../components/RatePendingBanner';
import { RecurringSheet } from '../../components/RecurringSheet';
import { Banner } from '../../components/ui/Banner';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { type RecurringItem, sumMonthlyCost } from '../../domain/recurring/recurringItem';
import { useBaseMoney } from '../../hooks/useBaseMoney';
import { useCategories } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useAppSelector } from '../../hooks/useStore';
import { selectRecurringItems } from '../../store/recurring/recurringSelectors';
import { selectAreRemindersEnabled } from '../../store/recurring/recurringSlice';

function RecurringRow({ item, onPress }: { item: RecurringItem; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { getCategory } = useCategories();
  const { amount, previousAmount, currency, period } = item;
  const nextDate = formatDate(item.nextDate, period === 'yearly' ? 'full' : 'day');
  return (
    <ReportRow
      title={item.merchant}
      subtitle={`${t(`reports.recurring.periods.${period}`)} · ${t('reports.recurring.next', { date: nextDate })}`}
      amountText={formatMoney(amount, currency)}
      leading={<CategoryTile category={getCategory(item.categoryId)} />}
      onPress={onPress}
      change={
        previousAmount === undefined
          ? undefined
          : {
              direction: 'more',
              text: formatMoney(amount - previousAmount, currency),
              description: t('reports.recurring.priceRise', {
                amount: formatMoney(previousAmount, currency),
              }),
            }
      }
    />
  );
}

/** A user without a budget has not been asked for permission yet. */
function ReminderOffer() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const areRemindersEnabled = useAppSelector(selectAreRemindersEnabled);
  if (!areRemindersEnabled || permission !== 'undetermined') return null;
  return (
    <Banner
      icon="notifications"
      tone="primary"
      message={t('reports.recurring.reminderOffer')}
      action={{ label: t('budget.allowNotifications'), onPress: requestPermission }}
    />
  );
}

export function RecurringSection() {
  const { t } = useTranslation();
  const { formatExact } = useBaseMoney();
  const items = useAppSelector(selectRecurringItems);
  const [openItem, setOpenItem] = useState<RecurringItem>();
  const { amount, pendingCount } = sumMonthlyCost(items);

  if (items.length === 0) {
    return (
      <Section title={t('reports.recurring.title')}>
        <ListCard>
          <ListRow
            title={t('reports.recurring.emptyTitle')}
            subtitle={t('reports.recurring.emptyMessage')}
            leading={<IconTile icon="repeat" />}
          />
        </ListCard>
      </Section>
    );
  }
  return (
    <Section
      title={t('reports.recurring.title')}
      detail={t('reports.recurring.perMonth', { amount: formatExact(amount) })}
    >
      <View className="gap-3">
        <RatePendingBanner count={pendingCount} />
        <ListCard>
          {items.map((item) => (
            <RecurringRow key={item.id} item={item} onPress={() => setOpenItem(item)} />
          ))}
        </ListCard>
        <ReminderOffer />
      </View>
      {openItem && <RecurringSheet item={openItem} onClose={() => setOpenItem(undefined)} />}
    </Section>
  );
}

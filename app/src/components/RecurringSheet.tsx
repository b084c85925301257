import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile } from './CategoryTile';
import type { RecurringItem } from '../domain/recurring/recurringItem';
import { PERIOD_LENGTHS } from '../domain/recurring/recurringPeriods';
import { useCategories } from '../hooks/useCategories';
import { useFormat } from '../hooks/useFormat';
import { useSaveFeedback } from '../hooks/useSaveFeedback';
import { useAppDispatch } from '../hooks/useStore';
import { Banner } from './ui/Banner';
import { Button } from './ui/Button';
import { Divider } from './ui/Card';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';
import { lastDismissalUndone, recurringItemDismissed } from '../store/recurring/recurringSlice';

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Divider />
      <View className="min-h-11 flex-row items-center justify-between gap-3 py-2">
        <Text color="textSecondary" className="shrink">
          {label}
        </Text>
        <Text weight="semibold" isNumeric>
          {value}
        </Text>
      </View>
    </View>
  );
}

export function RecurringSheet({ item, onClose }: { item: RecurringItem; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const { formatDate, formatMoney } = useFormat();
  const { getCategory } = useCategories();
  const { merchant, amount, previousAmount, currency, period, transactionIds } = item;

  function openPayments() {
    onClose();
    navigation.navigate('TransactionList', { title: merchant, filter: { transactionIds } });
  }

  function dismissItem() {
    onClose();
    dispatch(recurringItemDismissed(item));
    void reportSave(t('reports.recurring.dismissed'), {
      label: t('common.undo'),
      onPress: () => dispatch(lastDismissalUndone()),
    });
  }

  return (
    <Sheet
      title={merchant}
      onClose={onClose}
      footer={
        <>
          <Button label={t('reports.recurring.showPayments')} onPress={openPayments} />
          <Button label={t('reports.recurring.dismiss')} variant="secondary" onPress={dismissItem} />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <CategoryTile category={getCategory(item.categoryId)} size={56} />
        <View className="flex-1">
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(amount, currency)}
          </Text>
          <Text color="textSecondary">{t(`reports.recurring.periods.${period}`)}</Text>
        </View>
      </View>
      {previousAmount !== undefined && (
        <Banner
          icon="trending-up"
          message={t('reports.recurring.priceRise', { amount: formatMoney(previousAmount, currency) })}
        />
      )}
      <View>
        <DetailRow label={t('reports.recurring.nextPayment')} value={formatDate(item.nextDate, 'full')} />
        <DetailRow label={t('reports.recurring.lastPayment')} value={formatDate(item.lastSeen, 'full')} />
        <DetailRow
          label={t('reports.recurring.yearlyCost')}
          value={formatMoney(amount * PERIOD_LENGTHS[period].chargesPerYear, currency)}
        />
      </View>
    </Sheet>
  );
}

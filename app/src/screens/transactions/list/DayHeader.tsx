import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import type { DayGroup } from '../../../domain/search/groupByDay';
import { useDayLabel } from '../../../hooks/useDayLabel';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { capitalizeText } from '../../../i18n/createFormatter';
import { selectBaseCurrency } from '../../../store/settings/settingsSlice';

/** A day's name and its spending, with the sign that its rows have. */
export function DayHeader({ day: { date, total } }: { day: DayGroup }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const getDayLabel = useDayLabel();
  const baseCurrency = useAppSelector(selectBaseCurrency);
  return (
    <View className="px-0.5 pb-2 pt-4">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" weight="semibold" className="shrink">
          {capitalizeText(getDayLabel(date, 'weekday'))}
        </Text>
        {total.amount !== 0 && (
          <Text weight="medium" color="textSecondary" isNumeric>
            {formatMoney(-total.amount, baseCurrency, { hasPlusSign: true })}
          </Text>
        )}
      </View>
      {total.amount !== 0 && total.pendingCount > 0 && (
        <Text variant="caption" color="warningText" className="text-right">
          {t('transactions.list.dayPending', { count: total.pendingCount })}
        </Text>
      )}
    </View>
  );
}

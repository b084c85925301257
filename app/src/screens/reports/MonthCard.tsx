import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHANGE_STYLES, type ChangeText, useChangeText } from './useChangeText';
import type { ReportMonth } from './useReportMonth';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { TONES } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Month } from '../../domain/calendar/calendarDates';
import { getComparisonEndDate } from '../../domain/reports/monthSummary';
import { useBaseMoney } from '../../hooks/useBaseMoney';
import { useFormat } from '../../hooks/useFormat';
import { useOpenSpending } from '../../hooks/useOpenSpending';
import { useAppSelector } from '../../hooks/useStore';
import { capitalizeText } from '../../i18n/createFormatter';
import { selectComparisonSummary, selectMonthSummary } from '../../store/reports/reportSelectors';
import { selectToday } from '../../store/runtime/runtimeSlice';

/** Names the days that `month` is compared with: "12% vs 1–19 Feb". */
function useBadgeText(month: Month, percent: string): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useAppSelector(selectToday);
  const endDate = getComparisonEndDate(month, today);
  const day = parseISO(endDate).getDate();
  const date = formatDate(endDate, 'day');
  // The name is cut from a date, where Russian and Portuguese give it the form that follows a number.
  const monthName = date.replace(/\d+\.?/, '').trim();
  const days = day === 1 ? date : t('reports.change.firstDays', { day, month: monthName });
  return t('reports.change.versus', { percent, days });
}

function ChangeBadge({ month, change }: { month: Month; change: ChangeText }) {
  const text = useBadgeText(month, change.text);
  const { icon, tone } = CHANGE_STYLES[change.direction];
  const { className, color } = TONES[tone];
  return (
    <View
      accessible
      aria-label={`${change.description} (${text})`}
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${className}`}
    >
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {text}
      </Text>
    </View>
  );
}

/** The month switcher, the month's total and its change, above the chart in `children`. */
export function MonthCard({ reportMonth, children }: { reportMonth: ReportMonth; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatExact } = useBaseMoney();
  const openSpending = useOpenSpending();
  const { month, hasPrevious, hasNext, shift } = reportMonth;
  const summary = useAppSelector((state) => selectMonthSummary(state, month));
  const comparison = useAppSelector((state) => selectComparisonSummary(state, month));

  const describeChange = useChangeText(month);
  const change = summary.transactionCount > 0 ? describeChange(summary.amount, comparison.amount) : undefined;

  return (
    <Card>
      <View className="-mr-3 -mt-3 flex-row items-center">
        <Text role="heading" variant="label" color="textSecondary" className="flex-1">
          {capitalizeText(formatDate(month, 'monthAndYear'))}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('common.previousMonth')}
          isDisabled={!hasPrevious}
          onPress={() => shift(-1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('common.nextMonth')}
          isDisabled={!hasNext}
          onPress={() => shift(1)}
        />
      </View>
      <View
        pointerEvents="box-none"
        className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <Touchable onPress={() => openSpending(month)} className="min-h-11 shrink justify-center">
          <Text testID="report-total" variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatExact(summary.amount)}
          </Text>
        </Touchable>
        {change && <ChangeBadge month={month} change={change} />}
      </View>
      {children}

      {change && comparison.pendingCount > 0 && (
        <Text variant="caption" color="warningText" className="pt-2 text-center">
          {`${capitalizeText(change.previousMonthName)}: ${t('common.ratePendingNote', { count: comparison.pendingCount })}`}
        </Text>
      )}
    </Card>
  );
}

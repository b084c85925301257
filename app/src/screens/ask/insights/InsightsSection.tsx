import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InsightCard } from './InsightCard';
import { selectInsights } from './selectInsights';
import { RatePendingBanner } from '../../../components/RatePendingBanner';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Section } from '../../../components/ui/Section';
import { getMonth } from '../../../domain/calendar/calendarDates';
import { getComparisonSummary, getMonthTotal } from '../../../domain/reports/monthSummary';
import { useAddActions } from '../../../hooks/useAddActions';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { capitalizeText } from '../../../i18n/createFormatter';
import { selectLedger } from '../../../store/ledger/ledgerReducer';
import { selectToday } from '../../../store/runtime/runtimeSlice';

function NoInsights() {
  const { t } = useTranslation();
  const { icon, title, open } = useAddActions().import;
  return (
    <Card>
      <EmptyState
        icon="bulb"
        title={t('ask.insights.empty.title')}
        message={t('ask.insights.empty.message')}
        action={{ icon, label: title, onPress: open }}
      />
    </Card>
  );
}

export function InsightsSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const insights = useAppSelector(selectInsights);
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  if (insights.length === 0) return <NoInsights />;

  const month = getMonth(today);
  const pendingCount =
    getMonthTotal(ledger, month).pendingCount + getComparisonSummary(ledger, month, today).pendingCount;
  return (
    <Section title={t('ask.insights.title')} detail={capitalizeText(formatDate(month, 'month'))}>
      <View className="gap-2.5">
        <RatePendingBanner count={pendingCount} />
        {insights.map((insight, index) => (
          <InsightCard key={index} insight={insight} />
        ))}
      </View>
    </Section>
  );
}

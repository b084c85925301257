import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChart, CategoryList } from './CategoryReport';
import { MerchantList } from './MerchantList';
import { MonthCard } from './MonthCard';
import { MonthChart } from './MonthChart';
import { RecurringSection } from './RecurringSection';
import { SavingCard } from './SavingCard';
import { useReportMonth } from './useReportMonth';
import { RatePendingBanner } from '../../components/RatePendingBanner';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { TabHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAddActions } from '../../hooks/useAddActions';
import { useAppSelector } from '../../hooks/useStore';
import { selectLedgerMonths, selectMonthSummary } from '../../store/reports/reportSelectors';

const REPORT_KINDS = ['category', 'month', 'merchant'] as const;
type ReportKind = (typeof REPORT_KINDS)[number];

function EmptyCard({ reason }: { reason: 'empty' | 'emptyMonth' }) {
  const { t } = useTranslation();
  const { title, icon, open } = useAddActions().import;
  return (
    <Card>
      <EmptyState
        icon={reason === 'empty' ? 'pie-chart-outline' : 'calendar-clear-outline'}
        title={t(`reports.${reason}.title`)}
        message={t(`reports.${reason}.message`)}
        action={{ label: title, icon, onPress: open }}
      />
    </Card>
  );
}

function Report({ kind }: { kind: ReportKind }) {
  const reportMonth = useReportMonth();
  const { month } = reportMonth;
  const { pendingCount, transactionCount, saving } = useAppSelector((state) =>
    selectMonthSummary(state, month),
  );
  return (
    <>
      <MonthCard reportMonth={reportMonth}>
        {kind === 'category' && <CategoryChart month={month} />}
        {kind === 'month' && <MonthChart month={month} />}
      </MonthCard>
      <RatePendingBanner count={pendingCount} />
      {kind !== 'month' && transactionCount === 0 && <EmptyCard reason="emptyMonth" />}
      {kind === 'category' && <CategoryList month={month} />}
      {kind === 'merchant' && <MerchantList month={month} />}
      {kind !== 'month' && saving > 0 && <SavingCard month={month} saving={saving} />}
      <RecurringSection />
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ReportKind>('category');
  const hasTransactions = useAppSelector((state) => selectLedgerMonths(state).length > 0);
  const options = REPORT_KINDS.map((value) => ({ value, label: t(`reports.kinds.${value}`) }));
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Reports')}>
          {hasTransactions && (
            <SegmentedControl<ReportKind> options={options} value={kind} onChange={setKind} isOnHeader />
          )}
        </TabHeader>
      }
    >
      {hasTransactions ? <Report kind={kind} /> : <EmptyCard reason="empty" />}
    </Screen>
  );
}

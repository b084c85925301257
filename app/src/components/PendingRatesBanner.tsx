import { useTranslation } from 'react-i18next';

import type { Month } from '../domain/calendar/calendarDates';
import { useOpenSpending } from '../hooks/useOpenSpending';
import { useAppSelector } from '../hooks/useStore';
import { Banner } from './ui/Banner';
import { selectMonthTotal } from '../store/reports/reportSelectors';

/** Says how many transactions the figures of `month` leave out, and opens them. */
export function PendingRatesBanner({ month }: { month: Month }) {
  const { t } = useTranslation();
  const openSpending = useOpenSpending();
  const { pendingCount } = useAppSelector((state) => selectMonthTotal(state, month));
  if (pendingCount === 0) return null;
  return (
    <Banner
      icon="time"
      message={t('common.ratePendingNote', { count: pendingCount })}
      action={{
        label: t('reports.show'),
        onPress: () => openSpending(month, t('common.ratePending'), { isRatePending: true }),
      }}
    />
  );
}

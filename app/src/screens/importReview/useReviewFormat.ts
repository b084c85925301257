import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../domain/calendar/calendarDates';
import type { ImportCounts } from '../../domain/imports/importBatch';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/runtime/runtimeSlice';

const NO_BREAK_SPACE = '\u00a0';
const COUNT_NAMES = ['addedCount', 'excludedCount', 'linkedCount', 'replacedCount'] as const;

export function joinDetails(details: readonly (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** The app's formatter, with the phrases that the review and the history share. */
export function useReviewFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const currentYear = useAppSelector(selectToday).slice(0, 4);

  return useMemo(() => {
    const formatDay = (date: string) =>
      format.formatDate(date, date.startsWith(currentYear) ? 'day' : 'full').replaceAll(' ', NO_BREAK_SPACE);
    return {
      ...format,
      formatDay,
      formatSignedMoney: ({ amount, currency }: { amount: number; currency: string }) =>
        format.formatMoney(amount, currency, { hasPlusSign: true }),
      formatPeriod: ({ startDate, endDate }: DateRange) =>
        startDate === endDate ? formatDay(startDate) : `${formatDay(startDate)} – ${formatDay(endDate)}`,
      formatCounts: (counts: ImportCounts) =>
        joinDetails(
          COUNT_NAMES.map(
            (name) => counts[name] > 0 && t(`importReview.counts.${name}`, { count: counts[name] }),
          ),
        ),
    };
  }, [currentYear, format, t]);
}

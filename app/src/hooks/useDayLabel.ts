import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { useAppSelector } from './useStore';
import { type CalendarDate, getDayNumber } from '../domain/calendar/calendarDates';
import { selectToday } from '../store/runtime/runtimeSlice';

/** Returns a function that labels a day "Today", "Yesterday" or by date, with the year when it differs. */
export function useDayLabel(): (date: CalendarDate, style?: 'day' | 'weekday') => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useAppSelector(selectToday);
  return useCallback(
    (date, style = 'day') => {
      const daysAgo = getDayNumber(today) - getDayNumber(date);
      if (daysAgo === 0) return t('common.today');
      if (daysAgo === 1) return t('common.yesterday');
      return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'full');
    },
    [formatDate, t, today],
  );
}

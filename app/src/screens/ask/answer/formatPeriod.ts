import type { TFunction } from 'i18next';

import { type DateRange, getMonth, getMonthRange } from '../../../domain/calendar/calendarDates';
import { capitalizeText, type Formatter } from '../../../i18n/createFormatter';

export function formatPeriod(
  { startDate, endDate }: Partial<DateRange>,
  { formatDate }: Formatter,
  t: TFunction,
): string {
  if (!endDate) return t('ask.understood.allTime');
  const endText = formatDate(endDate, 'full');
  if (!startDate) return t('ask.understood.until', { date: endText });
  if (startDate === endDate) return endText;

  const year = startDate.slice(0, 4);
  const monthRange = getMonthRange(getMonth(startDate));
  if (startDate === `${year}-01-01` && endDate === `${year}-12-31`) return year;
  if (startDate === monthRange.startDate && endDate === monthRange.endDate)
    return capitalizeText(formatDate(startDate, 'monthAndYear'));
  return `${formatDate(startDate, endDate.startsWith(year) ? 'day' : 'full')} – ${endText}`;
}

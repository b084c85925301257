import { useTranslation } from 'react-i18next';

import { type Month, shiftMonth } from '../../domain/calendar/calendarDates';
import { getChangeRatio } from '../../domain/reports/monthSummary';
import { useFormat } from '../../hooks/useFormat';

/** A smaller ratio is shown as 0%. */
const MIN_VISIBLE_RATIO = 0.005;

export const CHANGE_STYLES = {
  less: { icon: 'arrow-down', tone: 'primary' },
  more: { icon: 'arrow-up', tone: 'warning' },
  same: { icon: 'reorder-two', tone: 'neutral' },
} as const;

export interface ChangeText {
  direction: keyof typeof CHANGE_STYLES;
  /** The percentage, without a sign. */
  text: string;
  previousMonthName: string;
  /** The whole statement, for screen readers. */
  description: string;
}

/** Returns a function that describes the change from the month before `month`, if that month had spending. */
export function useChangeText(
  month: Month,
): (amount: number, previousAmount: number) => ChangeText | undefined {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormat();
  const previousMonthName = formatDate(shiftMonth(month, -1), 'month');
  return (amount, previousAmount) => {
    const ratio = getChangeRatio(amount, previousAmount);
    if (ratio === undefined) return undefined;
    const changedDirection = ratio < 0 ? 'less' : 'more';
    const direction = Math.abs(ratio) < MIN_VISIBLE_RATIO ? 'same' : changedDirection;
    const percent = formatPercent(Math.abs(ratio));
    const description = t(`reports.change.${direction}`, { percent, month: previousMonthName });
    return { direction, text: percent, previousMonthName, description };
  };
}

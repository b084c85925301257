import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Budget, getBudgetPace, getBudgetProgress } from '../domain/budget/budget';
import { useColors } from '../hooks/useColors';
import { useFormat } from '../hooks/useFormat';
import { useAppSelector } from '../hooks/useStore';
import { formatBudgetLimit } from '../i18n/budgetText';
import { ProgressBar } from './ui/ProgressBar';
import { Text } from './ui/Text';
import { BUDGET_LEVEL_COLORS } from '../constants/budgetColors';
import { selectToday } from '../store/runtime/runtimeSlice';

/** The current month's progress, for a header: the bar with a mark at today, and what is left. */
export function BudgetBar({ budget, spentAmount }: { budget: Budget; spentAmount: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormat();
  const { ratio, remainingAmount, level } = getBudgetProgress(budget, spentAmount);
  const { elapsedRatio, dailyAmount } = getBudgetPace(remainingAmount, useAppSelector(selectToday));
  const color = BUDGET_LEVEL_COLORS[level];
  const amount = formatter.formatMoney(Math.abs(remainingAmount), budget.currency);
  const limit = formatBudgetLimit(budget, formatter);
  const isOver = level === 'over';

  return (
    <View className="gap-2">
      <View className="justify-center py-1">
        <ProgressBar ratio={ratio} label={t('budget.title')} colorValue={colors[color]} isOnHeader />
        <View
          className="absolute -ml-1.5 h-4 w-1.5 rounded-full border-x-2 border-header bg-headerText"
          style={{ left: `${elapsedRatio * 100}%` }}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" weight="regular" color="headerText">
          <Text variant="label" weight="semibold" color={color}>
            {t(isOver ? 'budget.over' : 'budget.left', { amount })}
          </Text>{' '}
          {t(isOver ? 'budget.overLimit' : 'budget.leftOfLimit', { limit })}
        </Text>
        {dailyAmount > 0 && (
          <Text variant="label" weight="regular" color="headerTextSecondary">
            {t('budget.perDay', { amount: formatter.formatMoney(dailyAmount, budget.currency) })}
          </Text>
        )}
      </View>
    </View>
  );
}

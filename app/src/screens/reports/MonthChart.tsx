import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Budget } from '../../domain/budget/budget';
import type { Month } from '../../domain/calendar/calendarDates';
import { useBaseMoney } from '../../hooks/useBaseMoney';
import { useColors } from '../../hooks/useColors';
import { useFormat } from '../../hooks/useFormat';
import { useOpenSpending } from '../../hooks/useOpenSpending';
import { useAppSelector } from '../../hooks/useStore';
import { formatBudgetLimit } from '../../i18n/budgetText';
import { selectBudget } from '../../store/budget/budgetSelectors';
import { selectMonthReport } from '../../store/reports/reportSelectors';

const PLOT_HEIGHT = 150;
const BAR_WIDTH_RATIO = 0.72;
/** A month without spending keeps a stub, so that it can be seen and selected. */
const MIN_BAR_RATIO = 0.025;
const ENTRY_DURATION_MS = 450;

function DashedLine() {
  const { outline } = useColors();
  return (
    <Svg width="100%" height={2}>
      <Line x1={0} x2="100%" y1={1} y2={1} stroke={outline} strokeWidth={1} strokeDasharray="3 3" />
    </Svg>
  );
}

/** It stands above the plot, because any bar can reach the height of the budget line. */
function BudgetLegend({ budget }: { budget: Budget }) {
  const { t } = useTranslation();
  const formatter = useFormat();
  return (
    <View className="flex-row items-center gap-1.5 pt-1">
      <View className="w-4">
        <DashedLine />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('reports.budgetLine', { amount: formatBudgetLimit(budget, formatter) })}
      </Text>
    </View>
  );
}

/** Twelve bars. Each column is a button over its full height, as the library's bars have no label or role. */
export function MonthChart({ month }: { month: Month }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const { formatExact } = useBaseMoney();
  const openSpending = useOpenSpending();
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const entries = useAppSelector((state) => selectMonthReport(state, month));
  const budget = useAppSelector((state) => selectBudget(state, month));

  const maxAmount = Math.max(budget?.limit ?? 1, ...entries.map(({ amount }) => amount));
  const bars = entries.map((entry) => ({
    value: Math.max(entry.amount / maxAmount, MIN_BAR_RATIO) * PLOT_HEIGHT,
    frontColor: entry.month === month ? colors.primary : colors.track,
  }));
  const columnWidth = width / entries.length;
  const spacing = columnWidth * (1 - BAR_WIDTH_RATIO);
  const otherPendingCount = entries
    .filter((entry) => entry.month !== month)
    .reduce((sum, { pendingCount }) => sum + pendingCount, 0);

  return (
    <>
      {budget && <BudgetLegend budget={budget} />}
      <View className="-mx-1 mt-3" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View
          pointerEvents="none"
          className="absolute inset-x-0 top-0"
          style={{ height: PLOT_HEIGHT, paddingLeft: spacing / 2 }}
        >
          {width > 0 && (
            <BarChart
              // The library animates only on mount, and then keeps those heights.
              key={bars.map(({ value }) => value).join()}
              data={bars}
              width={width - spacing}
              height={PLOT_HEIGHT}
              maxValue={PLOT_HEIGHT}
              barWidth={columnWidth - spacing}
              spacing={spacing}
              initialSpacing={0}
              endSpacing={0}
              barBorderRadius={6}
              yAxisExtraHeight={0}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              hideAxesAndRules
              disablePress
              disableScroll
              isAnimated={!isMotionReduced}
              animationDuration={ENTRY_DURATION_MS}
            />
          )}
          {budget && (
            <View
              className="absolute inset-x-1"
              style={{ bottom: (budget.limit / maxAmount) * PLOT_HEIGHT - 1 }}
            >
              <DashedLine />
            </View>
          )}
        </View>
        <View className="flex-row">
          {entries.map((entry) => (
            <Touchable
              key={entry.month}
              aria-label={`${formatDate(entry.month, 'monthAndYear')}, ${formatExact(entry.amount)}`}
              onPress={() => openSpending(entry.month)}
              className="flex-1 items-center  rounded-md active:bg-surfaceMuted"
            >
              <View style={{ height: PLOT_HEIGHT + 6 }} />
              <Text
                variant="tab"
                weight={entry.month === month ? 'bold' : 'regular'}
                color={entry.month === month ? 'text' : 'textSecondary'}
              >
                {formatDate(entry.month, 'monthInitial').toUpperCase()}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      {otherPendingCount > 0 && (
        <Text variant="caption" color="warningText" className="pt-2 text-center">
          {t('reports.otherMonthsPending', {
            note: t('common.ratePendingNote', { count: otherPendingCount }),
          })}
        </Text>
      )}
    </>
  );
}

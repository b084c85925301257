import { type Budget, getBudgetProgress } from '../../domain/budget/budget';
import { type Month, shiftMonth } from '../../domain/calendar/calendarDates';
import type { SpendingTotal } from '../../domain/ledger/spending';
import type { DeviceLocale } from '../../services/DeviceLocale';
import type { WidgetEntry } from '../../services/HomeWidget';
import { selectCurrentBudget } from '../budget/budgetSelectors';
import { getLocalization } from '../notifications/getLocalization';
import { selectMonthTotal } from '../reports/reportSelectors';
import type { RootState } from '../rootReducer';
import { selectCurrentMonth } from '../runtime/runtimeSlice';
import { selectBaseCurrency, selectIsOnboarded, selectSettings } from '../settings/settingsSlice';
import { startDeviceSync } from '../startDeviceSync';
import type { StartListening } from '../types';

const NO_SPENDING: SpendingTotal = { amount: 0, pendingCount: 0 };

function createWidgetEntries(state: RootState, locale: DeviceLocale): WidgetEntry[] {
  const { language, t, formatter } = getLocalization(state, locale);
  const budget = selectCurrentBudget(state);
  const formatAmount = (amount: number) => formatter.formatMoney(amount, selectBaseCurrency(state));

  function describeBudget(activeBudget: Budget, spentAmount: number): WidgetEntry['budget'] {
    const { ratio, level, remainingAmount } = getBudgetProgress(activeBudget, spentAmount);
    const amount = formatAmount(Math.abs(remainingAmount));
    const label = t(level === 'over' ? 'budget.widget.over' : 'budget.left', { amount });
    return { ratio: Math.min(Math.max(ratio, 0), 1), level, label };
  }

  const createEntry = (
    month: Month,
    title: string,
    { amount, pendingCount }: SpendingTotal,
  ): WidgetEntry => ({
    month,
    language,
    title,
    amount: formatAmount(amount),
    note: pendingCount > 0 ? t('budget.widget.ratePending', { total: pendingCount }) : undefined,
    budget: budget && describeBudget(budget, amount),
  });

  const currentMonth = selectCurrentMonth(state);
  const namedEntries = [currentMonth, shiftMonth(currentMonth, 1)].map((month) => {
    const title = t('home.spentIn', { month: formatter.formatDate(month, 'month') });
    return createEntry(month, title, selectMonthTotal(state, month));
  });
  // The last entry stays for as long as the app is not opened, so it names no month.
  return [
    ...namedEntries,
    createEntry(shiftMonth(currentMonth, 2), t('budget.widget.thisMonth'), NO_SPENDING),
  ];
}

export function startWidgetListeners(startListening: StartListening): void {
  startDeviceSync(startListening, {
    selectInputs(state) {
      const month = selectCurrentMonth(state);
      const totals = [selectMonthTotal(state, month), selectMonthTotal(state, shiftMonth(month, 1))];
      return [month, ...totals, selectCurrentBudget(state), selectSettings(state)];
    },
    synchronize: (_dispatch, getState, { homeWidget, locale }) =>
      selectIsOnboarded(getState())
        ? homeWidget.update(createWidgetEntries(getState(), locale))
        : homeWidget.clear(),
  });
}

import { selectCurrentBudget, selectDueThreshold } from './budgetSelectors';
import { budgetAlertRaised } from './budgetSlice';
import { describeBudgetAlert } from '../../i18n/budgetText';
import { getLocalization } from '../notifications/getLocalization';
import { selectMonthTotal } from '../reports/reportSelectors';
import { selectCurrentMonth } from '../runtime/runtimeSlice';
import { startDeviceSync } from '../startDeviceSync';
import type { AppThunk, StartListening } from '../types';

const sendDueAlert: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
  { notifier, locale, flushStorage },
) => {
  if (selectDueThreshold(getState()) === undefined) return;
  const isPermitted = (await notifier.getPermission()) === 'granted';

  const state = getState();
  const budget = selectCurrentBudget(state);
  const percent = selectDueThreshold(state);
  if (!budget || percent === undefined) return;
  const month = selectCurrentMonth(state);
  dispatch(budgetAlertRaised({ month, percent, hasBanner: !isPermitted }));
  if (!isPermitted) return;

  // The alert is stored first, so that a restart cannot send it again.
  await flushStorage();
  const { t, formatter } = getLocalization(state, locale);
  const spentAmount = selectMonthTotal(state, month).amount;
  const text = describeBudgetAlert({ budget, percent, spentAmount }, t, formatter);
  await notifier
    .schedule(`budget-${month}-${percent}`, new Date(), text)
    .catch(() => dispatch(budgetAlertRaised({ month, percent, hasBanner: true })));
};

export function startBudgetListeners(startListening: StartListening): void {
  startDeviceSync(startListening, {
    selectInputs: (state) => [selectCurrentMonth(state), selectDueThreshold(state)],
    synchronize: sendDueAlert,
  });
}

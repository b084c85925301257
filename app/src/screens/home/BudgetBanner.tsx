import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/Banner';
import type { Month } from '../../domain/calendar/calendarDates';
import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeBudgetAlert } from '../../i18n/budgetText';
import {
  selectCurrentBudget,
  selectHasBudgetBanner,
  selectReachedThreshold,
} from '../../store/budget/budgetSelectors';
import { budgetBannerDismissed } from '../../store/budget/budgetSlice';
import { selectMonthTotal } from '../../store/reports/reportSelectors';

/** Shows the budget alert that could not be sent as a notification. */
export function BudgetBanner({ month }: { month: Month }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormat();
  const hasBanner = useAppSelector(selectHasBudgetBanner);
  const budget = useAppSelector(selectCurrentBudget);
  const percent = useAppSelector(selectReachedThreshold);
  const spentAmount = useAppSelector((state) => selectMonthTotal(state, month).amount);
  if (!hasBanner || !budget || percent === undefined) return null;
  return (
    <Banner
      icon="flag"
      tone={spentAmount > budget.limit ? 'danger' : 'warning'}
      message={describeBudgetAlert({ budget, percent, spentAmount }, t, formatter).title}
      action={{ label: t('home.dismissAlert'), onPress: () => dispatch(budgetBannerDismissed()) }}
    />
  );
}

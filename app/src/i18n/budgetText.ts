import { getCurrencyExponent } from '@tallyroll/common/currencies';
import type { TFunction } from 'i18next';

import type { Formatter } from './createFormatter';
import type { Budget } from '../domain/budget/budget';

/** Formats the limit, without decimals when it is a whole amount. */
export function formatBudgetLimit({ limit, currency }: Budget, { formatMoney }: Formatter): string {
  return formatMoney(limit, currency, { isRounded: limit % 10 ** getCurrencyExponent(currency) === 0 });
}

/** Returns the text of the alert for the threshold `percent`, for its notification and its banner. */
export function describeBudgetAlert(
  { budget, percent, spentAmount }: { budget: Budget; percent: number; spentAmount: number },
  t: TFunction,
  formatter: Formatter,
) {
  return {
    title:
      spentAmount > budget.limit
        ? t('budget.alert.overTitle')
        : t('budget.alert.title', { percent: formatter.formatPercent(percent / 100) }),
    body: t('budget.alert.body', {
      amount: formatter.formatMoney(spentAmount, budget.currency),
      limit: formatBudgetLimit(budget, formatter),
    }),
  };
}

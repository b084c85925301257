import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails, useReviewFormat } from './useReviewFormat';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import type { ReviewSummary } from '../../domain/imports/summarizeReview';

interface ReviewFooterProps {
  summary: ReviewSummary;
  accountCurrency: string | undefined;
  onCancel(): void;
  onConfirm(): void;
}

/** The button shows the spending in the account's currency. The note has the other sums and what else is saved. */
export function ReviewFooter({ summary, accountCurrency, onCancel, onConfirm }: ReviewFooterProps) {
  const { t } = useTranslation();
  const { formatCounts, formatMoney, formatNumber } = useReviewFormat();

  const spendingTotals = summary.totals.filter(({ spending }) => spending !== 0);
  const mainTotal = spendingTotals.find(({ currency }) => currency === accountCurrency) ?? spendingTotals[0];
  const details = joinDetails([
    ...spendingTotals
      .filter((total) => total !== mainTotal)
      .map(({ spending, currency }) =>
        t('importReview.totals.spending', { amount: formatMoney(spending, currency) }),
      ),
    ...summary.totals
      .filter(({ income }) => income !== 0)
      .map(({ income, currency }) =>
        t('importReview.totals.income', { amount: formatMoney(income, currency) }),
      ),
    formatCounts({ ...summary, addedCount: 0 }),
  ]);
  const confirmLabel = joinDetails([
    t('importReview.confirm', { number: formatNumber(summary.addedCount) }),
    mainTotal && formatMoney(mainTotal.spending, mainTotal.currency),
  ]);

  return (
    <>
      {details ? (
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('importReview.footerNote', { details })}
        </Text>
      ) : null}
      <View className="flex-row gap-2.5">
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button label={confirmLabel} onPress={onConfirm} className="flex-1" />
      </View>
    </>
  );
}

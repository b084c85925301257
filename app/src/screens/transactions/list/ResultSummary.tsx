import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RatePendingBanner } from '../../../components/RatePendingBanner';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { FilterResult } from '../../../domain/search/filterTransactions';
import { useBaseMoney } from '../../../hooks/useBaseMoney';

/** The spending and income of everything that the search and the filters select. */
export function ResultSummary({ result: { matches, total, incomeAmount } }: { result: FilterResult }) {
  const { t } = useTranslation();
  const { formatExact } = useBaseMoney();
  return (
    <View className="gap-2 pt-4">
      <Card className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-1 py-3">
        <View accessible className="max-w-full">
          <Text variant="caption" color="textSecondary">
            {t('transactions.list.spentIn', { count: matches.length })}
          </Text>
          <Text testID="total-spent" variant="section" isNumeric>
            {formatExact(total.amount)}
          </Text>
        </View>
        {incomeAmount !== 0 && (
          <View accessible>
            <Text variant="caption" color="textSecondary">
              {t('common.categories.income')}
            </Text>
            <Text variant="section" color="primaryText" isNumeric>
              {formatExact(incomeAmount)}
            </Text>
          </View>
        )}
      </Card>
      <RatePendingBanner count={total.pendingCount} />
    </View>
  );
}

import { sumAmounts } from '@tallyroll/common/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayGroupList } from './list/DayGroupList';
import { useFilterResult } from './list/useFilterResult';
import { MainAmount } from '../../components/MainAmount';
import { RatePendingBanner } from '../../components/RatePendingBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { TransactionFilter } from '../../domain/ledger/transactionFilter';
import { getSavingAmount } from '../../domain/reports/monthSummary';
import type { FilterResult } from '../../domain/search/filterTransactions';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectBaseCurrency } from '../../store/settings/settingsSlice';

/** Returns the figure that led to this list: discounts, income or spending. */
function getFigure({ matches, total, incomeAmount }: FilterResult, { hasSaving }: TransactionFilter) {
  if (hasSaving) {
    const amount = sumAmounts(matches.map(({ transaction }) => getSavingAmount(transaction)));
    return { amount, captionKey: 'transactions.list.savedIn' } as const;
  }
  if (total.amount === 0 && incomeAmount !== 0)
    return { amount: incomeAmount, captionKey: 'common.transactionCount' } as const;
  return { amount: total.amount, captionKey: 'transactions.list.spentIn' } as const;
}

export function TransactionListScreen({ route, navigation }: ScreenProps<'TransactionList'>) {
  const { t } = useTranslation();
  const { title, filter } = route.params;
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const result = useFilterResult(filter);
  const { matches, total } = result;
  const figure = getFigure(result, filter);

  const header = (
    <StackHeader title={title}>
      <View accessible className="items-center">
        <MainAmount amount={figure.amount} currency={baseCurrency} />
        <Text variant="label" color="headerTextSecondary" className="text-center">
          {t(figure.captionKey, { count: matches.length })}
        </Text>
      </View>
    </StackHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <DayGroupList
        matches={matches}
        filter={filter}
        header={
          total.pendingCount > 0 ? (
            <View className="pt-4">
              <RatePendingBanner count={total.pendingCount} />
            </View>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="swap-horizontal"
            tone="neutral"
            title={t('transactions.list.emptyFigure.title')}
            message={t('transactions.list.emptyFigure.message')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

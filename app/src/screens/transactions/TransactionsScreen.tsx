import { useTranslation } from 'react-i18next';

import { DayGroupList } from './list/DayGroupList';
import { FilterChips } from './list/FilterChips';
import { ResultSummary } from './list/ResultSummary';
import { useFilterResult } from './list/useFilterResult';
import { useTransactionSearch } from './list/useTransactionSearch';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { TabHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useAddActions } from '../../hooks/useAddActions';

export function TransactionsScreen() {
  const { t } = useTranslation();
  const { manual } = useAddActions();
  const search = useTransactionSearch();
  const result = useFilterResult(search.filter);
  const isLedgerEmpty = !search.isFiltered && result.matches.length === 0;

  const header = (
    <TabHeader
      title={t('common.tabs.Transactions')}
      trailing={
        search.isFiltered && (
          <Chip label={t('transactions.filters.reset')} isOnHeader onPress={search.clearFilters} />
        )
      }
    >
      {!isLedgerEmpty && (
        <>
          <SearchField
            isOnHeader
            placeholder={t('transactions.list.searchPlaceholder')}
            value={search.searchText}
            onChangeText={search.setSearchText}
          />
          <FilterChips selection={search.selection} onChange={search.changeSelection} />
        </>
      )}
    </TabHeader>
  );

  const emptyState = search.isFiltered ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('transactions.list.noMatch.title')}
      message={t('transactions.list.noMatch.message')}
      action={{ label: t('transactions.list.noMatch.action'), onPress: search.clearFilters }}
    />
  ) : (
    <EmptyState
      icon="swap-horizontal"
      title={t('transactions.list.empty.title')}
      message={t('transactions.list.empty.message')}
      action={{ label: manual.title, icon: manual.icon, onPress: manual.open }}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <DayGroupList
        matches={result.matches}
        filter={search.filter}
        header={<ResultSummary result={result} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

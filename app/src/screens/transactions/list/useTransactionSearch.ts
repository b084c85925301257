import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { DateRange } from '../../../domain/calendar/calendarDates';
import { expandCategoryIds } from '../../../domain/ledger/category';
import type { TransactionSource } from '../../../domain/ledger/transaction';
import type { TransactionFilter } from '../../../domain/ledger/transactionFilter';
import { runInChunks } from '../../../domain/runInChunks';
import { prepareSearch } from '../../../domain/search/textSearch';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAccounts } from '../../../store/accounts/accountsSlice';
import { selectCategories } from '../../../store/categories/categoriesSlice';
import { selectLedger } from '../../../store/ledger/ledgerReducer';

/** The choices of the filter chips. An empty list selects everything. */
export interface FilterSelection {
  range?: DateRange;
  categoryIds: string[];
  accountIds: string[];
  sources: TransactionSource[];
}

const EMPTY_SELECTION: FilterSelection = { categoryIds: [], accountIds: [], sources: [] };

function omitEmpty<Value>(values: Value[]): Value[] | undefined {
  return values.length > 0 ? values : undefined;
}

function keepExistingIds(ids: string[], entities: readonly { id: string }[]): string[] {
  return ids.filter((id) => entities.some((entity) => entity.id === id));
}

/** Holds the search text and the filters of the Transactions tab. */
export function useTransactionSearch() {
  const ledger = useAppSelector(selectLedger);
  const accounts = useAppSelector(selectAccounts);
  const categories = useAppSelector(selectCategories);
  const [searchText, setSearchText] = useState('');
  const [storedSelection, setSelection] = useState(EMPTY_SELECTION);
  // The field shows a keystroke before the list renders its result.
  const deferredSearchText = useDeferredValue(searchText.trim());

  useEffect(() => void runInChunks(prepareSearch(ledger)), [ledger]);

  // A selected account or category may have been deleted in Settings since.
  const selection = useMemo(
    () => ({
      ...storedSelection,
      accountIds: keepExistingIds(storedSelection.accountIds, accounts),
      categoryIds: keepExistingIds(storedSelection.categoryIds, categories),
    }),
    [storedSelection, accounts, categories],
  );

  const filter = useMemo(
    (): TransactionFilter => ({
      ...selection.range,
      searchText: deferredSearchText || undefined,
      categoryIds: omitEmpty(expandCategoryIds(selection.categoryIds, categories)),
      accountIds: omitEmpty(selection.accountIds),
      sources: omitEmpty(selection.sources),
    }),
    [selection, deferredSearchText, categories],
  );

  return {
    searchText,
    setSearchText,
    selection,
    changeSelection: (change: Partial<FilterSelection>) => setSelection({ ...selection, ...change }),
    filter,
    isFiltered: Object.values(filter).some((value) => value !== undefined),
    clearFilters() {
      setSearchText('');
      setSelection(EMPTY_SELECTION);
    },
  };
}

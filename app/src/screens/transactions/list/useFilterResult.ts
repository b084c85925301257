import { useMemo } from 'react';

import type { TransactionFilter } from '../../../domain/ledger/transactionFilter';
import { type FilterResult, filterTransactions } from '../../../domain/search/filterTransactions';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLedger } from '../../../store/ledger/ledgerReducer';

export function useFilterResult(filter: TransactionFilter): FilterResult {
  const ledger = useAppSelector(selectLedger);
  return useMemo(() => filterTransactions(ledger, filter), [ledger, filter]);
}

import { useMemo } from 'react';

import { findTransaction } from '../../domain/ledger/ledger';
import type { Transaction } from '../../domain/ledger/transaction';
import { useAppSelector } from '../../hooks/useStore';
import { selectLedger } from '../../store/ledger/ledgerReducer';

export function useTransaction(transactionId: string | undefined): Transaction | undefined {
  const ledger = useAppSelector(selectLedger);
  return useMemo(
    () => (transactionId === undefined ? undefined : findTransaction(ledger, transactionId)),
    [ledger, transactionId],
  );
}

import type { LedgerChange } from '../../domain/ledger/ledger';
import type { Transaction } from '../../domain/ledger/transaction';
import { convertTransaction } from '../../domain/rates/convertTransaction';
import { selectRateTable } from '../rates/ratesSlice';
import { selectBaseCurrency } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { ledgerChanged } from './ledgerReducer';

/** Applies `change` as one action, with `baseAmount` computed for each added and updated transaction. */
export function changeLedger(change: LedgerChange): AppThunk {
  return (dispatch, getState) => {
    const baseCurrency = selectBaseCurrency(getState());
    const rateTable = selectRateTable(getState());
    const convert = (transaction: Transaction) => convertTransaction(transaction, baseCurrency, rateTable);
    dispatch(
      ledgerChanged({ ...change, added: change.added?.map(convert), updated: change.updated?.map(convert) }),
    );
  };
}

import type { RatesReply } from '@tallyroll/common/api/rates';

import { convertBudgets, selectBudgetRateKeys } from './convertBudgets';
import { ratesReceived, selectRateTable } from './ratesSlice';
import type { DateRange } from '../../domain/calendar/calendarDates';
import { resolveRate } from '../../domain/rates/convertTransaction';
import {
  groupIntoRanges,
  listForeignTransactions,
  listOpenRateKeys,
  readRates,
} from '../../domain/rates/rateRequests';
import type { RateKey } from '../../domain/rates/rateTable';
import { changeLedger } from '../ledger/changeLedger';
import { selectLedger } from '../ledger/ledgerReducer';
import type { RootState } from '../rootReducer';
import { selectBaseCurrency } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

interface SyncOptions {
  /** Asks again for the rates that no source had. */
  shouldIncludeUnavailable?: boolean;
  signal?: { aborted: boolean };
}

function selectOpenRateKeys(state: RootState, shouldIncludeUnavailable: boolean): RateKey[] {
  const keys = listOpenRateKeys(
    listForeignTransactions(selectLedger(state)),
    selectBaseCurrency(state),
    selectRateTable(state),
    shouldIncludeUnavailable,
  );
  return [...selectBudgetRateKeys(state), ...keys];
}

/** Reconverts the transactions whose stored rate differs from the one that they carry. */
function applyStoredRates(): AppThunk {
  return (dispatch, getState) => {
    const baseCurrency = selectBaseCurrency(getState());
    const rateTable = selectRateTable(getState());
    const updated = listForeignTransactions(selectLedger(getState())).filter((transaction) => {
      const rate = resolveRate(transaction, baseCurrency, rateTable);
      return rate !== undefined && (rate?.rate !== transaction.fxRate || rate?.date !== transaction.fxDate);
    });
    if (updated.length > 0) dispatch(changeLedger({ updated }));
    dispatch(convertBudgets());
  };
}

/** Reads what is needed from the current state, which may have been edited or replaced during the request. */
function storeReply(reply: RatesReply, { startDate, endDate }: DateRange): AppThunk {
  return (dispatch, getState) => {
    if (reply.base !== selectBaseCurrency(getState())) return;
    const keys = selectOpenRateKeys(getState(), true).filter(
      ({ date }) => date >= startDate && date <= endDate,
    );
    dispatch(ratesReceived(readRates(reply, keys)));
    dispatch(applyStoredRates());
  };
}

/** Fetches the pending and provisional rates and applies them. Resolves to false if a request failed. */
export function syncRates({ shouldIncludeUnavailable = false, signal }: SyncOptions = {}): AppThunk<
  Promise<boolean>
> {
  return async (dispatch, getState, { apiClient }) => {
    const base = selectBaseCurrency(getState());
    const dates = selectOpenRateKeys(getState(), shouldIncludeUnavailable).map(({ date }) => date);
    for (const range of groupIntoRanges(dates)) {
      const reply = await apiClient
        .getRates({ base, date: range.startDate, endDate: range.endDate })
        .catch(() => undefined);
      if (!reply) return false;
      dispatch(storeReply(reply, range));
      if (signal?.aborted) break;
    }
    return true;
  };
}

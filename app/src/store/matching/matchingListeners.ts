import { getMonth } from '../../domain/calendar/calendarDates';
import type { Transaction } from '../../domain/ledger/transaction';
import { findConvertedLinks, listNewlyConverted } from '../../domain/matching/findConvertedLinks';
import { linkTransactions } from '../../domain/matching/linkTransactions';
import { runInChunks } from '../../domain/runInChunks';
import { selectAccounts } from '../accounts/accountsSlice';
import { changeLedger } from '../ledger/changeLedger';
import { ledgerChanged, selectLedger } from '../ledger/ledgerReducer';
import type { StartListening } from '../types';

/** A purchase abroad is saved before its rate is known, so its link to the bank's row waits for the rate. */
export function startMatchingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: ledgerChanged,
    async effect({ payload: { updated = [] } }, { dispatch, getState, getOriginalState }) {
      const converted = listNewlyConverted(updated, selectLedger(getOriginalState()));
      if (converted.length === 0) return;
      const search = findConvertedLinks(converted, selectLedger(getState()), selectAccounts(getState()));
      const isUnchanged = (transaction: Transaction) =>
        selectLedger(getState())[getMonth(transaction.date)]?.includes(transaction);
      const links = (await runInChunks(search)).filter((pair) => pair.every(isUnchanged));
      if (links.length === 0) return;
      dispatch(
        changeLedger({
          updated: links.map(([transaction, other]) => linkTransactions(transaction, other)),
          removedIds: links.map(([, other]) => other.id),
        }),
      );
    },
  });
}

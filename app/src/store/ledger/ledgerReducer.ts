import { createAction, type Reducer } from '@reduxjs/toolkit';

import { applyLedgerChange, type Ledger, type LedgerChange } from '../../domain/ledger/ledger';

/** Dispatch it through changeLedger, which converts the amounts first. */
export const ledgerChanged = createAction<LedgerChange>('ledger/changed');

/** A plain reducer: Immer would visit and freeze every transaction of a changed month. */
export const ledgerReducer: Reducer<Ledger> = (ledger = {}, action) =>
  ledgerChanged.match(action) ? applyLedgerChange(ledger, action.payload) : ledger;

export function selectLedger(state: { ledger: Ledger }): Ledger {
  return state.ledger;
}

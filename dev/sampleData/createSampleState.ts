import { createSampleTransactions } from './createSampleTransactions';
import { DEFAULT_THRESHOLDS } from '../../app/src/domain/budget/budget';
import { toCalendarDate } from '../../app/src/domain/calendar/calendarDates';
import type { Account } from '../../app/src/domain/ledger/account';
import { applyLedgerChange } from '../../app/src/domain/ledger/ledger';
import type { PersistedState } from '../../app/src/store/rootReducer';
import { settingsSlice } from '../../app/src/store/settings/settingsSlice';

const createdAt = '2024-01-01T12:00:00.000Z';

const ACCOUNTS: Account[] = [
  { id: 'visa', name: 'Visa', kind: 'card', currency: 'EUR', createdAt },
  { id: 'checking', name: 'Checking', kind: 'bank', currency: 'EUR', createdAt },
  { id: 'cash', name: 'Cash', kind: 'cash', currency: 'EUR', createdAt },
];

/** Returns the state after onboarding: euros, three accounts and no transactions. */
export function createOnboardedState() {
  return {
    accounts: ACCOUNTS,
    settings: {
      ...settingsSlice.getInitialState(),
      installId: '6f1c2a4e-8b3d-4c5f-9a7e-0d1b2c3d4e5f',
      baseCurrency: 'EUR',
    },
  } satisfies Partial<PersistedState>;
}

/** Returns the state after a year of everyday use. */
export function createSampleState(today = toCalendarDate(new Date())) {
  return {
    ...createOnboardedState(),
    ledger: applyLedgerChange({}, { added: createSampleTransactions(today, 380) }),
    budget: {
      budgets: [{ month: '2024-01', limit: 110_000, currency: 'EUR', alertAt: DEFAULT_THRESHOLDS }],
      lastAlert: null,
    },
  } satisfies Partial<PersistedState>;
}

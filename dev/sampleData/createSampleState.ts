import { createSampleTransactions } from './createSampleTransactions';
import { DEFAULT_THRESHOLDS } from '../../app/src/domain/budget/budget';
import { getMonth, toCalendarDate } from '../../app/src/domain/calendar/calendarDates';
import type { Account } from '../../app/src/domain/ledger/account';
import { applyLedgerChange } from '../../app/src/domain/ledger/ledger';
import type { Transaction } from '../../app/src/domain/ledger/transaction';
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

/** In cents. Prices rose by these amounts in the current month, so that reports and insights have rises to show. */
const PRICE_RISES = {
  subscription: { merchant: 'Netflix', amount: 200 },
  product: { name: 'Olive oil', amount: 150 },
};

function applyEarlierPrices(transaction: Transaction): Transaction {
  const { subscription, product } = PRICE_RISES;
  const { merchant, receipt } = transaction;
  const setAmount = (amount: number): Transaction => ({
    ...transaction,
    amount,
    baseAmount: amount,
    origins: [{ ...transaction.origins[0], amount }],
  });
  if (merchant === subscription.merchant) return setAmount(transaction.amount + subscription.amount);

  const item = receipt?.items.find(({ name }) => name === product.name);
  if (!receipt || !item) return transaction;
  const difference = product.amount * Number(item.qty);
  const unitPrice = (Number(item.unitPrice) - product.amount / 100).toFixed(2);
  const earlierItem = { ...item, unitPrice, total: item.total - difference };
  const items = receipt.items.map((other) => (other === item ? earlierItem : other));
  return {
    ...setAmount(transaction.amount + difference),
    receipt: { ...receipt, items, total: receipt.total - difference },
  };
}

/** Returns the state after a year of everyday use. */
export function createSampleState(today = toCalendarDate(new Date())) {
  const transactions = createSampleTransactions(today, 380).map((transaction) =>
    getMonth(transaction.date) < getMonth(today) ? applyEarlierPrices(transaction) : transaction,
  );
  const dollarRates = transactions.flatMap(({ date, fxRate }) =>
    fxRate ? [[date, { rate: fxRate, date }] as const] : [],
  );
  return {
    ...createOnboardedState(),
    ledger: applyLedgerChange({}, { added: transactions }),
    rates: { 'USD/EUR': Object.fromEntries(dollarRates) },
    budget: {
      budgets: [{ month: '2024-01', limit: 150_000, currency: 'EUR', alertAt: DEFAULT_THRESHOLDS }],
      lastAlert: null,
    },
  } satisfies Partial<PersistedState>;
}

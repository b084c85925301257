import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { changeBaseCurrency } from './changeBaseCurrency';
import { ratesStateSchema } from './ratesSlice';
import { selectMissingRateGroups } from './selectMissingRateGroups';
import { syncRates } from './syncRates';
import { buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestServices, createTestStore } from '../../../../test/support/createTestStore';
import { shiftDate } from '../../domain/calendar/calendarDates';
import { listTransactions } from '../../domain/ledger/ledger';
import { ServerUnreachableError } from '../../services/ApiClient';
import { budgetSaved, selectBudgets } from '../budget/budgetSlice';
import { changeLedger } from '../ledger/changeLedger';
import { loadStore } from '../loadStore';
import { stateReplaced } from '../rootReducer';
import { appActivated, connectivityChanged } from '../runtime/runtimeSlice';
import { setManualRate } from '../transactions/transactionThunks';

const TODAY = '2026-03-19';
const REPLY_DELAY_MS = 100;

const waitForSync = () => vi.advanceTimersByTimeAsync(20 * REPLY_DELAY_MS);

async function launchStore() {
  const ratesByBase = {
    EUR: { '2026-03-10': { USD: '0.9' }, '2026-03-11': { USD: '0.8' }, '2026-03-18': { USD: '0.7' } },
    USD: { '2026-03-10': { EUR: '1.1' }, [TODAY]: { EUR: '1.5' } },
  };
  const getRates = vi.fn(async ({ base }) => {
    await new Promise((resolve) => setTimeout(resolve, REPLY_DELAY_MS));
    const rates = ratesByBase[base] ?? {};
    const loadedThrough = Object.entries(rates).flatMap(([date, dayRates]) =>
      Object.keys(dayRates).map((currency) => [currency, date]),
    );
    return { base, rates, loadedThrough: Object.fromEntries(loadedThrough), hasRates: true };
  });
  const launch = createTestStore({}, createTestServices({ getRates }));
  await waitForSync();
  const { store, services } = await launch;

  async function dispatchAndSync(action) {
    store.dispatch(action);
    await waitForSync();
  }

  return {
    store,
    services,
    getRates,
    ratesByBase,
    dispatchAndSync,
    addTransaction: (fields) => dispatchAndSync(changeLedger({ added: [buildTransaction(fields)] })),
    getTransaction: () => listTransactions(store.getState().ledger)[0],
  };
}

beforeEach(() => void vi.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) }));
afterEach(() => void vi.useRealTimers());

describe('a foreign transaction', () => {
  it('is converted at the rate of its date', async () => {
    const { addTransaction, getTransaction } = await launchStore();
    await addTransaction({ currency: 'USD' });
    expect(getTransaction()).toMatchObject({ baseAmount: -900, fxRate: '0.9', fxDate: '2026-03-10' });
  });

  it('is pending offline and filled in on reconnect', async () => {
    const { addTransaction, getTransaction, dispatchAndSync } = await launchStore();
    await dispatchAndSync(connectivityChanged(false));
    await addTransaction({ currency: 'USD' });
    expect(getTransaction().baseAmount).toBeNull();
    await dispatchAndSync(connectivityChanged(true));
    expect(getTransaction().baseAmount).toBe(-900);
  });

  it('is filled in on the next foreground after a failed request', async () => {
    const { addTransaction, getTransaction, dispatchAndSync, getRates } = await launchStore();
    getRates.mockRejectedValueOnce(new ServerUnreachableError());
    await addTransaction({ currency: 'USD' });
    expect(getTransaction().baseAmount).toBeNull();
    await dispatchAndSync(appActivated());
    expect(getTransaction().baseAmount).toBe(-900);
  });

  it('is converted at once from a rate that was stored before a restart', async () => {
    const { addTransaction, services } = await launchStore();
    await addTransaction({ currency: 'USD' });
    const store = await loadStore(services);
    store.dispatch(changeLedger({ added: [buildTransaction({ currency: 'USD' })] }));
    expect(listTransactions(store.getState().ledger).map(({ baseAmount }) => baseAmount)).toEqual([
      -900, -900,
    ]);
  });

  it('is reconverted when its date is edited', async () => {
    const { addTransaction, getTransaction, dispatchAndSync } = await launchStore();
    await addTransaction({ currency: 'USD' });
    await dispatchAndSync(changeLedger({ updated: [{ ...getTransaction(), date: '2026-03-11' }] }));
    expect(getTransaction().baseAmount).toBe(-800);
  });

  it('exchanges a provisional rate for that of its own day once it is published', async () => {
    const { addTransaction, getTransaction, dispatchAndSync, ratesByBase } = await launchStore();
    await addTransaction({ currency: 'USD', date: TODAY });
    expect(getTransaction()).toMatchObject({ baseAmount: -700, fxDate: '2026-03-18' });
    ratesByBase.EUR[TODAY] = { USD: '0.6' };
    await dispatchAndSync(appActivated());
    expect(getTransaction()).toMatchObject({ baseAmount: -600, fxDate: TODAY });
  });

  it('takes a typed rate where no source has its currency', async () => {
    const { store, addTransaction, getTransaction, dispatchAndSync } = await launchStore();
    await addTransaction({ currency: 'MAD' });
    const [group] = selectMissingRateGroups(store.getState());
    expect(group).toMatchObject({ currency: 'MAD', isUnavailable: true });
    await dispatchAndSync(setManualRate(group.transactions, '0.093'));
    expect(getTransaction().baseAmount).toBe(-93);
  });

  it('returns to the published rate when the typed one is removed', async () => {
    const { addTransaction, getTransaction, dispatchAndSync } = await launchStore();
    await addTransaction({
      currency: 'USD',
      manualRate: { currency: 'USD', baseCurrency: 'EUR', rate: '2' },
    });
    await dispatchAndSync(setManualRate([getTransaction()], undefined));
    expect(getTransaction().baseAmount).toBe(-900);
  });

  it('gets a rate from a source that was added later when the user checks again', async () => {
    const { addTransaction, getTransaction, dispatchAndSync, ratesByBase } = await launchStore();
    await addTransaction({ currency: 'UAH' });
    ratesByBase.EUR['2026-03-10'].UAH = '0.02';
    await dispatchAndSync(syncRates({ shouldIncludeUnavailable: true }));
    expect(getTransaction().baseAmount).toBe(-20);
  });
});

describe('requests', () => {
  it('sends one for each year of a large import', async () => {
    const { dispatchAndSync, getRates } = await launchStore();
    const added = Array.from({ length: 1000 }, (_, index) =>
      buildTransaction({ currency: index % 2 ? 'USD' : 'MAD', date: shiftDate('2026-03-10', -index) }),
    );
    await dispatchAndSync(changeLedger({ added }));
    expect(getRates).toHaveBeenCalledTimes(3);
  });

  it('sends none for rates that are final or have no source', async () => {
    const { addTransaction, dispatchAndSync, getRates } = await launchStore();
    await addTransaction({ currency: 'USD' });
    await addTransaction({ currency: 'MAD' });
    getRates.mockClear();
    await dispatchAndSync(appActivated());
    expect(getRates).not.toHaveBeenCalled();
  });

  it('stores only the rates that the ledger needs', async () => {
    const { store, addTransaction } = await launchStore();
    await addTransaction({ currency: 'USD', date: '2026-03-14' });
    expect(ratesStateSchema.parse(store.getState().rates)).toEqual({
      'USD/EUR': { '2026-03-14': { rate: '0.8', date: '2026-03-11' } },
    });
  });

  it('writes nothing back after all data was deleted during one', async () => {
    const { store, dispatchAndSync } = await launchStore();
    const { settings } = store.getState();
    store.dispatch(changeLedger({ added: [buildTransaction({ currency: 'USD' })] }));
    await vi.advanceTimersByTimeAsync(REPLY_DELAY_MS / 2);
    await dispatchAndSync(stateReplaced({ settings }));
    const { ledger, rates } = store.getState();
    expect([ledger, rates]).toEqual([{}, {}]);
  });
});

describe('a new base currency', () => {
  const budget = { month: '2026-03', limit: 50_000, currency: 'EUR', alertAt: [80, 100] };

  it('reconverts transactions at their own dates', async () => {
    const { addTransaction, getTransaction, dispatchAndSync } = await launchStore();
    await addTransaction({});
    await dispatchAndSync(changeBaseCurrency('USD'));
    expect(getTransaction()).toMatchObject({ baseAmount: -1100, fxDate: '2026-03-10' });
  });

  it("converts the budget at today's rate", async () => {
    const { store, dispatchAndSync } = await launchStore();
    store.dispatch(budgetSaved(budget));
    await dispatchAndSync(changeBaseCurrency('USD'));
    expect(selectBudgets(store.getState())).toMatchObject([{ limit: 75_000, currency: 'USD' }]);
  });

  it('leaves no figure of the former currency under the new one while offline', async () => {
    const { store, addTransaction, getTransaction, dispatchAndSync } = await launchStore();
    store.dispatch(budgetSaved(budget));
    await addTransaction({});
    await dispatchAndSync(connectivityChanged(false));
    await dispatchAndSync(changeBaseCurrency('USD'));
    expect(getTransaction().baseAmount).toBeNull();
    expect(selectBudgets(store.getState())).toEqual([budget]);
  });

  it('derives a typed rate', async () => {
    const { addTransaction, getTransaction, dispatchAndSync } = await launchStore();
    await addTransaction({
      currency: 'MAD',
      manualRate: { currency: 'MAD', baseCurrency: 'EUR', rate: '0.1' },
    });
    await dispatchAndSync(changeBaseCurrency('USD'));
    expect(getTransaction().baseAmount).toBe(-110);
  });

  it('asks again for a typed rate that it cannot derive', async () => {
    const { store, addTransaction, dispatchAndSync } = await launchStore();
    await addTransaction({
      currency: 'MAD',
      manualRate: { currency: 'MAD', baseCurrency: 'EUR', rate: '0.1' },
    });
    await dispatchAndSync(changeBaseCurrency('TND'));
    expect(selectMissingRateGroups(store.getState())).toMatchObject([
      { currency: 'MAD', isUnavailable: true },
    ]);
  });
});

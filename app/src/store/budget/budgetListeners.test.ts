import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { selectCurrentBudget, selectHasBudgetBanner } from './budgetSelectors';
import { budgetBannerDismissed, budgetsConverted } from './budgetSlice';
import { saveBudget } from './saveBudget';
import { buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestServices, createTestStore } from '../../../../test/support/createTestStore';
import { waitForListeners } from '../../../../test/support/waitForListeners';
import { TRANSACTION_SOURCES } from '../../domain/ledger/transaction';
import { changeLedger } from '../ledger/changeLedger';
import { loadStore } from '../loadStore';
import { dayChanged } from '../runtime/runtimeSlice';
import { settingsChanged } from '../settings/settingsSlice';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date(2026, 2, 19, 12) }));
afterEach(() => void vi.useRealTimers());

async function launchWithBudget(permission: 'granted' | 'denied' = 'granted') {
  const services = createTestServices();
  services.notifier.permission = permission;
  const { store } = await createTestStore({}, services);
  store.dispatch(saveBudget({ limit: 50_000, alertAt: [80, 100] }));
  async function addSpending(amount: number, fields = {}) {
    const transaction = buildTransaction({ amount: -amount, ...fields });
    store.dispatch(changeLedger({ added: [transaction] }));
    await waitForListeners();
    return transaction;
  }
  const listAlertIds = () => services.notifier.delivered.map(({ id }) => id);
  return { store, services, addSpending, listAlertIds };
}

describe('budget alerts', () => {
  it('sends none below the first threshold', async () => {
    const { addSpending, listAlertIds } = await launchWithBudget();
    await addSpending(39_999);
    expect(listAlertIds()).toEqual([]);
  });

  it.each(TRANSACTION_SOURCES)(
    'sends one when spending from the source %s crosses a threshold',
    async (source) => {
      const { addSpending, services } = await launchWithBudget();
      await addSpending(41_000, { source });
      expect(services.notifier.delivered).toMatchObject([
        { title: 'You have used 80% of your budget', body: '€410.00 of €500 spent this month.' },
      ]);
    },
  );

  it('sends one for each threshold in turn', async () => {
    const { addSpending, listAlertIds } = await launchWithBudget();
    for (const amount of [41_000, 1000, 9000, 1000]) await addSpending(amount);
    expect(listAlertIds()).toEqual(['budget-2026-03-80', 'budget-2026-03-100']);
  });

  it('sends only the higher when two thresholds are crossed at once', async () => {
    const { addSpending, listAlertIds } = await launchWithBudget();
    await addSpending(60_000);
    expect(listAlertIds()).toEqual(['budget-2026-03-100']);
  });

  it('does not repeat one when spending falls and rises again', async () => {
    const { store, addSpending, listAlertIds } = await launchWithBudget();
    const { id } = await addSpending(41_000);
    store.dispatch(changeLedger({ removedIds: [id] }));
    await waitForListeners();
    await addSpending(42_000);
    expect(listAlertIds()).toHaveLength(1);
  });

  it('does not repeat one after a restart', async () => {
    const { services, addSpending, listAlertIds } = await launchWithBudget();
    await addSpending(41_000);
    const restartedStore = await loadStore(services);
    restartedStore.dispatch(changeLedger({ added: [buildTransaction()] }));
    await waitForListeners();
    expect(listAlertIds()).toHaveLength(1);
  });

  it('alerts again in the next month, on the budget that carried over', async () => {
    const { store, addSpending, listAlertIds } = await launchWithBudget();
    await addSpending(41_000);
    vi.setSystemTime(new Date(2026, 3, 1, 12));
    store.dispatch(dayChanged());
    await addSpending(41_000, { date: '2026-04-01' });
    expect(listAlertIds()).toEqual(['budget-2026-03-80', 'budget-2026-04-80']);
  });

  it('sends none for another month', async () => {
    const { addSpending, listAlertIds } = await launchWithBudget();
    await addSpending(60_000, { date: '2026-02-10' });
    await addSpending(60_000, { date: '2026-04-10' });
    expect(listAlertIds()).toEqual([]);
  });

  it("uses the app's language", async () => {
    const { store, services, addSpending } = await launchWithBudget();
    store.dispatch(settingsChanged({ language: 'de' }));
    await addSpending(60_000);
    expect(services.notifier.delivered).toMatchObject([{ title: 'Du hast dein Budget überschritten' }]);
  });
});

describe('the banner on Home', () => {
  it('replaces the notification when permission is denied', async () => {
    const { store, addSpending, listAlertIds } = await launchWithBudget('denied');
    await addSpending(41_000);
    expect([listAlertIds(), selectHasBudgetBanner(store.getState())]).toEqual([[], true]);
  });

  it('replaces a notification that fails', async () => {
    const { store, services, addSpending } = await launchWithBudget();
    vi.spyOn(services.notifier, 'schedule').mockRejectedValue(new Error('Scheduling failed'));
    await addSpending(41_000);
    expect(selectHasBudgetBanner(store.getState())).toBe(true);
  });

  it('is not shown after a notification', async () => {
    const { store, addSpending } = await launchWithBudget();
    await addSpending(41_000);
    expect(selectHasBudgetBanner(store.getState())).toBe(false);
  });

  it('stays dismissed until the next threshold', async () => {
    const { store, addSpending } = await launchWithBudget('denied');
    await addSpending(41_000);
    store.dispatch(budgetBannerDismissed());
    await addSpending(1000);
    expect(selectHasBudgetBanner(store.getState())).toBe(false);
    await addSpending(9000);
    expect(selectHasBudgetBanner(store.getState())).toBe(true);
  });
});

describe('after a change of base currency', () => {
  it('the budget does not count until it is converted', async () => {
    const { store } = await launchWithBudget();
    store.dispatch(settingsChanged({ baseCurrency: 'JPY' }));
    expect(selectCurrentBudget(store.getState())).toBeUndefined();
    store.dispatch(budgetsConverted({ sourceCurrency: 'EUR', targetCurrency: 'JPY', rate: '162.5' }));
    expect(selectCurrentBudget(store.getState())).toMatchObject({ limit: 81_250, currency: 'JPY' });
  });
});

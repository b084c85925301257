import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestStore } from '../../../../test/support/createTestStore';
import { waitForListeners } from '../../../../test/support/waitForListeners';
import { saveBudget } from '../budget/saveBudget';
import { changeLedger } from '../ledger/changeLedger';
import { stateReplaced } from '../rootReducer';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date(2026, 2, 19, 12) }));
afterEach(() => void vi.useRealTimers());

/** Launches with €10 spent, and returns the widget's entries after `change`. */
async function getEntriesAfter(change?: AppThunk) {
  const { store, services } = await createTestStore({ ledger: buildLedger([buildTransaction()]) });
  await waitForListeners();
  if (change) store.dispatch(change);
  await waitForListeners();
  return services.homeWidget.entries;
}

describe('the widget', () => {
  it('shows the total, and zero from the start of each later month', async () => {
    expect(await getEntriesAfter()).toMatchObject([
      { month: '2026-03', title: 'Spent in March', amount: '€10.00' },
      { month: '2026-04', title: 'Spent in April', amount: '€0.00' },
      { month: '2026-05', title: 'Spent this month', amount: '€0.00' },
    ]);
  });

  it('follows the ledger', async () => {
    const [entry] = await getEntriesAfter(changeLedger({ added: [buildTransaction({ amount: -250 })] }));
    expect(entry!.amount).toBe('€12.50');
  });

  it('says that it leaves out a pending rate', async () => {
    const [entry] = await getEntriesAfter(changeLedger({ added: [buildTransaction({ currency: 'USD' })] }));
    expect(entry!.note).toBe('+1 with rate pending');
  });

  it("shows the budget's progress, which starts again next month", async () => {
    const [entry, nextEntry] = await getEntriesAfter(saveBudget({ limit: 800, alertAt: [80] }));
    expect(entry!.budget).toEqual({ ratio: 1, level: 'over', label: '€2.00 over budget' });
    expect(nextEntry!.budget).toEqual({ ratio: 0, level: 'normal', label: '€8.00 left' });
  });

  it("follows the app's language", async () => {
    const [entry] = await getEntriesAfter((dispatch) => void dispatch(settingsChanged({ language: 'uk' })));
    expect(entry!.title).toBe('Витрати за березень');
  });

  it('is cleared when all data is deleted', async () => {
    expect(await getEntriesAfter((dispatch) => void dispatch(stateReplaced({})))).toEqual([]);
  });
});

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { selectRecurringItems } from './recurringSelectors';
import { recurringItemDismissed, remindersToggled } from './recurringSlice';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestServices, createTestStore } from '../../../../test/support/createTestStore';
import { waitForListeners } from '../../../../test/support/waitForListeners';
import { changeLedger } from '../ledger/changeLedger';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';
import { stateReplaced } from '../rootReducer';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date(2026, 2, 19, 12) }));
afterEach(() => void vi.useRealTimers());

const buildCharge = (date: string) => buildTransaction({ merchant: 'Streamly', date });

async function launchWithSubscription(permission: 'granted' | 'undetermined' = 'granted') {
  const services = createTestServices();
  services.notifier.permission = permission;
  const ledger = buildLedger(['2025-12-22', '2026-01-22', '2026-02-22'].map(buildCharge));
  const { store } = await createTestStore({ ledger }, services);
  await waitForListeners();
  return { store, notifier: services.notifier };
}

describe('reminders', () => {
  it('are scheduled two days before the charge', async () => {
    const { notifier } = await launchWithSubscription();
    expect(notifier.scheduled[0]).toMatchObject({
      date: new Date(2026, 2, 20, 9),
      title: 'Streamly is due in 2 days',
      body: '€10.00 is expected on Mar 22',
    });
  });

  it('are rescheduled when the charge arrives early', async () => {
    const { store, notifier } = await launchWithSubscription();
    store.dispatch(changeLedger({ added: [buildCharge('2026-03-20')] }));
    await waitForListeners();
    expect(notifier.scheduled.map(({ date }) => date)).toEqual([
      new Date(2026, 3, 18, 9),
      new Date(2026, 4, 18, 9),
    ]);
  });

  it('are left alone when another merchant is added', async () => {
    const { store, notifier } = await launchWithSubscription();
    const schedule = vi.spyOn(notifier, 'schedule');
    store.dispatch(changeLedger({ added: [buildTransaction()] }));
    await waitForListeners();
    expect(schedule).not.toHaveBeenCalled();
  });

  it('are cancelled when the item is dismissed', async () => {
    const { store, notifier } = await launchWithSubscription();
    store.dispatch(recurringItemDismissed(selectRecurringItems(store.getState())[0]!));
    await waitForListeners();
    expect(notifier.scheduled).toEqual([]);
  });

  it.each([remindersToggled(false), stateReplaced({})])('are cancelled after $type', async (action) => {
    const { store, notifier } = await launchWithSubscription();
    store.dispatch(action);
    await waitForListeners();
    expect(notifier.scheduled).toEqual([]);
  });

  it('do not ask for permission at launch', async () => {
    const { notifier } = await launchWithSubscription('undetermined');
    expect(notifier).toMatchObject({ promptCount: 0, scheduled: [] });
  });

  it('are scheduled once permission is granted', async () => {
    const { store, notifier } = await launchWithSubscription('undetermined');
    await store.dispatch(requestNotificationPermission());
    await waitForListeners();
    expect(notifier.scheduled).toHaveLength(2);
  });
});

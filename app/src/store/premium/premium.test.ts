import { PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { selectEntitlement, selectEntitlementToken, selectIsPremium } from './premiumSlice';
import { purchasePlan, refreshEntitlement, restorePurchases } from './premiumThunks';
import { createTestServices, createTestStore } from '../../../../test/support/createTestStore';
import { grantPremium, PREMIUM_ENTITLEMENT, PREMIUM_STATE } from '../../../../test/support/premiumUser';
import { stateReplaced } from '../rootReducer';
import { appActivated } from '../runtime/runtimeSlice';
import { completeOnboarding } from '../settings/completeOnboarding';

const purchaseYearlyPlan = () => purchasePlan(PREMIUM_PRODUCT_IDS.yearly);

async function launch({ isPremium = false, services = createTestServices() } = {}) {
  const { store } = await createTestStore(isPremium ? await grantPremium(services) : {}, services);
  await store.dispatch(refreshEntitlement());
  return { store, billing: services.billing, getIsPremium: () => selectIsPremium(store.getState()) };
}

afterEach(() => vi.useRealTimers());

describe('purchase', () => {
  it('starts Premium with a trial', async () => {
    const { store, getIsPremium } = await launch();
    expect(await store.dispatch(purchaseYearlyPlan())).toBe('purchased');
    expect(getIsPremium()).toBe(true);
    expect(selectEntitlement(store.getState())).toMatchObject({ isTrial: true });
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['failed', 'purchaseFailed'],
  ] as const)('stays free when the purchase is %s', async (outcome, expectedResult) => {
    const { store, billing, getIsPremium } = await launch();
    billing.outcome = outcome;
    expect(await store.dispatch(purchaseYearlyPlan())).toBe(expectedResult);
    expect(getIsPremium()).toBe(false);
  });

  it('starts Premium when a pending purchase is approved', async () => {
    const { store, billing, getIsPremium } = await launch();
    billing.outcome = 'pending';
    await store.dispatch(purchaseYearlyPlan());
    await billing.approvePendingPurchase();
    await expect.poll(getIsPremium).toBe(true);
  });
});

describe('restore', () => {
  it('finds a purchase that the device did not have', async () => {
    const services = createTestServices();
    await grantPremium(services);
    services.billing.isSynchronized = false;
    const { store } = await launch({ services });
    expect(await store.dispatch(restorePurchases())).toBe('restored');
  });

  it('has nothing to restore after the subscription has expired', async () => {
    const { store, billing } = await launch({ isPremium: true });
    await billing.expirePurchase();
    expect(await store.dispatch(restorePurchases())).toBe('nothingToRestore');
  });

  it('fails when the App Store is unavailable', async () => {
    const { store, billing } = await launch();
    billing.isAvailable = false;
    expect(await store.dispatch(restorePurchases())).toBe('unavailable');
  });
});

describe('entitlement', () => {
  it('is not taken from stored state that the App Store does not confirm', async () => {
    const { store } = await createTestStore(PREMIUM_STATE);
    await expect.poll(() => selectIsPremium(store.getState())).toBe(false);
  });

  it('holds while the App Store cannot be read', async () => {
    const { store, billing, getIsPremium } = await launch({ isPremium: true });
    vi.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('Simulated read failure'));
    await store.dispatch(refreshEntitlement());
    expect(getIsPremium()).toBe(true);
  });

  it('takes the token of a renewal', async () => {
    const { store, billing } = await launch({ isPremium: true });
    await billing.updatePurchase({ token: 'renewed-token' });
    await expect.poll(() => selectEntitlementToken(store.getState())).toBe('renewed-token');
  });

  it('ends after a refund', async () => {
    const { billing, getIsPremium } = await launch({ isPremium: true });
    await billing.refundPurchase();
    await expect.poll(getIsPremium).toBe(false);
  });

  it('is checked when the app returns to the foreground', async () => {
    const { store, billing, getIsPremium } = await launch();
    await billing.storePurchase(PREMIUM_ENTITLEMENT);
    store.dispatch(appActivated());
    await expect.poll(getIsPremium).toBe(true);
  });

  it('expires while the app is open', async () => {
    const { store, billing } = await launch({ isPremium: true });
    vi.useFakeTimers();
    await billing.updatePurchase({ expiresAt: new Date(Date.now() + 60_000).toISOString() });
    await vi.advanceTimersByTimeAsync(59_000);
    expect(selectEntitlementToken(store.getState())).toBeDefined();
    await vi.advanceTimersByTimeAsync(2000);
    expect(selectEntitlementToken(store.getState())).toBeUndefined();
  });

  it('is not stored between deleting all data and onboarding', async () => {
    const { store } = await launch({ isPremium: true });
    store.dispatch(stateReplaced({}));
    await store.dispatch(refreshEntitlement());
    expect(selectEntitlement(store.getState())).toBeNull();
  });

  it('returns after deleting all data and onboarding again', async () => {
    const { store, getIsPremium } = await launch({ isPremium: true });
    store.dispatch(stateReplaced({}));
    store.dispatch(completeOnboarding('EUR', { name: 'Visa', currency: 'EUR', kind: 'card' }));
    await expect.poll(getIsPremium).toBe(true);
  });
});

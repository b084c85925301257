import { describe, expect, it, vi } from 'vitest';

import { applePayAccountChanged, applePayStateSchema, cardMapped } from './applePaySlice';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestServices, createTestStore } from '../../../../test/support/createTestStore';
import { grantPremium } from '../../../../test/support/premiumUser';
import { listTransactions } from '../../domain/ledger/ledger';
import { accountDeleted } from '../accounts/accountsSlice';
import { changeLedger } from '../ledger/changeLedger';
import { loadStore } from '../loadStore';
import { stateReplaced } from '../rootReducer';
import { appActivated, connectivityChanged } from '../runtime/runtimeSlice';
import { completeOnboarding } from '../settings/completeOnboarding';
import { settingsChanged } from '../settings/settingsSlice';

const UNKNOWN_MERCHANT = 'Zorvanta';

const getTransactions = (store) => listTransactions(store.getState().ledger);
const waitForEmptyQueue = ({ paymentQueue }) => expect.poll(() => paymentQueue.listPayments()).toEqual([]);

async function launch({ state = {}, isPremium = false } = {}) {
  const categorizeDescriptions = vi.fn(async (descriptions) => descriptions.map(() => 'shopping'));
  const services = createTestServices({ categorizeDescriptions });
  const { store } = await createTestStore(
    { ...state, ...(isPremium && (await grantPremium(services))) },
    services,
  );
  store.dispatch(settingsChanged({ isOnlineCategorizationAllowed: true }));
  async function pay(fields = {}) {
    await services.paymentQueue.addPayment(fields);
    await waitForEmptyQueue(services);
  }
  return { store, services, pay, categorizeDescriptions };
}

describe('receiving payments', () => {
  it('saves a payment with its keyword category on the free tier', async () => {
    const { store, pay } = await launch();
    await pay({ merchant: 'Harbour Coffee', amountText: '4,20 €' });
    expect(getTransactions(store)).toMatchObject([
      {
        merchant: 'Harbour Coffee',
        amount: -420,
        currency: 'EUR',
        accountId: 'visa',
        categoryId: 'eatingOut',
        origins: [{ source: 'applepay' }],
      },
    ]);
  });

  it('dates a payment by the time zone in which it was made', async () => {
    const { store, pay } = await launch();
    await pay({ paidAt: '2026-03-10T23:30:00-08:00' });
    expect(getTransactions(store)).toMatchObject([{ date: '2026-03-10' }]);
  });

  it('saves a payment without a merchant', async () => {
    const { store, pay } = await launch();
    await pay({ merchant: '' });
    expect(getTransactions(store)).toMatchObject([{ merchant: '', categoryId: 'other' }]);
  });

  it.each(['', '$6.50'])('leaves a payment of "%s" to the user', async (amountText) => {
    const { store, pay } = await launch();
    await pay({ amountText });
    expect(getTransactions(store)).toEqual([]);
    expect(store.getState().applePay.pendingPayments).toMatchObject([{ amountText }]);
  });

  it('links a payment to the statement row of the same purchase', async () => {
    const row = buildTransaction({
      source: 'statement',
      merchant: 'Harbour Coffee',
      amount: -420,
      date: '2026-03-12',
    });
    const { store, pay } = await launch({ state: { ledger: buildLedger([row]) } });
    await pay({ paidAt: '2026-03-10T09:00:00Z' });
    expect(getTransactions(store).map(({ id, origins }) => [id, origins.length])).toEqual([[row.id, 2]]);
  });

  it('keeps a payment in the queue until onboarding has finished', async () => {
    const { store, services } = await launch();
    store.dispatch(stateReplaced({}));
    await services.paymentQueue.addPayment();
    store.dispatch(completeOnboarding('EUR', { name: 'Visa', currency: 'EUR', kind: 'card' }));
    await expect.poll(() => getTransactions(store)).toHaveLength(1);
  });

  it('stores only what its schema describes', async () => {
    const { store, pay } = await launch();
    await pay({ amountText: '' });
    expect(applePayStateSchema.parse(store.getState().applePay)).toEqual(store.getState().applePay);
  });
});

describe('exactly once', () => {
  it('saves a payment made while the app was closed at launch', async () => {
    const services = createTestServices();
    await services.paymentQueue.addPayment();
    const { store } = await createTestStore({}, services);
    await waitForEmptyQueue(services);
    expect(getTransactions(store)).toHaveLength(1);
  });

  it('saves two equal payments as two purchases', async () => {
    const { store, pay } = await launch();
    await Promise.all([pay(), pay()]);
    expect(getTransactions(store)).toHaveLength(2);
  });

  it('saves once when the app is activated repeatedly', async () => {
    const { store, services } = await launch();
    await services.paymentQueue.addPayment();
    store.dispatch(appActivated());
    store.dispatch(appActivated());
    await waitForEmptyQueue(services);
    expect(getTransactions(store)).toHaveLength(1);
  });

  it('keeps a payment in the queue while the state cannot be stored', async () => {
    const { store, services } = await launch();
    services.keyValueStore.remainingWriteCount = 0;
    await services.paymentQueue.addPayment();
    await expect.poll(() => store.getState().runtime.hasWriteFailed).toBe(true);
    expect(await services.paymentQueue.listPayments()).toHaveLength(1);
  });

  it('does not save again when the app ended before removing the payment', async () => {
    const { services } = await launch();
    const removePayments = vi.spyOn(services.paymentQueue, 'removePayments');
    removePayments.mockReturnValueOnce(new Promise(() => {}));
    await services.paymentQueue.addPayment();
    await expect.poll(() => removePayments).toHaveBeenCalled();
    const restartedStore = await loadStore(services);
    await waitForEmptyQueue(services);
    expect(getTransactions(restartedStore)).toHaveLength(1);
  });
});

describe('account', () => {
  async function launchWithMappedCard() {
    const app = await launch();
    await app.pay({ cardName: 'Gold Card', paidAt: '2026-03-01T09:00:00Z' });
    app.store.dispatch(applePayAccountChanged('cash'));
    app.store.dispatch(cardMapped({ name: 'Gold Card', accountId: 'checking' }));
    return app;
  }

  it('is the one mapped to the card', async () => {
    const { store, pay } = await launchWithMappedCard();
    await pay({ cardName: 'Gold Card' });
    expect(getTransactions(store)[0].accountId).toBe('checking');
  });

  it('is the one chosen for Apple Pay when the card is not mapped', async () => {
    const { store, pay } = await launchWithMappedCard();
    await pay({ cardName: 'Travel Card' });
    expect(getTransactions(store)[0].accountId).toBe('cash');
  });

  it('follows the replacement of a deleted account', async () => {
    const { store, pay } = await launchWithMappedCard();
    store.dispatch(accountDeleted({ accountId: 'checking', replacementId: 'cash' }));
    await pay({ cardName: 'Gold Card' });
    expect(getTransactions(store)[0].accountId).toBe('cash');
  });
});

describe('category', () => {
  it('comes from a rule before the keywords', async () => {
    const rules = [{ id: 'rule', pattern: 'harbour', matchField: 'merchant', categoryId: 'travel' }];
    const { store, pay } = await launch({ state: { rules } });
    await pay({ merchant: 'Harbour Coffee' });
    expect(getTransactions(store)[0].categoryId).toBe('travel');
  });

  it('is never Income', async () => {
    const { store, pay } = await launch();
    await pay({ merchant: 'Payroll' });
    expect(getTransactions(store)[0].categoryId).toBe('other');
  });

  it('comes from the server for a Premium user', async () => {
    const { store, pay } = await launch({ isPremium: true });
    await pay({ merchant: UNKNOWN_MERCHANT });
    await expect.poll(() => getTransactions(store)[0].categoryId).toBe('shopping');
  });

  it('is not requested for a free user', async () => {
    const { pay, categorizeDescriptions } = await launch();
    await pay({ merchant: UNKNOWN_MERCHANT });
    expect(categorizeDescriptions).not.toHaveBeenCalled();
  });

  it.each([false, null])(
    'is not requested while the consent is %s',
    async (isOnlineCategorizationAllowed) => {
      const { store, pay, categorizeDescriptions } = await launch({ isPremium: true });
      store.dispatch(settingsChanged({ isOnlineCategorizationAllowed }));
      await pay({ merchant: UNKNOWN_MERCHANT });
      expect(categorizeDescriptions).not.toHaveBeenCalled();
    },
  );

  it('is requested again when the phone is back online', async () => {
    const { store, pay, categorizeDescriptions } = await launch({ isPremium: true });
    categorizeDescriptions.mockRejectedValueOnce(new Error('Simulated network failure'));
    await pay({ merchant: UNKNOWN_MERCHANT });
    store.dispatch(connectivityChanged(true));
    await expect.poll(() => getTransactions(store)[0].categoryId).toBe('shopping');
  });

  it("stays as the user chose it when the server's reply comes later", async () => {
    const { store, pay, categorizeDescriptions } = await launch({ isPremium: true });
    categorizeDescriptions.mockImplementationOnce(async () => {
      store.dispatch(changeLedger({ updated: [{ ...getTransactions(store)[0], categoryId: 'health' }] }));
      return ['shopping'];
    });
    await pay({ merchant: UNKNOWN_MERCHANT });
    await expect.poll(() => store.getState().applePay.uncategorizedTransactionIds).toEqual([]);
    expect(getTransactions(store)[0].categoryId).toBe('health');
  });
});

import { PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { setTimeout as delay } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';

import { createDeviceBilling } from './createDeviceBilling';

const { monthly, yearly } = PREMIUM_PRODUCT_IDS;
const FREE_TRIAL = { isEligible: true, isFreeTrial: true, unit: 'week', unitCount: 2 };

function getPlans(...products) {
  const product = { id: monthly, price: '3.99', currency: 'EUR' };
  const getProducts = async () => products.map((fields) => ({ ...product, ...fields }));
  return createDeviceBilling({ getProducts }).getPlans();
}

function getEntitlement(...transactions) {
  const transaction = {
    jws: 'jws',
    productId: monthly,
    expirationSeconds: 1_800_000_000,
    isIntroductoryOffer: false,
  };
  const getLatestTransactions = async () => transactions.map((fields) => ({ ...transaction, ...fields }));
  return createDeviceBilling({ getLatestTransactions }).getEntitlement();
}

describe('getPlans', () => {
  it('lists the yearly plan first, with prices in minor units', async () => {
    expect(await getPlans({}, { id: yearly, price: '29.9' })).toMatchObject([
      { id: yearly, price: 2990 },
      { id: monthly, price: 399 },
    ]);
  });

  it('states a trial of weeks in days', async () => {
    expect(await getPlans({ introductoryOffer: FREE_TRIAL })).toMatchObject([
      { trial: { unit: 'day', count: 14 } },
    ]);
  });

  it.each([{ isEligible: false }, { isFreeTrial: false }])('offers no trial when %o', async (fields) => {
    expect(await getPlans({ introductoryOffer: { ...FREE_TRIAL, ...fields } })).toMatchObject([
      { trial: null },
    ]);
  });
});

describe('getEntitlement', () => {
  it('takes the transaction that expires last', async () => {
    expect(await getEntitlement({ expirationSeconds: 1 }, { productId: yearly, jws: 'newest' })).toEqual({
      token: 'newest',
      planId: yearly,
      expiresAt: '2027-01-15T08:00:00.000Z',
      isTrial: false,
      willRenew: null,
    });
  });

  it.each([{ isRevoked: true }, { isUpgraded: true }])('ignores a transaction with %o', async (fields) => {
    expect(await getEntitlement(fields)).toBeNull();
  });

  it('resolves in call order when an earlier read is slower', async () => {
    const getLatestTransactions = vi.fn().mockReturnValueOnce(delay(20, [])).mockResolvedValue([]);
    const billing = createDeviceBilling({ getLatestTransactions });
    const reads = ['earlier', 'later'].map((name) => billing.getEntitlement().then(() => name));
    expect(await Promise.race(reads)).toBe('earlier');
  });
});

it('is unsupported without the native module', () => {
  expect(createDeviceBilling(null).isSupported).toBe(false);
});

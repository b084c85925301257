import { toMinorUnits } from '@tallyroll/common/money';
import { PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { daysInWeek, monthsInYear } from 'date-fns/constants';

import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '../../../modules/store-kit/StoreKitModule';
import type { Entitlement } from '../../domain/premium/entitlement';
import type { Plan, TrialLength } from '../../domain/premium/plan';
import type { Billing } from '../Billing';

const PRODUCT_IDS = Object.values(PREMIUM_PRODUCT_IDS);

const TRIAL_LENGTH_BY_UNIT = {
  day: { unit: 'day', count: 1 },
  week: { unit: 'day', count: daysInWeek },
  month: { unit: 'month', count: 1 },
  year: { unit: 'month', count: monthsInYear },
} as const;

const rejectRequest = () => Promise.reject(new Error('App Store billing does not exist on this platform'));

const UNSUPPORTED_BILLING: Billing = {
  isSupported: false,
  getPlans: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  manageSubscription: rejectRequest,
  getEntitlement: async () => null,
  subscribe() {},
};

function getTrialLength(offer: StoreKitProduct['introductoryOffer']): TrialLength | null {
  if (!offer?.isEligible || !offer.isFreeTrial || offer.unit === 'unknown') return null;
  const { unit, count } = TRIAL_LENGTH_BY_UNIT[offer.unit];
  return { unit, count: count * offer.unitCount };
}

function toPlan({ id, price, currency, introductoryOffer }: StoreKitProduct): Plan {
  return {
    id,
    price: toMinorUnits(price, currency),
    currency,
    trial: getTrialLength(introductoryOffer),
  };
}

/** A plan that the user has upgraded from keeps its expiration date but grants nothing. */
function findEntitlement(transactions: StoreKitTransaction[]): Entitlement | null {
  const [latest] = transactions
    .filter(({ isRevoked, isUpgraded }) => !isRevoked && !isUpgraded)
    .sort((left, right) => right.expirationSeconds - left.expirationSeconds);
  if (!latest) return null;
  return {
    token: latest.jws,
    planId: latest.productId,
    expiresAt: new Date(latest.expirationSeconds * 1000).toISOString(),
    isTrial: latest.isIntroductoryOffer,
    willRenew: latest.willAutoRenew ?? null,
  };
}

/** Without `storeKit`, as on Android, Premium is not sold. */
export function createDeviceBilling(storeKit: StoreKitModule | null): Billing {
  if (!storeKit) return UNSUPPORTED_BILLING;
  let previousRead: Promise<unknown> = Promise.resolve();
  return {
    isSupported: true,
    async getPlans() {
      const products = await storeKit.getProducts(PRODUCT_IDS);
      return products.map(toPlan).sort((left, right) => right.price - left.price);
    },
    purchase: (planId) => storeKit.purchase(planId),
    restore: () => storeKit.sync(),
    manageSubscription: () => storeKit.showManageSubscriptions(),
    async getEntitlement() {
      // Reads run in order, so a slow one from before a purchase cannot overwrite the one after it.
      const read = previousRead.then(() => storeKit.getLatestTransactions(PRODUCT_IDS));
      previousRead = Promise.allSettled([read]);
      return findEntitlement(await read);
    },
    subscribe: (listener) => storeKit.addListener('onTransactionUpdated', listener),
  };
}

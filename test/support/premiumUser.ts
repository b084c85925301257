import type { Entitlement } from '../../app/src/domain/premium/entitlement';
import { DEV_ENTITLEMENT_TOKEN } from '../../dev/server/devEntitlementToken';
import { FAKE_PURCHASE_KEY, type FakeBilling } from '../../dev/services/FakeBilling';

import { PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';

export const PREMIUM_ENTITLEMENT: Entitlement = {
  token: DEV_ENTITLEMENT_TOKEN,
  planId: PREMIUM_PRODUCT_IDS.yearly,
  expiresAt: '2099-03-19T12:00:00.000Z',
  isTrial: false,
  willRenew: true,
};

/** End to end: `app.launch({ ...PREMIUM_STATE }, PREMIUM_KEYS)`. The app confirms the state with the billing. */
export const PREMIUM_STATE = { premium: { entitlement: PREMIUM_ENTITLEMENT, isActive: true } };
export const PREMIUM_KEYS = { [FAKE_PURCHASE_KEY]: JSON.stringify(PREMIUM_ENTITLEMENT) };

/** Store and component tests: `createTestStore(await grantPremium(services), services)`. */
export async function grantPremium({ billing }: { billing: FakeBilling }) {
  await billing.storePurchase(PREMIUM_ENTITLEMENT);
  return PREMIUM_STATE;
}

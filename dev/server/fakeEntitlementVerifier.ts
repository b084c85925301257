import { DEV_ENTITLEMENT_TOKEN } from './devEntitlementToken';
import type { EntitlementVerifier } from '../../server/src/entitlement/EntitlementVerifier';

export const fakeEntitlementVerifier: EntitlementVerifier = {
  isPremium: async (token) => token === DEV_ENTITLEMENT_TOKEN,
};

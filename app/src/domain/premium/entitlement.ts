import { z } from 'zod';

/** The user's latest subscription period, which may have ended. */
export const entitlementSchema = z.object({
  /** The signed App Store transaction, which the server verifies. */
  token: z.string(),
  planId: z.string(),
  expiresAt: z.iso.datetime(),
  isTrial: z.boolean(),
  /** Null when the App Store has not reported it, as may happen offline. */
  willRenew: z.boolean().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Returns the milliseconds until `entitlement` expires, or 0 if it has expired or is null. */
export function getRemainingMs(entitlement: Entitlement | null): number {
  return entitlement ? Math.max(Date.parse(entitlement.expiresAt) - Date.now(), 0) : 0;
}

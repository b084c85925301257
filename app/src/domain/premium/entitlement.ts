/** The user's latest subscription period, which may have ended. */
export interface Entitlement {
  /** The signed App Store transaction, which the server verifies. */
  token: string;
  planId: string;
  /** An ISO 8601 instant. */
  expiresAt: string;
  isTrial: boolean;
  /** Null when the App Store has not reported it, as may happen offline. */
  willRenew: boolean | null;
}

/** Returns the milliseconds until `entitlement` expires, or 0 if it has expired or is null. */
export function getRemainingMs(entitlement: Entitlement | null): number {
  return entitlement ? Math.max(Date.parse(entitlement.expiresAt) - Date.now(), 0) : 0;
}

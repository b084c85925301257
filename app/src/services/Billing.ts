export interface Entitlement {
  /** The signed App Store transaction, which the server verifies. */
  token: string;
  planId: string;
  expiresAt: string;
}

export interface Billing {
  getEntitlement(): Promise<Entitlement | null>;
}

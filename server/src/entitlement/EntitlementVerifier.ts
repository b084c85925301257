export interface EntitlementVerifier {
  /** Resolves to true only when `token`, the X-Entitlement header, proves an active Premium plan. */
  isPremium(token: string | undefined): Promise<boolean>;
}

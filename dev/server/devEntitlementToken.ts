/** The dev server accepts this value in place of a signed App Store transaction. Production refuses it. */
export const DEV_ENTITLEMENT_TOKEN = 'dev-premium-entitlement';

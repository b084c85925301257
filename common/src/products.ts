export const BUNDLE_ID = 'app.tallyroll';

/** The App Store product ids of the Premium plans. */
export const PREMIUM_PRODUCT_IDS = {
  monthly: 'app.tallyroll.premium.monthly',
  yearly: 'app.tallyroll.premium.yearly',
} as const;

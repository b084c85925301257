import { PaywallScreen } from './PaywallScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export type PremiumParamList = {
  /** After a purchase, `nextScreen` replaces the paywall. Without it the paywall closes. */
  Paywall: { reason?: 'scanQuota' | 'ask'; nextScreen?: 'Scan' } | undefined;
  Subscription: undefined;
};

export const premiumScreens = { Paywall: PaywallScreen, Subscription: SubscriptionScreen };

import type { Entitlement } from '../domain/premium/entitlement';
import type { Plan } from '../domain/premium/plan';

/** `pending` waits for a parent's or the bank's approval, which later arrives through `subscribe`. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The App Store's billing. Each method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** False on Android, where Premium is not sold. */
  readonly isSupported: boolean;
  /** Resolves to the plans on sale, the most expensive first. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  /** Reloads the user's purchases. It may ask for a password, so call it only after a tap. */
  restore(): Promise<'completed' | 'cancelled'>;
  /** Reads the device's copy, so it works offline. Resolves to null after a refund or without a purchase. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Opens the system's subscription settings and resolves when they close. */
  manageSubscription(): Promise<void>;
  /** Calls `listener` after each renewal, approval, refund or purchase made outside the app. */
  subscribe(listener: () => void): void;
}

import type { QueuedPayment } from '../domain/applePay/payment';

/** The Apple Pay payments that the Shortcuts action has recorded and the app has not stored yet. */
export interface PaymentQueue {
  /** False on Android, which has no Apple Pay. */
  readonly isSupported: boolean;
  /** Resolves to the payments, oldest first. They stay in the queue until `removePayments`. */
  listPayments(): Promise<QueuedPayment[]>;
  removePayments(paymentIds: readonly string[]): Promise<void>;
  clear(): Promise<void>;
  /** Calls `listener` when a payment arrives while the app is running. */
  subscribe(listener: () => void): void;
}

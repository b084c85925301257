import type { PaymentQueueModule } from '../../../modules/payment-queue/PaymentQueueModule';
import { queuedPaymentSchema, sortPayments } from '../../domain/applePay/payment';
import type { PaymentQueue } from '../PaymentQueue';

/** Without `nativeQueue`, as on Android, the queue is always empty. */
export function createDevicePaymentQueue(nativeQueue: PaymentQueueModule | null): PaymentQueue {
  return {
    isSupported: nativeQueue !== null,
    async listPayments() {
      const records = (await nativeQueue?.readPayments()) ?? [];
      return sortPayments(records.map((json) => queuedPaymentSchema.parse(JSON.parse(json))));
    },
    removePayments: async (paymentIds) => nativeQueue?.removePayments(paymentIds),
    clear: async () => nativeQueue?.clear(),
    subscribe: (listener) => nativeQueue?.addListener('onPaymentQueued', listener),
  };
}

import type { KeyValueStore } from '../../app/src/services/KeyValueStore';
import type { PaymentQueue } from '../../app/src/services/PaymentQueue';

export class FakePaymentQueue implements PaymentQueue {
  constructor(private readonly keyValueStore: KeyValueStore) {}

  async clear() {}
}

import type { Billing } from '../../app/src/services/Billing';
import type { KeyValueStore } from '../../app/src/services/KeyValueStore';

export class FakeBilling implements Billing {
  constructor(private readonly keyValueStore: KeyValueStore) {}

  async getEntitlement() {
    return null;
  }
}

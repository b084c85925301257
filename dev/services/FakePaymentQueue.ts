import { nanoid } from '@reduxjs/toolkit';
import { formatISO } from 'date-fns';

import { type QueuedPayment, sortPayments } from '../../app/src/domain/applePay/payment';
import type { KeyValueStore } from '../../app/src/services/KeyValueStore';
import type { PaymentQueue } from '../../app/src/services/PaymentQueue';

const PAYMENT_KEY_PREFIX = 'fakePaymentQueue/';

/** Stands in for the Shortcuts action and its queue. The payments survive a restart. */
export class FakePaymentQueue implements PaymentQueue {
  isSupported = true;

  private readonly listeners: (() => void)[] = [];

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Hands in a payment, as the Wallet automation does. */
  async addPayment(fields: Partial<QueuedPayment> = {}) {
    const payment: QueuedPayment = {
      id: nanoid(),
      merchant: 'Harbour Coffee',
      amountText: '4,20 €',
      cardName: 'Visa Debit',
      paidAt: formatISO(new Date()),
      ...fields,
    };
    await this.keyValueStore.setItem(PAYMENT_KEY_PREFIX + payment.id, JSON.stringify(payment));
    for (const listener of this.listeners) listener();
  }

  async listPayments() {
    const entries = await this.keyValueStore.multiGet(await this.listKeys());
    return sortPayments(entries.flatMap(([, json]) => (json ? [JSON.parse(json)] : [])));
  }

  async removePayments(paymentIds: readonly string[]) {
    await this.removeKeys(paymentIds.map((id) => PAYMENT_KEY_PREFIX + id));
  }

  async clear() {
    await this.removeKeys(await this.listKeys());
  }

  subscribe(listener: () => void) {
    this.listeners.push(listener);
  }

  private async listKeys() {
    return (await this.keyValueStore.getAllKeys()).filter((key) => key.startsWith(PAYMENT_KEY_PREFIX));
  }

  /** AsyncStorage rejects an empty list. */
  private async removeKeys(keys: string[]) {
    if (keys.length > 0) await this.keyValueStore.multiRemove(keys);
  }
}

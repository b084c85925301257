import { PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { addDays, addMonths } from 'date-fns';

import type { Entitlement } from '../../app/src/domain/premium/entitlement';
import { getPlanPeriod, type Plan } from '../../app/src/domain/premium/plan';
import type { Billing, PurchaseOutcome } from '../../app/src/services/Billing';
import type { KeyValueStore } from '../../app/src/services/KeyValueStore';
import { DEV_ENTITLEMENT_TOKEN } from '../server/devEntitlementToken';

/** Outside the app's own keys, so the purchase survives "Delete all data" as it does in the App Store. */
export const FAKE_PURCHASE_KEY = 'fakeBilling/purchase';

const TRIAL_DAY_COUNT = 7;
const PLANS = [
  { id: PREMIUM_PRODUCT_IDS.yearly, price: 2999, currency: 'EUR' },
  { id: PREMIUM_PRODUCT_IDS.monthly, price: 399, currency: 'EUR' },
];

/** Stands in for the App Store. Its public fields are switches. The first purchase has a free trial. */
export class FakeBilling implements Billing {
  isSupported = true;
  /** False makes every call that needs the network reject. */
  isAvailable = true;
  /** False hides the purchase until `restore`, as on a device that has not synchronised. */
  isSynchronized = true;
  /** The result of each purchase. `cancelled` and `failed` also apply to `restore`. */
  outcome: PurchaseOutcome | 'failed' = 'purchased';
  delayMs = 0;

  private pendingPlanId: string | undefined;
  private readonly listeners: (() => void)[] = [];

  constructor(private readonly keyValueStore: KeyValueStore) {}

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    const hasUsedTrial = (await this.getEntitlement()) !== null;
    return PLANS.map((plan) => ({
      ...plan,
      trial: hasUsedTrial ? null : { unit: 'day', count: TRIAL_DAY_COUNT },
    }));
  }

  async purchase(planId: string) {
    await this.simulateRequest();
    if (this.outcome === 'failed') throw new Error(`Simulated purchase failure for plan "${planId}"`);
    if (this.outcome === 'pending') this.pendingPlanId = planId;
    if (this.outcome === 'purchased') await this.storePurchase(await this.createPurchase(planId));
    return this.outcome;
  }

  async restore() {
    await this.simulateRequest();
    if (this.outcome === 'failed') throw new Error('Simulated restore failure');
    if (this.outcome === 'cancelled') return 'cancelled';
    this.isSynchronized = true;
    return 'completed';
  }

  async getEntitlement() {
    return this.isSynchronized ? this.readPurchase() : null;
  }

  /** Toggles renewal, as a user would in the system's subscription settings. */
  async manageSubscription() {
    await this.simulateRequest();
    await this.updatePurchase({ willRenew: !(await this.readPurchase())?.willRenew });
  }

  subscribe(listener: () => void) {
    this.listeners.push(listener);
  }

  async approvePendingPurchase() {
    if (!this.pendingPlanId) throw new Error('No purchase is pending');
    await this.reportPurchase(await this.createPurchase(this.pendingPlanId));
    this.pendingPlanId = undefined;
  }

  async updatePurchase(fields: Partial<Entitlement>) {
    const purchase = await this.readPurchase();
    if (!purchase) throw new Error('There is no purchase to update');
    await this.reportPurchase({ ...purchase, ...fields });
  }

  async expirePurchase() {
    await this.updatePurchase({ expiresAt: new Date().toISOString(), willRenew: false });
  }

  async refundPurchase() {
    await this.reportPurchase(null);
  }

  private async createPurchase(planId: string): Promise<Entitlement> {
    const isTrial = (await this.readPurchase()) === null;
    const monthCount = getPlanPeriod(planId) === 'yearly' ? 12 : 1;
    const expiry = isTrial ? addDays(new Date(), TRIAL_DAY_COUNT) : addMonths(new Date(), monthCount);
    return {
      token: DEV_ENTITLEMENT_TOKEN,
      planId,
      expiresAt: expiry.toISOString(),
      isTrial,
      willRenew: true,
    };
  }

  private async readPurchase(): Promise<Entitlement | null> {
    return JSON.parse((await this.keyValueStore.getItem(FAKE_PURCHASE_KEY)) ?? 'null');
  }

  /** Stores `purchase` without notifying the listeners. */
  async storePurchase(purchase: Entitlement | null) {
    await this.keyValueStore.setItem(FAKE_PURCHASE_KEY, JSON.stringify(purchase));
    this.isSynchronized = true;
  }

  private async reportPurchase(purchase: Entitlement | null) {
    await this.storePurchase(purchase);
    for (const listener of this.listeners) listener();
  }

  private async simulateRequest() {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (!this.isAvailable) throw new Error('Simulated App Store outage');
  }
}

import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { QueuedPayment } from '../../../app/src/domain/applePay/payment';
import type { FakeBilling } from '../../../dev/services/FakeBilling';
import type { FakeServer } from '../../fakeServer/FakeServer';

import { FREE_SCANS_PER_MONTH } from '@tallyroll/common/api/quota';

type BillingSwitches = Pick<
  FakeBilling,
  'isSupported' | 'isAvailable' | 'isSynchronized' | 'outcome' | 'delayMs'
>;

/** The switches last until the page reloads. */
export async function configureBilling(page: Page, switches: Partial<BillingSwitches>): Promise<void> {
  await page.evaluate(`void Object.assign(tallyroll.billing, ${JSON.stringify(switches)})`);
}

export async function triggerBillingEvent(
  page: Page,
  event: 'approvePendingPurchase' | 'expirePurchase',
): Promise<void> {
  await page.evaluate(`tallyroll.billing.${event}()`);
}

export async function payWithApplePay(page: Page, payment: Partial<QueuedPayment> = {}): Promise<void> {
  await page.evaluate(`tallyroll.paymentQueue.addPayment(${JSON.stringify(payment)})`);
}

/** Waits until the app has learnt from the server that the month's free scans are used. */
export async function waitForExhaustedQuota(app: AppDriver): Promise<void> {
  await expect
    .poll(async () => (await app.readStoredState())?.scans?.quota?.usedCount)
    .toBe(FREE_SCANS_PER_MONTH);
}

export async function launchWithoutScans(app: AppDriver, server: FakeServer): Promise<void> {
  server.usedScanCount = FREE_SCANS_PER_MONTH;
  await app.launch();
  await waitForExhaustedQuota(app);
}

import type { TFunction } from 'i18next';
import { join } from 'node:path';

import type { AppDriver } from './AppDriver';

export function getSampleReceiptPath(name = 'german'): string {
  return join(__dirname, `../../../dev/samples/receipts/${name}.jpg`);
}

/** Opens the scanner for the first time and accepts the notice about photos. */
export async function openScanner(app: AppDriver, t: TFunction): Promise<void> {
  await app.openAddAction('scan');
  await app.pressButton(t('common.continue'));
}

export async function pickReceipts(app: AppDriver, t: TFunction, photoCount = 1): Promise<void> {
  await app.pickFiles(t('scan.gallery'), Array<string>(photoCount).fill(getSampleReceiptPath()));
}

/** Scans one photo from Home and opens its review. */
export async function reviewReceipt(
  app: AppDriver,
  t: TFunction,
  path = getSampleReceiptPath(),
): Promise<void> {
  await openScanner(app, t);
  await app.pickFiles(t('scan.gallery'), path);
  await app.pressButton(t('scan.reviewCount', { number: 1 }));
}

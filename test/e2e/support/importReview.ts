import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { listTransactions } from '../../../app/src/domain/ledger/ledger';

/** Expects the counts in the review's header: New, Duplicate, Transfer/Cash and Unparseable. */
export async function expectGroupCounts(page: Page, counts: [number, number, number, number]): Promise<void> {
  const labels = ['New', 'Duplicate', 'Transfer/Cash', 'Unparseable'];
  for (const [index, label] of labels.entries()) {
    await expect(page.getByRole('tab', { name: label })).toHaveText(
      `${counts[index]!.toLocaleString('en')}${label}`,
    );
  }
}

export async function confirmImport(app: AppDriver, addedCount: number): Promise<void> {
  await app.pressButton(new RegExp(`^Confirm ${addedCount}\\b`));
  await expect(app.getText('Statement imported')).toBeVisible();
}

export async function readTransactions(app: AppDriver) {
  return listTransactions((await app.readStoredState())?.ledger ?? {});
}

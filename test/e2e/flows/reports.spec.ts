import type { Page } from '@playwright/test';

import { buildLedger, buildReceipt, buildTransaction } from '../../support/buildTransaction';
import { expect, test, TODAY } from '../support/fixtures';

const receipt = buildReceipt([{ total: 6000 }, { total: 1500, categoryId: 'household' }]);
const ledger = buildLedger([
  buildTransaction({ merchant: 'REWE', amount: -7500, receipt, source: 'receipt' }),
  buildTransaction({ merchant: 'Rewe 4412', amount: -1100 }),
  ...['2025-12-22', '2026-01-22', '2026-02-22'].map((date) =>
    buildTransaction({ merchant: 'Streamly', categoryId: 'subscriptions', amount: -999, date }),
  ),
]);

const openReport = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

test('each segment, row and bar opens transactions that sum to its figure', async ({ app, page }) => {
  async function expectList(title: string, total: string) {
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(app.getText(total).first()).toBeVisible();
    await app.pressButton('Back');
  }
  await app.launch({ ledger });
  await app.openTab('Reports');

  await page
    .getByTestId('category-ring')
    .last()
    .click({ position: { x: 172, y: 92 } });
  await expectList('Groceries · March 2026', '€71.00');
  await app.pressButton('Household, €15.00');
  await expectList('Household · March 2026', '€15.00');
  await openReport(page, 'Merchant');
  await app.pressButton('€86.00, 2 transactions');
  await expectList(`${ledger['2026-03']![0]!.merchant} · March 2026`, '€86.00');
  await openReport(page, 'Month');
  await app.pressButton('January 2026, €9.99');
  await expectList('January 2026', '€9.99');
});

test('the month switcher shows an earlier month', async ({ app, page }) => {
  await app.launch({ ledger });
  await app.openTab('Reports');
  await app.pressButton('Previous month');
  await expect(page.getByTestId('report-total')).toHaveText('€9.99');
});

test('a dismissed bill leaves Home and returns on Undo', async ({ app }) => {
  await app.launch({ ledger });
  await app.pressButton('In 3 days');
  await app.pressButton('Not a recurring bill');
  await expect(app.getText('Next 7 days')).toBeHidden();
  await app.pressButton('Undo');
  await expect(app.getText('Next 7 days')).toBeVisible();
});

test('a banner on Home replaces the alert when notifications are refused', async ({ app, page }) => {
  await app.launch({ ledger: buildLedger([buildTransaction({ date: TODAY, amount: -41_000 })]) });
  await page.evaluate('tallyroll.notifier.promptAnswer = "denied"');
  await app.pressButton('Set a monthly budget');
  await app.getField('Limit in EUR').fill('500');
  await app.pressButton('Save');
  await expect(app.getText('You have used 80% of your budget')).toBeVisible();
  await app.pressButton('Got it');
  await expect(app.getText('You have used 80% of your budget')).toBeHidden();
});

test('a tap on the widget returns to Home', async ({ app, page }) => {
  await app.launch({ ledger });
  await app.openTab('Reports');
  await app.pressButton('Household');
  await expect(app.getButton('Back')).toBeVisible();
  await page.evaluate('tallyroll.homeWidget.simulatePress()');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(app.getButton('Back')).toBeHidden();
});

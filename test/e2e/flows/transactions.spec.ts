import type { Transaction } from '../../../app/src/domain/ledger/transaction';
import { createSampleState } from '../../../dev/sampleData/createSampleState';
import { buildLedger, buildReceipt, buildTransaction } from '../../support/buildTransaction';
import type { AppDriver } from '../support/AppDriver';
import { expect, test, TODAY } from '../support/fixtures';

const scanned = buildTransaction({
  source: 'receipt',
  merchant: 'REWE',
  receipt: buildReceipt([
    { name: 'Crème fraîche', total: 700 },
    { name: 'Soap', total: 300, categoryId: 'household' },
  ]),
});

async function openTransactions(app: AppDriver, transactions: Transaction[]) {
  await app.launch({ ledger: buildLedger(transactions) });
  await app.openTab('Transactions');
}

test('adds a usual purchase with the amount, a suggestion and Save', async ({ app, page }) => {
  await openTransactions(app, [buildTransaction({ merchant: 'Kiosk', categoryId: 'travel' })]);
  await app.openAddAction('manual');
  await expect(app.getField('Amount')).toBeFocused();
  await page.keyboard.type('4,5');
  await expect(app.getField('Amount')).toHaveValue('4.5');
  await app.pressButton('Kiosk, Travel');
  await app.pressButton('Save');
  await expect(app.getText(/^Saved$/)).toBeVisible();

  await app.restart();
  const [newest] = (await app.readStoredState())!.ledger['2026-03'];
  expect(newest).toMatchObject({ merchant: 'Kiosk', amount: -450, categoryId: 'travel', date: TODAY });
});

test('asks before discarding a typed amount', async ({ app }) => {
  await app.launch();
  await app.openAddAction('manual');
  await app.getField('Amount').fill('7');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(app.getField('Amount')).toHaveValue('7');
});

test('narrows the list and its total as the search changes', async ({ app, page }) => {
  await openTransactions(app, [scanned, buildTransaction({ merchant: 'Kiosk' })]);
  await app.getField('Store, item or note').fill('creme');
  await expect(app.getButton('REWE')).toContainText('Crème fraîche');
  await expect(page.getByTestId('total-spent')).toHaveText('€7.00');
  await app.getField('Store, item or note').fill('zeppelin');
  await app.pressButton('Show everything');
  await expect(app.getButton('Kiosk')).toBeVisible();
  await expect(page.getByTestId('total-spent')).toHaveText('€20.00');
});

test('filters by a custom date range picked in either order', async ({ app, page }) => {
  const dates = ['2026-03-02', '2026-03-03', '2026-03-09', '2026-03-10'];
  await openTransactions(
    app,
    dates.map((date) => buildTransaction({ date })),
  );
  await app.pressButton('Date');
  await app.pressButton(/^9 March 2026/);
  await app.pressButton(/^3 March 2026/);
  await app.pressButton('Done');
  await expect(page.getByTestId('total-spent')).toHaveText('€20.00');
});

test('scrolls past the first page to the oldest transaction', async ({ app, page }) => {
  const { ledger } = createSampleState(TODAY);
  const oldest = buildTransaction({ merchant: 'Oldest Shop', date: '2020-01-01' });
  await openTransactions(app, [...Object.values(ledger).flat(), oldest]);
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(app.getButton('Oldest Shop')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('shows an edit in the list after going back', async ({ app }) => {
  await openTransactions(app, [buildTransaction()]);
  await app.pressButton('Corner Shop');
  await app.pressButton('Edit');
  await app.getField('Amount').fill('12.34');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expect(app.getButton('Corner Shop')).toContainText('−€12.34');
});

test('restores a deleted transaction with Undo', async ({ app }) => {
  await openTransactions(app, [scanned]);
  await app.pressButton('REWE');
  await app.pressButton('Delete');
  await app.pressButton('Undo');
  await expect(app.getButton('REWE')).toBeVisible();
});

test('marks and unmarks a transfer', async ({ app, page }) => {
  await openTransactions(app, [scanned]);
  for (const expectedTotal of ['€0.00', '€10.00']) {
    await app.pressButton('REWE');
    await page.getByRole('switch', { name: 'Transfer' }).click();
    await app.pressButton('Back');
    await expect(page.getByTestId('total-spent')).toHaveText(expectedTotal);
  }
});

test('links a suggested record and unlinks it again', async ({ app, page }) => {
  await openTransactions(app, [scanned, buildTransaction({ source: 'statement', merchant: 'Gastro GmbH' })]);
  await app.pressButton('REWE');
  await app.pressButton('Link and count once');
  await expect(app.getText('Linked sources')).toBeVisible();
  await app.pressButton('Unlink');
  await expect(app.getText('Not the same purchase?')).toBeVisible();
  await app.pressButton('Unlink');
  await app.pressButton('Back');
  await expect(app.getButton('Gastro GmbH')).toBeVisible();
  await expect(page.getByTestId('total-spent')).toHaveText('€20.00');
});

test('takes one typed rate for a currency without a source', async ({ app, page, server }) => {
  server.rates = { rates: {}, loadedThrough: { USD: TODAY }, hasRates: true };
  await openTransactions(app, [buildTransaction({ currency: 'MAD' }), buildTransaction({ currency: 'MAD' })]);
  await app.pressButton('Review');
  await expect(app.getText('No official rate')).toBeVisible();
  await app.pressButton('Enter one rate for all');
  await page.getByRole('tab', { name: 'EUR → MAD' }).click();
  await app.getField('1 EUR in MAD').fill('10');
  await app.pressButton('Done');
  await expect(app.getText('Everything is converted')).toBeVisible();
  await app.pressButton('Done');
  await expect(page.getByTestId('total-spent')).toHaveText('€2.00');
});

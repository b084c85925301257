import { readFileSync } from 'node:fs';

import { buildLedger, buildTransaction } from '../../support/buildTransaction';
import { expect, test } from '../support/fixtures';
import { deleteAllData, openSetting } from '../support/settings';

const ledger = buildLedger([buildTransaction({ merchant: 'Coffee Corner', amount: -450 })]);

async function downloadFile(app, page, buttonName) {
  const download = page.waitForEvent('download');
  await app.pressButton(buttonName);
  return (await download).path();
}

test('a backup restores from onboarding after all data was deleted', async ({ app, page, t }) => {
  await app.launch({ ledger });
  await openSetting(app, t, 'Backup and export');
  const backupPath = await downloadFile(app, page, 'Save a backup');
  await app.restart();
  await deleteAllData(app, t);

  await app.pickFiles('Restore a backup', backupPath);
  await app.pressButton(/^Restore$/);

  await expect(app.getButton(/Coffee Corner/)).toBeVisible();
});

test('a corrupt backup is refused and changes nothing', async ({ app, t }) => {
  await app.launch({ ledger });
  await openSetting(app, t, 'Backup and export');

  await app.pickFiles('Restore a backup', {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"type":"tallyroll-backup","da'),
  });

  await expect(app.getText('This backup is damaged or incomplete')).toBeVisible();
  expect((await app.readStoredState())?.ledger).toEqual(ledger);
});

test('the CSV export holds the transactions', async ({ app, page, t }) => {
  await app.launch({ ledger });
  await openSetting(app, t, 'Backup and export');

  const csvPath = await downloadFile(app, page, 'Export as CSV');

  expect(readFileSync(csvPath, 'utf8')).toContain(
    '2026-03-10,Coffee Corner,-4.50,EUR,-4.50,EUR,Groceries,Visa,Manual',
  );
});

test('a new rule can be applied to past transactions', async ({ app, t }) => {
  await app.launch({ ledger });
  await openSetting(app, t, 'Rules');
  await app.pressButton('New rule');
  await app.getField('Contains').fill('coffee');
  await expect(app.getText('Matches 1 saved transaction')).toBeVisible();
  await app.pressButton('Category:');
  await app.selectOption('Eating out');

  await app.pressButton('Save');
  await app.pressButton(/^Apply$/);

  await expect
    .poll(async () => (await app.readStoredState())?.ledger['2026-03'])
    .toMatchObject([{ categoryId: 'eatingOut' }]);
});

test('deleting an account moves its transactions', async ({ app, t }) => {
  await app.launch({ ledger });
  await openSetting(app, t, 'Accounts');
  await app.pressButton('Visa');
  await app.pressButton('Delete');
  await expect(app.getText('In use: 1 transaction.')).toBeVisible();
  await app.pressButton('Move to');
  await app.selectOption('Cash');

  await app.pressButton('Move and delete');

  await expect
    .poll(async () => (await app.readStoredState())?.ledger['2026-03'])
    .toMatchObject([{ accountId: 'cash' }]);
});

test('going back from an edited form asks first', async ({ app, t }) => {
  await app.launch();
  await openSetting(app, t, 'Categories');
  await app.pressButton('New category');
  await app.getField('Name').fill('Pets');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Pets');
});

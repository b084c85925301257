import { PREMIUM_KEYS, PREMIUM_STATE } from '../../support/premiumUser';
import { expect, test } from '../support/fixtures';
import { openScanner, pickReceipts } from '../support/scanning';

test('10. Offline, a manual entry saves, Ask says why it is disabled and scans stay queued', async ({
  app,
  t,
}) => {
  await app.launch(PREMIUM_STATE, PREMIUM_KEYS);
  await app.setOnline(false);

  await app.openAddAction('manual');
  await app.getField('Amount').fill('12.50');
  await app.getField('Merchant').fill('Trattoria Roma');
  await app.pressButton('Save');
  await expect(app.getButton('Trattoria Roma')).toContainText('−€12.50');
  await expect.poll(async () => (await app.readStoredState())?.ledger['2026-03']).toHaveLength(1);

  await app.openTab('Ask');
  await expect(app.getText('You’re offline. Questions need a connection.')).toBeVisible();

  await openScanner(app, t);
  await pickReceipts(app, t);
  await expect(app.getButton('Photo 1: Queued')).toBeVisible();
  await expect(app.getText('Photos are sent once you reconnect.')).toBeVisible();
});

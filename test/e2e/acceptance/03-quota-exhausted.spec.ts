import { expect, test } from '../support/fixtures';
import { launchWithoutScans } from '../support/premium';

test('3. With 10 scans used, Scan opens the paywall', async ({ app, page, server }) => {
  await launchWithoutScans(app, server);

  await app.openAddAction('scan');

  await expect(page.getByRole('heading', { name: 'Tallyroll Premium' })).toBeVisible();
  await expect(app.getText('You have used this month’s free scans')).toBeVisible();
  await expect(app.getButton('Start free trial')).toBeEnabled();
});

import { expect, test } from '../support/realServer';
import { getSampleReceiptPath, reviewReceipt } from '../support/scanning';

const AMBER = 'rgb(245, 161, 0)';

test('2. An unreadable date is outlined in amber, and 9 scans are left after Save', async ({ app, t }) => {
  await app.launch();

  await reviewReceipt(app, t, getSampleReceiptPath('unreadable-date'));

  await expect(app.getButton('Check the date').locator('> div')).toHaveCSS('border-color', AMBER);
  await app.pressButton(/^Save$/);
  await expect(app.getText('Saved · 9 free scans left this month')).toBeVisible();
  await app.openAddAction('scan');
  await expect(app.getText(/^9 free scans left this month$/)).toBeVisible();
});

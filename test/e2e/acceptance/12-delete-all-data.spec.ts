import { createSampleState } from '../../../dev/sampleData/createSampleState';
import { expect, test, TODAY } from '../support/fixtures';
import { openScanner, pickReceipts } from '../support/scanning';
import { deleteAllData } from '../support/settings';

test('12. Delete all data returns to onboarding with no records', async ({ app, page, server, t }) => {
  await app.launch(createSampleState(TODAY));
  await openScanner(app, t);
  await pickReceipts(app, t);
  await expect(app.getButton('Review 1')).toBeVisible();
  await app.pressButton('Close');

  await deleteAllData(app, t);

  await expect(app.getButton('Get started')).toBeVisible();
  await expect.poll(() => server.usedScanCount).toBe(0);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
  await app.restart();
  await app.pressButton('Get started');
  await app.pressButton('Start tracking');
  await expect(app.getText('Start with one receipt')).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createOnboardedState } from '../../../dev/sampleData/createSampleState';
import { configureBilling, waitForExhaustedQuota } from '../support/premium';
import { expect, test } from '../support/realServer';
import { getSampleReceiptPath, pickReceipts } from '../support/scanning';
import { deleteAllData, openSetting } from '../support/settings';

import { INSTALL_ID_HEADER, SCAN_ID_HEADER } from '@tallyroll/common/api/primitives';
import { FREE_SCANS_PER_MONTH } from '@tallyroll/common/api/quota';

async function exhaustScanQuota(serverUrl: string) {
  const { installId } = createOnboardedState().settings;
  const body = readFileSync(getSampleReceiptPath());
  for (let scanIndex = 0; scanIndex < FREE_SCANS_PER_MONTH; scanIndex++) {
    const headers = {
      'content-type': 'image/jpeg',
      [INSTALL_ID_HEADER]: installId,
      [SCAN_ID_HEADER]: randomUUID(),
    };
    expect((await fetch(`${serverUrl}/scan`, { method: 'POST', headers, body })).status).toBe(200);
  }
}

test('a purchase allows an eleventh scan and is restored after deleting all data', async ({
  app,
  page,
  t,
}) => {
  test.slow();
  await exhaustScanQuota(app.serverUrl);
  await app.launch();
  await waitForExhaustedQuota(app);

  await test.step('the purchase continues to the scanner', async () => {
    await app.openAddAction('scan');
    await app.pressButton('Start free trial');
    await expect(page.getByRole('heading', { name: 'Where your photo goes' })).toBeVisible();
    await app.pressButton('Continue');
  });

  await test.step('the server reads the eleventh receipt', async () => {
    await pickReceipts(app, t);
    await app.pressButton('Review 1');
    await app.pressButton(/^Save$/);
    await expect(app.getButton(/Lindenhof.*−€10\.42/i)).toBeVisible();
  });

  await test.step('deleting all data returns to the free plan on a device without the purchase', async () => {
    await deleteAllData(app, t);
    // StoreKit usually still has the purchase, and Premium would return without a restore.
    await configureBilling(page, { isSynchronized: false });
    await app.pressButton(t('onboarding.getStarted'));
    await app.pressButton(t('onboarding.finish'));
    await openSetting(app, t, t('premium.subscription'));
    await expect(app.getText('Free plan')).toBeVisible();
  });

  await app.pressButton('Restore purchases');

  await expect(app.getText('Your subscription is restored.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Premium is active' })).toBeVisible();
});

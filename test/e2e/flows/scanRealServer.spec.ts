import sharp from 'sharp';

import { expect, test } from '../support/realServer';
import { getSampleReceiptPath, openScanner, reviewReceipt } from '../support/scanning';

test('a photo becomes a corrected transaction that survives a restart', async ({ app, t }) => {
  await app.launch();
  await reviewReceipt(app, t, getSampleReceiptPath('german'));
  await expect(app.getText('You saved €0.70')).toBeVisible();
  await expect(app.getText('Items add up to the total')).toBeVisible();

  await app.pressButton(/lindenhof/i);
  await app.getField('Store').fill('Lindenhof am Park');
  await app.pressButton('Done');
  await app.pressButton(/^Save$/);
  await expect(app.getText(/^Saved ·/)).toBeVisible();
  await app.restart();

  await expect(app.getButton(/Lindenhof am Park.*7 items.*−€10\.42/)).toBeVisible();
});

test('a photo without a receipt gets a message and uses no quota', async ({ app, t }) => {
  const buffer = await sharp({ create: { width: 900, height: 1200, channels: 3, background: '#88AACC' } })
    .jpeg()
    .toBuffer();
  await app.launch();
  await openScanner(app, t);

  await app.pickFiles('Gallery', { name: 'sky.jpg', mimeType: 'image/jpeg', buffer });
  await app.pressButton('Failed');

  await expect(app.getText('We found no receipt in it')).toBeVisible();
  await app.restart();
  await app.openAddAction('scan');
  await expect(app.getText('10 free scans left this month')).toBeVisible();
});

import { expect, test } from '../support/fixtures';
import { openScanner, pickReceipts, reviewReceipt } from '../support/scanning';

const countCachedPhotos = (page) =>
  page.evaluate(async () => (await (await caches.open('receipts')).keys()).length);

test.describe('with camera access', () => {
  test.use({ permissions: ['camera'] });

  test('the shutter adds a photo to the batch', async ({ app, t }) => {
    await app.launch();
    await openScanner(app, t);

    await app.pressButton('Take a photo');

    await expect(app.getButton('Photo 1: Done')).toBeVisible();
  });
});

test('declining the notice about photos closes the scanner', async ({ app }) => {
  await app.launch();
  await app.openAddAction('scan');

  await app.pressButton('Not now');

  await expect(app.getButton('Gallery')).toBeHidden();
});

test('a batch is trimmed to the remaining quota', async ({ app, server, t }) => {
  server.usedScanCount = 8;
  await app.launch();
  await openScanner(app, t);
  await expect(app.getText('2 free scans left')).toBeVisible();

  await pickReceipts(app, t, 3);

  await expect(app.getText('Added 2 of 3 photos. That uses up')).toBeVisible();
});

test('a file that is not a photo gets a message', async ({ app, t }) => {
  await app.launch();
  await openScanner(app, t);

  await app.pickFiles('Gallery', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('plain text'),
  });

  await expect(app.getText('1 file could not be opened as a photo')).toBeVisible();
});

test('a failed scan can be retried', async ({ app, server, t }) => {
  await app.launch();
  await openScanner(app, t);
  server.errorCode = 'internalError';
  await pickReceipts(app, t);
  await app.pressButton('Photo 1: Failed');

  server.errorCode = null;
  await app.pressButton('Try again');

  await expect(app.getButton('Photo 1: Done')).toBeVisible();
});

test('a photo queued offline is sent after a restart and a reconnect', async ({ app, t }) => {
  await app.launch();
  await app.setOnline(false);
  await openScanner(app, t);
  await pickReceipts(app, t);
  await expect.poll(async () => (await app.readStoredState())?.scans?.queue).toHaveLength(1);
  await app.restart();
  await expect(app.getText('1 photo waiting to be read')).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText('1 receipt to review')).toBeVisible();
});

test('an added item closes the gap to the total', async ({ app, server, t }) => {
  server.receipt = { ...server.receipt, total: '24.46' };
  await app.launch();
  await reviewReceipt(app, t);
  await expect(app.getText('Items are €3.00 short of the total')).toBeVisible();

  await app.pressButton('+ Add item');
  await app.getField('Name').fill('Oat milk');
  await app.getField('Quantity').fill('2');
  await app.getField('Unit price').fill('1,50');
  await app.pressButton('Done');

  await expect(app.getText('Items add up to the total')).toBeVisible();
});

test('a double tap on the photo zooms it', async ({ app, page, t }) => {
  await app.launch();
  await reviewReceipt(app, t);
  await app.pressButton('Open the photo');
  const photo = page.getByLabel('Receipt photo').first();

  await photo.dblclick({ delay: 40 });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});

test('saving deletes the photo', async ({ app, page, t }) => {
  await app.launch();
  await reviewReceipt(app, t);
  expect(await countCachedPhotos(page)).toBe(1);

  await app.pressButton(/^Save$/);

  await expect.poll(() => countCachedPhotos(page)).toBe(0);
});

test('discarding deletes the photo', async ({ app, page, t }) => {
  await app.launch();
  await reviewReceipt(app, t);

  await app.pressButton('Discard receipt');
  await app.pressButton(/^Discard$/);

  await expect.poll(() => countCachedPhotos(page)).toBe(0);
});

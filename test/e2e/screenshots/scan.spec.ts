import { CANNED_RECEIPT } from '../../fakeServer/cannedReplies';
import { buildLedger, buildTransaction } from '../../support/buildTransaction';
import { expect, test } from '../support/fixtures';
import { openScanner, pickReceipts, reviewReceipt } from '../support/scanning';

test.describe('with camera access', () => {
  test.use({ permissions: ['camera'] });

  test('scanner', async ({ app, capture, server, t }) => {
    server.usedScanCount = 2;
    await app.launch();
    await app.openAddAction('scan');
    await capture('scan-notice');
    await app.pressButton(t('common.continue'));
    await pickReceipts(app, t);
    await expect(app.getButton(t('scan.states.done'))).toBeVisible();
    server.errorCode = 'noReceiptFound';
    await pickReceipts(app, t);
    await expect(app.getButton(t('scan.states.failed'))).toBeVisible();
    server.delayMs = 60_000;
    await pickReceipts(app, t, 3);
    await expect(app.getButton(t('scan.states.queued'))).toBeVisible();
    await capture('scan-batch');
    await app.pressButton(t('scan.states.failed'));
    await capture('scan-failed');
    await app.pressButton(t('common.close'));
    await app.setOnline(false);
    await capture('scan-offline');
    await app.pressButton(t('common.close'));
    await capture('scan-pending-on-home');
  });
});

test('camera denied', async ({ app, capture, t }) => {
  await app.launch();
  await openScanner(app, t);
  await expect(app.getText(t('scan.camera.denied'))).toBeVisible();
  await capture('scan-camera-denied');
});

test('review', async ({ app, capture, server, t }) => {
  const lineItems = CANNED_RECEIPT.lineItems.map((item, index) =>
    index === 3 ? { ...item, confidence: 0.4 } : item,
  );
  server.receipt = { ...CANNED_RECEIPT, date: null, lineItems };
  await app.launch();
  await openScanner(app, t);
  await pickReceipts(app, t, 3);
  await app.pressButton(t('scan.reviewCount', { number: 3 }));
  await capture('receipt-review');
  await app.pressButton(t('scan.check.date'));
  await capture('receipt-date');
  await app.pressButton(t('common.close'));
  await app.pressButton('Joghurt natur');
  await capture('receipt-item');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('scan.charges.add'));
  await capture('receipt-charges');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('scan.photo.open'));
  await capture('receipt-photo');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('scan.review.saveAndNext'));
  await capture('receipt-duplicate');
  await app.pressButton(t('scan.review.discard'));
  await capture('receipt-discard');
});

test('review with long names, large amounts and every field uncertain', async ({
  app,
  capture,
  server,
  t,
}) => {
  const name = 'Internationale Einrichtungshaus Handelsgesellschaft Nord-Ost';
  server.receipt = {
    ...CANNED_RECEIPT,
    store: name,
    total: '1234567.89',
    receiptDiscount: '500.00',
    addedTax: '1200.50',
    otherCharges: '3.00',
    fieldConfidence: { store: 0.3, date: 0.3, total: 0.3, currency: 0.3 },
    lineItems: [
      {
        name,
        qty: '2',
        unitPrice: '620000.00',
        discount: '6000.00',
        total: '1234000.00',
        category: 'personalCare',
        confidence: 0.3,
      },
    ],
  };
  await app.launch();
  await reviewReceipt(app, t);
  await capture('receipt-extremes');
  await app.getButton(t('scan.charges.addedTax')).scrollIntoViewIfNeeded();
  await capture('receipt-extremes-items');
});

test('review with a link and without items', async ({ app, capture, server, t }) => {
  server.receipt = { ...CANNED_RECEIPT, lineItems: [] };
  const bankRow = buildTransaction({
    source: 'statement',
    merchant: 'REWE',
    date: '2026-03-19',
    amount: -2146,
  });
  await app.launch({ ledger: buildLedger([bankRow]) });
  await openScanner(app, t);
  await pickReceipts(app, t);
  await expect(app.getButton(t('scan.states.done'))).toBeVisible();
  server.delayMs = 60_000;
  await pickReceipts(app, t);
  await expect(app.getButton(t('scan.states.reading'))).toBeVisible();
  await app.pressButton(t('scan.reviewCount', { number: 1 }));
  await capture('receipt-linked');
  await app.pressButton(t('scan.review.saveAndNext'));
  await capture('receipt-reading-next');
});

import { expect, test } from '../support/fixtures';
import { payWithApplePay } from '../support/premium';

test('a payment appears on Home once, also after a restart', async ({ app, page }) => {
  await app.launch();

  await payWithApplePay(page, { merchant: 'Harbour Coffee', amountText: '4,20 €' });
  await expect(app.getButton(/Harbour Coffee.*−€4\.20/)).toBeVisible();
  await app.restart();

  await expect(app.getButton(/Harbour Coffee.*−€4\.20/)).toHaveCount(1);
});

test('a payment without an amount is saved once the user adds it', async ({ app, page }) => {
  await app.launch();
  await payWithApplePay(page, { merchant: 'City Transit', amountText: '' });

  await app.pressButton(/City Transit.*Add the amount/);
  await app.getField('Amount').fill('2.80');
  await app.pressButton('Done');

  await expect(app.getButton(/City Transit.*−€2\.80/)).toBeVisible();
  await expect(app.getText('payment to check')).toBeHidden();
});

test('deleting a waiting payment can be undone', async ({ app, page }) => {
  await app.launch();
  await payWithApplePay(page, { merchant: 'City Transit', amountText: '$6.50' });

  await app.pressButton(/City Transit.*Check currency/);
  await app.pressButton('Delete');
  await expect(app.getText('payment to check')).toBeHidden();
  await app.pressButton('Undo');

  await expect(app.getText('1 Apple Pay payment to check')).toBeVisible();
});

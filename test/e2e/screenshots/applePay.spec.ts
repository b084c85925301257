import { test } from '../support/fixtures';
import { payWithApplePay } from '../support/premium';
import { openSetting } from '../support/settings';

const LONG_MERCHANT = 'Internationale Möbel- und Einrichtungsgesellschaft Nord-West';

test('payments to check', async ({ app, capture, page, t }) => {
  await app.launch();
  await payWithApplePay(page, { merchant: LONG_MERCHANT, amountText: '$1,234,567.89' });
  await payWithApplePay(page, { merchant: 'City Transit', amountText: '' });
  await capture('apple-pay-pending');
  await app.pressButton(LONG_MERCHANT);
  await capture('apple-pay-check-currency');
  await app.pressButton(t('common.cancel'));
  await app.pressButton('City Transit');
  await app.pressButton(t('common.done'));
  await capture('apple-pay-add-amount');
});

test('settings', async ({ app, capture, page, t }) => {
  await app.launch();
  await openSetting(app, t, t('common.sources.applepay'));
  await capture('apple-pay-setup');
  await app.getText(t('applePay.shortcuts.card')).scrollIntoViewIfNeeded();
  await capture('apple-pay-setup-steps');
  await payWithApplePay(page, { paidAt: '2026-03-18T09:00:00Z' });
  await payWithApplePay(page, {
    merchant: LONG_MERCHANT,
    amountText: '1.234.567,89 €',
    cardName: 'Gold Card',
  });
  await app.getText(t('applePay.lastPayment')).scrollIntoViewIfNeeded();
  await capture('apple-pay-connected');
  await app.pressButton(/^Gold Card/);
  await capture('apple-pay-card-account');
  await app.selectOption('Checking');
  await app.pressButton(t('applePay.categories.title'));
  await app.pressButton(t('premium.startTrial'));
  await page.getByRole('switch').click();
  await capture('apple-pay-premium');
});

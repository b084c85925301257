import { expect, test } from '../support/fixtures';

test('1. Home shows 0.00 and no transactions after onboarding with EUR', async ({ app, t }) => {
  await app.launchFresh();

  await app.pressButton(t('onboarding.getStarted'));
  await app.pressButton(t('common.baseCurrency'));
  await app.getField(t('common.currencySearch.placeholder')).fill('euro');
  await app.selectOption('EUR');
  await app.pressButton(t('onboarding.finish'));

  await expect(app.getText('€0.00')).toBeVisible();
  await expect(app.getText('Start with one receipt')).toBeVisible();
  await expect
    .poll(() => app.readStoredState())
    .toMatchObject({ accounts: [{ currency: 'EUR' }], ledger: {} });
});

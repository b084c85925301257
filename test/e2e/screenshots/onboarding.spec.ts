import { test } from '../support/fixtures';

test('onboarding', async ({ app, capture, t }) => {
  await app.launchFresh();
  await capture('onboarding-welcome');
  await app.pressButton(t('onboarding.getStarted'));
  await capture('onboarding-setup');
  await app.pressButton(t('common.baseCurrency'));
  await capture('onboarding-currency');
  await app.selectOption('EUR');
  await app.pressButton(t('onboarding.finish'));
  await app.pressButton(t('common.add.title'));
  await capture('add-sheet');
});

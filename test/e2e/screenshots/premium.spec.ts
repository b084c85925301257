import { test } from '../support/fixtures';
import { configureBilling, launchWithoutScans, triggerBillingEvent } from '../support/premium';
import { openSetting } from '../support/settings';

test('paywall', async ({ app, capture, page, server, t }) => {
  await launchWithoutScans(app, server);
  async function reopenPaywall(switches: Parameters<typeof configureBilling>[1]) {
    await app.pressButton(t('common.close'));
    await configureBilling(page, switches);
    await app.openAddAction('scan');
  }

  await app.openAddAction('scan');
  await capture('paywall');
  await app.pressButton(t('premium.restore'));
  await app.getButton(t('premium.terms')).scrollIntoViewIfNeeded();
  await capture('paywall-nothing-to-restore');
  await app.selectOption(t('premium.plans.monthly.name'));
  for (const outcome of ['cancelled', 'failed', 'pending'] as const) {
    await configureBilling(page, { outcome });
    await app.pressButton(t('premium.startTrial'));
    await capture(`paywall-${outcome}`);
  }
  await reopenPaywall({ isAvailable: false });
  await capture('paywall-unavailable');
  await reopenPaywall({ delayMs: 600_000 });
  await capture('paywall-loading');
  await reopenPaywall({ isSupported: false });
  await capture('paywall-android');
});

test('subscription', async ({ app, capture, page, t }) => {
  await app.launch();
  await openSetting(app, t, t('premium.subscription'));
  await capture('subscription-free');
  await app.pressButton(t('premium.seePlans'));
  await capture('paywall-general');
  await app.pressButton(t('premium.startTrial'));
  await capture('subscription-trial');
  await app.pressButton(t('premium.manage'));
  await app.pressButton(t('premium.restore'));
  await app.getText(t('premium.activated')).nth(1).waitFor({ state: 'hidden' });
  await capture('subscription-restored');
  await triggerBillingEvent(page, 'expirePurchase');
  await capture('subscription-expired');
  await app.pressButton(t('premium.seePlans'));
  await capture('paywall-expired');
});

import type { Rule } from '../../../app/src/domain/categorization/rule';
import { createSampleState } from '../../../dev/sampleData/createSampleState';
import { test, TODAY } from '../support/fixtures';
import { openSetting } from '../support/settings';

const RULES: Rule[] = [
  { id: 'coffee', pattern: 'Coffee', matchField: 'merchant', categoryId: 'eatingOut' },
  { id: 'toothpaste', pattern: 'Toothpaste', matchField: 'item', categoryId: 'health' },
  {
    id: 'long',
    pattern: 'Internationale Einrichtungshaus Handelsgesellschaft Nord-Ost',
    matchField: 'description',
    categoryId: 'household',
  },
];

test('settings, accounts and categories', async ({ app, capture, t }) => {
  await app.launch(createSampleState(TODAY));
  await app.pressButton(t('home.settings'));
  await capture('settings');
  await app.pressButton('Visa, Checking');
  await capture('settings-accounts');
  await app.pressButton('Checking');
  await capture('settings-account');
  await app.pressButton(t('common.delete'));
  await capture('settings-account-delete');
  await app.restart();
  await openSetting(app, t, t('settings.categories.title'));
  await capture('settings-categories');
  await app.pressButton(t('settings.categories.add'));
  await app.pressButton(t('common.save'));
  await capture('settings-category');
});

test('rules', async ({ app, capture, t }) => {
  await app.launch({ ...createSampleState(TODAY), rules: RULES });
  await openSetting(app, t, t('settings.rules.hint'));
  await capture('settings-rules');
  await app.pressButton('Toothpaste');
  await capture('settings-rule');
  await app.pressButton(t('common.save'));
  await capture('settings-rule-apply');
});

test('data', async ({ app, capture, t }) => {
  await app.launch();
  await openSetting(app, t, t('settings.rules.hint'));
  await capture('settings-rules-empty');
  for (const page of ['privacy', 'backup', 'deleteData'] as const) {
    await app.pressButton(t('common.back'));
    await app.pressButton(t(`settings.${page}.title`));
    await capture(`settings-${page}`);
  }
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.language'));
  await capture('settings-language');
});

test('failed load', async ({ app, capture }) => {
  await app.launch({}, { 'tallyroll/manifest': '{' });
  await capture('load-failed');
});

test('failed write', async ({ app, capture, page, t }) => {
  await app.launch();
  await openSetting(app, t, t('settings.privacy.title'));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated full storage');
    };
  });
  await page.getByRole('switch').click();
  await capture('write-failed');
});

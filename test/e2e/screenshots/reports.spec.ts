import { applyLedgerChange } from '../../../app/src/domain/ledger/ledger';
import { createSampleState } from '../../../dev/sampleData/createSampleState';
import { buildLedger, buildTransaction } from '../../support/buildTransaction';
import { test, TODAY } from '../support/fixtures';

const LONG_MERCHANT = 'Internationale Wohnungsbaugenossenschaft Berlin-Mitte Nord eG';

test('home, reports and the budget without data', async ({ app, capture, page, t }) => {
  await app.launch();
  await capture('home-empty');
  await app.pressButton(t('home.setBudget'));
  await app.pressButton(t('common.save'));
  await capture('budget-invalid');
  await app.pressButton(t('common.back'));
  await app.openTab('Reports');
  await capture('reports-empty');

  await page.evaluate('tallyroll.notifier.permission = "denied"');
  await app.openTab('Home');
  await app.pressButton(t('home.setBudget'));
  await capture('budget-denied');
});

test('home, reports and the budget after a year', async ({ app, capture, page, t }) => {
  await app.launch(createSampleState(TODAY));
  await capture('home');
  await page.getByRole('progressbar').click();
  await capture('budget');
  await app.getButton(t('budget.remove')).scrollIntoViewIfNeeded();
  await capture('budget-end');
  await app.pressButton(t('common.back'));

  await app.openTab('Reports');
  await capture('reports-category');
  for (const kind of ['merchant', 'month'] as const) {
    await page.getByRole('tab', { name: t(`reports.kinds.${kind}`) }).click();
    await capture(`reports-${kind}`);
  }
  await app
    .getButton(t('budget.allowNotifications'))
    .evaluate((button) => button.scrollIntoView({ block: 'nearest' }));
  await capture('reports-recurring');
  await app.pressButton('Netflix');
  await capture('reports-recurring-sheet');
});

test('a month over budget with long names, large amounts and a pending rate', async ({
  app,
  capture,
  page,
  t,
}) => {
  const { ledger, ...state } = createSampleState(TODAY);
  const bill = { merchant: LONG_MERCHANT, amount: -123_456_789, categoryId: 'housing' };
  const added = [
    ...['2025-12-20', '2026-01-20', '2026-02-20'].map((date) => buildTransaction({ ...bill, date })),
    buildTransaction({ ...bill, date: TODAY, amount: -234_567_890, merchant: `Neue ${LONG_MERCHANT}` }),
    buildTransaction({ date: TODAY, currency: 'XAF' }),
  ];
  await app.launch({ ...state, ledger: applyLedgerChange(ledger, { added }) });
  await capture('home-over-budget');
  await app.getButton(LONG_MERCHANT).first().scrollIntoViewIfNeeded();
  await capture('home-long-bill');
  await app.openTab('Reports');
  await capture('reports-category-large');
  for (const kind of ['merchant', 'month'] as const) {
    await page.getByRole('tab', { name: t(`reports.kinds.${kind}`) }).click();
    await capture(`reports-${kind}-large`);
  }
  await app.pressButton(LONG_MERCHANT);
  await capture('reports-recurring-sheet-large');
});

test('a month without spending', async ({ app, capture, t }) => {
  await app.launch({ ledger: buildLedger([buildTransaction({ date: '2026-02-10' })]) });
  await capture('home-no-spending');
  await app.openTab('Reports');
  await app.pressButton(t('common.nextMonth'));
  await capture('reports-no-spending');
});

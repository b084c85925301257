import { buildLedger, buildReceipt, buildTransaction } from '../../support/buildTransaction';
import { test } from '../support/fixtures';
import { importStatement } from '../support/importStatement';

const STATEMENT = `Date,Description,Amount,Currency,Status
2026-03-18,COFFEE FELLOWS 2231,-4.20,EUR,Completed
2026-03-17,Deutsche Bahn,-39.90,EUR,Pending
2026-03-16,dm-drogerie markt,-12.35,EUR,Completed
2026-03-15,POS ZORBLAX 4412,-18.00,EUR,Completed
2026-03-14,Internationale Wohnungsbaugesellschaft Rhein-Neckar-Odenwald,-1234567.89,EUR,Completed
2026-03-13,Lindwerk AG salary,2875.42,EUR,Completed
2026-03-11,COFFEE FELLOWS 2231,-3.80,EUR,Completed
2026-03-19,REWE Markt 4412,-21.46,EUR,Completed
2026-03-05,Netflix,-13.99,EUR,Completed
2026-03-12,Geldautomat Alexanderplatz,-100.00,EUR,Completed
2026-03-03,To savings,-250.00,EUR,Completed
2026-03-32,Bäckerei Ammer,-6.80,EUR,Completed
2026-03-04,Kiosk am Park,-2.00,EUR,Declined`;

const STATE = {
  rules: [{ id: 'coffee', pattern: 'Coffee', matchField: 'merchant' as const, categoryId: 'eatingOut' }],
  ledger: buildLedger([
    buildTransaction({
      source: 'receipt',
      merchant: 'REWE',
      date: '2026-03-19',
      amount: -2146,
      receipt: buildReceipt([{ total: 2146 }]),
    }),
    buildTransaction({ source: 'receipt', merchant: 'Trattoria Roma', date: '2026-03-14', amount: -1800 }),
    buildTransaction({ source: 'statement', merchant: 'Netflix', date: '2026-03-05', amount: -1399 }),
    buildTransaction({
      source: 'statement',
      accountId: 'checking',
      merchant: 'From Visa',
      date: '2026-03-04',
      amount: 25_000,
      categoryId: 'income',
    }),
  ]),
};

test('import review', async ({ app, page, capture, t }) => {
  const openSection = (name: 'new' | 'duplicate' | 'unparseable') =>
    page.getByRole('tab', { name: t(`importReview.groups.${name}`) }).click();

  await app.launch(STATE);
  await importStatement(app, t, STATEMENT);
  await app.getButton(t('importReview.consent.accept')).waitFor();
  await capture('import-review-consent');
  await app.pressButton(t('importReview.consent.decline'));
  await capture('import-review-new');
  await app.getButton('Trattoria Roma').scrollIntoViewIfNeeded();
  await capture('import-review-suggestion');

  await app.pressButton('Trattoria Roma');
  await capture('import-review-suggestion-linked');
  await app.pressButton(t('importReview.unlink'));

  await openSection('duplicate');
  await capture('import-review-duplicates');
  await app.pressButton(t('importReview.showDetails', { merchant: 'REWE Markt' }));
  await capture('import-review-details');
  await app.pressButton(t('common.close'));

  await openSection('unparseable');
  await capture('import-review-unparseable');
  await app.pressButton(t('importReview.skipped.hint'));
  await capture('import-review-skipped');
  await app.pressButton(t('common.close'));

  await openSection('new');
  await app
    .getButton(t('importReview.showDetails', { merchant: 'Coffee Fellows' }))
    .first()
    .click();
  await capture('import-review-details-new');
  await app.pressButton(t('common.close'));
  await app
    .getButton(`${t('common.category')}: ${t('common.categories.eatingOut')}`)
    .first()
    .click();
  await app.selectOption(t('common.categories.groceries'));
  await capture('import-review-merchant-offer');
  await app.pressButton(t('importReview.merchantOffer.accept'));

  await app.pressButton(t('importReview.confirm', { number: 7 }));
  await app.getButton(t('common.undo')).waitFor();
  await capture('import-review-saved');
  await app.openAddAction('import');
  await app.pressButton(t('import.history'));
  await capture('import-history');
  await app.pressButton(t('importReview.history.undo'));
  await capture('import-history-undo');
  await app.pressButton(t('importReview.history.undo'));
  await capture('import-history-empty');
});

test('import review without transactions', async ({ app, capture, t }) => {
  await app.launch();
  await importStatement(app, t, 'Date,Description,Amount,Status\n2026-03-18,Kiosk am Park,-2.00,Declined');
  await app.getText(t('importReview.empty.title')).waitFor();
  await capture('import-review-empty');
});

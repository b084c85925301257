import type { Transaction } from '../../../app/src/domain/ledger/transaction';
import { linkTransactions } from '../../../app/src/domain/matching/linkTransactions';
import { createSampleTransactions } from '../../../dev/sampleData/createSampleTransactions';
import { buildLedger, buildReceipt, buildTransaction } from '../../support/buildTransaction';
import { test, TODAY } from '../support/fixtures';

const YESTERDAY = '2026-03-18';
const LONG_MERCHANT = 'Internationales Einrichtungshaus für Wohnkultur und Handwerk';

const receipt = buildReceipt([
  { name: 'Caffè crema 1 kg', total: 999, discount: 200 },
  { name: 'Bananen', total: 146, qty: '0.734', unitPrice: '1.99' },
  { name: 'Spülmittel', total: 185, categoryId: 'household' },
]);
const bankRow = buildTransaction({
  source: 'statement',
  merchant: 'REWE SAGT DANKE 4412 BERLIN',
  date: TODAY,
  amount: -1330,
});

const TRANSACTIONS: Transaction[] = [
  linkTransactions(
    buildTransaction({ source: 'receipt', merchant: 'REWE', date: TODAY, amount: -1330, receipt }),
    bankRow,
  ),
  buildTransaction({
    merchant: LONG_MERCHANT,
    date: YESTERDAY,
    amount: -123_456_789,
    categoryId: 'household',
    note: 'Kitchen and terrace',
  }),
  buildTransaction({
    source: 'applepay',
    merchant: 'Blue Bottle',
    date: YESTERDAY,
    amount: -650,
    currency: 'USD',
    baseAmount: -597,
    fxRate: '0.9181050312',
    fxDate: YESTERDAY,
    categoryId: 'eatingOut',
  }),
  buildTransaction({
    merchant: 'Apteka',
    date: YESTERDAY,
    amount: -4200,
    currency: 'PLN',
    categoryId: 'health',
  }),
  buildTransaction({
    merchant: 'Souk Semmarine',
    date: '2026-03-17',
    amount: -35_000,
    currency: 'MAD',
    categoryId: 'shopping',
  }),
  buildTransaction({
    merchant: 'Riad Yasmine',
    date: '2026-03-17',
    amount: -120_000,
    currency: 'MAD',
    categoryId: 'travel',
  }),
  buildTransaction({
    source: 'receipt',
    merchant: 'Osteria Uno',
    date: '2026-03-16',
    amount: -4890,
    categoryId: 'eatingOut',
  }),
  buildTransaction({ source: 'statement', merchant: 'Gastro GmbH', date: '2026-03-16', amount: -4890 }),
];

const STATE = {
  ledger: buildLedger([...TRANSACTIONS, ...createSampleTransactions('2026-03-15', 60)]),
  rates: { 'MAD/EUR': { '2026-03-17': null } },
};

test('transaction list', async ({ app, capture, page, t }) => {
  await app.launch(STATE);
  await app.openTab('Transactions');
  await capture('transactions-list');
  await app.pressButton(t('transactions.rates.review'));
  await capture('transactions-missing-rates');
  await app.pressButton(t('transactions.rates.enterForAll'));
  await app.getField(t('transactions.rates.fieldLabel', { from: 'MAD', to: 'EUR' })).fill('0.093');
  await capture('transactions-rate-sheet');
  await app.pressButton(t('common.cancel'));
  await app.setOnline(false);
  await capture('transactions-missing-rates-offline');
  await app.pressButton(t('common.back'));

  const searchField = app.getField(t('transactions.list.searchPlaceholder'));
  await searchField.fill('banan');
  await capture('transactions-search');
  await searchField.fill('zeppelin');
  await capture('transactions-no-match');
  await app.pressButton(t('transactions.list.noMatch.action'));
  await page.getByRole('button', { name: t('common.date'), exact: true }).click();
  await capture('transactions-filter-date');
  await app.pressButton(t('transactions.filters.presets.thisMonth'));
  await page.getByRole('button', { name: t('common.category'), exact: true }).click();
  await page.getByRole('checkbox', { name: t('common.categories.groceries') }).click();
  await capture('transactions-filter-category');
  await app.pressButton(t('common.done'));
  await capture('transactions-filtered');
});

test('transactions behind a figure', async ({ app, capture, t }) => {
  await app.launch(STATE);
  await app.openTab('Reports');
  await app.pressButton(new RegExp(`^${t('common.categories.groceries')}`));
  await capture('transactions-figure');
});

test('transaction detail', async ({ app, capture, page, t }) => {
  async function openTransaction(merchant: string) {
    await app.getField(t('transactions.list.searchPlaceholder')).fill(merchant);
    await app.getButton(merchant).first().click();
  }

  await app.launch(STATE);
  await app.openTab('Transactions');
  await openTransaction('REWE');
  await capture('transactions-detail-receipt');
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture('transactions-detail-sources');
  await app.pressButton(t('transactions.links.unlink'));
  await capture('transactions-detail-unlink');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.back'));
  for (const [merchant, name] of [
    ['Blue Bottle', 'foreign'],
    ['Apteka', 'pending'],
    ['Osteria Uno', 'suggested-link'],
  ]) {
    await openTransaction(merchant);
    await capture(`transactions-detail-${name}`);
    await app.pressButton(t('common.back'));
  }
  await openTransaction(LONG_MERCHANT);
  await capture('transactions-detail-long');
  await app.pressButton(t('common.edit'));
  await capture('transactions-form-edit');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.delete'));
  await capture('transactions-deleted');
});

test('manual entry', async ({ app, capture, t }) => {
  await app.launch(STATE);
  await app.openAddAction('manual');
  await capture('transactions-form-blank');
  await app.pressButton(t('common.save'));
  await capture('transactions-form-error');
  await app.getField(t('common.amount')).fill('12.50');
  await app.getField(t('common.merchant')).fill('Trattoria Roma');
  await capture('transactions-form');
  await app.pressButton(t('transactions.kinds.expense'));
  await capture('transactions-form-kind');
  await app.selectOption(t('transactions.kinds.income'));
  await capture('transactions-form-income');
});

test('no transactions', async ({ app, capture }) => {
  await app.launch();
  await app.openTab('Transactions');
  await capture('transactions-empty');
});

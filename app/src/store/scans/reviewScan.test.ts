import { expect, test } from 'vitest';

import { editScan, saveScan, selectReviewMatch } from './reviewScan';
import { selectReview } from './scanSelectors';
import { CANNED_RECEIPT } from '../../../../test/fakeServer/cannedReplies';
import { buildScansState } from '../../../../test/support/buildScansState';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestStore } from '../../../../test/support/createTestStore';
import { listTransactions } from '../../domain/ledger/ledger';
import { accountDeleted } from '../accounts/accountsSlice';
import { loadStore } from '../loadStore';
import { flushStorage } from '../persistence/flushStorage';

const bankRow = buildTransaction({
  id: 'bank',
  source: 'statement',
  merchant: 'REWE',
  date: '2026-03-19',
  amount: -2146,
});

const launchWithTwoScans = (transactions = []) =>
  createTestStore({
    scans: buildScansState([CANNED_RECEIPT, CANNED_RECEIPT]),
    ledger: buildLedger(transactions),
  });
const getDraft = (store, scanId) => selectReview(store.getState(), scanId).draft;
const changeDraft = (store, scanId, changes) =>
  store.dispatch(editScan(scanId, { ...getDraft(store, scanId), ...changes }));

function changeFirstItem(store, scanId, changes) {
  const { receipt } = getDraft(store, scanId);
  const [firstItem, ...otherItems] = receipt.items;
  changeDraft(store, scanId, {
    receipt: { ...receipt, items: [{ ...firstItem, ...changes }, ...otherItems] },
  });
}

test('saves a scan as a purchase with its items', async () => {
  const { store } = await launchWithTwoScans();

  store.dispatch(saveScan('scan-0'));

  const [transaction] = listTransactions(store.getState().ledger);
  expect(transaction).toMatchObject({ merchant: 'REWE', date: '2026-03-18', baseAmount: -2146 });
  expect(transaction.receipt.items).toHaveLength(6);
});

test('saves a scan only once', async () => {
  const { store } = await launchWithTwoScans();

  store.dispatch(saveScan('scan-0'));
  store.dispatch(saveScan('scan-0'));

  expect(listTransactions(store.getState().ledger)).toHaveLength(1);
});

test('keeps an unsaved edit across a restart', async () => {
  const { store, services } = await launchWithTwoScans();
  changeDraft(store, 'scan-0', { store: 'Rewe City' });
  await store.dispatch(flushStorage());

  expect(getDraft(await loadStore(services), 'scan-0').store).toBe('Rewe City');
});

test('gives the next receipt a corrected store name', async () => {
  const { store } = await launchWithTwoScans();
  changeDraft(store, 'scan-0', { store: 'Rewe City' });

  store.dispatch(saveScan('scan-0'));

  expect(getDraft(store, 'scan-1').store).toBe('Rewe City');
});

test('gives the next receipt a corrected item name and category', async () => {
  const { store } = await launchWithTwoScans();
  changeFirstItem(store, 'scan-0', { name: 'Coffee beans', categoryId: 'eatingOut' });

  store.dispatch(saveScan('scan-0'));

  expect(getDraft(store, 'scan-1').receipt.items[0]).toMatchObject({
    name: 'Coffee beans',
    categoryId: 'eatingOut',
  });
});

test('proposes a rule after the same item is corrected twice', async () => {
  const { store } = await launchWithTwoScans();
  changeFirstItem(store, 'scan-0', { categoryId: 'eatingOut' });
  changeFirstItem(store, 'scan-1', { categoryId: 'eatingOut' });
  store.dispatch(saveScan('scan-0'));

  expect(store.dispatch(saveScan('scan-1'))).toEqual([
    { pattern: 'Caffè crema 1 kg', matchField: 'item', categoryId: 'eatingOut' },
  ]);
});

test('warns about a receipt that is scanned twice', async () => {
  const { store } = await launchWithTwoScans();

  store.dispatch(saveScan('scan-0'));

  expect(selectReviewMatch(store.getState(), 'scan-1').kind).toBe('duplicate');
});

test('links a receipt with its statement row', async () => {
  const { store } = await launchWithTwoScans([bankRow]);

  store.dispatch(saveScan('scan-0'));

  expect(listTransactions(store.getState().ledger)).toMatchObject([{ id: 'bank', receipt: { total: 2146 } }]);
});

test('keeps a receipt apart when the user declines the link', async () => {
  const { store } = await launchWithTwoScans([bankRow]);
  changeDraft(store, 'scan-0', { linkChoice: { transactionId: 'bank', isLinked: false } });

  store.dispatch(saveScan('scan-0'));

  expect(listTransactions(store.getState().ledger)).toHaveLength(2);
});

test('moves a draft off a deleted account', async () => {
  const { store } = await launchWithTwoScans();
  changeDraft(store, 'scan-0', { accountId: 'cash' });

  store.dispatch(accountDeleted({ accountId: 'cash', replacementId: 'checking' }));

  expect(getDraft(store, 'scan-0').accountId).toBe('checking');
});

test('does not apply an Income rule to a purchase', async () => {
  const rules = [{ id: 'salary', pattern: 'REWE', matchField: 'merchant', categoryId: 'income' }];
  const { store } = await createTestStore({ rules, scans: buildScansState([CANNED_RECEIPT]) });

  store.dispatch(saveScan('scan-0'));

  expect(listTransactions(store.getState().ledger)[0].categoryId).toBe('groceries');
});

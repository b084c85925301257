import { describe, expect, it } from 'vitest';

import {
  addEntry,
  deleteTransaction,
  restoreTransaction,
  updateReceipt,
  updateTransaction,
} from './transactionThunks';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestStore } from '../../../../test/support/createTestStore';
import { applyItemSum, recategorizeTransaction } from '../../domain/entry/editTransaction';
import { applyEntry, type TransactionEntry } from '../../domain/entry/transactionEntry';
import { listTransactions } from '../../domain/ledger/ledger';
import { splitByCategory, sumSpending } from '../../domain/ledger/spending';
import { linkTransactions } from '../../domain/matching/linkTransactions';

const entry: TransactionEntry = {
  kind: 'expense',
  amount: 1000,
  currency: 'EUR',
  date: '2026-03-10',
  merchant: 'Corner Shop',
  categoryId: 'groceries',
  accountId: 'visa',
  note: '',
};
const receipt = buildReceipt([
  { name: 'Milk', total: 700 },
  { name: 'Soap', total: 300, categoryId: 'household' },
]);
const scanned = buildTransaction({ source: 'receipt', receipt });

async function launchStore(transactions = [scanned]) {
  const { store } = await createTestStore({ ledger: buildLedger(transactions) });
  return {
    dispatch: store.dispatch,
    getTransactions: () => listTransactions(store.getState().ledger),
    getCorrections: () => store.getState().corrections.categories,
  };
}

describe('manual entry', () => {
  it.each([
    ['expense', 1000],
    ['refund', -1000],
    ['income', 0],
  ] as const)('counts an entry of kind %s as spending of %i', async (kind, expectedAmount) => {
    const { dispatch, getTransactions } = await launchStore([]);
    dispatch(addEntry({ ...entry, kind }));
    expect(getTransactions()).toHaveLength(1);
    expect(sumSpending(getTransactions()).amount).toBe(expectedAmount);
  });

  it('records a correction when the suggested category is changed', async () => {
    const { dispatch, getCorrections } = await launchStore([]);
    dispatch(addEntry(entry, 'shopping'));
    expect(getCorrections()).toMatchObject([{ fromCategoryId: 'shopping', toCategoryId: 'groceries' }]);
  });
});

describe('recategorising', () => {
  it('moves all spending of a receipt', () => {
    expect(splitByCategory(recategorizeTransaction(scanned, 'travel'))).toEqual([
      { categoryId: 'travel', amount: 1000 },
    ]);
  });

  it('records a correction for the merchant', async () => {
    const { dispatch, getCorrections } = await launchStore();
    dispatch(updateTransaction(scanned, recategorizeTransaction(scanned, 'travel')));
    expect(getCorrections()).toMatchObject([{ merchant: 'Corner Shop', toCategoryId: 'travel' }]);
  });

  it('records no correction without a merchant', async () => {
    const unnamed = buildTransaction({ merchant: '' });
    const { dispatch, getCorrections } = await launchStore([unnamed]);
    dispatch(updateTransaction(unnamed, recategorizeTransaction(unnamed, 'travel')));
    expect(getCorrections()).toEqual([]);
  });

  it('records a correction for an item alone, although the main category follows it', async () => {
    const { dispatch, getCorrections, getTransactions } = await launchStore();
    const [milk, soap] = receipt.items;
    dispatch(updateReceipt(scanned, { ...receipt, items: [{ ...milk, categoryId: 'health' }, soap] }));
    expect(getTransactions()[0].categoryId).toBe('health');
    expect(getCorrections()).toMatchObject([{ itemName: 'Milk', toCategoryId: 'health' }]);
  });
});

describe('editing', () => {
  it('leaves the origins unchanged', () => {
    expect(applyEntry(scanned, { ...entry, amount: 5, date: '2025-01-01' }).origins).toEqual(scanned.origins);
  });

  it('keeps the categories of the items when another field changes', () => {
    expect(applyEntry(scanned, { ...entry, note: 'Party' }).receipt).toEqual(receipt);
  });

  it("keeps a receipt's printed numbers in a currency with three decimals", () => {
    expect(applyEntry(scanned, { ...entry, amount: 10_000, currency: 'KWD' }).receipt).toMatchObject({
      currency: 'KWD',
      total: 10_000,
      items: [{ total: 7000 }, { total: 3000 }],
    });
  });

  it('keeps the sign of income that was paid back', () => {
    const reversal = buildTransaction({ categoryId: 'income' });
    expect(applyEntry(reversal, { ...entry, kind: 'income' }).amount).toBe(-1000);
  });

  it('takes the sum of edited items as the amount on request', () => {
    expect(applyItemSum(scanned, { ...receipt, items: receipt.items.slice(1) }).amount).toBe(-300);
  });

  it("keeps the bank's amount when the items of a linked receipt change", () => {
    const linked = linkTransactions(scanned, buildTransaction({ source: 'statement' }));
    expect(applyItemSum(linked, { ...receipt, items: receipt.items.slice(1) }).amount).toBe(-1000);
  });
});

describe('deleting', () => {
  it('is undone exactly once', async () => {
    const { dispatch, getTransactions } = await launchStore();
    dispatch(deleteTransaction(scanned));
    expect(getTransactions()).toEqual([]);
    dispatch(restoreTransaction(scanned));
    dispatch(restoreTransaction(scanned));
    expect(getTransactions()).toEqual([scanned]);
  });
});

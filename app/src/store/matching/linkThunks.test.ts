import { describe, expect, it, vi } from 'vitest';

import { linkSavedTransactions, selectSuggestedLink, unlinkTransaction } from './linkThunks';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestStore } from '../../../../test/support/createTestStore';
import { findTransaction, listTransactions } from '../../domain/ledger/ledger';
import { changeLedger } from '../ledger/changeLedger';

const receipt = buildTransaction({
  source: 'receipt',
  accountId: 'cash',
  note: 'Lunch',
  receipt: buildReceipt([{ total: 1000 }]),
});
const bankRow = buildTransaction({
  source: 'statement',
  date: '2026-03-12',
  merchant: 'Zorblax',
  categoryId: 'other',
});

async function createLinkedStore() {
  const { store } = await createTestStore({ ledger: buildLedger([receipt, bankRow]) });
  store.dispatch(linkSavedTransactions(receipt.id, bankRow.id));
  return store;
}

describe('links between saved transactions', () => {
  it('suggests the other record of the purchase', async () => {
    const { store } = await createTestStore({ ledger: buildLedger([receipt, bankRow]) });
    expect(selectSuggestedLink(store.getState(), bankRow)).toEqual(receipt);
  });

  it('leaves one transaction after a link', async () => {
    const store = await createLinkedStore();
    expect(listTransactions(store.getState().ledger)).toMatchObject([
      { id: receipt.id, accountId: 'visa', note: 'Lunch' },
    ]);
  });

  it('restores both transactions when the link is undone', async () => {
    const store = await createLinkedStore();
    store.dispatch(unlinkTransaction(receipt.id));
    expect(listTransactions(store.getState().ledger)).toMatchObject([bankRow, receipt]);
  });

  it('gives an edited amount to the bank row and an edited merchant to the receipt', async () => {
    const store = await createLinkedStore();
    const linked = findTransaction(store.getState().ledger, receipt.id);
    store.dispatch(changeLedger({ updated: [{ ...linked, amount: -1100, merchant: 'Renamed' }] }));
    store.dispatch(unlinkTransaction(receipt.id));
    expect(listTransactions(store.getState().ledger)).toMatchObject([
      { amount: -1100, merchant: 'Zorblax' },
      { amount: -1000, merchant: 'Renamed' },
    ]);
  });
});

describe('a foreign receipt', () => {
  it('is linked to its bank row once it has a rate', async () => {
    const foreignReceipt = buildTransaction({ source: 'receipt', currency: 'USD' });
    const ledger = buildLedger([foreignReceipt, buildTransaction({ source: 'statement', amount: -935 })]);
    const { store } = await createTestStore({ ledger });
    const manualRate = { currency: 'USD', baseCurrency: 'EUR', rate: '0.92' };
    store.dispatch(changeLedger({ updated: [{ ...foreignReceipt, manualRate }] }));
    await vi.waitFor(() =>
      expect(listTransactions(store.getState().ledger)).toMatchObject([
        { id: foreignReceipt.id, amount: -935, currency: 'EUR' },
      ]),
    );
  });
});

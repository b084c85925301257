import { describe, expect, it } from 'vitest';

import { importRows, undoBatch } from '../../../../test/imports/importRows';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { listTransactions } from '../ledger/ledger';
import { linkTransactions } from '../matching/linkTransactions';

const editAll = (ledger, edit) => buildLedger(listTransactions(ledger).map(edit));
const SECOND = { batchId: 'second' };

describe('createUndoChange', () => {
  const receipt = buildTransaction({
    source: 'receipt',
    accountId: 'checking',
    receipt: buildReceipt([{ total: 1000 }]),
  });
  const pendingLedger = importRows([{ isPending: true }]);
  const postedRows = [{ date: '2026-03-12', amount: -1200 }];
  const savingsLedger = importRows([{ amount: 1000 }], {}, { accountId: 'checking' });

  it('removes a row that was edited since', () => {
    const ledger = editAll(importRows([{}]), (saved) => ({ ...saved, date: '2020-01-01', amount: -1 }));
    expect(undoBatch(ledger, 'first')).toEqual({});
  });

  it('restores a linked receipt', () => {
    expect(listTransactions(undoBatch(importRows([{}], buildLedger([receipt])), 'first'))).toEqual([receipt]);
  });

  it('keeps the edits made to a linked receipt', () => {
    const edits = { merchant: 'Renamed', note: 'Birthday', categoryId: 'health' };
    const ledger = editAll(importRows([{}], buildLedger([receipt])), (saved) => ({ ...saved, ...edits }));
    expect(listTransactions(undoBatch(ledger, 'first'))).toEqual([{ ...receipt, ...edits }]);
  });

  it('keeps a receipt that was linked after the import', () => {
    const ledger = editAll(importRows([{}]), (saved) => linkTransactions(saved, receipt));
    expect(listTransactions(undoBatch(ledger, 'first'))).toEqual([receipt]);
  });

  it('does not return a receipt to an account that was deleted', () => {
    const ledger = importRows([{}], buildLedger([{ ...receipt, accountId: 'deleted' }]));
    expect(listTransactions(undoBatch(ledger, 'first'))).toMatchObject([{ accountId: 'visa' }]);
  });

  it('restores a replaced pending row', () => {
    expect(undoBatch(importRows(postedRows, pendingLedger, SECOND), 'second')).toEqual(pendingLedger);
  });

  it('keeps the posted row when the import of its pending row is undone', () => {
    const ledger = undoBatch(importRows(postedRows, pendingLedger, SECOND), 'first');
    expect(listTransactions(ledger)).toMatchObject(postedRows);
  });

  it('counts the saved side of a transfer again', () => {
    expect(undoBatch(importRows([{}], savingsLedger, SECOND), 'second')).toEqual(savingsLedger);
  });

  it('counts the later side of a transfer when the earlier import is undone', () => {
    expect(undoBatch(importRows([{}], savingsLedger, SECOND), 'first')).toEqual(importRows([{}], {}, SECOND));
  });

  it('keeps a side excluded that the user had marked as a transfer', () => {
    const markedLedger = editAll(savingsLedger, (saved) => ({ ...saved, excludeReason: 'transfer' }));
    expect(undoBatch(importRows([{}], markedLedger, SECOND), 'second')).toEqual(markedLedger);
  });
});

import { expect, test, vi } from 'vitest';

import { applyLedgerChange, findTransaction, listTransactions, memoizeByMonth } from './ledger';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';

const february = buildTransaction({ id: 'february', date: '2026-02-20' });
const earlyMarch = buildTransaction({ id: 'earlyMarch', date: '2026-03-01' });
const lateMarch = buildTransaction({ id: 'lateMarch', date: '2026-03-30' });
const ledger = buildLedger([earlyMarch, february, lateMarch]);

test('lists transactions newest first', () => {
  expect(listTransactions(ledger)).toEqual([lateMarch, earlyMarch, february]);
});

test('includes both ends of a range', () => {
  expect(listTransactions(ledger, { startDate: '2026-02-20', endDate: '2026-03-01' })).toEqual([
    earlyMarch,
    february,
  ]);
});

test('finds a transaction in any month', () => {
  expect(findTransaction(ledger, 'february')).toBe(february);
});

test('moves an updated transaction to its new month', () => {
  const moved = { ...lateMarch, date: '2026-02-25' };

  expect(applyLedgerChange(ledger, { updated: [moved] })).toEqual({
    '2026-02': [moved, february],
    '2026-03': [earlyMarch],
  });
});

test('drops a month that becomes empty', () => {
  expect(Object.keys(applyLedgerChange(ledger, { removedIds: ['february'] }))).toEqual(['2026-03']);
});

test('keeps the array of an untouched month', () => {
  const changedLedger = applyLedgerChange(ledger, { updated: [{ ...february, amount: -1 }] });

  expect(changedLedger['2026-03']).toBe(ledger['2026-03']);
});

test('computes a memoized result once for each month', () => {
  const countRows = vi.fn((transactions) => transactions.length);
  const getRowCount = memoizeByMonth(countRows);

  getRowCount(ledger['2026-03']);
  getRowCount(ledger['2026-03']);

  expect(countRows).toHaveBeenCalledTimes(1);
});

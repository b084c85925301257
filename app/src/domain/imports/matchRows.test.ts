import { describe, expect, it } from 'vitest';

import { createReview, importRows } from '../../../../test/imports/importRows';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { listTransactions } from '../ledger/ledger';

const getKinds = (rows, ledger, options) =>
  createReview(rows, ledger, options).rows.map(({ match }) => match?.kind ?? 'none');
const buildReceiptLedger = (fields = {}) => buildLedger([buildTransaction({ source: 'receipt', ...fields })]);
const editAll = (ledger, fields) =>
  buildLedger(listTransactions(ledger).map((saved) => ({ ...saved, ...fields })));

describe('duplicates', () => {
  it('keeps two equal rows of one file as two purchases', () => {
    expect(getKinds([{}, {}], {})).toEqual(['none', 'none']);
  });

  it('matches each saved row once', () => {
    expect(getKinds([{}, {}], importRows([{}]))).toEqual(['duplicate', 'none']);
  });

  it.each([
    ['2026-03-08', 'none'],
    ['2026-03-09', 'duplicate'],
    ['2026-03-11', 'duplicate'],
    ['2026-03-12', 'none'],
  ])('treats %s against 10 March as %s', (date, kind) => {
    expect(getKinds([{ date }], importRows([{}]))).toEqual([kind]);
  });

  it('gives the saved row to the row of the same date first', () => {
    expect(getKinds([{ date: '2026-03-09' }, {}], importRows([{}]))).toEqual(['none', 'duplicate']);
  });

  it('ignores references and store numbers in the description', () => {
    expect(getKinds([{ description: 'CARD PAYMENT TO CORNER SHOP 4412' }], importRows([{}]))).toEqual([
      'duplicate',
    ]);
  });

  it.each([
    ['a refund of the purchase', { amount: 1000 }],
    ['another merchant', { description: 'Bramble Hardware' }],
    ['another currency', { currency: 'USD' }],
  ])('does not take %s for a duplicate', (_name, row) => {
    expect(getKinds([row], importRows([{}]))).toEqual(['none']);
  });

  it('does not match a row of another account', () => {
    expect(getKinds([{}], importRows([{}]), { accountId: 'checking' })).toEqual(['none']);
  });

  it('finds a row whose date, amount and merchant were edited', () => {
    const ledger = editAll(importRows([{}]), { date: '2025-01-01', amount: -1, merchant: 'Renamed' });
    expect(getKinds([{}], ledger)).toEqual(['duplicate']);
  });

  it('finds a row that was moved to the account', () => {
    const ledger = editAll(importRows([{}]), { accountId: 'checking' });
    expect(getKinds([{}], ledger, { accountId: 'checking' })).toEqual(['duplicate']);
  });

  it('groups a repeated cash withdrawal as a duplicate', () => {
    const rows = [{ description: 'ATM', isCashWithdrawal: true }];
    expect(createReview(rows, importRows(rows)).rowsByGroup.duplicate).toHaveLength(1);
  });
});

describe('pending rows', () => {
  const pendingRow = { isPending: true };

  it.each([
    ['the same date and amount', {}],
    ['a later date', { date: '2026-03-16' }],
    ['a tip', { date: '2026-03-12', amount: -1200 }],
    ['a far larger amount', { date: '2026-03-12', amount: -6500 }],
  ])('settles a pending row with a posted row that has %s', (_name, row) => {
    expect(getKinds([row], importRows([pendingRow]))).toEqual(['settlement']);
  });

  it('prefers the posted row whose amount is close', () => {
    const rows = [{ amount: -300 }, { date: '2026-03-12', amount: -1150 }];
    expect(getKinds(rows, importRows([pendingRow]))).toEqual(['none', 'settlement']);
  });

  it('does not settle a row that the file still lists as pending', () => {
    expect(getKinds([{ date: '2026-03-11' }, pendingRow], importRows([pendingRow]))).toEqual([
      'none',
      'duplicate',
    ]);
  });

  it('does not settle a purchase with its refund', () => {
    expect(getKinds([{ amount: 1000 }], importRows([pendingRow]))).toEqual(['none']);
  });

  it('recognises a replaced pending row in the older file', () => {
    const ledger = importRows([{ date: '2026-03-12', amount: -1200 }], importRows([pendingRow]), {
      batchId: 'second',
    });
    expect(getKinds([pendingRow], ledger)).toEqual(['duplicate']);
  });

  it('does not add a pending row whose posted row was imported first', () => {
    expect(getKinds([pendingRow], importRows([{ date: '2026-03-12', amount: -1200 }]))).toEqual([
      'alreadyPosted',
    ]);
  });
});

describe('transfers', () => {
  const savingsLedger = importRows(
    [{ description: 'From Visa', amount: 1000 }],
    {},
    { accountId: 'checking' },
  );

  it.each([
    ['2026-03-07', 'transfer'],
    ['2026-03-13', 'transfer'],
    ['2026-03-14', 'none'],
  ])('treats the opposite amount on %s as %s', (date, kind) => {
    expect(getKinds([{ date }], savingsLedger)).toEqual([kind]);
  });

  it('does not pair a saved side twice', () => {
    const ledger = importRows([{ description: 'To savings' }], savingsLedger, { batchId: 'second' });
    expect(getKinds([{}], ledger, { accountId: 'cash' })).toEqual(['none']);
  });

  it('does not pair a purchase that has a receipt', () => {
    expect(getKinds([{ amount: 1000 }], buildReceiptLedger(), { accountId: 'checking' })).toEqual(['none']);
  });

  it('links a row to its receipt rather than to an opposite amount', () => {
    const ledger = buildLedger([...listTransactions(savingsLedger), buildTransaction({ source: 'receipt' })]);
    expect(getKinds([{}], ledger)).toEqual(['link']);
  });
});

describe('links', () => {
  it.each([
    ['2026-03-08', 'none'],
    ['2026-03-09', 'link'],
    ['2026-03-15', 'link'],
    ['2026-03-16', 'none'],
  ])('treats a bank date of %s against a receipt of 10 March as %s', (date, kind) => {
    expect(getKinds([{ date }], buildReceiptLedger())).toEqual([kind]);
  });

  it('links a manual entry', () => {
    expect(getKinds([{}], buildLedger([buildTransaction()]))).toEqual(['link']);
  });

  it('only suggests a link to an unlike merchant', () => {
    expect(getKinds([{ description: 'Zorblax' }], buildReceiptLedger())).toEqual(['suggestion']);
  });

  it('only suggests a link to a cash account', () => {
    expect(getKinds([{}], buildReceiptLedger({ accountId: 'cash' }))).toEqual(['suggestion']);
  });

  it('gives a receipt to the similar merchant although an unlike one is nearer', () => {
    expect(getKinds([{ description: 'Zorblax' }, { date: '2026-03-13' }], buildReceiptLedger())).toEqual([
      'none',
      'link',
    ]);
  });

  it('links across currencies by the original amount', () => {
    const row = { amount: -930, originalAmount: -1000, originalCurrency: 'USD' };
    expect(getKinds([row], buildReceiptLedger({ currency: 'USD' }))).toEqual(['link']);
  });

  it.each([
    [-880, 'link'],
    [-960, 'link'],
    [-860, 'none'],
    [-990, 'none'],
  ])('treats %i against a receipt that converts to -920 as %s', (amount, kind) => {
    expect(getKinds([{ amount }], buildReceiptLedger({ currency: 'USD', baseAmount: -920 }))).toEqual([kind]);
  });

  it('needs a similar merchant for the tolerance across currencies', () => {
    const ledger = buildReceiptLedger({ currency: 'USD', baseAmount: -920 });
    expect(getKinds([{ amount: -920, description: 'Zorblax' }], ledger)).toEqual(['none']);
  });
});

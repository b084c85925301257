import { describe, expect, it } from 'vitest';

import { setOutcome, setTicks } from './decisions';
import { importRows } from '../../../../test/imports/importRows';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { listTransactions } from '../ledger/ledger';
import { getBankDescription } from '../ledger/transaction';

const saveRows = (rows, saved = [], decide) =>
  listTransactions(importRows(rows, buildLedger(saved), { decide }));
const tickAll = (isTicked) => (decisions, review) => setTicks(decisions, review.rows, isTicked);
const setFirstOutcome = (outcome) => (decisions, review) => setOutcome(decisions, review.rows[0], outcome);
const getExcludeReasons = (transactions) => transactions.map(({ excludeReason }) => excludeReason);

describe('createImportChange', () => {
  const otherSide = buildTransaction({ accountId: 'checking', amount: 1000, categoryId: 'income' });

  it("keeps the bank's description beside the merchant", () => {
    const [saved] = saveRows([{ description: 'POS LIDL 4412' }]);
    expect([saved.merchant, getBankDescription(saved)]).toEqual(['Lidl', 'POS LIDL 4412']);
  });

  it("keeps a row's own currency and its original amount", () => {
    const money = { currency: 'GBP', originalAmount: -1300, originalCurrency: 'USD' };
    expect(saveRows([money])).toMatchObject([{ currency: 'GBP', origins: [money] }]);
  });

  it('does not save an unticked new row', () => {
    expect(saveRows([{}], [], tickAll(false))).toEqual([]);
  });

  it('saves an unticked cash withdrawal as excluded', () => {
    expect(getExcludeReasons(saveRows([{ isCashWithdrawal: true }]))).toEqual(['cash']);
  });

  it('excludes both sides of a transfer', () => {
    expect(getExcludeReasons(saveRows([{}], [otherSide]))).toEqual(['transfer', 'transfer']);
  });

  it('excludes neither side when the transfer row is ticked', () => {
    expect(getExcludeReasons(saveRows([{}], [otherSide], tickAll(true)))).toEqual([undefined, undefined]);
  });

  it('excludes a new row that the user marked as a transfer', () => {
    expect(getExcludeReasons(saveRows([{}], [], setFirstOutcome('exclude')))).toEqual(['transfer']);
  });

  it("keeps the bank's amount and account and the receipt's store, date and items", () => {
    const receipt = buildReceipt([{ total: 1000 }], { currency: 'USD' });
    const saved = buildTransaction({ source: 'receipt', accountId: 'checking', currency: 'USD', receipt });
    const row = {
      date: '2026-03-12',
      description: 'CORNER SHOP NY',
      amount: -930,
      originalAmount: -1000,
      originalCurrency: 'USD',
    };
    expect(saveRows([row], [saved])).toMatchObject([
      {
        id: saved.id,
        amount: -930,
        currency: 'EUR',
        accountId: 'visa',
        merchant: 'Corner Shop',
        date: '2026-03-10',
        receipt,
      },
    ]);
  });

  it('applies a suggested link only when it is accepted', () => {
    const saved = [buildTransaction({ source: 'receipt' })];
    expect(saveRows([{ description: 'Zorblax' }], saved)).toHaveLength(2);
    expect(saveRows([{ description: 'Zorblax' }], saved, setFirstOutcome('merge'))).toHaveLength(1);
  });

  it("gives a pending row the posted date and amount, and keeps the user's category", () => {
    const pending = { ...saveRows([{ isPending: true }])[0], categoryId: 'health' };
    expect(saveRows([{ date: '2026-03-12', amount: -1200 }], [pending])).toMatchObject([
      { id: pending.id, date: '2026-03-12', amount: -1200, categoryId: 'health' },
    ]);
  });
});

import { describe, expect, it } from 'vitest';

import { findPurchaseMatch } from './findPurchaseMatch';
import { linkTransactions } from './linkTransactions';
import { TEST_STATE } from '../../../../test/imports/importRows';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';

const buildBankRow = (fields = {}) => buildTransaction({ source: 'statement', ...fields });
const findMatch = (fields, ...saved) =>
  findPurchaseMatch(
    buildTransaction({ source: 'receipt', ...fields }),
    buildLedger(saved),
    TEST_STATE.accounts,
  );

describe('findPurchaseMatch', () => {
  it.each([
    ['2026-03-08', undefined],
    ['2026-03-09', 'link'],
    ['2026-03-15', 'link'],
    ['2026-03-16', undefined],
  ])('treats a bank row of %s against a receipt of 10 March as %s', (date, kind) => {
    expect(findMatch({}, buildBankRow({ date }))?.kind).toBe(kind);
  });

  it('prefers a similar merchant to a nearer date', () => {
    const similarRow = buildBankRow({ date: '2026-03-13' });
    expect(findMatch({}, buildBankRow({ merchant: 'Zorblax' }), similarRow)).toEqual({
      kind: 'link',
      transaction: similarRow,
    });
  });

  it.each([
    ['an unlike merchant', { merchant: 'Zorblax' }],
    ['a cash account', { accountId: 'cash' }],
  ])('only suggests the link for %s', (_name, fields) => {
    expect(findMatch(fields, buildBankRow())?.kind).toBe('suggestion');
  });

  it('does not link a cash withdrawal', () => {
    expect(findMatch({}, buildBankRow({ excludeReason: 'cash' }))).toBeUndefined();
  });

  it('warns of a receipt that is scanned again after it was linked', () => {
    const linked = linkTransactions(buildBankRow(), buildTransaction({ source: 'receipt' }));
    expect(findMatch({}, linked)?.kind).toBe('duplicate');
  });

  it("links today's receipt to its bank row although yesterday's receipt is equal", () => {
    const earlierReceipt = buildTransaction({ source: 'receipt', date: '2026-03-09' });
    expect(findMatch({}, earlierReceipt, buildBankRow())?.kind).toBe('link');
  });

  it('takes two equal Apple Pay payments for two purchases', () => {
    expect(findMatch({ source: 'applepay' }, buildTransaction({ source: 'applepay' }))).toBeUndefined();
  });

  it('does not link a receipt to an Apple Pay payment made days later', () => {
    expect(findMatch({}, buildTransaction({ source: 'applepay', date: '2026-03-13' }))).toBeUndefined();
  });
});

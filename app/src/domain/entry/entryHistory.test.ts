import { describe, expect, it } from 'vitest';

import { findKnownMerchant, getEntryHistory, listCategoryShortcuts, suggestMerchants } from './entryHistory';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { SYSTEM_CATEGORIES } from '../ledger/category';

const history = getEntryHistory(
  buildLedger([
    buildTransaction({
      merchant: 'Café Roma',
      categoryId: 'eatingOut',
      date: '2026-03-12',
      accountId: 'cash',
    }),
    buildTransaction({ merchant: 'Café Roma', categoryId: 'travel', date: '2026-02-01' }),
    buildTransaction({ source: 'statement', merchant: 'Rossmann', date: '2026-03-14' }),
    buildTransaction({ source: 'statement', merchant: 'Payroll', categoryId: 'income', amount: 100 }),
    buildTransaction({ source: 'statement', merchant: 'Broker', excludeReason: 'transfer' }),
  ]),
);

const listNames = (text, isIncome = false) =>
  suggestMerchants(history, text, isIncome).map(({ name }) => name);

describe('entry history', () => {
  it('suggests the most used payees before anything is typed', () => {
    expect(listNames('')).toEqual(['Café Roma', 'Rossmann']);
  });

  it('puts names that start with the text first', () => {
    expect(listNames('ro')).toEqual(['Rossmann', 'Café Roma']);
  });

  it('suggests only payers for income', () => {
    expect(listNames('', true)).toEqual(['Payroll']);
  });

  it("knows a merchant's newest category, ignoring case and accents", () => {
    expect(findKnownMerchant(history, 'cafe roma ')?.categoryId).toBe('eatingOut');
  });

  it('remembers the account of the last manual entry', () => {
    expect(history.lastAccountId).toBe('cash');
  });

  it('shows a rarely used selected category as the last of six shortcuts', () => {
    expect(listCategoryShortcuts(history, SYSTEM_CATEGORIES, 'fees')).toEqual([
      'eatingOut',
      'travel',
      'groceries',
      'transport',
      'household',
      'fees',
    ]);
  });
});

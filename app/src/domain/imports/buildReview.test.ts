import { describe, expect, it } from 'vitest';

import { createReview, TEST_STATE } from '../../../../test/imports/importRows';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';

const getCategoryIds = (rows, ledger, options) =>
  createReview(rows, ledger, options).rows.map(({ categorization }) => categorization.categoryId);
const withRule = (pattern, matchField, categoryId) => ({
  rules: [{ id: 'rule', pattern, matchField, categoryId }],
});
const withCorrection = (merchant, toCategoryId) => ({
  corrections: {
    names: [],
    categories: [{ id: 'c', merchant, fromCategoryId: 'other', toCategoryId, at: '' }],
  },
});

describe('merchants', () => {
  it('cleans the merchant out of the description', () => {
    expect(createReview([{ description: 'CARD PAYMENT TO TESCO STORES 3297' }]).rows[0].merchant).toBe(
      'Tesco Stores',
    );
  });

  it('keeps the numbers of a description that names nobody', () => {
    const { rows } = createReview([{ description: '20260310 4471' }, { description: '20260311 9902' }]);
    expect(rows.map(({ merchant }) => merchant)).toEqual(['20260310 4471', '20260311 9902']);
  });
});

describe('categories of purchases', () => {
  it('puts a rule before a correction', () => {
    const options = { ...withRule('Lidl', 'merchant', 'travel'), ...withCorrection('Lidl', 'health') };
    expect(getCategoryIds([{ description: 'LIDL' }], {}, options)).toEqual(['travel']);
  });

  it('puts a correction before a keyword', () => {
    expect(getCategoryIds([{ description: 'LIDL' }], {}, withCorrection('Lidl', 'health'))).toEqual([
      'health',
    ]);
  });

  it('uses the MCC when no keyword fits', () => {
    const rows = [
      { description: 'Zorblax', mcc: '5812' },
      { description: 'LIDL', mcc: '5812' },
      { description: 'Zorblax' },
    ];
    expect(getCategoryIds(rows)).toEqual(['eatingOut', 'groceries', 'other']);
  });

  it('tells rows apart by a number that a rule names', () => {
    const rows = [{ description: 'Zorblax contract 88123' }, { description: 'Zorblax contract 99456' }];
    expect(getCategoryIds(rows, {}, withRule('88123', 'description', 'housing'))).toEqual([
      'housing',
      'other',
    ]);
  });

  it('does not suggest a deleted category', () => {
    const categories = TEST_STATE.categories.filter(({ id }) => id !== 'eatingOut');
    expect(getCategoryIds([{ description: 'Zorblax', mcc: '5812' }], {}, { categories })).toEqual(['other']);
  });

  it('does not make a purchase income because a refund was corrected to Income', () => {
    expect(getCategoryIds([{ description: 'LIDL' }], {}, withCorrection('Lidl', 'income'))).toEqual([
      'groceries',
    ]);
  });
});

describe('positive rows', () => {
  const purchaseLedger = buildLedger([
    buildTransaction({ merchant: 'Lidl', amount: -3000, categoryId: 'household' }),
  ]);

  it('takes a refund keyword for a refund', () => {
    expect(getCategoryIds([{ description: 'LIDL refund', amount: 500 }])).toEqual(['groceries']);
  });

  it('gives a refund the category of the earlier purchase', () => {
    expect(getCategoryIds([{ description: 'LIDL', amount: 3000 }], purchaseLedger)).toEqual(['household']);
  });

  it('finds the earlier purchase in the same file', () => {
    const rows = [{ description: 'LIDL', amount: 500, date: '2026-03-12' }, { description: 'LIDL' }];
    expect(getCategoryIds(rows)).toEqual(['groceries', 'groceries']);
  });

  it.each([
    ['is larger than every purchase', { amount: 3001 }],
    ['precedes the purchase', { amount: 500, date: '2026-03-01' }],
    ['names a salary', { amount: 500, description: 'LIDL · salary' }],
  ])('takes a row that %s for income', (_name, row) => {
    expect(getCategoryIds([{ description: 'LIDL', ...row }], purchaseLedger)).toEqual(['income']);
  });

  it('keeps pay in Income although purchases from that merchant were corrected', () => {
    const rows = [{ description: 'LIDL', amount: 200_000 }];
    expect(getCategoryIds(rows, {}, withCorrection('Lidl', 'household'))).toEqual(['income']);
  });

  it("applies a rule for Income to a merchant's payments and not to purchases there", () => {
    const rows = [{ description: 'LIDL', amount: 500, date: '2026-03-12' }, { description: 'LIDL' }];
    expect(getCategoryIds(rows, {}, withRule('Lidl', 'merchant', 'income'))).toEqual(['income', 'groceries']);
  });

  it('lets a rule decide', () => {
    const rows = [{ description: 'Rent share', amount: 40_000 }];
    expect(getCategoryIds(rows, {}, withRule('rent share', 'description', 'housing'))).toEqual(['housing']);
  });
});

import { sumAmounts } from '@tallyroll/common/money';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createCategoryReport } from './categoryReport';
import { createSpendingFilter } from './createSpendingFilter';
import { getMerchantReport } from './merchantReport';
import { createMonthReport, getAverageSpending, getLastReportMonth } from './monthReport';
import { getChangeRatio, getComparisonSummary, getMonthSummary, getMonthTotal } from './monthSummary';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { type Category, SYSTEM_CATEGORIES } from '../ledger/category';
import type { Ledger } from '../ledger/ledger';
import { filterTransactions } from '../search/filterTransactions';

const MONTH = '2026-03';
const COFFEE: Category = {
  id: 'coffee',
  name: 'Coffee',
  icon: 'cafe',
  color: 'brown',
  isSystem: false,
  parentId: 'eatingOut',
};
const CATEGORIES = [...SYSTEM_CATEGORIES, COFFEE];

const buildMonth = (...fields: Parameters<typeof buildTransaction>[0][]) =>
  buildLedger(fields.map((one) => buildTransaction(one)));
const reportCategories = (ledger: Ledger) => createCategoryReport(getMonthSummary(ledger, MONTH), CATEGORIES);
const listCategoryAmounts = (ledger: Ledger) =>
  reportCategories(ledger).map(({ categoryId, amount }) => [categoryId, amount]);

describe('the month summary', () => {
  it('leaves out income and excluded transactions', () => {
    const ledger = buildMonth(
      { amount: -700 },
      { amount: 90_000, categoryId: 'income' },
      { excludeReason: 'transfer' },
    );
    expect(getMonthSummary(ledger, MONTH)).toMatchObject({ amount: 700, transactionCount: 1 });
  });

  it('counts the transactions that it leaves out for a pending rate', () => {
    expect(getMonthSummary(buildMonth({}, { currency: 'USD' }), MONTH)).toMatchObject({
      amount: 1000,
      pendingCount: 1,
    });
  });

  it('sums item and basket discounts', () => {
    const receipt = buildReceipt([{ total: 1100, discount: 70 }], { receiptDiscount: 100, total: 1000 });
    expect(getMonthSummary(buildMonth({ receipt }), MONTH).saving).toBe(170);
  });

  it('converts the discounts of a foreign receipt', () => {
    const receipt = buildReceipt([{ total: 1600, discount: 320 }], { currency: 'JPY' });
    const ledger = buildMonth({ receipt, amount: -1600, currency: 'JPY', baseAmount: -1000 });
    expect(getMonthSummary(ledger, MONTH).saving).toBe(200);
  });
});

describe('the comparison', () => {
  const ledger = buildMonth({ date: '2026-02-19', amount: -100 }, { date: '2026-02-28', amount: -20 });

  it('uses the same days of the month before for an unfinished month', () => {
    expect(getComparisonSummary(ledger, MONTH, '2026-03-19').amount).toBe(100);
  });

  it('uses all of a shorter month on a day that it lacks', () => {
    expect(getComparisonSummary(ledger, MONTH, '2026-03-30').amount).toBe(120);
  });

  it('uses the whole month before for a finished month', () => {
    expect(getComparisonSummary(ledger, MONTH, '2026-04-02').amount).toBe(120);
  });

  it('has no ratio when the month before had no spending', () => {
    expect(getChangeRatio(500, 0)).toBeUndefined();
  });
});

describe('the category report', () => {
  it('reduces a category by its refunds', () => {
    expect(listCategoryAmounts(buildMonth({ amount: -1000 }, { amount: 300 }))).toEqual([['groceries', 700]]);
  });

  it('splits a receipt by item and spreads its tax in proportion', () => {
    const receipt = buildReceipt([{ total: 600 }, { total: 300, categoryId: 'household' }], {
      addedTax: 100,
      total: 1000,
    });
    expect(listCategoryAmounts(buildMonth({ receipt }))).toEqual([
      ['groceries', 667],
      ['household', 333],
    ]);
  });

  it('includes a child category in its parent and lists it below', () => {
    const [entry] = reportCategories(
      buildMonth({ categoryId: 'eatingOut' }, { categoryId: 'coffee', amount: -400 }),
    );
    expect(entry).toMatchObject({
      categoryId: 'eatingOut',
      amount: 1400,
      children: [{ categoryId: 'coffee', amount: 400 }],
    });
  });

  it('gives no share to a category whose refunds exceed its purchases', () => {
    const entries = reportCategories(buildMonth({}, { categoryId: 'shopping', amount: 400 }));
    expect(entries.map(({ share }) => share)).toEqual([1, 0]);
  });
});

describe('the merchant report', () => {
  it('combines the spellings of one name, largest first', () => {
    const ledger = buildMonth(
      { merchant: 'Lidl', amount: -1500 },
      { merchant: 'REWE Markt GmbH' },
      { merchant: 'Rewe 4412' },
    );
    expect(getMerchantReport(ledger, MONTH)).toMatchObject([
      { merchantKey: 'rewe', amount: 2000, transactionCount: 2 },
      { merchantKey: 'lidl', amount: 1500, transactionCount: 1 },
    ]);
  });
});

describe('the month report', () => {
  it('has 12 months, including those without spending', () => {
    const entries = createMonthReport(buildMonth({ date: '2025-04-01' }, { date: '2025-03-31' }), MONTH);
    expect(entries.map(({ amount }) => amount)).toEqual([1000, ...Array(11).fill(0)]);
  });

  it.each([
    ['2025-04', '2026-03'],
    ['2025-03', '2025-03'],
    ['2024-04', '2025-03'],
    ['2026-05', '2026-05'],
  ])('shows %s among the months up to %s', (month, expected) =>
    expect(getLastReportMonth(month, MONTH)).toBe(expected),
  );

  it('averages the recent finished months that have spending', () => {
    const ledger = buildMonth(
      { date: '2026-01-05' },
      { date: '2026-02-05', amount: -3000 },
      { amount: -99_000 },
    );
    expect(getAverageSpending(ledger, MONTH)).toBe(2000);
  });
});

describe('any ledger', () => {
  const categoryId = fc.constantFrom('groceries', 'eatingOut', 'coffee', 'household', 'income');
  const item = fc.record({ total: fc.integer({ min: -500, max: 5000 }), categoryId });
  const transaction = fc
    .record({
      date: fc.constantFrom('2026-02-28', '2026-03-01', '2026-03-15', '2026-03-31', '2026-04-01'),
      merchant: fc.constantFrom('REWE', 'Rewe 4412', 'Lidl', 'Сільпо', ''),
      amount: fc.integer({ min: -1_000_000, max: 200_000 }),
      categoryId,
      currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
      rate: fc.option(fc.constantFrom(0.6137, 0.3019)),
      excludeReason: fc.constantFrom(undefined, undefined, undefined, 'transfer' as const),
      items: fc.option(fc.array(item, { maxLength: 5 })),
    })
    .map(({ rate, items, ...fields }) => {
      const convertedAmount = rate === null ? null : Math.round(fields.amount * rate);
      const baseAmount = fields.currency === 'EUR' ? fields.amount : convertedAmount;
      return buildTransaction({ ...fields, baseAmount, receipt: items ? buildReceipt(items) : undefined });
    });
  const ledgers = fc.array(transaction, { maxLength: 40, size: 'max' }).map(buildLedger);
  const sumEntries = (entries: readonly { amount: number }[]) =>
    sumAmounts(entries.map(({ amount }) => amount));

  it("has equal category, month and merchant totals and Home's total", () => {
    fc.assert(
      fc.property(ledgers, (ledger) => {
        const homeTotal = getMonthTotal(ledger, MONTH).amount;
        expect(getMonthSummary(ledger, MONTH).amount).toBe(homeTotal);
        expect(sumEntries(reportCategories(ledger))).toBe(homeTotal);
        expect(sumEntries(getMerchantReport(ledger, MONTH))).toBe(homeTotal);
        expect(createMonthReport(ledger, MONTH).at(-1)!.amount).toBe(homeTotal);
      }),
    );
  });

  it('lists transactions that sum to each figure', () => {
    fc.assert(
      fc.property(ledgers, (ledger) => {
        const sumListed = (criteria = {}) =>
          filterTransactions(ledger, createSpendingFilter(MONTH, criteria)).total;
        expect(sumListed()).toEqual(getMonthTotal(ledger, MONTH));
        for (const { categoryIds, amount } of reportCategories(ledger).flatMap((entry) => [
          entry,
          ...entry.children,
        ])) {
          expect(sumListed({ categoryIds }).amount).toBe(amount);
        }
        for (const { merchantKey, amount } of getMerchantReport(ledger, MONTH)) {
          expect(sumListed({ merchantKeys: [merchantKey] }).amount).toBe(amount);
        }
      }),
    );
  });
});

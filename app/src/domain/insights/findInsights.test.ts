import { describe, expect, it } from 'vitest';

import { findInsights } from './findInsights';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { SYSTEM_CATEGORIES } from '../ledger/category';
import { createSeriesDetector } from '../recurring/createSeriesDetector';
import { listRecurringItems } from '../recurring/recurringItem';

function findOfKind(kind, transactions, { today = '2026-03-19', budget } = {}) {
  const ledger = buildLedger(transactions);
  const recurringItems = listRecurringItems(createSeriesDetector()(ledger, '2026-03'), [], today);
  const insights = findInsights({ ledger, categories: SYSTEM_CATEGORIES, budget, recurringItems, today });
  return insights.filter((insight) => insight.kind === kind);
}

function buildDailyPurchases(month, amount, firstDay = 1) {
  return [0, 1, 2, 3, 4].map((index) =>
    buildTransaction({ date: `${month}-0${firstDay + index}`, amount: -amount }),
  );
}

function buildCharges(amountByMonth) {
  return Object.entries(amountByMonth).map(([month, amount]) =>
    buildTransaction({
      date: `${month}-02`,
      merchant: 'Streamly',
      categoryId: 'subscriptions',
      amount: -amount,
    }),
  );
}

function buildMilkPurchase(date, item, merchant = 'Corner Shop') {
  const receipt = buildReceipt([{ name: 'Milk 1 l', ...item }]);
  return buildTransaction({ date, merchant, receipt, amount: -receipt.total });
}

it('finds nothing in an empty ledger', () => {
  const context = { ledger: {}, categories: SYSTEM_CATEGORIES, recurringItems: [], today: '2026-03-19' };
  expect(findInsights(context)).toEqual([]);
});

describe('a category change', () => {
  it('compares with the same days of the previous month', () => {
    const laterPurchase = buildTransaction({ date: '2026-02-25', amount: -90_000 });
    const transactions = [
      ...buildDailyPurchases('2026-02', 1000),
      laterPurchase,
      ...buildDailyPurchases('2026-03', 1500),
    ];
    expect(findOfKind('categoryChange', transactions)).toMatchObject([
      { categoryId: 'groceries', amount: 7500, previousAmount: 5000 },
    ]);
  });

  it('is not reported when it is small', () => {
    const transactions = [...buildDailyPurchases('2026-02', 1000), ...buildDailyPurchases('2026-03', 1100)];
    expect(findOfKind('categoryChange', transactions)).toEqual([]);
  });

  it('is not reported when the records begin partway through the previous month', () => {
    const transactions = [
      ...buildDailyPurchases('2026-02', 1000, 5),
      ...buildDailyPurchases('2026-03', 2000),
    ];
    expect(findOfKind('categoryChange', transactions)).toEqual([]);
  });
});

describe('the budget pace', () => {
  const budget = { month: '2026-01', limit: 31_000, currency: 'EUR', alertAt: [80] };
  const transactions = [buildTransaction({ date: '2026-03-01', amount: -25_000 })];

  it('is the difference from an even share of the budget', () => {
    expect(findOfKind('budgetPace', transactions, { budget })).toMatchObject([{ excessAmount: 6000 }]);
  });

  it('is not reported in the first days of a month', () => {
    expect(findOfKind('budgetPace', transactions, { budget, today: '2026-03-03' })).toEqual([]);
  });
});

describe('a subscription', () => {
  const threeCharges = buildCharges({ '2026-01': 999, '2026-02': 999, '2026-03': 999 });

  it('is new when earlier records lack it', () => {
    const transactions = [buildTransaction({ date: '2025-11-10' }), ...threeCharges];
    expect(findOfKind('newSubscription', transactions)).toHaveLength(1);
  });

  it('is not new when the records begin with it', () => {
    expect(findOfKind('newSubscription', threeCharges)).toEqual([]);
  });

  it('is dearer after its price rose', () => {
    const charges = buildCharges({ '2025-12': 999, '2026-01': 999, '2026-02': 999, '2026-03': 1079 });
    expect(findOfKind('dearerSubscription', charges)).toMatchObject([
      { previousAmount: 999, item: { amount: 1079 } },
    ]);
  });
});

describe('a price rise', () => {
  const earlierPurchase = buildMilkPurchase('2026-02-10', { total: 100 });

  it('compares the unit prices of one product', () => {
    const transactions = [
      earlierPurchase,
      buildMilkPurchase('2026-03-10', { total: 240, qty: '2', unitPrice: '1.20' }),
    ];
    expect(findOfKind('priceRise', transactions)).toMatchObject([
      { previousUnitPrice: '1.00', unitPrice: '1.20' },
    ]);
  });

  it('is not a higher price at another merchant', () => {
    const transactions = [earlierPurchase, buildMilkPurchase('2026-03-10', { total: 120 }, 'Deli')];
    expect(findOfKind('priceRise', transactions)).toEqual([]);
  });

  it('is not the end of a discount', () => {
    const transactions = [
      buildMilkPurchase('2026-02-10', { total: 80, discount: 20 }),
      buildMilkPurchase('2026-03-10', { total: 100 }),
    ];
    expect(findOfKind('priceRise', transactions)).toEqual([]);
  });

  it('is not a price that multiplied', () => {
    expect(
      findOfKind('priceRise', [earlierPurchase, buildMilkPurchase('2026-03-10', { total: 700 })]),
    ).toEqual([]);
  });
});

it('adds up the discounts of the current month', () => {
  const transactions = ['2026-02-10', '2026-03-01', '2026-03-10'].map((date) =>
    buildMilkPurchase(date, { discount: 20 }),
  );
  expect(findOfKind('savings', transactions)).toMatchObject([{ amount: 40 }]);
});

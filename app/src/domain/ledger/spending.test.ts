import { expect, test } from 'vitest';

import { getReceiptSaving, splitByCategory, sumSpending } from './spending';
import { buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';

test('reduces spending by a refund', () => {
  expect(sumSpending([buildTransaction({ amount: -1000 }), buildTransaction({ amount: 300 })]).amount).toBe(
    700,
  );
});

test('leaves out income and excluded transactions', () => {
  const transactions = [
    buildTransaction({ categoryId: 'income', amount: 5000 }),
    buildTransaction({ excludeReason: 'cash' }),
  ];

  expect(sumSpending(transactions).amount).toBe(0);
});

test('counts the transactions whose rate is pending', () => {
  expect(sumSpending([buildTransaction(), buildTransaction({ currency: 'PLN' })])).toEqual({
    amount: 1000,
    pendingCount: 1,
  });
});

test('spreads added tax over the categories of the items', () => {
  const receipt = buildReceipt([{ total: 600 }, { total: 400, categoryId: 'household' }], {
    addedTax: 100,
    total: 1100,
  });

  expect(splitByCategory(buildTransaction({ amount: -1100, receipt }))).toEqual([
    { categoryId: 'groceries', amount: 660 },
    { categoryId: 'household', amount: 440 },
  ]);
});

test('uses the category of the transaction when its items sum to zero', () => {
  const receipt = buildReceipt([{ total: 0, categoryId: 'household' }]);

  expect(splitByCategory(buildTransaction({ receipt }))).toEqual([{ categoryId: 'groceries', amount: 1000 }]);
});

test('adds item and basket discounts to the saving', () => {
  expect(getReceiptSaving(buildReceipt([{ discount: 20 }, { discount: 30 }], { receiptDiscount: 100 }))).toBe(
    150,
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeItemTotal, computeUnitPrice, findMainCategoryId, getSumDifference } from './receiptDetails';
import { buildReceipt } from '../../../../test/support/buildTransaction';

test('tolerates a difference of 0.02', () => {
  expect(getSumDifference(buildReceipt([{ total: 500 }], { total: 502 }))).toBe(0);
});

test('reports a difference of 0.03', () => {
  expect(getSumDifference(buildReceipt([{ total: 500 }], { total: 503 }))).toBe(-3);
});

test('reports a difference of one yen', () => {
  expect(getSumDifference(buildReceipt([{ total: 500 }], { total: 499, currency: 'JPY' }))).toBe(1);
});

test('includes the basket discount, tax and tip in the sum', () => {
  const charges = { receiptDiscount: 100, addedTax: 40, otherCharges: 60, total: 500 };

  expect(getSumDifference(buildReceipt([{ total: 500 }], charges))).toBe(0);
});

test('computes the total of a weighed item with a discount', () => {
  expect(computeItemTotal({ qty: '0.734', unitPrice: '1.99', discount: 20 }, 'EUR')).toBe(126);
});

test('computes a unit price that gives the total back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50_000 }),
      fc.integer({ min: -1e6, max: 1e6 }),
      fc.nat(1000),
      (grams, total, discount) => {
        const item = { qty: String(grams / 1000), total, discount };
        expect(computeItemTotal({ ...item, unitPrice: computeUnitPrice(item, 'EUR') }, 'EUR')).toBe(total);
      },
    ),
  );
});

test('finds the category with the largest sum', () => {
  const { items } = buildReceipt([{ total: 500, categoryId: 'health' }, { total: 300 }, { total: 300 }]);

  expect(findMainCategoryId(items)).toBe('groceries');
});

import { expect, test } from 'vitest';

import { applyRule, listRuleMatches } from './applyRule';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';

const rule = { id: 'rule', pattern: 'coffee', matchField: 'merchant', categoryId: 'eatingOut' };
const coffeeShop = buildTransaction({ merchant: 'Coffee Corner' });

test('lists the transactions that contain the pattern', () => {
  expect(listRuleMatches(rule, buildLedger([coffeeShop, buildTransaction()]))).toEqual([coffeeShop]);
});

test('recategorises a matching transaction', () => {
  expect(applyRule(rule, [rule], buildLedger([coffeeShop]))).toEqual([
    { ...coffeeShop, categoryId: 'eatingOut' },
  ]);
});

test('leaves a transaction that a higher rule decides', () => {
  const higherRule = { ...rule, id: 'higher', pattern: 'corner', categoryId: 'groceries' };

  expect(applyRule(rule, [higherRule, rule], buildLedger([coffeeShop]))).toEqual([]);
});

test('recategorises only the matching item of a receipt', () => {
  const itemRule = { ...rule, matchField: 'item' };
  const receipt = buildReceipt([{ name: 'Coffee to go' }, { name: 'Bread' }]);

  const [changed] = applyRule(itemRule, [itemRule], buildLedger([buildTransaction({ receipt })]));

  expect(changed.receipt.items.map(({ categoryId }) => categoryId)).toEqual(['eatingOut', 'groceries']);
});

test('does not turn income into a refund', () => {
  const salary = buildTransaction({ merchant: 'Coffee Corner', amount: 150_000, categoryId: 'income' });

  expect(applyRule(rule, [rule], buildLedger([salary]))).toEqual([]);
});

test('does not turn a purchase into income', () => {
  const incomeRule = { ...rule, categoryId: 'income' };

  expect(applyRule(incomeRule, [incomeRule], buildLedger([coffeeShop]))).toEqual([]);
});

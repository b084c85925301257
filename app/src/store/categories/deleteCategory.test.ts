import { expect, test } from 'vitest';

import { deleteCategory } from './deleteCategory';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestStore } from '../../../../test/support/createTestStore';
import { SYSTEM_CATEGORIES } from '../../domain/ledger/category';
import { listTransactions } from '../../domain/ledger/ledger';

async function deleteHealth(state) {
  const { store } = await createTestStore(state);
  store.dispatch(deleteCategory('health', 'personalCare'));
  return store.getState();
}

test('moves the items of a receipt that is itself in another category', async () => {
  const receipt = buildReceipt([{ total: 900 }, { categoryId: 'health' }]);

  const { ledger } = await deleteHealth({ ledger: buildLedger([buildTransaction({ receipt })]) });

  expect(listTransactions(ledger)[0].receipt.items.map(({ categoryId }) => categoryId)).toEqual([
    'groceries',
    'personalCare',
  ]);
});

test('moves rules', async () => {
  const { rules } = await deleteHealth({
    rules: [{ id: 'rule', pattern: 'gym', matchField: 'merchant', categoryId: 'health' }],
  });

  expect(rules[0].categoryId).toBe('personalCare');
});

test('keeps child categories, without a parent', async () => {
  const child = {
    id: 'dentist',
    name: 'Dentist',
    icon: 'happy',
    color: 'teal',
    isSystem: false,
    parentId: 'health',
  };

  const { categories } = await deleteHealth({ categories: [...SYSTEM_CATEGORIES, child] });

  expect(categories.at(-1)).toEqual({ ...child, parentId: null });
});

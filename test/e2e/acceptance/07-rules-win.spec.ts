import { expect, test } from '../support/fixtures';
import { confirmImport, readTransactions } from '../support/importReview';
import { importStatement } from '../support/importStatement';

import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';

const STATEMENT = `Date,Description,Amount
2026-03-16,Lidl Coffee Supermarket,-4.20
2026-03-14,Lidl Supermarket,-31.00`;

test('7. a rule overrides the suggested category of an imported row', async ({ app, t }) => {
  await app.launch({
    rules: [{ id: 'coffee', pattern: 'Coffee', matchField: 'merchant', categoryId: 'eatingOut' }],
  });
  await importStatement(app, t, STATEMENT);

  await expect(app.getText('Your rule “Coffee”')).toBeVisible();
  await confirmImport(app, 2);

  expect(suggestMerchantCategory('Lidl Coffee Supermarket')).toBe('groceries');
  expect(await readTransactions(app)).toMatchObject([
    { merchant: 'Lidl Coffee Supermarket', categoryId: 'eatingOut' },
    { merchant: 'Lidl Supermarket', categoryId: 'groceries' },
  ]);
});

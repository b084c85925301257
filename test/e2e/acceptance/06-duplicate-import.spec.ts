import { expect, test } from '../support/fixtures';
import { confirmImport, expectGroupCounts, readTransactions } from '../support/importReview';
import { importStatement } from '../support/importStatement';

const STATEMENT = `Date,Description,Amount
2026-03-16,Starbucks,-4.20
2026-03-16,Starbucks,-4.20
2026-03-14,ATM withdrawal,-100.00
2026-03-13,Lindwerk salary,2875.42`;

test('6. importing a file again marks every row Duplicate and saves nothing', async ({ app, page, t }) => {
  await app.launch();
  await importStatement(app, t, STATEMENT);
  await confirmImport(app, 3);
  const savedTransactions = await readTransactions(app);

  await importStatement(app, t, STATEMENT);
  await expectGroupCounts(page, [0, 4, 0, 0]);
  await app.pressButton('Confirm 0');
  await expect(app.getText('Nothing new to save')).toBeVisible();

  await app.restart();
  expect(savedTransactions).toHaveLength(4);
  expect(await readTransactions(app)).toEqual(savedTransactions);
});

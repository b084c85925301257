import { buildLedger, buildReceipt, buildTransaction } from '../../support/buildTransaction';
import { expect, test } from '../support/fixtures';
import { confirmImport, expectGroupCounts, readTransactions } from '../support/importReview';
import { importStatement } from '../support/importStatement';

const HEADER = 'Date,Description,Amount';

test('two corrections in a review offer a rule after Confirm', async ({ app, t }) => {
  await app.launch();
  await importStatement(app, t, `${HEADER}\n2026-03-16,Lidl,-4.20\n2026-03-14,Lidl,-31.00`);
  await app.pressButton('Category: Groceries');
  await app.selectOption('Eating out');
  await app.pressButton('Only this one');
  await app.pressButton('Category: Groceries');
  await app.selectOption('Eating out');
  await confirmImport(app, 2);
  await app.pressButton('Create rule');

  await expect(app.getText('Rule created')).toBeVisible();
  expect((await app.readStoredState())?.rules).toMatchObject([{ pattern: 'Lidl', categoryId: 'eatingOut' }]);
});

test('Cancel asks about edits and then saves nothing', async ({ app, page, t }) => {
  await app.launch();
  await importStatement(app, t, `${HEADER}\n2026-03-16,Lidl,-4.20`);
  await app.pressButton('Category: Groceries');
  await app.selectOption('Health');
  await app.pressButton('Cancel');
  await app.pressButton('Discard');

  await expect(page.getByTestId('month-total')).toBeVisible();
  await app.restart();
  expect(await app.readStoredState()).toMatchObject({
    corrections: { categories: [] },
    imports: { batches: [] },
  });
  expect(await readTransactions(app)).toEqual([]);
});

test('the history undoes an import with an accepted link after a restart', async ({ app, t }) => {
  const receipt = buildTransaction({ source: 'receipt', receipt: buildReceipt([{ total: 1000 }]) });
  await app.launch({ ledger: buildLedger([receipt]) });
  await importStatement(app, t, `${HEADER}\n2026-03-13,Lidl,-10.00\n2026-03-14,Shell,-50.00`);
  await app.pressButton('Same purchase as Corner Shop');
  await confirmImport(app, 1);
  expect(await readTransactions(app)).toHaveLength(2);

  await app.restart();
  await app.openAddAction('import');
  await app.pressButton('Import history');
  await app.pressButton('Undo import');
  await app.pressButton('Undo import');
  await expect(app.getText('Import undone')).toBeVisible();
  expect(await readTransactions(app)).toEqual([receipt]);
});

test('a reply that comes after Confirm categorises the saved row', async ({ app, page, server, t }) => {
  server.suggestedCategory = 'travel';
  await app.launch();
  const heldRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(`${server.url}/categorize`, (route) => resolve(() => route.continue()));
  });
  await importStatement(app, t, `${HEADER}\n2026-03-16,POS ZORBLAX 4412,-18.00`);
  await app.pressButton('Look them up');
  const releaseRequest = await heldRequest;
  await confirmImport(app, 1);
  await releaseRequest();

  await expect.poll(() => readTransactions(app)).toMatchObject([{ categoryId: 'travel' }]);
});

test('a review of 10,000 rows renders a window of them and jumps to the last group', async ({
  app,
  page,
  t,
}) => {
  const lines = Array.from({ length: 10_000 }, (_, index) => `2026-03-16,Lidl,-${index + 1}.00`);
  await app.launch();
  await importStatement(app, t, [HEADER, ...lines, '2026-03-17,ATM withdrawal,-20.00'].join('\n'));
  await expectGroupCounts(page, [10_000, 0, 1, 0]);
  await page.getByRole('checkbox').first().click();
  await expect(app.getButton('Confirm 9,999')).toBeVisible();

  await page.getByRole('tab', { name: 'Transfer/Cash' }).click();
  await expect(page.getByRole('checkbox', { name: 'ATM' })).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

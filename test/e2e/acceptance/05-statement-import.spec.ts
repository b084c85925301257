import { expect, test } from '../support/fixtures';
import { confirmImport, expectGroupCounts, readTransactions } from '../support/importReview';
import { importStatement } from '../support/importStatement';

const STATEMENT = `Buchungstag;Verwendungszweck;Betrag
16.03.2026;REWE Markt;-42,17
14.03.2026;Geldautomat Marktplatz;-100,00
13.03.2026;Miete März;-1.090,50`;

test('5. a CSV with semicolons and decimal commas imports, with its ATM row excluded', async ({
  app,
  page,
  t,
}) => {
  await app.launch();
  await importStatement(app, t, STATEMENT);

  await expectGroupCounts(page, [2, 0, 1, 0]);
  await expect(page.getByRole('checkbox', { name: 'Geldautomat Marktplatz' })).not.toBeChecked();
  await expect(app.getButton('Confirm 2 · €1,132.67')).toBeVisible();
  await confirmImport(app, 2);

  expect(await readTransactions(app)).toMatchObject([
    { date: '2026-03-16', merchant: 'REWE Markt', amount: -4217 },
    { date: '2026-03-14', amount: -10_000, excludeReason: 'cash' },
    { date: '2026-03-13', amount: -109_050 },
  ]);
  await expect(page.getByTestId('month-total')).toHaveText('€1,132.67');
});

import { expect, test } from '../support/fixtures';
import { createCsvFile, pickStatement } from '../support/importStatement';

const AMBIGUOUS_CSV = 'Date,Description,Amount\n03/02/2026,Kestrel Coffee,-3.20';

test('previews the rows of a workbook', async ({ app, t }) => {
  await app.launch();
  await pickStatement(app, t, 'dev/samples/statements/current-account.xlsx');
  await expect(app.getText('Compra Mercadona')).toBeVisible();
  await expect(app.getText('−€38.15')).toBeVisible();
});

test('previews the rows of a windows-1252 file', async ({ app, t }) => {
  await app.launch();
  const buffer = Buffer.from('Datum;Empfänger;Betrag\n14.03.2026;Bäckerei Müller;-6,80', 'latin1');
  await pickStatement(app, t, { ...createCsvFile(''), buffer });
  await expect(app.getText('Bäckerei Müller')).toBeVisible();
});

test('updates the preview when another amount column is chosen', async ({ app, t }) => {
  await app.launch();
  await pickStatement(app, t, 'dev/samples/statements/giro-account.csv');
  await app.pressButton('Amount: Betrag (EUR)');
  await app.selectOption('Saldo (EUR)');
  await expect(app.getText('+€2,310.40')).toBeVisible();
});

test("creates an account in the file's currency and imports into it", async ({ app, t }) => {
  await app.launch();
  await pickStatement(app, t, 'dev/samples/statements/credit-card.csv');
  await app.pressButton('Create an account in USD');
  await app.pressButton('Done');
  await expect(app.getButton('Import into: USD account · USD')).toBeVisible();
  await expect(app.getText('This file is in USD')).toBeHidden();
});

test('asks the day/month question only for the first file with a header', async ({ app, t }) => {
  await app.launch();
  await pickStatement(app, t, createCsvFile(AMBIGUOUS_CSV));
  await app.selectOption(/March/);
  await app.pressButton('Continue');
  await app.pressButton(/^Confirm/);
  await expect.poll(async () => (await app.readStoredState())?.importMappings.entries).toHaveLength(1);

  await app.restart();
  await pickStatement(app, t, createCsvFile(AMBIGUOUS_CSV.replace('03/02', '03/04')));
  await expect(app.getText(/Mar 4, 2026|4 Mar 2026/)).toBeVisible();
  await expect(app.getText('Which date is')).toBeHidden();
});

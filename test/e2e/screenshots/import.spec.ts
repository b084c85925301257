import { test } from '../support/fixtures';
import { createCsvFile, pickStatement } from '../support/importStatement';

const AMBIGUOUS_CSV = [
  'Date,Description,Paid out,Paid in',
  '03/02/2026,The Extraordinarily Long Named Furniture and Lighting Company,"£1,234,567.89",',
  '03/04/2026,Kestrel Coffee,three,',
  '03/05/2026,Oakline Labs salary,,"£2,180.55"',
].join('\n');

test('import mapping', async ({ app, capture, page, t }) => {
  await app.launch();
  await app.openAddAction('import');
  await capture('import-intro');
  await app.pickFiles(t('import.chooseFile'), 'dev/samples/statements/giro-account.csv');
  await app.getButton(t('common.continue')).waitFor();
  await capture('import-mapping');
  await app.getButton(t('import.dateOrder')).scrollIntoViewIfNeeded();
  await capture('import-columns');
  await app.pressButton(`${t('import.fields.description')}:`);
  await capture('import-description-sheet');
  await app.pressButton(t('common.done'));
  await app.pressButton(`${t('import.fields.amount')}:`);
  await capture('import-column-sheet');
  await app.selectOption(t('import.noColumn'));
  await app.pressButton(t('import.moreColumns'));
  await page.getByRole('button', { name: t('import.missing.amount') }).scrollIntoViewIfNeeded();
  await app.pressButton(t('common.continue'));
  await capture('import-missing-column');
});

test('import questions', async ({ app, capture, page, t }) => {
  await app.launch();
  await pickStatement(
    app,
    t,
    createCsvFile(AMBIGUOUS_CSV, 'Statement of the current account for March 2026.csv'),
  );
  await app.pressButton(t('common.continue'));
  await capture('import-questions');
  await page.getByRole('radio').last().click();
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture('import-answered');
  await app.pressButton(t('import.createAccount', { currency: 'GBP' }));
  await capture('import-new-account');
});

test('import error', async ({ app, capture, t }) => {
  await app.launch();
  await pickStatement(app, t, createCsvFile('%PDF-1.7'));
  await app.getText(t('import.errors.pdfFile')).waitFor();
  await capture('import-error');
});

test('import progress', async ({ app, capture, page, t }) => {
  await app.launch();
  // A file that never finishes loading keeps the progress state on screen.
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await pickStatement(app, t, createCsvFile(AMBIGUOUS_CSV));
  await capture('import-progress');
});

import { expect, test } from '../support/realServer';

// The sample rates give 1.0892 USD per euro on 15 March 2024. The 1.0925 of the day before would give €91.53.
test("8. a USD purchase dated 2024-03-15 uses that day's rate", async ({ app }) => {
  await app.launch();
  await app.openAddAction('manual');
  await app.getField('Amount').fill('100');
  await app.getField('Merchant').fill('Strand Books');
  await app.pressButton('EUR');
  await app.selectOption('USD');
  await app.pressButton('Date: Today');
  await app.pressButton('Previous year');
  await app.pressButton('Previous year');
  await app.pressButton('15 March 2024');
  await app.pressButton('Save');

  await app.openTab('Transactions');
  await expect(app.getButton('Strand Books')).toContainText('−€91.81');
  await app.pressButton('Strand Books');
  await expect(app.getText('1 USD = 0.918105 EUR')).toBeVisible();
  await expect(app.getText('Rate of 15 Mar 2024')).toBeVisible();
});

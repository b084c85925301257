import { expect, test } from '../support/fixtures';

test('11. Budget alert: spending 410 of a budget of 500 sends one 80% notification', async ({
  app,
  page,
  t,
}) => {
  const readNotifications = () => page.evaluate('tallyroll.notifier.delivered');
  async function addSpending(amount: string, expectedTotal: string) {
    await app.openAddAction('manual');
    await app.getField(t('common.amount')).fill(amount);
    await app.pressButton(t('common.save'));
    await expect(page.getByTestId('month-total')).toHaveText(expectedTotal);
  }

  await app.launch();
  await app.pressButton(t('home.setBudget'));
  await app.getField(t('budget.limitLabel', { currency: 'EUR' })).fill('500');
  await app.pressButton(t('common.save'));
  await addSpending('390', '€390.00');
  expect(await readNotifications()).toEqual([]);

  await addSpending('20', '€410.00');
  await expect.poll(readNotifications).toMatchObject([{ title: 'You have used 80% of your budget' }]);

  await addSpending('5', '€415.00');
  expect(await readNotifications()).toHaveLength(1);
});

import { expect, test } from '../support/fixtures';
import { importStatement } from '../support/importStatement';

const STATEMENT = `Date,Description,Amount
2026-03-16,POS ZORBLAX 4111 1111 1111 1234,-18.00
2026-03-14,Zelle to Maria Okonkwo,-40.00
2026-03-13,Lindwerk Ltd,2875.42`;

test('9. a card number leaves the phone as ••••1234', async ({ app, server, t }) => {
  server.suggestedCategory = 'travel';
  await app.launch();
  await importStatement(app, t, STATEMENT);

  await app.pressButton('Look them up');
  await expect(app.getButton('Category: Travel')).toBeVisible();

  const bodies = server.requests.filter(({ method }) => method === 'POST').map(({ body }) => body);
  expect(bodies).toEqual([{ descriptions: ['POS ZORBLAX ••••1234'] }]);
});

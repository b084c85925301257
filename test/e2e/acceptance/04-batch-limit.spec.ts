import { expect, test } from '../support/fixtures';
import { openScanner, pickReceipts } from '../support/scanning';

test('4. Of 11 selected photos 10 are accepted, with a notice', async ({ app, server, t }) => {
  await app.launch();
  await openScanner(app, t);

  await pickReceipts(app, t, 11);

  await expect(app.getText('Added 10 of 11 photos. A batch holds 10.')).toBeVisible();
  await expect(app.getButton('Review 10')).toBeVisible();
  expect(server.requests.filter(({ url }) => url === '/scan')).toHaveLength(10);
});

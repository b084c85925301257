import { buildLedger, buildReceipt, buildTransaction } from '../../support/buildTransaction';
import { PREMIUM_KEYS, PREMIUM_STATE } from '../../support/premiumUser';
import { askQuestion } from '../support/askQuestion';
import { expect, test } from '../support/fixtures';

const receipt = buildReceipt([
  { name: 'Coffee beans', total: 900, discount: 200 },
  { name: 'Bread', total: 300 },
]);
const ledger = buildLedger([
  buildTransaction({ merchant: 'Lidl', amount: -1200, receipt }),
  buildTransaction({ merchant: 'Coffee Fellows', amount: -420, categoryId: 'eatingOut' }),
]);

test.describe('a Premium user', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ ledger, ...PREMIUM_STATE }, PREMIUM_KEYS);
    await app.openTab('Ask');
  });

  test('gets a figure that the list behind it repeats', async ({ app, page, server, t }) => {
    await askQuestion({ app, server, t }, 'How much on coffee this year?');
    await expect(page.getByTestId('answer-figure')).toHaveText('€13.20');

    await app.pressButton('See all');
    await expect(app.getButton('Back')).toBeVisible();
    await expect(app.getText(/^€13\.20$/).last()).toBeVisible();
  });

  test('sees the figure change after deleting one of its transactions', async ({ app, page, server, t }) => {
    await askQuestion({ app, server, t }, 'How much on coffee this year?');

    await app.pressButton(/Coffee Fellows/);
    await app.pressButton(/^Delete/);

    await expect(page.getByTestId('answer-figure')).toHaveText('€9.00');
  });

  test('sends the masked question and nothing else', async ({ app, server, t }) => {
    await askQuestion({ app, server, t }, 'How much on 4111 1111 1111 1234?');

    const getBodies = () =>
      server.requests.filter(({ url, body }) => url === '/ask' && body).map(({ body }) => body);
    await expect.poll(getBodies).toEqual([{ question: 'How much on ••••1234?' }]);
  });

  test('gets no figure for a question that is not understood', async ({ app, page, server, t }) => {
    await askQuestion({ app, server, t }, 'How much on everything except coffee?');

    await expect(app.getText('That one wasn’t clear')).toBeVisible();
    await expect(page.getByTestId('answer-figure')).toHaveCount(0);
  });

  test('can repeat a question after a server error', async ({ app, page, server, t }) => {
    server.errorCode = 'internalError';
    await askQuestion({ app, server, t }, 'Wie viel bei Lidl?');
    await expect(app.getText('Questions are unavailable')).toBeVisible();

    server.errorCode = null;
    await app.pressButton('Try again');
    await expect(page.getByTestId('answer-figure')).toHaveText('€12.00');
  });

  test('keeps the insights offline, where questions are disabled', async ({ app }) => {
    await app.setOnline(false);

    await expect(app.getText('You’re offline. Questions need a connection.')).toBeVisible();
    await expect(app.getField('Ask about your spending')).not.toBeEditable();
    await app.pressButton(/Saved €2\.00/);
    await expect(app.getButton(/Lidl/).last()).toBeVisible();
  });
});

test('a free user sees the paywall, and an offer after closing it', async ({ app }) => {
  await app.launch({ ledger });
  await app.openTab('Ask');

  await app.pressButton('Close');
  await expect(app.getButton('See Premium')).toBeVisible();
});

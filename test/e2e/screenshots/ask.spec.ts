import { applyLedgerChange } from '../../../app/src/domain/ledger/ledger';
import { createSampleState } from '../../../dev/sampleData/createSampleState';
import { buildTransaction } from '../../support/buildTransaction';
import { PREMIUM_KEYS, PREMIUM_STATE } from '../../support/premiumUser';
import { askQuestion } from '../support/askQuestion';
import { test, TODAY } from '../support/fixtures';

const LONG_MERCHANT = 'Internationale Grundstücksverwaltungsgesellschaft Nordwest AG';

test('ask', async ({ app, capture, page, server, t }) => {
  await app.launch({ ...createSampleState(TODAY), ...PREMIUM_STATE }, PREMIUM_KEYS);
  await app.openTab('Ask');
  await capture('ask-insights');
  await app.getText(t('ask.insights.savings.detail')).scrollIntoViewIfNeeded();
  await capture('ask-insights-end');

  // The sample's items have English names.
  await askQuestion({ app, server, t }, 'How much on olive oil and bananas this year?');
  await capture('ask-answer-item');
  for (const key of ['merchants', 'count'] as const) {
    await askQuestion({ app, server, t }, t(`ask.examples.${key}`));
    await page.getByTestId('answer-figure').waitFor();
    await capture(`ask-answer-${key}`);
  }
  await askQuestion({ app, server, t }, 'How much on saffron since March 2025?');
  await capture('ask-nothing-found');
  await askQuestion({ app, server, t }, 'Will it rain tomorrow?');
  await capture('ask-not-understood');

  server.errorCode = 'internalError';
  await askQuestion({ app, server, t }, t('ask.examples.category'));
  await capture('ask-server-error');
  server.delayMs = 5000;
  await app.pressButton(t('common.retry'));
  await capture('ask-loading');
  await app.pressButton(t('ask.closeAnswer'));
  await app.setOnline(false);
  await capture('ask-offline');
});

test('ask with a long name, a large amount and a pending rate', async ({ app, capture, server, t }) => {
  const added = [
    buildTransaction({ merchant: LONG_MERCHANT, amount: -123_456_789, categoryId: 'housing' }),
    buildTransaction({ currency: 'PLN' }),
  ];
  await app.launch({ ledger: applyLedgerChange({}, { added }), ...PREMIUM_STATE }, PREMIUM_KEYS);
  await app.openTab('Ask');
  await capture('ask-empty');
  await askQuestion({ app, server, t }, t('ask.examples.max'));
  await capture('ask-answer-long');
  await askQuestion({ app, server, t }, t('ask.examples.merchants'));
  await app.getButton(t('common.seeAll')).last().scrollIntoViewIfNeeded();
  await capture('ask-groups-long');
});

test('ask without Premium', async ({ app, capture, t }) => {
  await app.launch();
  await app.openTab('Ask');
  await app.pressButton(t('common.close'));
  await capture('ask-free');
});

import { ApiError } from '@tallyroll/common/api/errors';
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestServices } from '../../../../test/support/createTestStore';
import { grantPremium } from '../../../../test/support/premiumUser';
import { renderApp, TAB_ROLE } from '../../../../test/support/renderApp';

const TOTAL_QUERY = {
  period: null,
  categories: [],
  merchants: [],
  itemTerms: [],
  aggregate: 'sum',
  groupBy: null,
};

async function submitQuestion(askQuestion) {
  const services = createTestServices({ askQuestion });
  const ledger = buildLedger([buildTransaction({ amount: -1250 })]);
  await renderApp({ ledger, ...(await grantPremium(services)) }, services);
  await userEvent.press(screen.getByRole(TAB_ROLE, { name: 'Ask' }));
  await userEvent.type(screen.getByLabelText('Ask about your spending'), 'Total?', { submitEditing: true });
}

test('answers a question from the ledger', async () => {
  await submitQuestion(async () => TOTAL_QUERY);

  expect(await screen.findByText('You spent €12.50 in 1 transaction.')).toBeOnTheScreen();
});

test('says so when the server does not confirm Premium', async () => {
  await submitQuestion(() => Promise.reject(new ApiError('premiumRequired', 'expired')));

  expect(await screen.findByText('Premium could not be confirmed')).toBeOnTheScreen();
});

test('ignores a reply that arrives after the answer was closed', async () => {
  let sendReply;
  await submitQuestion(() => new Promise((resolve) => (sendReply = resolve)));

  await userEvent.press(screen.getByRole('button', { name: 'Close the answer' }));
  await act(async () => sendReply(TOTAL_QUERY));

  expect(screen.queryByTestId('answer-figure')).not.toBeOnTheScreen();
});

test('says that a figure covers a whole category', async () => {
  await submitQuestion(async () => ({ ...TOTAL_QUERY, categories: ['groceries'] }));

  expect(await screen.findByText('This covers all of Groceries.')).toBeOnTheScreen();
});

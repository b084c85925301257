import { expect, test } from 'vitest';

import { deleteAccount } from './deleteAccount';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestStore } from '../../../../test/support/createTestStore';
import { listTransactions } from '../../domain/ledger/ledger';

test('moves transactions and their fingerprints to the replacement', async () => {
  const { store } = await createTestStore({
    ledger: buildLedger([buildTransaction({ source: 'statement' })]),
  });

  store.dispatch(deleteAccount('visa', 'checking'));

  expect(listTransactions(store.getState().ledger)).toMatchObject([
    { accountId: 'checking', origins: [{ accountId: 'checking' }] },
  ]);
});

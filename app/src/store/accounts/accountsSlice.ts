import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '../../domain/ledger/account';
import { saveEntity } from '../saveEntity';

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState: [] as Account[],
  reducers: {
    accountSaved: (accounts, { payload }: PayloadAction<Account>) => saveEntity(accounts, payload),
    defaultAccountChosen: (accounts, { payload: accountId }: PayloadAction<string>) => [
      ...accounts.filter(({ id }) => id === accountId),
      ...accounts.filter(({ id }) => id !== accountId),
    ],
    /** Slices that refer to the account move their references to `replacementId`. */
    accountDeleted: (accounts, { payload }: PayloadAction<{ accountId: string; replacementId: string }>) =>
      accounts.filter(({ id }) => id !== payload.accountId),
  },
  selectors: {
    selectAccounts: (accounts) => accounts,
    selectAccount: (accounts, accountId: string) => accounts.find(({ id }) => id === accountId),
    /** The first account. It is undefined only before onboarding. */
    selectDefaultAccount: (accounts) => accounts[0],
  },
});

export const { accountSaved, defaultAccountChosen, accountDeleted } = accountsSlice.actions;
export const { selectAccounts, selectAccount, selectDefaultAccount } = accountsSlice.selectors;

import type { Account } from '../../domain/ledger/account';
import { accountSaved } from '../accounts/accountsSlice';
import type { AppThunk } from '../types';
import { settingsChanged } from './settingsSlice';

export function completeOnboarding(
  baseCurrency: string,
  firstAccount: Pick<Account, 'name' | 'currency' | 'kind'>,
): AppThunk {
  return (dispatch, _getState, { createId }) => {
    dispatch(accountSaved({ ...firstAccount, id: createId(), createdAt: new Date().toISOString() }));
    dispatch(settingsChanged({ baseCurrency, installId: createId() }));
  };
}

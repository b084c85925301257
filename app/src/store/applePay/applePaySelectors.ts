import { selectApplePay } from './applePaySlice';
import type { Account } from '../../domain/ledger/account';
import { selectAccount, selectDefaultAccount } from '../accounts/accountsSlice';
import { selectIsPremium } from '../premium/premiumSlice';
import type { RootState } from '../rootReducer';
import { selectSettings } from '../settings/settingsSlice';

/** Returns the account mapped to `cardName`, or else the one chosen for Apple Pay, or else the default. */
export function selectPaymentAccount(state: RootState, cardName?: string): Account {
  const { cards, accountId: applePayAccountId } = selectApplePay(state);
  const accountId = cards.find(({ name }) => name === cardName)?.accountId ?? applePayAccountId;
  return selectAccount(state, accountId ?? '') ?? selectDefaultAccount(state)!;
}

/** Merchant names leave the phone only with the consent that also covers statement descriptions. */
export function selectIsServerCategorizationEnabled(state: RootState): boolean {
  return selectIsPremium(state) && selectSettings(state).isOnlineCategorizationAllowed === true;
}

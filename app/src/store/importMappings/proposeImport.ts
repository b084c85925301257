import { selectRememberedMapping } from './importMappingsSlice';
import { detectLayout } from '../../domain/statements/detectLayout';
import { applyRememberedMapping } from '../../domain/statements/mappings';
import type { StatementLayout, StatementTable } from '../../domain/statements/types';
import { selectAccount, selectAccounts } from '../accounts/accountsSlice';
import type { RootState } from '../rootReducer';

export interface ImportProposal {
  layout: StatementLayout;
  accountId: string;
  isRemembered: boolean;
}

/** Proposes the mapping and account of the last file with this header, or else what `table` itself shows. */
export function proposeImport(state: RootState, table: StatementTable): ImportProposal {
  const accounts = selectAccounts(state);
  const bankAccounts = accounts.filter(({ kind }) => kind !== 'cash');
  const defaultAccount = bankAccounts[0] ?? accounts[0]!;
  const layout = detectLayout(table, defaultAccount.currency);

  const remembered = selectRememberedMapping(state, layout.headerSignature);
  const rememberedAccount = remembered && selectAccount(state, remembered.accountId);
  // The account's currency decides what a bare "$" means.
  const accountLayout =
    rememberedAccount && rememberedAccount.currency !== defaultAccount.currency
      ? detectLayout(table, rememberedAccount.currency)
      : layout;
  const candidates = rememberedAccount ? [rememberedAccount, ...bankAccounts] : bankAccounts;
  const account =
    candidates.find(({ currency }) => currency === accountLayout.mapping.currency) ??
    rememberedAccount ??
    defaultAccount;
  return {
    layout: remembered ? applyRememberedMapping(accountLayout, remembered.mapping) : accountLayout,
    accountId: account.id,
    isRemembered: remembered !== undefined,
  };
}

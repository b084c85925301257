import type { IconName } from '../components/ui/Icon';
import type { AccountKind } from '../domain/ledger/account';

export const ACCOUNT_KIND_ICONS: Record<AccountKind, IconName> = {
  card: 'card',
  bank: 'business',
  cash: 'cash',
};

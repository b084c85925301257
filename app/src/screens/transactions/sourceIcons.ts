import type { IconName } from '../../components/ui/Icon';
import type { TransactionSource } from '../../domain/ledger/transaction';

export const SOURCE_ICONS: Record<TransactionSource, IconName> = {
  receipt: 'receipt',
  statement: 'document-text',
  applepay: 'phone-portrait',
  manual: 'create',
};

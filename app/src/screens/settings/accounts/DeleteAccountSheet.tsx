import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../../../components/pickers/PickerFields';
import type { Account } from '../../../domain/ledger/account';
import { listTransactions } from '../../../domain/ledger/ledger';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAccounts } from '../../../store/accounts/accountsSlice';
import { selectLedger } from '../../../store/ledger/ledgerReducer';
import { ReassignSheet } from '../ReassignSheet';

interface DeleteAccountSheetProps {
  /** Must not be the only account. */
  account: Account;
  onDelete(replacementId: string): void;
  onClose(): void;
}

export function DeleteAccountSheet({ account, onDelete, onClose }: DeleteAccountSheetProps) {
  const { t } = useTranslation();
  const ledger = useAppSelector(selectLedger);
  const accounts = useAppSelector(selectAccounts);
  const [replacementId, setReplacementId] = useState(() => accounts.find(({ id }) => id !== account.id)!.id);
  const count = useMemo(
    () => listTransactions(ledger).filter(({ accountId }) => accountId === account.id).length,
    [account.id, ledger],
  );
  return (
    <ReassignSheet
      name={account.name}
      usages={count > 0 ? [t('common.transactionCount', { count })] : []}
      onDelete={() => onDelete(replacementId)}
      onClose={onClose}
    >
      <AccountField
        label={t('settings.reassign.moveTo')}
        value={replacementId}
        hiddenIds={[account.id]}
        onChange={setReplacementId}
      />
    </ReassignSheet>
  );
}

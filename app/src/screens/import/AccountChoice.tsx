import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewAccountSheet } from './NewAccountSheet';
import { AccountField } from '../../components/pickers/PickerFields';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import type { Account } from '../../domain/ledger/account';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/accounts/accountsSlice';

interface AccountChoiceProps {
  account: Account;
  fileCurrency: string | null;
  onChange(account: Account): void;
}

/** The target account, with an offer to create one when the file is in another currency. */
export function AccountChoice({ account, fileCurrency, onChange }: AccountChoiceProps) {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AccountField
        label={t('import.targetAccount')}
        value={account.id}
        valueLabel={`${account.name} · ${account.currency}`}
        onChange={(accountId) => onChange(accounts.find(({ id }) => id === accountId)!)}
      />
      {fileCurrency !== null && fileCurrency !== account.currency && (
        <>
          <Banner
            icon="alert-circle"
            message={t('import.currencyMismatch', { fileCurrency, accountCurrency: account.currency })}
          />
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label={t('import.createAccount', { currency: fileCurrency })}
            onPress={() => setIsSheetOpen(true)}
          />
          {isSheetOpen && (
            <NewAccountSheet
              currency={fileCurrency}
              onCreate={onChange}
              onClose={() => setIsSheetOpen(false)}
            />
          )}
        </>
      )}
    </>
  );
}

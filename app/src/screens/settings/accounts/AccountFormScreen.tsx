import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { AccountFields } from '../../../components/AccountFields';
import { Card, ListCard } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { type AccountFormValues, createAccountFormSchema } from '../../../schemas/accountForm';
import { accountSaved, defaultAccountChosen, selectAccounts } from '../../../store/accounts/accountsSlice';
import { deleteAccount } from '../../../store/accounts/deleteAccount';
import { selectBaseCurrency } from '../../../store/settings/settingsSlice';
import { FormScreen } from '../FormScreen';
import { useFinishForm } from '../useFinishForm';

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const accounts = useAppSelector(selectAccounts);
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const account = accounts.find(({ id }) => id === route.params?.accountId);
  const [id] = useState(() => account?.id ?? createId());
  const [shouldBeDefault, setShouldBeDefault] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, formState, handleSubmit } = useForm<AccountFormValues>({
    resolver: zodResolver(createAccountFormSchema(t)),
    defaultValues: {
      name: account?.name ?? '',
      kind: account?.kind ?? 'card',
      currency: account?.currency ?? baseCurrency,
    },
  });
  const finishForm = useFinishForm(formState.isDirty || shouldBeDefault);

  const saveAccount = handleSubmit((values) => {
    dispatch(accountSaved({ id, createdAt: account?.createdAt ?? new Date().toISOString(), ...values }));
    if (shouldBeDefault) dispatch(defaultAccountChosen(id));
    return finishForm(t('common.saved'));
  });

  function confirmDeletion(replacementId: string) {
    dispatch(deleteAccount(id, replacementId));
    void finishForm(t('settings.accounts.deleted'));
  }

  const canDelete = account !== undefined && accounts.length > 1;
  return (
    <FormScreen
      title={t(route.params ? 'common.account' : 'settings.accounts.add')}
      onSave={saveAccount}
      onDelete={canDelete ? () => setIsDeleting(true) : undefined}
    >
      <Card className="gap-3">
        <AccountFields control={control} />
      </Card>
      {account !== accounts[0] && (
        <ListCard>
          <SwitchRow
            title={t('settings.accounts.makeDefault')}
            subtitle={t('settings.accounts.defaultHint')}
            isOn={shouldBeDefault}
            onChange={setShouldBeDefault}
          />
        </ListCard>
      )}
      {isDeleting && account && (
        <DeleteAccountSheet
          account={account}
          onDelete={confirmDeletion}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountFields } from '../../components/AccountFields';
import { FormSheet } from '../../components/FormSheet';
import type { Account } from '../../domain/ledger/account';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { type AccountFormValues, createAccountFormSchema } from '../../schemas/accountForm';
import { accountSaved } from '../../store/accounts/accountsSlice';

interface NewAccountSheetProps {
  currency: string;
  onCreate(account: Account): void;
  onClose(): void;
}

export function NewAccountSheet({ currency, onCreate, onClose }: NewAccountSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const { control, formState, handleSubmit } = useForm<AccountFormValues>({
    resolver: zodResolver(createAccountFormSchema(t)),
    defaultValues: { name: t('import.defaultAccountName', { currency }), kind: 'bank', currency },
  });

  const createAccount = handleSubmit(async (values) => {
    const account = { ...values, id: createId(), createdAt: new Date().toISOString() };
    dispatch(accountSaved(account));
    onClose();
    onCreate(account);
    await showSaveFeedback(t('common.saved'));
  });

  return (
    <FormSheet
      title={t('import.newAccount')}
      isDirty={formState.isDirty}
      onSubmit={createAccount}
      onClose={onClose}
    >
      <AccountFields control={control} />
    </FormSheet>
  );
}

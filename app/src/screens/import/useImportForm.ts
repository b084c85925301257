import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCancellableTask } from './useCancellableTask';
import type { StatementFile } from './useStatementFile';
import type { Account } from '../../domain/ledger/account';
import { runInChunks } from '../../domain/runInChunks';
import { detectLayout } from '../../domain/statements/detectLayout';
import { assignColumn, detectColumnDateOrder } from '../../domain/statements/mappings';
import { parseRows } from '../../domain/statements/parseRows';
import type { ColumnRole, DateOrder, StatementMapping } from '../../domain/statements/types';
import { useAppSelector } from '../../hooks/useStore';
import { createImportFormSchema, type ImportFormValues } from '../../schemas/importForm';
import { selectAccount } from '../../store/accounts/accountsSlice';
import { openImportReview } from '../importReview/importDraft';

export type ImportForm = ReturnType<typeof useImportForm>;

export function useImportForm(file: StatementFile) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [dateAmbiguity, setDateAmbiguity] = useState(file.layout.dateAmbiguity);
  const [isCurrencyChosen, setIsCurrencyChosen] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm<ImportFormValues>({
    resolver: zodResolver(createImportFormSchema(t)),
    defaultValues: {
      accountId: file.accountId,
      mapping: file.layout.mapping,
      isDateOrderKnown: dateAmbiguity === null,
    },
  });
  const [accountId, mapping, isDateOrderKnown] = useWatch({
    control,
    name: ['accountId', 'mapping', 'isDateOrderKnown'],
  });
  const account = useAppSelector((state) => selectAccount(state, accountId))!;
  const setOptions = { shouldValidate: formState.isSubmitted };

  const setMapping = (newMapping: StatementMapping) => setValue('mapping', newMapping, setOptions);

  function changeColumn(role: ColumnRole, columnIndex: number | null) {
    const newMapping = assignColumn(mapping, role, columnIndex);
    if (role !== 'date' || columnIndex === null) return setMapping(newMapping);
    const detected = detectColumnDateOrder(file.table, file.layout, columnIndex);
    setDateAmbiguity(detected.dateAmbiguity);
    setValue('isDateOrderKnown', detected.dateAmbiguity === null, setOptions);
    setMapping({ ...newMapping, dateOrder: detected.dateOrder });
  }

  function changeDateOrder(dateOrder: DateOrder) {
    setValue('isDateOrderKnown', true, setOptions);
    setMapping({ ...mapping, dateOrder });
  }

  function changeCurrency(currency: string) {
    setIsCurrencyChosen(true);
    setMapping({ ...mapping, currency });
  }

  function changeAccount({ id, currency }: Account) {
    setValue('accountId', id);
    if (isCurrencyChosen || mapping.currency === null || mapping.currency === currency) return;
    // The account's currency decides what a bare "$" means.
    setMapping({ ...mapping, currency: detectLayout(file.table, currency).mapping.currency });
  }

  const submit = handleSubmit(async (values) => {
    const layout = { ...file.layout, mapping: values.mapping };
    const statement = await runTask((options) =>
      runInChunks(parseRows(file.table, layout, account.currency), options),
    );
    if (statement) openImportReview(navigation, { fileName: file.name, accountId, statement, layout });
  });

  return {
    account,
    mapping,
    dateAmbiguity,
    isDateOrderKnown,
    error: formState.errors.mapping?.message ?? formState.errors.isDateOrderKnown?.message,
    progress,
    setMapping,
    changeColumn,
    changeDateOrder,
    changeCurrency,
    changeAccount,
    submit,
    cancelParsing: cancelTask,
  };
}

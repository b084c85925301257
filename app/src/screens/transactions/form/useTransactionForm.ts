import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';
import { useMemo, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type EntryHistory, findKnownMerchant, getEntryHistory } from '../../../domain/entry/entryHistory';
import { applyEntry, getEntryKind } from '../../../domain/entry/transactionEntry';
import { OTHER_CATEGORY_ID } from '../../../domain/ledger/category';
import type { Transaction } from '../../../domain/ledger/transaction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormat } from '../../../hooks/useFormat';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  createTransactionFormSchema,
  type TransactionFormInput,
  type TransactionFormOutput,
} from '../../../schemas/transactionForm';
import { selectAccounts } from '../../../store/accounts/accountsSlice';
import { selectPurchaseCategorizer } from '../../../store/categories/selectPurchaseCategorizer';
import { selectLedger } from '../../../store/ledger/ledgerReducer';
import { selectToday } from '../../../store/runtime/runtimeSlice';
import { addEntry, updateTransaction } from '../../../store/transactions/transactionThunks';
import { useEditFeedback } from '../useEditFeedback';

function useDefaultValues(transaction: Transaction | undefined, history: EntryHistory): TransactionFormInput {
  const { formatMoneyInput } = useFormat();
  const today = useAppSelector(selectToday);
  const accounts = useAppSelector(selectAccounts);
  if (!transaction) {
    const { id, currency } = accounts.find(({ id }) => id === history.lastAccountId) ?? accounts[0]!;
    return {
      kind: 'expense',
      amount: '',
      currency,
      merchant: '',
      categoryId: null,
      date: today,
      accountId: id,
      note: '',
    };
  }
  const { currency, merchant, categoryId, date, accountId, note = '' } = transaction;
  const kind = getEntryKind(transaction);
  const amount = formatMoneyInput(Math.abs(transaction.amount), currency);
  return {
    kind,
    amount,
    currency,
    merchant,
    categoryId: kind === 'income' ? null : categoryId,
    date,
    accountId,
    note,
  };
}

/** Returns a function that gives the spending category of a merchant, or undefined when nothing is known. */
function useCategorySuggestion(history: EntryHistory): (merchant: string) => string | undefined {
  const categorize = useAppSelector(selectPurchaseCategorizer);
  return (merchant) => {
    const { categoryId, reason } = categorize(
      { merchant },
      () => findKnownMerchant(history, merchant)?.categoryId ?? suggestMerchantCategory(merchant),
    );
    return reason === 'fallback' ? undefined : categoryId;
  };
}

/** Holds the form that edits `transaction`, or without one adds a manual entry. */
export function useTransactionForm(transaction: Transaction | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reportEdit = useEditFeedback();
  const accounts = useAppSelector(selectAccounts);
  const ledger = useAppSelector(selectLedger);
  const history = useMemo(() => getEntryHistory(ledger), [ledger]);
  const suggestCategoryId = useCategorySuggestion(history);
  const isSaved = useRef(false);

  const form = useForm<TransactionFormInput, unknown, TransactionFormOutput>({
    defaultValues: useDefaultValues(transaction, history),
    resolver: (values, ...resolverArguments) => {
      const schema = createTransactionFormSchema(t, values.currency, transaction?.amount === 0);
      return zodResolver(schema)(values, ...resolverArguments);
    },
  });
  const values = useWatch({ control: form.control }) as TransactionFormInput;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const suggestedCategoryId = suggestCategoryId(values.merchant);
  const categoryId = values.categoryId ?? suggestedCategoryId ?? OTHER_CATEGORY_ID;

  function changeValues(change: Partial<TransactionFormInput>) {
    for (const name of Object.keys(change) as (keyof TransactionFormInput)[]) {
      form.setValue(name, change[name]!, { shouldDirty: true });
    }
    if (form.formState.isSubmitted) void form.trigger();
  }

  /** A new entry takes the account's currency, unless the user has chosen another. */
  function changeAccount(accountId: string) {
    const getCurrency = (id: string) => accounts.find((account) => account.id === id)!.currency;
    const isCurrencyInherited = !transaction && values.currency === getCurrency(values.accountId);
    changeValues(isCurrencyInherited ? { accountId, currency: getCurrency(accountId) } : { accountId });
  }

  /** A suggestion brings its category to a new entry. A saved transaction keeps its own. */
  function selectMerchant(merchant: string) {
    changeValues(transaction ? { merchant } : { merchant, categoryId: null });
  }

  function saveEntry(output: TransactionFormOutput) {
    // The screen still takes taps while it slides away.
    if (isSaved.current) return;
    isSaved.current = true;
    const entry = { ...output, categoryId };
    const proposals = dispatch(
      transaction
        ? updateTransaction(transaction, applyEntry(transaction, entry))
        : addEntry(entry, entry.kind === 'income' ? undefined : suggestedCategoryId),
    );
    allowLeaving();
    navigation.goBack();
    void reportEdit(proposals);
  }

  return {
    control: form.control,
    values,
    categoryId,
    history,
    suggestCategoryId,
    changeValues,
    changeAccount,
    selectMerchant,
    focusAmount: () => form.setFocus('amount'),
    submit: () => form.handleSubmit(saveEntry)(),
  };
}

export type TransactionForm = ReturnType<typeof useTransactionForm>;

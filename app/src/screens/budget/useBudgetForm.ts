import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { budgetSchema, DEFAULT_THRESHOLDS } from '../../domain/budget/budget';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { createMoneyField } from '../../schemas/decimalField';
import { selectCurrentBudget } from '../../store/budget/budgetSelectors';
import { saveBudget } from '../../store/budget/saveBudget';
import { requestNotificationPermission } from '../../store/notifications/requestNotificationPermission';
import { selectBaseCurrency } from '../../store/settings/settingsSlice';

export type BudgetForm = ReturnType<typeof useBudgetForm>;

export function useBudgetForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const { formatMoneyInput } = useFormat();
  const currency = useAppSelector(selectBaseCurrency);
  // Kept from the first render, so that the screen does not change while it closes after a save.
  const [savedBudget] = useState(useAppSelector(selectCurrentBudget));

  const schema = z.object({
    limit: createMoneyField(t, currency).refine((limit) => limit > 0, t('common.errors.mustBePositive')),
    alertAt: budgetSchema.shape.alertAt,
  });
  const formatLimit = (limit: number) => formatMoneyInput(limit, currency).replace(/[.,]0+$/, '');
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      limit: savedBudget ? formatLimit(savedBudget.limit) : '',
      alertAt: savedBudget?.alertAt ?? DEFAULT_THRESHOLDS,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeScreen() {
    allowLeaving();
    navigation.goBack();
  }

  const submit = handleSubmit(async (values) => {
    // The answer comes first: a budget that is already used up alerts as soon as it is saved.
    if (values.alertAt.length > 0) await dispatch(requestNotificationPermission());
    dispatch(saveBudget(values));
    closeScreen();
    await reportSave(t('budget.saved'));
  });

  function removeBudget() {
    if (!savedBudget) return;
    dispatch(saveBudget({ ...savedBudget, limit: 0 }));
    closeScreen();
    void reportSave(t('budget.removed'), {
      label: t('common.undo'),
      onPress: () => dispatch(saveBudget(savedBudget)),
    });
  }

  return {
    control,
    currency,
    savedBudget,
    isSubmitting: formState.isSubmitting,
    setLimit: (limit: number) =>
      setValue('limit', formatLimit(limit), { shouldDirty: true, shouldValidate: true }),
    submit,
    removeBudget,
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OTHER_CATEGORY_ID } from '../../../domain/ledger/category';
import { useCategories } from '../../../hooks/useCategories';
import { useConfirm } from '../../../hooks/useConfirm';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { createRuleFormSchema } from '../../../schemas/ruleForm';
import { changeLedger } from '../../../store/ledger/changeLedger';
import { findRuleChanges } from '../../../store/rules/findRuleChanges';
import { ruleAdded, ruleChanged, ruleDeleted, ruleMoved, selectRules } from '../../../store/rules/rulesSlice';
import { useFinishForm } from '../useFinishForm';

export function useRuleForm(ruleId: string | undefined) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { createId } = useServices();
  const { getCategory } = useCategories();
  const rules = useAppSelector(selectRules);
  const [id] = useState(() => ruleId ?? createId());
  const savedRule = rules.find((rule) => rule.id === id);
  const form = useForm({
    resolver: zodResolver(createRuleFormSchema(t)),
    defaultValues: {
      pattern: savedRule?.pattern ?? '',
      matchField: savedRule?.matchField ?? 'merchant',
      categoryId: savedRule?.categoryId ?? OTHER_CATEGORY_ID,
    },
  });
  const finishForm = useFinishForm(form.formState.isDirty);

  const saveRule = form.handleSubmit(async (values) => {
    const rule = { ...values, id };
    dispatch(savedRule ? ruleChanged(rule) : ruleAdded(rule));
    const count = dispatch(findRuleChanges(rule)).length;
    const shouldApply =
      count > 0 &&
      (await confirm({
        icon: 'color-wand',
        title: t('settings.rules.applyTitle'),
        message: t('settings.rules.applyMessage', { count, category: getCategory(rule.categoryId).label }),
        confirmLabel: t('settings.rules.apply'),
        cancelLabel: t('settings.rules.onlyNew'),
      }));
    // The ledger may have changed while the question was open, so the changes are found again.
    if (shouldApply) dispatch(changeLedger({ updated: dispatch(findRuleChanges(rule)) }));
    await finishForm(t('common.saved'));
  });

  function deleteRule() {
    if (!savedRule) return;
    const restoreRule = () => {
      dispatch(ruleAdded(savedRule));
      dispatch(ruleMoved({ fromIndex: 0, toIndex: rules.indexOf(savedRule) }));
    };
    dispatch(ruleDeleted(id));
    void finishForm(t('settings.rules.deleted'), { label: t('common.undo'), onPress: restoreRule });
  }

  return { control: form.control, saveRule, deleteRule };
}

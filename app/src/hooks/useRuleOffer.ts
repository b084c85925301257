import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategories } from './useCategories';
import { useConfirm } from './useConfirm';
import { useSaveFeedback } from './useSaveFeedback';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';
import type { RuleProposal } from '../store/corrections/recordCorrections';
import { ruleAdded } from '../store/rules/rulesSlice';

/** Returns a function that offers, one by one, the rules that recordCorrections proposed. */
export function useRuleOffer(): (proposals: readonly RuleProposal[]) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportSave = useSaveFeedback();
  const { createId } = useServices();
  const { getCategory } = useCategories();

  return useCallback(
    async (proposals) => {
      for (const proposal of proposals) {
        const isAccepted = await confirm({
          icon: 'color-wand',
          title: t('common.ruleOffer.title'),
          message: t('common.ruleOffer.message', {
            name: proposal.pattern,
            category: getCategory(proposal.categoryId).label,
          }),
          confirmLabel: t('common.ruleOffer.accept'),
          cancelLabel: t('common.notNow'),
        });
        if (!isAccepted) continue;
        dispatch(ruleAdded({ ...proposal, id: createId() }));
        await reportSave(t('common.ruleOffer.created'));
      }
    },
    [confirm, createId, dispatch, getCategory, reportSave, t],
  );
}

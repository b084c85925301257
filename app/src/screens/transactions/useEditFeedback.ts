import { useTranslation } from 'react-i18next';

import { useRuleOffer } from '../../hooks/useRuleOffer';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import type { RuleProposal } from '../../store/corrections/recordCorrections';

/** Returns a function to call after an edit. It reports the save and then offers the rules that it proposed. */
export function useEditFeedback(): (proposals?: readonly RuleProposal[]) => Promise<void> {
  const { t } = useTranslation();
  const reportSave = useSaveFeedback();
  const offerRules = useRuleOffer();
  return async (proposals = []) => {
    await reportSave(t('common.saved'));
    await offerRules(proposals);
  };
}

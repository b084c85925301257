import { useTranslation } from 'react-i18next';

import type { ImportDraft } from './importDraft';
import { showToast } from '../../components/ui/toast';
import { listRecategorizations } from '../../domain/imports/decisions';
import { useRuleOffer } from '../../hooks/useRuleOffer';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { recordCorrections } from '../../store/corrections/recordCorrections';
import { mappingConfirmed } from '../../store/importMappings/importMappingsSlice';
import { type ReviewedImport, saveImport, undoImport } from '../../store/imports/importThunks';
import { useCancellableTask } from '../import/useCancellableTask';

interface ConfirmHandlers {
  /** `batchId` is undefined when there was nothing to save. */
  onFinished(batchId: string | undefined): void;
  onOutdated(next: ReviewedImport): void;
}

/** Saves the rows, the mapping and the corrections of a review, and then offers the rules that follow. */
export function useConfirmImport(
  { fileName, accountId, layout }: ImportDraft,
  { onFinished, onOutdated }: ConfirmHandlers,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const offerRules = useRuleOffer();
  const { progress, runTask, cancelTask } = useCancellableTask();

  async function undoBatch(batchId: string) {
    dispatch(undoImport(batchId));
    await reportSave(t('importReview.history.undone'));
  }

  async function confirmImport(reviewed: ReviewedImport) {
    const result = await runTask((options) => dispatch(saveImport(fileName, reviewed, options)));
    if (!result) return;
    if (result.status === 'outdated') {
      showToast({ tone: 'info', message: t('importReview.outdated', { count: result.changedRowCount }) });
      return onOutdated(result);
    }

    dispatch(
      mappingConfirmed({ headerSignature: layout.headerSignature, mapping: layout.mapping, accountId }),
    );
    if (result.status === 'empty') {
      showToast({ tone: 'info', message: t('importReview.nothingSaved') });
      return onFinished(undefined);
    }

    const { batch } = result;
    const ruleProposals = dispatch(
      recordCorrections(listRecategorizations(reviewed.review, reviewed.decisions)),
    );
    onFinished(batch.id);
    await reportSave(t('importReview.saved'), {
      label: t('common.undo'),
      onPress: () => void undoBatch(batch.id),
    });
    await offerRules(ruleProposals);
  }

  return { saveProgress: progress, confirmImport, cancelSave: cancelTask };
}

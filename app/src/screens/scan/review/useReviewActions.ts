import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ReviewQueue } from './useReviewQueue';
import { useConfirm } from '../../../hooks/useConfirm';
import { useRuleOffer } from '../../../hooks/useRuleOffer';
import { useSaveFeedback } from '../../../hooks/useSaveFeedback';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { saveScan, selectReviewMatch } from '../../../store/scans/reviewScan';
import { selectRemainingScanCount } from '../../../store/scans/scanSelectors';
import { scanRemoved } from '../../../store/scans/scansSlice';

/** Saves or discards the receipt on screen, and leaves the review after the last one. */
export function useReviewActions(scanId: string, queue: ReviewQueue) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportSave = useSaveFeedback();
  const offerRules = useRuleOffer();
  const isDuplicate = useAppSelector((state) => selectReviewMatch(state, scanId)?.kind === 'duplicate');
  const remainingScanCount = useAppSelector(selectRemainingScanCount);

  function finishReview() {
    if (!queue.isLast) queue.countFinishedReview();
    else if (queue.hasFailedScans) navigation.goBack();
    else navigation.dispatch(StackActions.popToTop());
  }

  async function saveReceipt() {
    const isConfirmed =
      !isDuplicate ||
      (await confirm({
        icon: 'copy',
        title: t('scan.review.duplicateTitle'),
        message: t('scan.review.duplicateMessage'),
        confirmLabel: t('scan.review.saveAnyway'),
      }));
    if (!isConfirmed) return;
    const ruleProposals = dispatch(saveScan(scanId));
    finishReview();
    const quotaNote = Number.isFinite(remainingScanCount)
      ? [t('scan.remainingScans', { count: remainingScanCount })]
      : [];
    await reportSave([t('common.saved'), ...quotaNote].join(' · '));
    await offerRules(ruleProposals);
  }

  async function discardReceipt() {
    const isConfirmed = await confirm({
      icon: 'trash',
      title: t('scan.review.discardTitle'),
      message: t('scan.review.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(scanRemoved(scanId));
    finishReview();
  }

  return { saveReceipt, discardReceipt };
}

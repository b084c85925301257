import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchBanner } from './MatchBanner';
import { ReceiptSummaryCard } from './ReceiptSummaryCard';
import { ReviewStatus } from './ReviewStatus';
import { useReviewActions } from './useReviewActions';
import type { ReviewQueue } from './useReviewQueue';
import { ReceiptItems } from '../../../components/receipt/ReceiptItems';
import { Button } from '../../../components/ui/Button';
import { StackHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import type { ReceiptDraft } from '../../../domain/receipts/receiptDraft';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { editScan } from '../../../store/scans/reviewScan';
import { selectReview } from '../../../store/scans/scanSelectors';

/** The next receipt appears under the same button, where a double tap would save it unseen. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** One receipt under review. Each edit is stored at once, so leaving the screen loses nothing. */
export function ReceiptReview({ scanId, queue }: { scanId: string; queue: ReviewQueue }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const review = useAppSelector((state) => selectReview(state, scanId));
  const { saveReceipt, discardReceipt } = useReviewActions(scanId, queue);
  const [isJustShown, setIsJustShown] = useState(queue.position > 1);

  useEffect(() => {
    const timeout = setTimeout(() => setIsJustShown(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!review) return null;

  const { recognition, draft } = review;
  const { position, totalCount, isLast } = queue;
  const isTotalMissing = draft.receipt.total === 0 && draft.uncertainFields.includes('total');
  const changeDraft = (changes: Partial<ReceiptDraft>) =>
    dispatch(editScan(scanId, { ...draft, ...changes }));
  return (
    <Screen
      header={
        <StackHeader
          title={
            totalCount > 1 ? t('scan.review.position', { position, totalCount }) : t('scan.review.title')
          }
          trailing={
            <IconButton icon="trash-outline" label={t('scan.review.discard')} onPress={discardReceipt} />
          }
        />
      }
      footer={
        <>
          <ReviewStatus draft={draft} />
          <Button
            label={t(isLast ? 'common.save' : 'scan.review.saveAndNext')}
            isDisabled={isJustShown || isTotalMissing}
            onPress={saveReceipt}
          />
        </>
      }
    >
      <MatchBanner scanId={scanId} onChoose={(linkChoice) => changeDraft({ linkChoice })} />
      <ReceiptSummaryCard scanId={scanId} recognition={recognition} draft={draft} onChange={changeDraft} />
      <ReceiptItems
        receipt={draft.receipt}
        isUnderReview
        defaultCategoryId={draft.categoryId}
        onChange={(receipt) => changeDraft({ receipt })}
      />
    </Screen>
  );
}

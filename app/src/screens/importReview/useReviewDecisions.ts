import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  addOnlineCategories,
  chooseCategory,
  createDecisions,
  findMerchantRows,
  getRowCategoryId,
  type ReviewDecisions,
  type RowOutcome,
  setOutcome,
  setTicks,
} from '../../domain/imports/decisions';
import type { ImportReview, ReviewRow, RowGroup } from '../../domain/imports/types';
import { useCategories } from '../../hooks/useCategories';
import { useConfirm } from '../../hooks/useConfirm';
import type { ReviewedImport } from '../../store/imports/importThunks';

/** Holds what the user decides in the review. Nothing reaches the store before Confirm. */
export function useReviewDecisions(initialReview: ImportReview) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { getCategory } = useCategories();
  const [review, setReview] = useState(initialReview);
  const [decisions, setDecisions] = useState(() => createDecisions(initialReview));
  const [hasEdits, setHasEdits] = useState(false);

  const editDecisions = useCallback((edit: (current: ReviewDecisions) => ReviewDecisions) => {
    setDecisions(edit);
    setHasEdits(true);
  }, []);

  const changeOutcome = useCallback(
    (row: ReviewRow, outcome: RowOutcome) => editDecisions((current) => setOutcome(current, row, outcome)),
    [editDecisions],
  );

  function tickGroup(group: RowGroup, isTicked: boolean) {
    editDecisions((current) => setTicks(current, review.rowsByGroup[group], isTicked));
  }

  async function recategorizeRow(row: ReviewRow, categoryId: string) {
    const isChanged = categoryId !== getRowCategoryId(row, decisions);
    editDecisions((current) => chooseCategory(current, [row], { categoryId, isCorrection: true }));
    const otherRows = isChanged ? findMerchantRows(review, decisions, row, categoryId) : [];
    if (otherRows.length === 0) return;
    const isAccepted = await confirm({
      icon: 'pricetags',
      title: t('importReview.merchantOffer.title'),
      message: t('importReview.merchantOffer.message', {
        count: otherRows.length,
        merchant: row.merchant,
        category: getCategory(categoryId).label,
      }),
      confirmLabel: t('importReview.merchantOffer.accept'),
      cancelLabel: t('importReview.merchantOffer.decline'),
    });
    if (isAccepted)
      editDecisions((current) => chooseCategory(current, otherRows, { categoryId, isCorrection: false }));
  }

  function receiveOnlineCategories(categoryIds: ReadonlyMap<string, string>) {
    setDecisions((current) => addOnlineCategories(current, categoryIds));
  }

  function replaceReview(next: ReviewedImport) {
    setReview(next.review);
    setDecisions((current) => ({ ...current, outcomes: next.decisions.outcomes }));
  }

  return {
    review,
    decisions,
    hasEdits,
    changeOutcome,
    tickGroup,
    recategorizeRow,
    receiveOnlineCategories,
    replaceReview,
  };
}

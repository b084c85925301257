import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportDraft } from './importDraft';
import { createListItems } from './listItems';
import { ReviewFooter } from './ReviewFooter';
import { ReviewHeader } from './ReviewHeader';
import { getRowState, ReviewList } from './ReviewList';
import { RowDetailsSheet } from './RowDetailsSheet';
import { SectionTabs } from './SectionTabs';
import { SkippedLines } from './SkippedLines';
import { useConfirmImport } from './useConfirmImport';
import { useOnlineCategories } from './useOnlineCategories';
import { useReviewDecisions } from './useReviewDecisions';
import { useSectionNavigation } from './useSectionNavigation';
import { CategorySheet } from '../../components/pickers/CategorySheet';
import { ProgressFooter } from '../../components/ProgressFooter';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { getRowCategoryId } from '../../domain/imports/decisions';
import { listUnresolvedTransactions } from '../../domain/imports/onlineCategorization';
import { summarizeReview } from '../../domain/imports/summarizeReview';
import type { ImportReview, ReviewRow } from '../../domain/imports/types';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../store/accounts/accountsSlice';

interface ReviewContentProps {
  draft: ImportDraft;
  initialReview: ImportReview;
  onChangeColumns(): void;
  onClose(): void;
}

function NoRowsCard({ onChangeColumns }: Pick<ReviewContentProps, 'onChangeColumns'>) {
  const { t } = useTranslation();
  return (
    <Card className="mt-4">
      <EmptyState
        icon="document-text-outline"
        tone="warning"
        title={t('importReview.empty.title')}
        message={t('importReview.empty.message')}
        action={{ label: t('importReview.changeColumns'), onPress: onChangeColumns }}
      />
    </Card>
  );
}

export function ReviewContent({ draft, initialReview, onChangeColumns, onClose }: ReviewContentProps) {
  const { t } = useTranslation();
  const { unparseableRows, skippedRows } = draft.statement;
  const account = useAppSelector((state) => selectAccount(state, draft.accountId));
  const { review, decisions, ...editor } = useReviewDecisions(initialReview);
  const summary = useMemo(() => summarizeReview(review, decisions), [review, decisions]);
  const { items, sections } = useMemo(
    () => createListItems(review, unparseableRows),
    [review, unparseableRows],
  );
  const { listRef, activeName, jumpToSection, followScroll } = useSectionNavigation(sections);
  const [categoryRow, setCategoryRow] = useState<ReviewRow>();
  const [detailsRow, setDetailsRow] = useState<ReviewRow>();

  const allowLeaving = useDiscardGuard(editor.hasEdits);
  const redirectReplies = useOnlineCategories(initialReview, editor.receiveOnlineCategories);
  const { saveProgress, confirmImport, cancelSave } = useConfirmImport(draft, {
    onOutdated: editor.replaceReview,
    onFinished(batchId) {
      if (batchId) redirectReplies(listUnresolvedTransactions(review, decisions, batchId));
      allowLeaving();
      onClose();
    },
  });

  const hasRows = review.rows.length > 0;
  const isSaving = saveProgress !== null;
  const footer = isSaving ? (
    <ProgressFooter label={t('importReview.saving')} progress={saveProgress} onCancel={cancelSave} />
  ) : (
    <ReviewFooter
      summary={summary}
      accountCurrency={account?.currency}
      onCancel={onClose}
      onConfirm={() => confirmImport({ review, decisions })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ReviewHeader draft={draft} period={review.period} onClose={onClose}>
          <SectionTabs sections={sections} activeName={activeName} onSelect={jumpToSection} />
        </ReviewHeader>
      }
      footer={hasRows && footer}
    >
      <View className="flex-1" pointerEvents={isSaving ? 'none' : 'auto'}>
        <ReviewList
          listRef={listRef}
          items={items}
          decisions={decisions}
          addedCountByGroup={summary.addedCountByGroup}
          header={hasRows ? undefined : <NoRowsCard onChangeColumns={onChangeColumns} />}
          footer={<SkippedLines lines={skippedRows} />}
          onScroll={followScroll}
          onTickGroup={editor.tickGroup}
          onChangeOutcome={editor.changeOutcome}
          onPickCategory={setCategoryRow}
          onShowDetails={setDetailsRow}
        />
      </View>
      {categoryRow && (
        <CategorySheet
          title={categoryRow.merchant}
          value={getRowCategoryId(categoryRow, decisions)}
          onSelect={(categoryId) => editor.recategorizeRow(categoryRow, categoryId)}
          onClose={() => setCategoryRow(undefined)}
        />
      )}
      {detailsRow && (
        <RowDetailsSheet
          {...getRowState(detailsRow, decisions)}
          onMarkTransfer={() => {
            editor.changeOutcome(detailsRow, 'exclude');
            setDetailsRow(undefined);
          }}
          onClose={() => setDetailsRow(undefined)}
        />
      )}
    </Screen>
  );
}

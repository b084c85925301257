import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getImportDraft, releaseImportDraft } from './importDraft';
import { ReviewContent } from './ReviewContent';
import { ReviewHeader } from './ReviewHeader';
import { ProgressFooter } from '../../components/ProgressFooter';
import { Screen } from '../../components/ui/Screen';
import { ListSkeleton } from '../../components/ui/Skeleton';
import type { ImportReview } from '../../domain/imports/types';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { reviewRows } from '../../store/imports/importThunks';
import { useCancellableTask } from '../import/useCancellableTask';

export function ImportReviewScreen({ navigation }: ScreenProps<'ImportReview'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [draft] = useState(getImportDraft);
  const [review, setReview] = useState<ImportReview>();
  const { progress, runTask } = useCancellableTask();

  const loadReview = useEffectEvent(() =>
    runTask((options) => dispatch(reviewRows(draft.statement.rows, draft.accountId, options))),
  );
  useEffect(() => {
    void loadReview().then(setReview);
    return () => releaseImportDraft(draft);
  }, [draft]);

  const closeImport = () => navigation.popToTop();
  if (review) {
    return (
      <ReviewContent
        draft={draft}
        initialReview={review}
        onChangeColumns={navigation.goBack}
        onClose={closeImport}
      />
    );
  }
  return (
    <Screen
      header={<ReviewHeader draft={draft} onClose={closeImport} />}
      footer={
        <ProgressFooter
          label={t('importReview.comparing')}
          progress={progress ?? 0}
          onCancel={navigation.goBack}
        />
      }
    >
      <ListSkeleton rowCount={6} />
    </Screen>
  );
}

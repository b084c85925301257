import { useTranslation } from 'react-i18next';

import { ReceiptReview } from './ReceiptReview';
import { useReviewQueue } from './useReviewQueue';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { StackHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ListSkeleton } from '../../../components/ui/Skeleton';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectQueueBlocker } from '../../../store/scans/scanSelectors';

export function ReceiptReviewScreen({ navigation, route }: ScreenProps<'ReceiptReview'>) {
  const { t } = useTranslation();
  const queue = useReviewQueue(route.params?.scanId);
  const queueBlocker = useAppSelector(selectQueueBlocker);
  if (queue.scanId) return <ReceiptReview key={queue.scanId} scanId={queue.scanId} queue={queue} />;

  return (
    <Screen header={<StackHeader title={t('scan.review.title')} />}>
      {queue.hasUnfinishedScans ? (
        <>
          {queueBlocker ? (
            <Banner icon="cloud-offline" message={t(`scan.blockers.${queueBlocker}`)} />
          ) : (
            <Banner icon="sync" tone="primary" message={t('scan.review.readingNext')} />
          )}
          <ListSkeleton rowCount={1} />
          <ListSkeleton rowCount={5} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="checkmark-done"
            title={t('scan.review.emptyTitle')}
            message={t(queue.hasFailedScans ? 'scan.review.emptyWithFailures' : 'scan.review.emptyMessage')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        </Card>
      )}
    </Screen>
  );
}

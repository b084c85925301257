import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isScanUnfinished } from '../domain/receipts/receiptScan';
import { useAppSelector } from '../hooks/useStore';
import { ListCard } from './ui/Card';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';
import { selectQueueBlocker, selectRecognizedScans, selectScans } from '../store/scans/scanSelectors';

/** Leads back to scans that are waiting for review, still in the queue, or failed. */
export function PendingScansCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scans = useAppSelector(selectScans);
  const queueBlocker = useAppSelector(selectQueueBlocker);
  const recognizedCount = useAppSelector(selectRecognizedScans).length;
  const unfinishedCount = scans.filter(isScanUnfinished).length;
  const failedCount = scans.length - recognizedCount - unfinishedCount;
  if (scans.length === 0) return null;

  const openScanner = () => navigation.navigate('Scan');
  return (
    <ListCard>
      {recognizedCount > 0 && (
        <ListRow
          leading={<IconTile icon="receipt" tone="primary" />}
          title={t('scan.pending.toReview', { count: recognizedCount })}
          subtitle={t('scan.pending.toReviewHint')}
          onPress={() => navigation.navigate('ReceiptReview')}
        />
      )}
      {unfinishedCount > 0 && (
        <ListRow
          leading={<IconTile icon={queueBlocker ? 'cloud-offline' : 'sync'} />}
          title={t('scan.pending.inQueue', { count: unfinishedCount })}
          subtitle={queueBlocker && t(`scan.blockers.${queueBlocker}`)}
          onPress={openScanner}
        />
      )}
      {failedCount > 0 && (
        <ListRow
          leading={<IconTile icon="alert-circle" tone="danger" />}
          title={t('scan.pending.failed', { count: failedCount })}
          onPress={openScanner}
        />
      )}
    </ListCard>
  );
}

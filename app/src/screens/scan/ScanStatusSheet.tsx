import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoThumbnail } from './PhotoThumbnail';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { isRetryable, type ReceiptScan } from '../../domain/receipts/receiptScan';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectQueueBlocker, selectRemainingScanCount } from '../../store/scans/scanSelectors';
import { scanRemoved, scanRetried } from '../../store/scans/scansSlice';

/** Explains a scan that is unfinished or has failed, and offers what can be done about it. */
export function ScanStatusSheet({ scan, onClose }: { scan: ReceiptScan; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const queueBlocker = useAppSelector(selectQueueBlocker);
  const hasScansLeft = useAppSelector((state) => selectRemainingScanCount(state) > 0);
  const { id, state, failure } = scan;
  const progressMessage =
    queueBlocker && state === 'queued' ? t(`scan.blockers.${queueBlocker}`) : t('scan.inProgress');

  function retryScan() {
    onClose();
    if (hasScansLeft) dispatch(scanRetried(id));
    else navigation.navigate('Paywall', { reason: 'scanQuota' });
  }

  function removeScan() {
    onClose();
    dispatch(scanRemoved(id));
  }

  return (
    <Sheet
      title={failure ? t('scan.failedTitle') : t(`scan.states.${state}`)}
      onClose={onClose}
      footer={
        <>
          {failure && isRetryable(failure) && (
            <Button label={t(hasScansLeft ? 'common.retry' : 'scan.getPremium')} onPress={retryScan} />
          )}
          <Button
            label={t('scan.removePhoto')}
            variant="secondary"
            icon="trash-outline"
            onPress={removeScan}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-4">
        <PhotoThumbnail scanId={id} width={72} height={92} />
        <View className="flex-1 gap-1.5">
          <Text>{failure ? t(`scan.failures.${failure}`) : progressMessage}</Text>
          {failure && failure !== 'quotaExceeded' && (
            <Text variant="caption" color="textSecondary">
              {t('scan.failureIsFree')}
            </Text>
          )}
        </View>
      </View>
    </Sheet>
  );
}

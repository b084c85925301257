import { useNavigation } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/toast';
import { getBatchCapacity, MAX_BATCH_SIZE } from '../../domain/receipts/receiptScan';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Photo } from '../../services/PhotoStore';
import { queuePhotos, type QueueOutcome } from '../../store/scans/queuePhotos';
import { selectRemainingScanCount, selectScans } from '../../store/scans/scanSelectors';

/** Above the batch size, so that a few photos too many get a notice rather than a picker that ignores taps. */
const MAX_PICKED_PHOTOS = 2 * MAX_BATCH_SIZE;

/** Takes photos from the camera or the gallery into the scan queue, within the batch size and the quota. */
export function usePhotoIntake() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const capacity = getBatchCapacity(useAppSelector(selectScans), useAppSelector(selectRemainingScanCount));
  const [isBusy, setIsBusy] = useState(false);

  function reportOutcome({ queuedCount, unreadableCount, reachedLimit }: QueueOutcome, photoCount: number) {
    if (reachedLimit) {
      const message = t(`scan.trimmed.${reachedLimit}`, {
        queuedCount,
        photoCount,
        maxCount: MAX_BATCH_SIZE,
      });
      showToast({ tone: 'info', message });
    } else if (unreadableCount > 0) {
      showToast({ tone: 'error', message: t('scan.unreadablePhotos', { count: unreadableCount }) });
    }
  }

  async function addPhotos(getPhotos: () => Promise<Photo[]>) {
    if (capacity.photoCount === 0) {
      if (capacity.limit === 'quota') navigation.navigate('Paywall', { reason: 'scanQuota' });
      else showToast({ tone: 'info', message: t('scan.batchFull', { maxCount: MAX_BATCH_SIZE }) });
      return;
    }
    setIsBusy(true);
    try {
      const photos = await getPhotos();
      reportOutcome(await dispatch(queuePhotos(photos)), photos.length);
    } catch {
      showToast({ tone: 'error', message: t('scan.captureFailed') });
    } finally {
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    takePhoto: (camera: CameraView) =>
      addPhotos(async () => {
        void impactAsync();
        return [await camera.takePictureAsync()];
      }),
    pickPhotos: () =>
      addPhotos(async () => {
        const { assets } = await launchImageLibraryAsync({
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: MAX_PICKED_PHOTOS,
        });
        return assets ?? [];
      }),
  };
}

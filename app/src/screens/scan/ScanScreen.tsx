import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraUnavailable } from './CameraUnavailable';
import { ScanControls } from './ScanControls';
import { ScanStatusSheet } from './ScanStatusSheet';
import { ScanStrip } from './ScanStrip';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoIntake } from './usePhotoIntake';
import { usePhotoNotice } from './usePhotoNotice';
import { FrameCorners, Viewfinder } from './Viewfinder';
import { Banner } from '../../components/ui/Banner';
import { StackHeader } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { useBottomPadding } from '../../components/ui/Screen';
import type { ReceiptScan } from '../../domain/receipts/receiptScan';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { refreshQuota } from '../../store/scans/refreshQuota';
import { selectQueueBlocker, selectScans } from '../../store/scans/scanSelectors';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bottomPadding = useBottomPadding();
  const isFocused = useIsFocused();
  const scans = useAppSelector(selectScans);
  const queueBlocker = useAppSelector(selectQueueBlocker);
  const { access, requestAccess } = useCameraAccess(usePhotoNotice());
  const { isBusy, pickPhotos, takePhoto } = usePhotoIntake();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [inspectedScanId, setInspectedScanId] = useState<string>();

  useEffect(() => {
    void dispatch(refreshQuota());
  }, [dispatch]);

  // The camera is unmounted while another screen covers this one, and has to start again afterwards.
  useEffect(() => navigation.addListener('blur', () => setCameraState('starting')), [navigation]);

  const hasCamera = access === 'granted' && cameraState !== 'failed';
  const inspectedScan = scans.find(({ id, state }) => id === inspectedScanId && state !== 'done');

  function openScan({ id, state }: ReceiptScan) {
    if (state === 'done') navigation.navigate('ReceiptReview', { scanId: id });
    else setInspectedScanId(id);
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flash' : 'flash-off'}
      variant={isTorchOn ? 'primary' : 'onHeader'}
      label={t(isTorchOn ? 'scan.flashOff' : 'scan.flashOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View className="flex-1 bg-header" style={{ paddingBottom: bottomPadding }}>
      <StackHeader title={t('scan.title')} hasCloseButton trailing={hasCamera && torchButton} />
      <View className="flex-1 gap-3">
        <Viewfinder>
          {hasCamera && isFocused && (
            <CameraView
              ref={cameraRef}
              style={{ flex: 1 }}
              enableTorch={isTorchOn}
              onCameraReady={() => setCameraState('ready')}
              onMountError={() => setCameraState('failed')}
            />
          )}
          {hasCamera || access === 'pending' ? (
            <FrameCorners />
          ) : (
            <CameraUnavailable
              onPickPhotos={pickPhotos}
              onRequestAccess={access === 'denied' ? requestAccess : undefined}
            />
          )}
        </Viewfinder>
        {queueBlocker && (
          <View className="px-5">
            <Banner icon="cloud-offline" message={t(`scan.blockers.${queueBlocker}`)} />
          </View>
        )}
        {scans.length > 0 && <ScanStrip scans={scans} onPress={openScan} />}
        <ScanControls
          canTakePhoto={hasCamera && cameraState === 'ready'}
          isBusy={isBusy}
          onTakePhoto={() => cameraRef.current && takePhoto(cameraRef.current)}
          onPickPhotos={pickPhotos}
        />
      </View>
      {inspectedScan && (
        <ScanStatusSheet scan={inspectedScan} onClose={() => setInspectedScanId(undefined)} />
      )}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useColors } from '../../hooks/useColors';
import { useAppSelector } from '../../hooks/useStore';
import { selectRecognizedScans } from '../../store/scans/scanSelectors';

interface ScanControlsProps {
  canTakePhoto: boolean;
  isBusy: boolean;
  onTakePhoto(): void;
  onPickPhotos(): void;
}

export function ScanControls({ canTakePhoto, isBusy, onTakePhoto, onPickPhotos }: ScanControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const recognizedCount = useAppSelector(selectRecognizedScans).length;
  return (
    <View className="flex-row items-center gap-2 px-4">
      <View className="flex-1 items-center">
        <Touchable
          disabled={isBusy}
          onPress={onPickPhotos}
          className="min-h-11 min-w-14 items-center gap-0.5"
        >
          <Icon name="images" size={26} color="headerText" />
          <Text variant="caption" weight="medium" color="headerText">
            {t('scan.gallery')}
          </Text>
        </Touchable>
      </View>
      <Touchable
        aria-label={t('scan.takePhoto')}
        disabled={!canTakePhoto || isBusy}
        onPress={onTakePhoto}
        className="rounded-full bg-headerText p-1"
      >
        <View className="h-[68px] w-[68px] items-center justify-center rounded-full border-[6px] border-primary">
          {isBusy && <ActivityIndicator color={colors.onPrimary} />}
        </View>
      </Touchable>
      <View className="flex-1 items-center">
        {recognizedCount > 0 && (
          <Button
            isCompact
            label={t('scan.reviewCount', { number: recognizedCount })}
            onPress={() => navigation.navigate('ReceiptReview')}
          />
        )}
      </View>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoUri } from './usePhotoUri';
import { ZoomableImage } from './ZoomableImage';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { useBottomPadding } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/types';

export function ReceiptPhotoScreen({ navigation, route }: ScreenProps<'ReceiptPhoto'>) {
  const { t } = useTranslation();
  const uri = usePhotoUri(route.params.scanId);
  const bottomPadding = useBottomPadding();
  return (
    <View className="flex-1 bg-header" style={{ paddingBottom: bottomPadding }}>
      <StackHeader title={t('scan.photo.title')} hasCloseButton />
      {uri ? <ZoomableImage uri={uri} label={t('scan.photo.title')} /> : null}
      {uri === null && (
        <Card className="m-4">
          <EmptyState
            icon="image-outline"
            tone="neutral"
            title={t('scan.photo.missingTitle')}
            message={t('scan.photo.missingMessage')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        </Card>
      )}
    </View>
  );
}

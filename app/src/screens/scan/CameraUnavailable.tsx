import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';

interface CameraUnavailableProps {
  onPickPhotos(): void;
  /** Present when the user has denied access. Absent when the camera does not start. */
  onRequestAccess?(): void;
}

export function CameraUnavailable({ onPickPhotos, onRequestAccess }: CameraUnavailableProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        padding: 16,
        paddingTop: 56,
      }}
    >
      <Icon name="videocam-off-outline" size={40} color="headerTextSecondary" />
      <Text role="heading" variant="section" color="headerText" className="text-center">
        {t(onRequestAccess ? 'scan.camera.denied' : 'scan.camera.failed')}
      </Text>
      <Text color="headerTextSecondary" className="text-center">
        {t('scan.camera.useGallery')}
      </Text>
      <Button
        label={t('scan.camera.pickPhotos')}
        icon="images"
        isCompact
        className="mt-2"
        onPress={onPickPhotos}
      />
      {onRequestAccess && (
        <Touchable className="min-h-11 justify-center px-3" onPress={onRequestAccess}>
          <Text variant="label" weight="semibold" color="primary" className="text-center">
            {t('scan.camera.allow')}
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
}

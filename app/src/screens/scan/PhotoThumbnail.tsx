import { Image, View } from 'react-native';

import { usePhotoUri } from './usePhotoUri';
import { Icon } from '../../components/ui/Icon';

export function PhotoThumbnail({ scanId, width, height }: { scanId: string; width: number; height: number }) {
  const uri = usePhotoUri(scanId);
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-field bg-headerTrack"
      style={{ width, height }}
    >
      {uri ? (
        // Android would otherwise decode the whole photo for each thumbnail.
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="cover"
          resizeMethod="resize"
          style={{ width, height }}
        />
      ) : (
        <Icon name="receipt-outline" size={24} color="headerTextSecondary" />
      )}
    </View>
  );
}

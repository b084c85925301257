import { useWindowDimensions, View } from 'react-native';

import { PremiumEmblem } from './PremiumEmblem';
import { Text } from '../../components/ui/Text';

const MIN_HEIGHT_FOR_EMBLEM = 700;

/** The content of the black header. It shrinks on a short screen, where the header does not scroll away. */
export function PremiumHeadline({ title, message }: { title: string; message: string }) {
  const hasEmblem = useWindowDimensions().height >= MIN_HEIGHT_FOR_EMBLEM;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <Text role="heading" variant={hasEmblem ? 'title' : 'section'} color="headerText">
          {title}
        </Text>
        <Text variant="label" weight="regular" color="headerTextSecondary">
          {message}
        </Text>
      </View>
      {hasEmblem && <PremiumEmblem />}
    </View>
  );
}

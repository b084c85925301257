import { Image, View } from 'react-native';

import { Text } from './ui/Text';

const NAME_START = 'Tally';
const NAME_END = 'roll';
const WORDMARK_FONT = { fontFamily: 'Outfit-bold', fontSize: 24 };

export function Logo() {
  return (
    <View className="flex-row items-center gap-2">
      <Image aria-hidden source={require('../../assets/logo.png')} style={{ width: 28, height: 28 }} />
      <Text variant="title" color="headerText" style={WORDMARK_FONT}>
        {NAME_START}
        <Text variant="title" color="primary" style={WORDMARK_FONT}>
          {NAME_END}
        </Text>
      </Text>
    </View>
  );
}

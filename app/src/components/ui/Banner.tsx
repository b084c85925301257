import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline notice with an optional action. */
export function Banner({ icon, tone = 'warning', message, action }: BannerProps) {
  const { className, color } = TONES[tone];
  return (
    <View className={`flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-field px-3 ${className}`}>
      {/* An action that would squeeze the message moves below it. */}
      <View className="min-h-12 shrink grow basis-44 flex-row items-center gap-2.5">
        <Icon name={icon} color={color} />
        <Text role="alert" variant="label" color={color} className="flex-1 py-2.5">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-full items-end justify-center"
        >
          <Text variant="label" weight="bold" color={color} className="text-right underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

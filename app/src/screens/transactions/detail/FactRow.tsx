import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';

interface FactRowProps {
  label: string;
  value: string;
  leading: ReactNode;
  onPress(): void;
}

/** A labelled value that opens its editor. */
export function FactRow({ label, value, leading, onPress }: FactRowProps) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-2.5"
    >
      {leading}
      <View className="flex-1">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="row">{value}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touchable>
  );
}

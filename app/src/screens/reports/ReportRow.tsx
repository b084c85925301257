import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHANGE_STYLES, type ChangeText } from './useChangeText';
import { Icon } from '../../components/ui/Icon';
import { TONES } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';

interface ReportRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  amountText: string;
  /** `description` is the whole statement, for screen readers. */
  change?: { direction: ChangeText['direction']; text: string; description: string };
  /** A bar under the text, whose `ratio` is from 0 to 1. */
  bar?: { ratio: number; colorValue: string };
  onPress(): void;
}

function ChangeLabel({ change }: Required<Pick<ReportRowProps, 'change'>>) {
  const { icon, tone } = CHANGE_STYLES[change.direction];
  const { color } = TONES[tone];
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" weight="medium" color={color} isNumeric>
        {change.text}
      </Text>
    </View>
  );
}

export function ReportRow({ leading, title, subtitle, amountText, change, bar, onPress }: ReportRowProps) {
  return (
    <Touchable
      aria-label={[title, amountText, subtitle, change?.description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-3"
    >
      {leading}
      <View className="flex-1">
        <View className="flex-row items-center gap-3">
          <Text variant="row" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="row" isNumeric>
            {amountText}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Text variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
            {subtitle}
          </Text>
          {change && <ChangeLabel change={change} />}
        </View>
        {bar && (
          <View className="mt-1.5 h-1 overflow-hidden rounded-full bg-surfaceMuted">
            <View
              className="h-1 rounded-full"
              style={{ width: `${bar.ratio * 100}%`, backgroundColor: bar.colorValue }}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

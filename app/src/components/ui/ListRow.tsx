import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Usually an IconTile or a CategoryTile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Truncates the title and subtitle to one line each, for users' text. */
  isSingleLine?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isSingleLine,
  isDestructive,
  onPress,
}: ListRowProps) {
  const className = 'min-h-14 flex-row items-center gap-3 py-3';
  const numberOfLines = isSingleLine ? 1 : undefined;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="row" color={isDestructive ? 'danger' : 'text'} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="outline" />)}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable className={className} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

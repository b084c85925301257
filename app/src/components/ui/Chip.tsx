import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isOnHeader?: boolean;
}

/** A pill 36 points high inside a 44-point target. */
export function Chip({ label, onPress, icon, trailingIcon, isSelected, isOnHeader }: ChipProps) {
  const idleClassName = isOnHeader ? 'bg-headerControl' : 'bg-surfaceMuted';
  const idleColor = isOnHeader ? 'headerText' : 'text';
  const color = isSelected ? 'onPrimary' : idleColor;
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 ${isSelected ? 'bg-primary' : idleClassName}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

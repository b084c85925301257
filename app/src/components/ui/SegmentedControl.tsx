import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  isOnHeader?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isOnHeader,
}: SegmentedControlProps<Value>) {
  const idleColor = isOnHeader ? 'headerText' : 'text';
  return (
    <View
      role="tablist"
      className={`flex-row rounded-full px-1 ${isOnHeader ? 'bg-headerControl' : 'bg-surfaceMuted'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-auto py-1"
          >
            <View
              // Android drops the radius of a flattened view that later gains a background.
              collapsable={false}
              className={`min-h-9 items-center justify-center rounded-full px-2 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : idleColor} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

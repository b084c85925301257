import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
  isIndented?: boolean;
}

export function OptionRow({
  option,
  isSelected,
  onPress,
}: {
  option: Option<unknown>;
  isSelected: boolean;
  onPress(): void;
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 py-1.5 ${option.isIndented ? 'pl-7' : ''}`}
    >
      {option.leading}
      <View className="flex-1">
        <Text variant="row" weight={isSelected ? 'semibold' : 'medium'} numberOfLines={2}>
          {option.label}
        </Text>
        {option.subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {option.subtitle}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} color="primaryText" />}
    </Touchable>
  );
}

export interface PickerProps<Value> {
  value?: Value;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
  title?: string;
  /** The accounts or categories to leave out. */
  hiddenIds?: readonly string[];
}

/** A sheet that picks one of a few options. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  onClose,
  title,
}: PickerProps<Value> & { title: string; options: readonly Option<Value>[] }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

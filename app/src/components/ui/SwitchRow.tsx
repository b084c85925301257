import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from './ListRow';
import { useColors } from '../../hooks/useColors';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          style={{ alignSelf: 'center' }}
          value={isOn}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.headerText}
        />
      }
    />
  );
}

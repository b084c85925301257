import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Plain text at the right, such as a sum. */
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3 px-0.5">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="label" weight="semibold" color="textSecondary" isNumeric className="shrink text-right">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 shrink items-end justify-center"
        >
          <Text variant="label" weight="semibold" color="primaryText" className="text-right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

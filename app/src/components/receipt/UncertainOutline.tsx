import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';

/** Outlines a value in amber, with a mark that does not rely on colour. */
export function UncertainOutline({ isUncertain, children }: { isUncertain: boolean; children: ReactNode }) {
  if (!isUncertain) return children;
  return (
    <View className="max-w-full shrink flex-row items-center gap-1 rounded-field border-[1.5px] border-warning bg-warningSurface px-1.5">
      <Icon name="alert-circle" size={14} color="warningText" />
      {children}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  /** Outlines the field in amber and replaces its label, for a value that the user should check. */
  warning?: string;
  className?: string;
}

function getFrameClassName({
  error,
  warning,
  isFocused,
}: Partial<FieldProps> & { isFocused?: boolean }): string {
  if (error) return 'border-danger bg-surface';
  if (warning) return 'border-warning bg-warningSurface';
  return isFocused ? 'border-text bg-surface' : 'border-border bg-surface';
}

/** The outline, label and error that all fields share. */
export function FieldFrame({
  label,
  error,
  warning,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  useAnnouncement(error);
  return (
    <>
      <View
        className={`min-h-14 justify-center rounded-field border-[1.5px] px-3 py-1.5 ${getFrameClassName({ error, warning, isFocused })}`}
      >
        <View className="flex-row items-center gap-1">
          {warning ? <Icon name="alert-circle" size={14} color="warningText" /> : null}
          <Text variant="caption" color={warning ? 'warningText' : 'textSecondary'} className="shrink">
            {warning ?? label}
          </Text>
        </View>
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger" className="mt-1 px-3">
          {error}
        </Text>
      ) : null}
    </>
  );
}

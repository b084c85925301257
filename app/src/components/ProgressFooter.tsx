import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './ui/Button';
import { ProgressBar } from './ui/ProgressBar';
import { Text } from './ui/Text';
import { useFormat } from '../hooks/useFormat';

interface ProgressFooterProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

/** The footer of a screen while a long task runs. */
export function ProgressFooter({ label, progress, onCancel }: ProgressFooterProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  return (
    <>
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <Text variant="label" color="textSecondary" isNumeric>
          {formatPercent(progress)}
        </Text>
      </View>
      <ProgressBar ratio={progress} label={label} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../hooks/useFormat';

export function ProgressFooter({ progress, onCancel }: { progress: number; onCancel(): void }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  return (
    <>
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {t('import.reading')}
        </Text>
        <Text variant="label" color="textSecondary" isNumeric>
          {formatPercent(progress)}
        </Text>
      </View>
      <ProgressBar ratio={progress} label={t('import.reading')} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

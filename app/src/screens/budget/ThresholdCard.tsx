import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BudgetForm } from './useBudgetForm';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { THRESHOLD_OPTIONS } from '../../domain/budget/budget';
import { useFormat } from '../../hooks/useFormat';

export function ThresholdCard({ control }: Pick<BudgetForm, 'control'>) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { field } = useController({ control, name: 'alertAt' });
  const toggleThreshold = (percent: number) =>
    field.onChange(
      THRESHOLD_OPTIONS.filter((option) => field.value.includes(option) !== (option === percent)),
    );

  return (
    <Card className="gap-2">
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {THRESHOLD_OPTIONS.map((percent) => (
          <Chip
            key={percent}
            label={formatPercent(percent / 100)}
            icon={field.value.includes(percent) ? 'checkmark' : undefined}
            isSelected={field.value.includes(percent)}
            onPress={() => toggleThreshold(percent)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('budget.thresholds.message')}
      </Text>
    </Card>
  );
}

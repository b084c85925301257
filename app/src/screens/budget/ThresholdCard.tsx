import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BudgetForm } from './useBudgetForm';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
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
    <Card className="gap-3">
      <View className="flex-row gap-1.5">
        {THRESHOLD_OPTIONS.map((percent) => {
          const isChecked = field.value.includes(percent);
          return (
            <Touchable
              key={percent}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => toggleThreshold(percent)}
              className={`flex-1 items-center gap-1.5 rounded-field py-2.5 ${isChecked ? 'bg-primarySurface' : 'bg-surfaceMuted'}`}
            >
              <Text variant="label" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
                {formatPercent(percent / 100)}
              </Text>
              <Checkbox isChecked={isChecked} />
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('budget.thresholds.message')}
      </Text>
    </Card>
  );
}

import { getCurrencyExponent } from '@tallyroll/common/currencies';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BudgetForm } from './useBudgetForm';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { FormTextField } from '../../components/ui/TextField';
import { useBaseMoney } from '../../hooks/useBaseMoney';
import { useAppSelector } from '../../hooks/useStore';
import { selectAverageSpending } from '../../store/reports/reportSelectors';

export function LimitCard({ form }: { form: BudgetForm }) {
  const { t } = useTranslation();
  const { formatRounded } = useBaseMoney();
  const { control, currency, savedBudget, setLimit } = form;
  const minorUnitsPerUnit = 10 ** getCurrencyExponent(currency);
  const averageAmount = useAppSelector(selectAverageSpending) ?? 0;
  const suggestedLimit = Math.round(averageAmount / minorUnitsPerUnit) * minorUnitsPerUnit;

  return (
    <Card className="gap-2">
      <FormTextField
        control={control}
        name="limit"
        label={t('budget.limitLabel', { currency })}
        placeholder="0"
        variant="figure"
        inputMode="decimal"
        autoFocus={!savedBudget}
      />
      {suggestedLimit > 0 && (
        <View className="flex-row">
          <Chip
            icon="stats-chart"
            label={t('budget.useAverage', { amount: formatRounded(suggestedLimit) })}
            onPress={() => setLimit(suggestedLimit)}
          />
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        {t('budget.carryOver')}
      </Text>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getPlanPeriod, getPricePerMonth, type Plan } from '../../domain/premium/plan';
import { useFormat } from '../../hooks/useFormat';

interface PlanOptionProps {
  plan: Plan;
  /** Shown as a badge on the yearly plan when above 0. */
  savingPercent: number;
  isSelected: boolean;
  onPress(): void;
}

/** The billed price is the most prominent figure, as the App Store requires. */
export function PlanOption({ plan, savingPercent, isSelected, onPress }: PlanOptionProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const period = getPlanPeriod(plan.id);
  const isYearly = period === 'yearly';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-surface px-3.5 py-3 ${isSelected ? 'border-primaryText' : 'border-surface'}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'primaryText' : 'outline'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="row">{t(`premium.plans.${period}.name`)}</Text>
          {isYearly && savingPercent > 0 && (
            <View className="rounded-full bg-primary px-2 py-0.5">
              <Text variant="caption" weight="semibold" color="onPrimary">
                {t('premium.saving', { percent: formatPercent(savingPercent / 100) })}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {isYearly
            ? t('premium.plans.monthly.price', { price: formatMoney(getPricePerMonth(plan), plan.currency) })
            : t('premium.billedMonthly')}
        </Text>
      </View>
      <Text variant="section" weight="bold" isNumeric>
        {formatMoney(plan.price, plan.currency)}
      </Text>
    </Touchable>
  );
}

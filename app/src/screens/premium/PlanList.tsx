import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanOption } from './PlanOption';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { getYearlySavingPercent, type Plan } from '../../domain/premium/plan';

interface PlanListProps {
  /** Undefined while loading. */
  plans: readonly Plan[] | undefined;
  selectedPlan: Plan | undefined;
  onSelect(planId: string): void;
}

export function PlanList({ plans, selectedPlan, onSelect }: PlanListProps) {
  const { t } = useTranslation();
  if (!plans) return <ListSkeleton rowCount={2} />;
  return (
    <View role="radiogroup" aria-label={t('premium.plan')} className="gap-2">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getYearlySavingPercent(plans)}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

import { useTranslation } from 'react-i18next';

import type { BillingActions } from './useBillingActions';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { getPlanPeriod, type Plan } from '../../domain/premium/plan';
import { useFormat } from '../../hooks/useFormat';

/** The main action, with the trial's length and the price after it. `plan` is undefined while loading. */
export function PurchaseButton({ plan, actions }: { plan: Plan | undefined; actions: BillingActions }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  function describeOffer({ id, price: billedPrice, currency, trial }: Plan): string {
    const price = t(`premium.plans.${getPlanPeriod(id)}.price`, {
      price: formatMoney(billedPrice, currency),
    });
    if (!trial) return t('premium.offer', { price });
    return t(`premium.trialOffer.${trial.unit}`, { count: trial.count, price });
  }

  return (
    <>
      {plan && (
        <Text variant="caption" weight="medium" className="text-center">
          {describeOffer(plan)}
        </Text>
      )}
      <Button
        label={t(plan?.trial ? 'premium.startTrial' : 'premium.subscribe')}
        isDisabled={!plan || actions.runningAction === 'restore'}
        isBusy={actions.runningAction === 'purchase'}
        onPress={() => plan && actions.purchase(plan.id)}
      />
    </>
  );
}

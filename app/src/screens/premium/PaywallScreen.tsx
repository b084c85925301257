import { PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { LegalLinks } from './LegalLinks';
import { NotSoldScreen } from './NotSoldScreen';
import { PlanList } from './PlanList';
import { PremiumHeadline } from './PremiumHeadline';
import { PurchaseButton } from './PurchaseButton';
import { useBillingActions } from './useBillingActions';
import { useContinueWhenPremium } from './useContinueWhenPremium';
import { usePlans } from './usePlans';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectHasPremiumExpired } from '../../store/premium/premiumSlice';

function Paywall(props: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { plans, retry } = usePlans();
  const actions = useBillingActions();
  const hasExpired = useAppSelector(selectHasPremiumExpired);
  const [selectedPlanId, setSelectedPlanId] = useState<string>(PREMIUM_PRODUCT_IDS.yearly);
  useContinueWhenPremium(props);

  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];
  const isUnavailable = plans?.length === 0;
  const headline = props.route.params?.reason ?? (hasExpired ? 'expired' : 'general');

  return (
    <Screen
      header={
        <StackHeader hasCloseButton title={t('premium.title')}>
          <PremiumHeadline
            title={t(`premium.headlines.${headline}.title`)}
            message={t(`premium.headlines.${headline}.message`)}
          />
        </StackHeader>
      }
      footer={
        <>
          <BillingNotice result={actions.result} />
          {isUnavailable ? (
            <Button label={t('common.retry')} icon="refresh" onPress={retry} />
          ) : (
            <PurchaseButton plan={selectedPlan} actions={actions} />
          )}
        </>
      }
    >
      {isUnavailable ? (
        <Card>
          <EmptyState
            icon="cloud-offline"
            tone="warning"
            title={t('premium.unavailable.title')}
            message={t('premium.unavailable.message')}
          />
        </Card>
      ) : (
        <PlanList plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedPlanId} />
      )}
      <BenefitList />
      <Button
        isCompact
        variant="link"
        icon="refresh"
        label={t('premium.restore')}
        isBusy={actions.runningAction === 'restore'}
        onPress={actions.restore}
      />
      <Text variant="caption" color="textSecondary" className="px-1 text-center">
        {t('premium.renewalTerms')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}

export function PaywallScreen(props: ScreenProps<'Paywall'>) {
  const { billing } = useServices();
  if (!billing.isSupported)
    return <NotSoldScreen isScanQuotaUsed={props.route.params?.reason === 'scanQuota'} />;
  return <Paywall {...props} />;
}

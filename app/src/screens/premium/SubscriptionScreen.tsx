import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { LegalLinks } from './LegalLinks';
import { NotSoldScreen } from './NotSoldScreen';
import { SubscriptionHeadline } from './SubscriptionHeadline';
import { useBillingActions } from './useBillingActions';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectIsPremium } from '../../store/premium/premiumSlice';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { billing } = useServices();
  const isPremium = useAppSelector(selectIsPremium);
  const { runningAction, result, restore, manage } = useBillingActions();

  if (!billing.isSupported) return <NotSoldScreen />;
  // A purchase on the paywall or an expiry can outdate the result of a restore.
  const isResultOutdated = result === (isPremium ? 'nothingToRestore' : 'restored');
  return (
    <Screen
      header={
        <StackHeader title={t('premium.subscription')}>
          <SubscriptionHeadline />
        </StackHeader>
      }
      footer={
        <>
          {!isResultOutdated && <BillingNotice result={result} />}
          {isPremium ? (
            <Button label={t('premium.manage')} isBusy={runningAction === 'manage'} onPress={manage} />
          ) : (
            <Button label={t('premium.seePlans')} onPress={() => navigation.navigate('Paywall')} />
          )}
        </>
      }
    >
      <Section title={t(isPremium ? 'premium.included' : 'premium.withPremium')}>
        <BenefitList />
      </Section>
      <ListCard>
        <ListRow
          leading={<IconTile icon="refresh" />}
          title={t('premium.restore')}
          subtitle={t('premium.restoreHint')}
          trailing={runningAction === 'restore' ? <ActivityIndicator color={colors.text} /> : undefined}
          onPress={restore}
        />
      </ListCard>
      <LegalLinks />
    </Screen>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { FREE_SCANS_PER_MONTH } from '@tallyroll/common/api/quota';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';

/** Replaces the paywall and the subscription settings on Android. */
export function NotSoldScreen({ isScanQuotaUsed }: { isScanQuotaUsed?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<StackHeader hasCloseButton title={t('premium.title')} />}
      footer={
        isScanQuotaUsed ? (
          <Button
            label={t('common.add.manual')}
            icon="create"
            onPress={() => navigation.dispatch(StackActions.replace('TransactionForm'))}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {isScanQuotaUsed && <Banner icon="scan" message={t('premium.headlines.scanQuota.message')} />}
      <Card>
        <EmptyState
          icon="phone-portrait"
          title={t('premium.notSold.title')}
          message={t('premium.notSold.message', { scanCount: FREE_SCANS_PER_MONTH })}
        />
      </Card>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { AccountMapping } from './AccountMapping';
import { CategorizationCard } from './CategorizationCard';
import { LastPaymentCard } from './LastPaymentCard';
import { SetupSteps } from './SetupSteps';
import { PendingPaymentsCard } from '../../components/PendingPaymentsCard';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/toast';
import { useAppSelector } from '../../hooks/useStore';
import { selectApplePay } from '../../store/applePay/applePaySlice';

const SHORTCUTS_APP_URL = 'shortcuts://';

export function ApplePayScreen() {
  const { t } = useTranslation();
  const { lastPayment } = useAppSelector(selectApplePay);

  const openShortcuts = () =>
    Linking.openURL(SHORTCUTS_APP_URL).catch(() =>
      showToast({ tone: 'error', message: t('applePay.shortcutsMissing') }),
    );

  return (
    <Screen
      header={
        <StackHeader title={t('common.sources.applepay')}>
          <View className="flex-row items-center justify-center gap-1.5">
            <Icon
              name={lastPayment ? 'checkmark-circle' : 'time-outline'}
              size={18}
              color={lastPayment ? 'primary' : 'headerTextSecondary'}
            />
            <Text
              variant="label"
              color={lastPayment ? 'headerText' : 'headerTextSecondary'}
              className="shrink"
            >
              {t(lastPayment ? 'applePay.status.connected' : 'applePay.status.waiting')}
            </Text>
          </View>
        </StackHeader>
      }
      footer={
        <Button
          label={t('applePay.openShortcuts')}
          icon="open-outline"
          variant={lastPayment ? 'secondary' : 'primary'}
          onPress={openShortcuts}
        />
      }
    >
      <PendingPaymentsCard />
      {lastPayment ? (
        <LastPaymentCard payment={lastPayment} />
      ) : (
        <>
          <Text color="textSecondary" className="px-1">
            {t('applePay.introduction')}
          </Text>
          <SetupSteps />
        </>
      )}
      <AccountMapping />
      <CategorizationCard />
      {lastPayment && <SetupSteps />}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRateSection } from './rates/MissingRateSection';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { showToast } from '../../components/ui/toast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectMissingRateGroups } from '../../store/rates/selectMissingRateGroups';
import { syncRates } from '../../store/rates/syncRates';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';

function CheckRatesButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function checkRates() {
    setIsBusy(true);
    const isSynced = await dispatch(syncRates({ shouldIncludeUnavailable: true }));
    setIsBusy(false);
    showToast(
      isSynced
        ? { tone: 'success', message: t('transactions.rates.checked') }
        : { tone: 'error', message: t('transactions.rates.checkFailed') },
    );
  }

  return (
    <Button
      label={t('transactions.rates.check')}
      icon="refresh"
      variant="secondary"
      isBusy={isBusy}
      onPress={checkRates}
    />
  );
}

export function MissingRatesScreen({ navigation }: ScreenProps<'MissingRates'>) {
  const { t } = useTranslation();
  const groups = useAppSelector(selectMissingRateGroups);
  const isOnline = useAppSelector(selectIsOnline);
  const header = <StackHeader title={t('transactions.rates.missingTitle')} />;

  if (groups.length === 0) {
    return (
      <Screen header={header}>
        <Card>
          <EmptyState
            icon="checkmark-done"
            title={t('transactions.rates.complete.title')}
            message={t('transactions.rates.complete.message')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={isOnline && <CheckRatesButton />}>
      {!isOnline && <Banner icon="cloud-offline" message={t('transactions.rates.offline')} />}
      {groups.map((group) => (
        <MissingRateSection key={`${group.currency}/${group.isUnavailable}`} group={group} />
      ))}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { LimitCard } from './LimitCard';
import { ReminderCard } from './ReminderCard';
import { ThresholdCard } from './ThresholdCard';
import { useBudgetForm } from './useBudgetForm';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

export function BudgetScreen() {
  const { t } = useTranslation();
  const form = useBudgetForm();
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <Screen
      header={<StackHeader title={t('budget.screenTitle')} />}
      footer={<Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      {permission === 'denied' && (
        <Banner
          icon="notifications-off"
          message={t('budget.notificationsDenied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <Section title={t('budget.title')}>
        <LimitCard form={form} />
      </Section>
      <Section title={t('budget.thresholds.title')}>
        <ThresholdCard control={form.control} />
      </Section>
      <Section title={t('budget.reminders.title')}>
        <ReminderCard requestPermission={requestPermission} />
      </Section>
      {form.savedBudget && (
        <ListCard>
          <ListRow
            title={t('budget.remove')}
            leading={<IconTile icon="trash" tone="danger" />}
            isDestructive
            onPress={form.removeBudget}
          />
        </ListCard>
      )}
    </Screen>
  );
}

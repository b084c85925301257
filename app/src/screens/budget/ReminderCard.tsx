import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  dismissalsCleared,
  remindersToggled,
  selectAreRemindersEnabled,
  selectDismissals,
} from '../../store/recurring/recurringSlice';

/** These options apply at once, as they need no budget. */
export function ReminderCard({ requestPermission }: { requestPermission(): Promise<void> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const areRemindersEnabled = useAppSelector(selectAreRemindersEnabled);
  const hasDismissals = useAppSelector(selectDismissals).length > 0;

  function toggleReminders(isEnabled: boolean) {
    dispatch(remindersToggled(isEnabled));
    if (isEnabled) void requestPermission();
  }

  function restoreDismissed() {
    dispatch(dismissalsCleared());
    void reportSave(t('budget.reminders.restored'));
  }

  return (
    <ListCard>
      <SwitchRow
        title={t('budget.reminders.toggle')}
        subtitle={t('budget.reminders.toggleHint')}
        leading={<IconTile icon="notifications" />}
        isOn={areRemindersEnabled}
        onChange={toggleReminders}
      />
      {hasDismissals && (
        <ListRow
          title={t('budget.reminders.restore')}
          leading={<IconTile icon="eye" />}
          onPress={restoreDismissed}
        />
      )}
    </ListCard>
  );
}

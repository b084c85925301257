import { selectRecurringItems } from './recurringSelectors';
import { selectAreRemindersEnabled } from './recurringSlice';
import { planReminders, type Reminder } from '../../domain/recurring/planReminders';
import { getLocalization } from '../notifications/getLocalization';
import { selectLanguage } from '../settings/settingsSlice';
import { startDeviceSync } from '../startDeviceSync';
import type { AppThunk, StartListening } from '../types';

const ID_PREFIX = 'recurring-';

const getReminderId = ({ item, dueDate }: Reminder) => `${ID_PREFIX}${item.id}-${dueDate}`;

const scheduleReminders: AppThunk<Promise<void>> = async (_dispatch, getState, { notifier, locale }) => {
  const [permission, scheduledIds] = await Promise.all([
    notifier.getPermission(),
    notifier.listScheduledIds(),
  ]);
  const state = getState();
  const isEnabled = permission === 'granted' && selectAreRemindersEnabled(state);
  const reminders = isEnabled ? planReminders(selectRecurringItems(state), new Date()) : [];

  const reminderIds = reminders.map(getReminderId);
  const obsoleteIds = scheduledIds.filter((id) => id.startsWith(ID_PREFIX) && !reminderIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => notifier.cancel(id)));

  const { t, formatter } = getLocalization(state, locale);
  await Promise.all(
    reminders.map((reminder) =>
      notifier.schedule(getReminderId(reminder), reminder.remindAt, {
        title: t('budget.reminders.notificationTitle', { merchant: reminder.item.merchant }),
        body: t('budget.reminders.notificationBody', {
          amount: formatter.formatMoney(reminder.item.amount, reminder.item.currency),
          date: formatter.formatDate(reminder.dueDate, 'day'),
        }),
      }),
    ),
  );
};

export function startRecurringListeners(startListening: StartListening): void {
  startDeviceSync(startListening, {
    selectInputs: (state) => [
      selectRecurringItems(state),
      selectAreRemindersEnabled(state),
      selectLanguage(state),
    ],
    synchronize: scheduleReminders,
  });
}

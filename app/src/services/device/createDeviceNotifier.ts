import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getDeviceLanguage } from '../../i18n/deviceLocale';
import { i18n } from '../../i18n/i18n';
import type { NotificationPermission, Notifier } from '../Notifier';

const CHANNEL_ID = 'budget-and-bills';
/** iOS rounds a date down to seconds and rejects one that is then in the past. */
const MIN_DELAY_MS = 2000;

/** Android 13 reports "denied" before the first prompt too, so `canAskAgain` tells the two apart. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Android shows its prompt only once a channel exists. The name appears in the system's settings. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.getFixedT(getDeviceLanguage())('budget.screenTitle'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createDeviceNotifier(): Notifier {
  // A budget alert follows a save, so the app is usually in the foreground, where the default is to hide it.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(request)) === 'granted';
    },

    async schedule(id, date, text) {
      await createChannel();
      const isDue = date.getTime() - Date.now() < MIN_DELAY_MS;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: text,
        trigger: isDue
          ? { channelId: CHANNEL_ID }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}

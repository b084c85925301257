import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './createDeviceNotifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const TEXT = { title: 'Title', body: 'Body' };

beforeEach(() => jest.clearAllMocks());

test('shows notifications while the app is in the foreground', async () => {
  createDeviceNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each([
  ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['a refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['Android with notifications turned off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ['consent', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('reads the permission of %s', async (_description, reply, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(reply);

  expect(await createDeviceNotifier().getPermission()).toBe(expected);
});

test('has a channel on Android by the time it asks for permission', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await createDeviceNotifier().requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('schedules a future notification by date', async () => {
  const date = new Date(Date.now() + 60_000);

  await createDeviceNotifier().schedule('reminder', date, TEXT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: TEXT,
    trigger: { type: 'date', date, channelId: 'budget-and-bills' },
  });
});

test('shows a due notification without a date trigger', async () => {
  await createDeviceNotifier().schedule('alert', new Date(), TEXT);

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    channelId: 'budget-and-bills',
  });
});

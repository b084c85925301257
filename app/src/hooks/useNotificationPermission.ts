import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';
import type { NotificationPermission } from '../services/Notifier';
import { requestNotificationPermission } from '../store/notifications/requestNotificationPermission';

/** `permission` is undefined until it is known. It follows changes on other screens and in the system's settings. */
export function useNotificationPermission() {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  const refreshPermission = useCallback(() => void notifier.getPermission().then(setPermission), [notifier]);

  useFocusEffect(refreshPermission);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [refreshPermission]);

  async function requestPermission(): Promise<void> {
    await dispatch(requestNotificationPermission());
    refreshPermission();
  }

  return { permission, requestPermission };
}

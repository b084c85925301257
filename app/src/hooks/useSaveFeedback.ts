import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback } from 'react';

import { useAppDispatch } from './useStore';
import { showToast, type ToastAction } from '../components/ui/toast';
import { flushStorage } from '../store/persistence/flushStorage';

/**
 * Returns a function to call after dispatching a change. Once the change is stored it gives a haptic and shows
 * `message`. If the write fails it shows nothing and resolves to false; WriteFailureBanner reports that.
 */
export function useSaveFeedback(): (message: string, action?: ToastAction) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (message, action) => {
      const isStored = await dispatch(flushStorage());
      if (isStored) {
        void notificationAsync(NotificationFeedbackType.Success);
        showToast({ tone: 'success', message, action });
      }
      return isStored;
    },
    [dispatch],
  );
}

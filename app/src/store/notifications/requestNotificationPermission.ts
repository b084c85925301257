import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../types';

export const notificationPermissionAnswered = createAction('notifications/permissionAnswered');

/** Resolves once the user has answered. A prompt that fails counts as a refusal and blocks nothing. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    await notifier.requestPermission().catch(() => false);
    dispatch(notificationPermissionAnswered());
  };
}

import { startOfTomorrow } from 'date-fns';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';
import { flushStorage } from '../store/persistence/flushStorage';
import { appActivated, connectivityChanged, dayChanged, selectToday } from '../store/runtime/runtimeSlice';

const MIDNIGHT_MARGIN_MS = 1000;

/** Reports connectivity, foreground and date changes to the store. */
export function useRuntimeEvents(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();
  const today = useAppSelector(selectToday);

  useEffect(
    () => connectivity.subscribe((isOnline) => dispatch(connectivityChanged(isOnline))),
    [connectivity, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') dispatch(appActivated());
      // Timers stop in the background, and the system may then end the process.
      else void dispatch(flushStorage());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    const delayMs = startOfTomorrow().getTime() - Date.now() + MIDNIGHT_MARGIN_MS;
    const timeout = setTimeout(() => dispatch(dayChanged()), delayMs);
    return () => clearTimeout(timeout);
  }, [dispatch, today]);
}

import { isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { notificationPermissionAnswered } from './notifications/requestNotificationPermission';
import { type RootState, stateReplaced } from './rootReducer';
import { appActivated } from './runtime/runtimeSlice';
import type { AppThunk, StartListening } from './types';

interface DeviceSync {
  /** Returns the values that `synchronize` depends on. They are compared by reference. */
  selectInputs(state: RootState): unknown[];
  synchronize: AppThunk<Promise<void>>;
}

/** After these actions the device may no longer match the last run, although the inputs are the same. */
const isRefreshAction = isAnyOf(appActivated, stateReplaced, notificationPermissionAnswered);

/**
 * Runs `synchronize` whenever its inputs change. Runs never overlap, and the actions of one tick share a run,
 * so it never sees half of a change such as a new base currency with the old amounts.
 */
export function startDeviceSync(
  startListening: StartListening,
  { selectInputs, synchronize }: DeviceSync,
): void {
  let synchronizedInputs: unknown[] | undefined;
  let isRefreshRequested = false;
  let previousRun: Promise<unknown> = Promise.resolve();

  startListening({
    predicate: (action, state, previousState) => state !== previousState || isRefreshAction(action),
    effect(action, { dispatch, getState }) {
      isRefreshRequested ||= isRefreshAction(action);
      const run = previousRun.then(async () => {
        const inputs = selectInputs(getState());
        if (!isRefreshRequested && shallowEqual(inputs, synchronizedInputs)) return;
        isRefreshRequested = false;
        synchronizedInputs = inputs;
        await dispatch(synchronize);
      });
      // The middleware reports a failure through `run`. The next change or activation tries again.
      previousRun = run.catch(() => undefined);
      return run;
    },
  });
}

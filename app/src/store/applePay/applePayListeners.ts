import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { categoryRequested } from './applePaySlice';
import { categorizePayments } from './categorizePayments';
import { receivePayments } from './receivePayments';
import { appActivated, appLaunched, connectivityChanged } from '../runtime/runtimeSlice';
import { selectInstallId } from '../settings/settingsSlice';
import type { StartListening } from '../types';

const paymentQueued = createAction('applePay/paymentQueued');
const isQueueEvent = isAnyOf(appActivated, paymentQueued);

export function startApplePayListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, extra }) => extra.paymentQueue.subscribe(() => dispatch(paymentQueued())),
  });

  let previousRun: Promise<unknown> = Promise.resolve();
  startListening({
    predicate: (action, state, previousState) =>
      isQueueEvent(action) || selectInstallId(state) !== selectInstallId(previousState),
    effect: async (_action, { dispatch }) => {
      const run = previousRun.then(() => dispatch(receivePayments()));
      // A failed run leaves its payments in the queue and must not block the next.
      previousRun = Promise.allSettled([run]);
      await run;
    },
  });

  startListening({
    matcher: isAnyOf(categoryRequested, appActivated, connectivityChanged),
    effect: async (_action, { cancelActiveListeners, dispatch, pause }) => {
      // The payments of one run share a request.
      cancelActiveListeners();
      await pause(Promise.resolve());
      await dispatch(categorizePayments());
    },
  });
}

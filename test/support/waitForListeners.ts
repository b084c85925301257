import { setImmediate } from 'node:timers/promises';

/** Resolves once the store's listeners have finished the work that needs no timer. */
export async function waitForListeners(): Promise<void> {
  await setImmediate();
}

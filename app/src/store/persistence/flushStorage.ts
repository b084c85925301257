import type { AppThunk } from '../types';

/** Resolves to true once every dispatched change is stored. After false, the write is retried by itself. */
export function flushStorage(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, context) => context.flushStorage();
}

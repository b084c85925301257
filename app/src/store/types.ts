import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from './rootReducer';
import type { Services } from '../services/Services';

export interface StoreContext extends Services {
  /** Writes pending changes now. Resolves to true once they are stored, or to false if the write failed. */
  flushStorage(): Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreContext>;

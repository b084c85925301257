import {
  configureStore,
  createListenerMiddleware,
  isAction,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import type { Services } from '../services/Services';
import { createStateStorage } from './persistence/createStateStorage';
import { createWriteQueue } from './persistence/createWriteQueue';
import { FORMAT_VERSION, migrateState } from './persistence/migrations';
import type { StoredState } from './persistence/stateParts';
import { type RootState, rootReducer } from './rootReducer';
import { appActivated, appLaunched, writeSettled } from './runtime/runtimeSlice';
import { startListeners } from './startListeners';
import type { AppDispatch, StoreContext } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** After a failed load, redux-persist would overwrite the stored data with the initial state. */
function createRehydrationGuard(onError: (error: unknown) => void): Middleware {
  return () => (next) => (action) => {
    const isFailedLoad = isAction(action) && action.type === REHYDRATE && 'err' in action && action.err;
    return isFailedLoad ? onError(action.err) : next(action);
  };
}

/** Before onboarding there is nothing to keep, so "Delete all data" leaves no key behind. */
function isFreshInstall(state: StoredState): boolean {
  const settings = state.settings as RootState['settings'] | undefined;
  return settings?.installId === null && settings.retiredInstallIds.length === 0;
}

/** Loads the stored state and starts the listeners. If loading fails, it rejects and writes nothing. */
export async function loadStore(services: Services): Promise<AppStore> {
  const stateStorage = createStateStorage(services.keyValueStore);
  const writeQueue = createWriteQueue(
    (state: StoredState) =>
      isFreshInstall(state) ? stateStorage.removeState() : stateStorage.writeState(state),
    (isWritten) => {
      store.dispatch(writeSettled(isWritten));
    },
  );
  const persistConfig: PersistConfig<RootState> & { deserialize: boolean } = {
    key: 'state',
    version: FORMAT_VERSION,
    migrate: migrateState,
    blacklist: ['runtime'],
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: stateStorage.readState,
      // redux-persist reuses the object that it passes, so the queue gets a copy.
      setItem: async (_key, state: StoredState) => writeQueue.enqueue({ ...state }),
      removeItem: stateStorage.removeState,
    },
  };
  const context: StoreContext = {
    ...services,
    async flushStorage() {
      // Actions that are dispatched later in the same tick belong to the same write.
      await Promise.resolve();
      await persistor.flush();
      return writeQueue.flush();
    },
  };

  let loadError: unknown;
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreContext>({ extra: context });
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole ledger on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .prepend(createRehydrationGuard((error) => (loadError = error))),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  if (loadError) throw loadError;

  startListeners(listeners.startListening);
  store.dispatch(appLaunched());
  store.dispatch(appActivated());
  return store as unknown as AppStore;
}

import type { KeyValueStore } from '../../app/src/services/KeyValueStore';
import { createStateStorage } from '../../app/src/store/persistence/createStateStorage';
import { FORMAT_VERSION } from '../../app/src/store/persistence/migrations';
import type { PersistedState } from '../../app/src/store/rootReducer';

/** Replaces the stored state. The app loads it at its next launch. */
export async function storeState(
  keyValueStore: KeyValueStore,
  state: Partial<PersistedState>,
): Promise<void> {
  await createStateStorage(keyValueStore).writeState({ ...state, _persist: { version: FORMAT_VERSION } });
}

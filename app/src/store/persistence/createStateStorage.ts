import { splitIntoChunks } from './splitIntoChunks';
import { joinParts, splitIntoParts, type StateParts, type StoredState } from './stateParts';
import type { KeyValueStore } from '../../services/KeyValueStore';

const MANIFEST_KEY = 'tallyroll/manifest';
const PART_KEY_PREFIX = 'tallyroll/part/';

interface Manifest {
  generation: number;
  /** By part name, the keys whose values concatenate to the part's JSON. */
  keysByPart: Record<string, string[]>;
}

export interface StateStorage {
  /** Resolves to undefined when nothing is stored. Rejects when any part is unreadable. */
  readState(): Promise<StoredState | undefined>;
  /** Stores `state` whole or not at all. Calls must not overlap. */
  writeState(state: StoredState): Promise<void>;
  /** Removes every key, the manifest first. */
  removeState(): Promise<void>;
}

/**
 * Stores each slice, and each month of the ledger, under keys of its own. A write puts the changed parts under
 * new keys and then replaces the manifest, so an interruption at any step leaves a complete state.
 */
export function createStateStorage(keyValueStore: KeyValueStore): StateStorage {
  let generation = 0;
  let storedKeysByPart: Manifest['keysByPart'] = {};
  let storedParts: StateParts = {};

  async function readPart(keys: string[]): Promise<unknown> {
    const chunkByKey = new Map(await keyValueStore.multiGet(keys));
    const missingKey = keys.find((key) => !chunkByKey.get(key));
    if (missingKey) throw new Error(`The manifest lists key "${missingKey}", which has no value`);
    return JSON.parse(keys.map((key) => chunkByKey.get(key)).join(''));
  }

  async function removeUnlistedKeys(): Promise<void> {
    const listedKeys = new Set(Object.values(storedKeysByPart).flat());
    const allKeys = await keyValueStore.getAllKeys();
    const unlistedKeys = allKeys.filter((key) => key.startsWith(PART_KEY_PREFIX) && !listedKeys.has(key));
    if (unlistedKeys.length > 0) await keyValueStore.multiRemove(unlistedKeys);
  }

  return {
    async readState() {
      const manifestJson = await keyValueStore.getItem(MANIFEST_KEY);
      if (manifestJson === null) return undefined;
      const manifest = JSON.parse(manifestJson) as Manifest;
      const partEntries = Object.entries(manifest.keysByPart).map(
        async ([name, keys]) => [name, await readPart(keys)] as const,
      );
      storedParts = Object.fromEntries(await Promise.all(partEntries));
      storedKeysByPart = manifest.keysByPart;
      generation = manifest.generation;
      return joinParts(storedParts);
    },

    async writeState(state) {
      // A failed write also uses up its generation: its manifest may have reached the disk.
      generation += 1;
      const parts = splitIntoParts(state);
      const keysByPart: Manifest['keysByPart'] = {};
      const newEntries: [string, string][] = [];
      for (const [name, value] of Object.entries(parts)) {
        const storedKeys = storedKeysByPart[name];
        if (storedKeys && value === storedParts[name]) {
          keysByPart[name] = storedKeys;
          continue;
        }
        const entries = splitIntoChunks(JSON.stringify(value)).map((chunk, index): [string, string] => [
          `${PART_KEY_PREFIX}${name}/${generation}/${index}`,
          chunk,
        ]);
        keysByPart[name] = entries.map(([key]) => key);
        newEntries.push(...entries);
      }

      if (newEntries.length > 0) await keyValueStore.multiSet(newEntries);
      await keyValueStore.setItem(
        MANIFEST_KEY,
        JSON.stringify({ generation, keysByPart } satisfies Manifest),
      );
      storedParts = parts;
      storedKeysByPart = keysByPart;
      await removeUnlistedKeys();
    },

    async removeState() {
      storedKeysByPart = {};
      await keyValueStore.multiRemove([MANIFEST_KEY]);
      await removeUnlistedKeys();
    },
  };
}

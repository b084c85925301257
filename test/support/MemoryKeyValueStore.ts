import type { KeyValueStore } from '../../app/src/services/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  isReadFailing = false;
  /** How many more single-key writes and removals succeed before each one fails. */
  remainingWriteCount = Infinity;

  async getItem(key: string) {
    if (this.isReadFailing) throw new Error(`Simulated read failure for key "${key}"`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.countWrite(key);
    this.values.set(key, value);
  }

  async multiGet(keys: readonly string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
    }
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  private countWrite(key: string) {
    if (this.remainingWriteCount <= 0) throw new Error(`Simulated write failure for key "${key}"`);
    this.remainingWriteCount -= 1;
  }
}

import type { KeyValueStorage } from '../../src/services/types';

export interface StorageWrite {
  type: 'set' | 'remove';
  key: string;
}

export interface MemoryStorage extends KeyValueStorage {
  /** The stored bytes. A test may read or damage them directly. */
  entries: Map<string, string>;
  /** One item per key that was set or removed. */
  writeLog: StorageWrite[];
  /** Assign these to inject failures. A call rejects when one returns true for any of its keys. */
  failures: {
    read?: (key: string) => boolean;
    set?: (key: string) => boolean;
    remove?: (key: string) => boolean;
    listKeys?: () => boolean;
  };
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));

  function readValue(key: string) {
    if (storage.failures.read?.(key)) throw new Error(`Injected read failure for key "${key}"`);
    return entries.get(key) ?? null;
  }

  const storage: MemoryStorage = {
    entries,
    writeLog: [],
    failures: {},
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),

    async getAllKeys() {
      if (storage.failures.listKeys?.()) throw new Error('Injected getAllKeys failure');
      return [...entries.keys()];
    },

    // As on iOS, the entries that were written before a failure stay written.
    async multiSet(newEntries) {
      if (newEntries.length === 0) throw new Error('multiSet requires at least one entry');
      for (const [key, value] of newEntries) {
        if (storage.failures.set?.(key)) throw new Error(`Injected set failure for key "${key}"`);
        entries.set(key, value);
        storage.writeLog.push({ type: 'set', key });
      }
    },

    async multiRemove(keys) {
      const failedKey = keys.find((key) => storage.failures.remove?.(key));
      if (failedKey) throw new Error(`Injected remove failure for key "${failedKey}"`);
      for (const key of keys) {
        entries.delete(key);
        storage.writeLog.push({ type: 'remove', key });
      }
    },
  };
  return storage;
}

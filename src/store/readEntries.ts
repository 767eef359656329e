import type { KeyValueStorage } from '../services/types';

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Reads `keys` in one batch. The value of a key that cannot be read is null. Never rejects. */
export async function readEntries(
  storage: KeyValueStorage,
  keys: string[],
): Promise<readonly (readonly [string, string | null])[]> {
  if (keys.length === 0) return [];
  try {
    return await storage.multiGet(keys);
  } catch {
    // One bad row rejects the whole `multiGet`, so read each key separately.
    return Promise.all(
      keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
    );
  }
}

import * as v from 'valibot';
import type { PersistStorage } from 'zustand/middleware';

import type { KeyValueStorage } from '../services/types';
import { FORMAT_VERSION, parseValue, serializeValue } from './storageFormat';
import { createTaskQueue } from './taskQueue';

interface PersistConfig<Persisted> {
  storage: KeyValueStorage;
  key: string;
  /** Selects the persisted fields of the state, and validates them when they are read. */
  schema: v.GenericSchema<unknown, Persisted>;
  onWriteSettled?: (hasFailed: boolean) => void;
}

/**
 * Options for zustand's `persist`, which writes on every `set`. With these it writes only a
 * changed value, only after a successful read, never over the sole copy of a damaged value,
 * and without an unhandled rejection.
 */
export function createPersistOptions<Persisted>(config: PersistConfig<Persisted>) {
  const { storage, key, schema, onWriteSettled } = config;
  const { enqueueWrite } = createTaskQueue();
  let hasRead = false;
  let latestText: string | null = null;
  let damagedText: string | null = null;

  async function writeText(text: string) {
    if (damagedText !== null) {
      await storage.setItem(`${key}:damaged`, damagedText);
      damagedText = null;
    }
    await storage.setItem(key, text);
  }

  const guardedStorage: PersistStorage<Persisted> = {
    async getItem() {
      latestText = await storage.getItem(key);
      hasRead = true;
      const state = parseValue(schema, latestText);
      const isIntact = state !== null && serializeValue(state) === latestText;
      damagedText = isIntact ? null : latestText;
      return state === null ? null : { state, version: FORMAT_VERSION };
    },
    async setItem(_key, { state }) {
      const text = serializeValue(state);
      if (!hasRead || text === latestText) return;
      latestText = text;
      const outcome = await enqueueWrite(() => writeText(text));
      onWriteSettled?.(outcome === 'writeFailed');
    },
    removeItem: () => storage.removeItem(key),
  };

  return {
    name: key,
    version: FORMAT_VERSION,
    storage: guardedStorage,
    skipHydration: true,
    partialize: (state: Persisted) => v.parse(schema, state),
  };
}

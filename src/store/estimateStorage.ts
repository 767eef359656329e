import * as v from 'valibot';

import type { KeyValueStorage } from '../services/types';
import { listKeys, readEntries } from './readEntries';
import { createSavedEstimateSchema } from './savedEstimateSchema';
import { parseValue, serializeValue } from './storageFormat';
import type { SavedEstimate } from './types';

const KEY_PREFIX = 'estimate:';

/** Keys sort by creation time, so the newest records are found without reading any value. */
export function getEstimateKey({ createdAt, id }: SavedEstimate): string {
  return `${KEY_PREFIX}${createdAt}:${id}`;
}

export function serializeEstimate(estimate: SavedEstimate): [key: string, value: string] {
  return [getEstimateKey(estimate), serializeValue(estimate)];
}

/** Reads and writes saved estimates, one storage key each. */
export function createEstimateStorage(storage: KeyValueStorage) {
  const schema = createSavedEstimateSchema();

  async function listKeysNewestFirst(): Promise<string[]> {
    return (await listKeys(storage, KEY_PREFIX)).sort().reverse();
  }

  /** Returns the readable records among `keys`. Never rejects. */
  async function readEstimates(keys: string[]): Promise<SavedEstimate[]> {
    const entries = await readEntries(storage, keys);
    return entries.flatMap(([key, text]) => {
      const estimate = parseValue(schema, text);
      return estimate && getEstimateKey(estimate) === key ? [estimate] : [];
    });
  }

  /** Returns `estimate` as a read would. Throws for a record that a read would reject. */
  function validateEstimate(estimate: SavedEstimate): SavedEstimate {
    return v.parse(schema, JSON.parse(JSON.stringify(estimate)));
  }

  async function writeEstimates(estimates: SavedEstimate[]) {
    if (estimates.length > 0) await storage.multiSet(estimates.map(serializeEstimate));
  }

  async function removeKeys(keys: string[]) {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  // On iOS a rejected `multiSet` keeps the entries that did succeed, so both writes roll back.
  async function writeOrRollBack(estimates: SavedEstimate[], rollBack: () => Promise<void>) {
    try {
      await writeEstimates(estimates);
    } catch (error) {
      await rollBack();
      throw error;
    }
  }

  return {
    listKeysNewestFirst,
    readEstimates,
    validateEstimate,
    removeKeys,
    insertEstimates: (estimates: SavedEstimate[]) =>
      writeOrRollBack(estimates, () => removeKeys(estimates.map(getEstimateKey))),
    updateEstimates: (estimates: SavedEstimate[], previousEstimates: SavedEstimate[]) =>
      writeOrRollBack(estimates, () => writeEstimates(previousEstimates)),
  };
}

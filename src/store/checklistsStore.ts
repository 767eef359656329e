import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/types';
import { listKeys, readEntries } from './readEntries';
import { parseValue, serializeValue } from './storageFormat';
import { createTaskQueue } from './taskQueue';
import type { ChecklistsState } from './types';

type TickedIdsByPerson = ChecklistsState['tickedIdsByPerson'];

const KEY_PREFIX = 'checklist:';
const tickedIdsSchema = v.array(v.string());

const parsePersonKey = (storageKey: string) => storageKey.slice(KEY_PREFIX.length);
const parseTickedIds = (text: string | null) => parseValue(tickedIdsSchema, text) ?? [];

/** Omits empty checklists. Without a prototype, "__proto__" and "constructor" are plain keys. */
function indexByPerson(entries: [string, string[]][]): TickedIdsByPerson {
  const tickedIdsByPerson: TickedIdsByPerson = Object.create(null);
  for (const [personKey, tickedIds] of new Map(entries)) {
    if (tickedIds.length > 0) tickedIdsByPerson[personKey] = tickedIds;
  }
  return tickedIdsByPerson;
}

export function createChecklistsStore(storage: KeyValueStorage): StoreApi<ChecklistsState> {
  const { enqueueTask, enqueueWrite } = createTaskQueue();

  return createStore<ChecklistsState>()((set, get) => {
    function mergeIntoState(changes: [string, string[]][]) {
      const entries = [...Object.entries(get().tickedIdsByPerson), ...changes];
      set({ tickedIdsByPerson: indexByPerson(entries) });
    }

    // Changes start from storage, not from state, so a failed hydration cannot erase ticks.
    async function readTickedIds(personKey: string) {
      return parseTickedIds(await storage.getItem(KEY_PREFIX + personKey));
    }

    async function writeTickedIds(personKey: string, tickedIds: string[]) {
      const key = KEY_PREFIX + personKey;
      if (tickedIds.length === 0) await storage.removeItem(key);
      else await storage.setItem(key, serializeValue(tickedIds));
      mergeIntoState([[personKey, tickedIds]]);
    }

    return {
      tickedIdsByPerson: indexByPerson([]),

      hydrate: () =>
        enqueueTask(async () => {
          const keys = await listKeys(storage, KEY_PREFIX).catch(() => []);
          const entries = await readEntries(storage, keys);
          mergeIntoState(entries.map(([key, text]) => [parsePersonKey(key), parseTickedIds(text)]));
        }),

      setTicked: (personKey, documentId, isTicked) =>
        enqueueWrite(async () => {
          const otherIds = (await readTickedIds(personKey)).filter((id) => id !== documentId);
          await writeTickedIds(personKey, isTicked ? [...otherIds, documentId] : otherIds);
        }),

      movePerson: (fromKey, toKey) =>
        enqueueWrite(async () => {
          if (fromKey === toKey) return;
          const tickedIds = [...(await readTickedIds(toKey)), ...(await readTickedIds(fromKey))];
          // The destination is written first, so a kill between the two writes loses no tick.
          await writeTickedIds(toKey, [...new Set(tickedIds)]);
          await writeTickedIds(fromKey, []);
        }),

      removePeople: (shouldRemove) =>
        enqueueWrite(async () => {
          const storedKeys = await listKeys(storage, KEY_PREFIX);
          const keys = storedKeys.filter((key) => shouldRemove(parsePersonKey(key)));
          if (keys.length === 0) return;
          await storage.multiRemove(keys);
          mergeIntoState(keys.map((key) => [parsePersonKey(key), []]));
        }),
    };
  });
}

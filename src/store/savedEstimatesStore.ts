import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/types';
import { createEstimateStorage, getEstimateKey } from './estimateStorage';
import { removeOrphanedChecklists } from './removeOrphanedChecklists';
import { createTaskQueue } from './taskQueue';
import type { ChecklistsState, SavedEstimate, SavedEstimatesState } from './types';

export const MAX_SAVED_ESTIMATES = 6000;
export const UNDO_WINDOW_MS = 5000;
const FIRST_BATCH_SIZE = 20;
const BATCH_SIZE = 100;

function compareNewestFirst(first: SavedEstimate, second: SavedEstimate): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Batch reads and writes share one queue, and state changes only after a write has finished. */
export function createSavedEstimatesStore(
  { storage, device }: Services,
  checklists: StoreApi<ChecklistsState>,
): StoreApi<SavedEstimatesState> {
  const estimateStorage = createEstimateStorage(storage);
  const { enqueueTask, enqueueWrite } = createTaskQueue();
  let unloadedKeys: string[] = [];
  let deletedEstimates: SavedEstimate[] = [];
  let undoTimer: ReturnType<typeof setTimeout> | undefined;
  let lastCreatedAtMs = 0;

  return createStore<SavedEstimatesState>()((set, get) => {
    const mergeEstimates = (added: SavedEstimate[]) =>
      [...get().estimates, ...added].sort(compareNewestFirst);

    async function loadBatch(batchSize: number, priorUnreadableCount: number) {
      const keys = unloadedKeys.splice(0, batchSize);
      const loaded = await estimateStorage.readEstimates(keys);
      set({
        estimates: mergeEstimates(loaded),
        unreadableCount: priorUnreadableCount + keys.length - loaded.length,
        status: unloadedKeys.length > 0 ? 'partial' : 'ready',
      });
    }

    async function loadFirstBatch() {
      try {
        const loadedKeys = new Set(get().estimates.map(getEstimateKey));
        const storedKeys = await estimateStorage.listKeysNewestFirst();
        unloadedKeys = storedKeys.filter((key) => !loadedKeys.has(key));
        await loadBatch(FIRST_BATCH_SIZE, 0);
      } catch {
        if (get().status === 'loading') set({ status: 'unreadable' });
      }
    }

    /** Strictly increasing, so that records saved within one millisecond keep their order. */
    function createTimestamp(): string {
      lastCreatedAtMs = Math.max(Date.now(), lastCreatedAtMs + 1);
      return new Date(lastCreatedAtMs).toISOString();
    }

    async function updateEstimates(ids: string[], update: (saved: SavedEstimate) => SavedEstimate) {
      const idSet = new Set(ids);
      const previous = get().estimates.filter(({ id }) => idSet.has(id));
      if (previous.length < idSet.size) throw new Error(`Unknown estimate id in [${ids}]`);
      const updated = previous.map((saved) => estimateStorage.validateEstimate(update(saved)));
      await estimateStorage.updateEstimates(updated, previous);
      const updatedById = new Map(updated.map((saved) => [saved.id, saved]));
      set({ estimates: get().estimates.map((saved) => updatedById.get(saved.id) ?? saved) });
    }

    function stopUndoTimer() {
      clearTimeout(undoTimer);
      undoTimer = undefined;
    }

    function restartUndoTimer() {
      stopUndoTimer();
      const timer = setTimeout(() => void enqueueTask(expireDeletes), UNDO_WINDOW_MS);
      undoTimer = timer;

      async function expireDeletes() {
        // A delete or an undo that was ahead in the queue has replaced this timer.
        if (undoTimer !== timer) return;
        const expired = deletedEstimates;
        deletedEstimates = [];
        set({ undoableCount: 0 });
        await removeOrphanedChecklists(checklists, get(), expired);
      }
    }

    return {
      status: 'loading',
      estimates: [],
      unreadableCount: 0,
      undoableCount: 0,

      async hydrate() {
        await enqueueTask(loadFirstBatch);
        while (unloadedKeys.length > 0) {
          await yieldToEventLoop();
          await enqueueTask(() => loadBatch(BATCH_SIZE, get().unreadableCount));
        }
        // Covers deletes whose undo window was still open when the app was closed.
        await enqueueTask(() => removeOrphanedChecklists(checklists, get(), []));
      },

      saveEstimates: (snapshots, label) =>
        enqueueWrite(async () => {
          const storedCount = get().estimates.length + get().unreadableCount + unloadedKeys.length;
          if (storedCount + snapshots.length > MAX_SAVED_ESTIMATES) return 'limitReached';
          // The first snapshot gets the latest timestamp, so the list keeps the given order.
          const created = [...snapshots].reverse().map((snapshot) => {
            const createdAt = createTimestamp();
            const metadata = { id: device.createUuid(), label, createdAt, updatedAt: createdAt };
            return estimateStorage.validateEstimate({ ...snapshot, ...metadata });
          });
          await estimateStorage.insertEstimates(created);
          set({ estimates: mergeEstimates(created) });
        }),

      replaceEstimate: (id, snapshot) =>
        enqueueWrite(() =>
          updateEstimates([id], (saved) => {
            const { label, createdAt } = saved;
            const updatedAt = new Date().toISOString();
            return { ...saved, ...snapshot, id, label, createdAt, updatedAt };
          }),
        ),

      relabelEstimates: (ids, label) =>
        enqueueWrite(() => updateEstimates(ids, (saved) => ({ ...saved, label }))),

      deleteEstimate: (id) =>
        enqueueWrite(async () => {
          const deleted = get().estimates.find((saved) => saved.id === id);
          if (!deleted) return;
          await estimateStorage.removeKeys([getEstimateKey(deleted)]);
          deletedEstimates.push(deleted);
          restartUndoTimer();
          const estimates = get().estimates.filter((saved) => saved !== deleted);
          set({ estimates, undoableCount: deletedEstimates.length });
        }),

      undoDeletes: () =>
        enqueueWrite(async () => {
          try {
            await estimateStorage.insertEstimates(deletedEstimates);
          } catch (error) {
            restartUndoTimer();
            throw error;
          }
          const estimates = mergeEstimates(deletedEstimates);
          stopUndoTimer();
          deletedEstimates = [];
          set({ estimates, undoableCount: 0 });
        }),

      deleteAllEstimates: () =>
        enqueueWrite(async () => {
          await estimateStorage.removeKeys(await estimateStorage.listKeysNewestFirst());
          stopUndoTimer();
          deletedEstimates = [];
          unloadedKeys = [];
          set({ status: 'ready', estimates: [], unreadableCount: 0, undoableCount: 0 });
          return checklists.getState().removePeople(() => true);
        }),
    };
  });
}

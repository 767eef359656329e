import type { Services } from '../services/types';
import { createChecklistsStore } from './checklistsStore';
import { createPreferencesStore } from './preferencesStore';
import { createRulesFlagsStore } from './rulesFlagsStore';
import { createSavedEstimatesStore } from './savedEstimatesStore';
import type { Stores } from './types';

/** Starts no read, write or request. The caller runs `hydrateStores` and `refreshFlags`. */
export function createStores(services: Services): Stores {
  const checklists = createChecklistsStore(services.storage);
  return {
    preferences: createPreferencesStore(services),
    savedEstimates: createSavedEstimatesStore(services, checklists),
    rulesFlags: createRulesFlagsStore(services),
    checklists,
  };
}

/** Starts reading each store from storage. Call it again to retry a failed read. */
export function hydrateStores({ preferences, savedEstimates, checklists }: Stores): void {
  void preferences.getState().hydrate();
  void savedEstimates.getState().hydrate();
  void checklists.getState().hydrate();
}

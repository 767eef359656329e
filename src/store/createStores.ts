import type { Services } from '../services/types';
import { createChecklistsStore } from './checklistsStore';
import { createPreferencesStore } from './preferencesStore';
import { createRulesFlagsStore } from './rulesFlagsStore';
import { createSavedEstimatesStore } from './savedEstimatesStore';
import type { Stores } from './types';

/** Starts no read, write or request. The caller runs each `hydrate` and `refreshFlags`. */
export function createStores(services: Services): Stores {
  const checklists = createChecklistsStore(services.storage);
  return {
    preferences: createPreferencesStore(services),
    savedEstimates: createSavedEstimatesStore(services, checklists),
    rulesFlags: createRulesFlagsStore(services),
    checklists,
  };
}

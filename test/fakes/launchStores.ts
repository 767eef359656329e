import { createStores } from '../../src/store';
import { createFakeServices, createMemoryStorage } from './services';

/** Creates the stores over `storage` and hydrates them. A second call simulates a restart. */
export async function launchStores(storage = createMemoryStorage()) {
  const stores = createStores(createFakeServices({ storage }));
  await stores.preferences.getState().hydrate();
  await stores.checklists.getState().hydrate();
  await stores.savedEstimates.getState().hydrate();
  return {
    storage,
    getPreferences: stores.preferences.getState,
    getChecklists: stores.checklists.getState,
    getSaved: stores.savedEstimates.getState,
    getLabels: () => stores.savedEstimates.getState().estimates.map(({ label }) => label),
  };
}

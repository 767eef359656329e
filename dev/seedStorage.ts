import type { Services } from '../src/services/types';
import { createStores } from '../src/store';
import { saveSampleEstimates } from './sampleData';
import { type Scenario, SEED_KEYS } from './scenario';

/** Replaces all stored data with the seed of `scenario`, if it has one, through the real stores. */
export async function seedStorage(services: Services, scenario: Scenario) {
  if (SEED_KEYS.every((key) => scenario[key] === undefined)) return;
  await services.storage.multiRemove(await services.storage.getAllKeys());

  const { preferences, savedEstimates } = createStores(services);
  await preferences.getState().hydrate();
  preferences.getState().updatePreferences({
    language: scenario.language ?? null,
    stateCode: scenario.stateCode ?? null,
    disclaimerAcceptedAt: scenario.isOnboarded ? new Date().toISOString() : null,
  });
  if (scenario.hasSampleEstimates) {
    await saveSampleEstimates(savedEstimates.getState(), scenario.language);
  }

  // `updatePreferences` returns before its write, which takes only microtasks in a browser.
  await new Promise((resolve) => setTimeout(resolve, 0));
}

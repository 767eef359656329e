import * as v from 'valibot';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LAND_UNITS } from '../engine';
import type { Services } from '../services/types';
import { createPersistOptions } from './persistOptions';
import type { Preferences, PreferencesState } from './types';

const nullableString = v.fallback(v.nullable(v.string()), null);

/** Each field falls back to its default, so one invalid field does not reset the others. */
const preferencesSchema = v.object({
  stateCode: nullableString,
  disclaimerAcceptedAt: nullableString,
  analyticsConsent: v.fallback(v.boolean(), false),
  installId: nullableString,
  language: nullableString,
  landUnit: v.fallback(v.picklist(LAND_UNITS), 'hectare'),
});

export function createPreferencesStore(services: Services): StoreApi<PreferencesState> {
  const { storage, device, analyticsSink } = services;
  let pendingChanges: Partial<Preferences> = {};

  function enterReadyStatus() {
    const installId = store.getState().installId ?? device.createUuid();
    store.setState({ installId, ...pendingChanges, status: 'ready' });
    pendingChanges = {};
  }

  async function hydrate() {
    if (store.getState().status === 'ready') return;
    await store.persist.rehydrate();
  }

  function updatePreferences(changes: Partial<Preferences>) {
    if (changes.analyticsConsent === false) analyticsSink?.clearQueue();
    if (store.getState().status !== 'ready') {
      pendingChanges = { ...pendingChanges, ...changes };
    } else if (store.persist.hasHydrated()) {
      store.setState(changes);
    } else {
      store.setState({ ...changes, hasWriteFailed: true });
    }
  }

  const store = createStore<PreferencesState>()(
    persist(
      (): PreferencesState => ({
        ...v.getFallbacks(preferencesSchema),
        status: 'loading',
        hasWriteFailed: false,
        hydrate,
        continueWithDefaults: enterReadyStatus,
        updatePreferences,
      }),
      {
        ...createPersistOptions<Preferences>({
          storage,
          key: 'preferences',
          schema: preferencesSchema,
          onWriteSettled: (hasWriteFailed): void => void store.setState({ hasWriteFailed }),
        }),
        onRehydrateStorage: () => (state) => {
          if (!state && store.getState().status === 'loading') {
            store.setState({ status: 'unreadable' });
          }
        },
      },
    ),
  );
  store.persist.onFinishHydration(enterReadyStatus);
  return store;
}

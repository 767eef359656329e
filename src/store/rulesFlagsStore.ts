import * as v from 'valibot';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/types';
import { createPersistOptions } from './persistOptions';
import type { RulesFlagsState } from './types';

const cachedFlagsSchema = v.object({
  remoteRulesVersion: v.nullable(v.string()),
  disabledSchemeIds: v.array(v.string()),
});

export function createRulesFlagsStore(services: Services): StoreApi<RulesFlagsState> {
  const { storage, rulesFlagsSource } = services;

  async function refreshFlags(): Promise<void> {
    // Without a source, nothing could ever lift a flag that an earlier build had cached.
    if (!rulesFlagsSource) return;
    if (!store.persist.hasHydrated()) await store.persist.rehydrate();
    const flags = await rulesFlagsSource.fetchFlags().catch(() => null);
    if (!flags) return;
    await store.setState({
      remoteRulesVersion: flags.rulesVersion,
      disabledSchemeIds: flags.disabledSchemeIds,
    });
  }

  const store = createStore<RulesFlagsState>()(
    persist(
      (): RulesFlagsState => ({ remoteRulesVersion: null, disabledSchemeIds: [], refreshFlags }),
      createPersistOptions({ storage, key: 'rulesFlags', schema: cachedFlagsSchema }),
    ),
  );
  return store;
}

import { RULES_VERSION } from '../src/rules';
import type { KeyValueStorage, Services } from '../src/services/types';
import type { Scenario } from './scenario';

const NEWER_RULES_VERSION = '2099-01-01';

/** Replaces the services that need a server or a store build. */
export function createStandIns(
  scenario: Scenario,
): Pick<Services, 'rulesFlagsSource' | 'analyticsSink' | 'trackingPrompt'> {
  return {
    rulesFlagsSource: {
      fetchFlags: async () => ({
        rulesVersion: scenario.hasNewerRules ? NEWER_RULES_VERSION : RULES_VERSION,
        disabledSchemeIds: scenario.disabledSchemeIds ?? [],
      }),
    },
    analyticsSink: {
      track: (event) => console.log('Analytics event', JSON.stringify(event)),
      clearQueue: () => console.log('Analytics queue cleared'),
    },
    trackingPrompt: { requestConsent: async () => false },
  };
}

async function rejectOperation(): Promise<never> {
  throw new Error('Simulated storage failure');
}

function addStorageFaults(storage: KeyValueStorage, scenario: Scenario): KeyValueStorage {
  return {
    ...storage,
    ...(scenario.hasFailingReads && {
      getItem: rejectOperation,
      getAllKeys: rejectOperation,
      multiGet: rejectOperation,
    }),
    ...(scenario.hasFailingWrites && {
      setItem: rejectOperation,
      removeItem: rejectOperation,
      multiSet: rejectOperation,
      multiRemove: rejectOperation,
    }),
  };
}

/** Returns `services` with the failures that `scenario` selects. */
export function addFaults(services: Services, scenario: Scenario): Services {
  return {
    ...services,
    storage: addStorageFaults(services.storage, scenario),
    ...(scenario.hasNoVoice && {
      speaker: { ...services.speaker, speak: async () => 'noVoice' },
    }),
    ...(scenario.isOffline && {
      networkMonitor: { isOffline: async () => true, subscribe: () => () => {} },
    }),
    ...(scenario.hasRenderError && {
      device: {
        ...services.device,
        get appVersion(): string {
          throw new Error('Simulated render error');
        },
      },
    }),
  };
}

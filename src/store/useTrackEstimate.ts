import type { Scheme } from '../rules';
import { useServices } from '../services/ServicesContext';
import { useStores } from './StoresContext';

/** Returns the only function that sends an analytics event. It checks consent on each call. */
export function useTrackEstimate(): (scheme: Scheme, stateCode: string | null) => void {
  const { analyticsSink } = useServices();
  const { preferences } = useStores();
  return ({ id, category }, stateCode) => {
    if (!preferences.getState().analyticsConsent) return;
    analyticsSink?.track({ name: 'estimate_run', schemeId: id, category, stateCode });
  };
}

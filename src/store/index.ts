export { createStores, hydrateStores } from './createStores';
export * from './rulesFlagsHooks';
export { MAX_SAVED_ESTIMATES, UNDO_WINDOW_MS } from './savedEstimatesStore';
export * from './StoresContext';
export type * from './types';
export { useTrackEstimate } from './useTrackEstimate';

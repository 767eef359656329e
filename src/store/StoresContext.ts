import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type {
  ChecklistsState,
  PreferencesState,
  RulesFlagsState,
  SavedEstimatesState,
  Stores,
} from './types';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores was called outside a StoresContext provider');
  return stores;
}

export function usePreferences<Slice>(selector: (state: PreferencesState) => Slice): Slice {
  return useStore(useStores().preferences, selector);
}

export function useSavedEstimates<Slice>(selector: (state: SavedEstimatesState) => Slice): Slice {
  return useStore(useStores().savedEstimates, selector);
}

export function useRulesFlags<Slice>(selector: (state: RulesFlagsState) => Slice): Slice {
  return useStore(useStores().rulesFlags, selector);
}

export function useChecklists<Slice>(selector: (state: ChecklistsState) => Slice): Slice {
  return useStore(useStores().checklists, selector);
}

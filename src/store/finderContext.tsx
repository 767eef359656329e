import { createContext, useContext, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  filterSchemesBySituations,
  planQuestions,
  type FinderRequest,
  type PlannedQuestions,
} from '../engine/finder';
import { findState, SCHEMES, type Scheme } from '../rules';
import type { CalculatorFormState } from './calculatorForm';
import {
  createFinderStore,
  getFinderAnswers,
  type FinderState,
  type FinderStore,
} from './finderStore';
import { isSchemeAvailable } from './rulesFlagsHooks';
import { useRulesFlags, useStores } from './StoresContext';

const FinderContext = createContext<FinderStore | null>(null);

/** Shares one session between the finder's screens. */
export function FinderProvider({ children }: { children: ReactNode }) {
  const { preferences } = useStores();
  const [store] = useState(() => createFinderStore(() => preferences.getState().stateCode));
  return <FinderContext value={store}>{children}</FinderContext>;
}

export function useFinder<Slice>(selector: (state: FinderState) => Slice): Slice {
  const store = useContext(FinderContext);
  if (!store) throw new Error('useFinder was called outside a FinderProvider');
  return useStore(store, selector);
}

/** Returns the schemes of the chosen situations, split by availability. */
export function useFinderSchemes() {
  const situationIds = useFinder((state) => state.situationIds);
  const disabledSchemeIds = useRulesFlags((state) => state.disabledSchemeIds);
  const schemes = filterSchemesBySituations(SCHEMES, situationIds);
  const isAvailable = (scheme: Scheme) => isSchemeAvailable(scheme, disabledSchemeIds);
  return {
    availableSchemes: schemes.filter(isAvailable),
    unavailableSchemes: schemes.filter((scheme) => !isAvailable(scheme)),
  };
}

function createFinderRequest(schemes: Scheme[], formState: CalculatorFormState): FinderRequest {
  return { schemes, state: findState(formState.stateCode), answers: getFinderAnswers(formState) };
}

/** Re-renders only when a question appears or disappears, not on every answer. */
export function usePlannedQuestions(): PlannedQuestions {
  const { availableSchemes } = useFinderSchemes();
  const questions = useStore(
    useFinder((state) => state.form),
    useShallow((state) => planQuestions(createFinderRequest(availableSchemes, state)).questions),
  );
  return { questions };
}

const skipSubscription = () => () => {};

/** Re-renders on every answer, but only while `isSubscribed`. */
export function useFinderRequest(isSubscribed: boolean): FinderRequest {
  const { subscribe, getState } = useFinder((state) => state.form);
  const formState = useSyncExternalStore(isSubscribed ? subscribe : skipSubscription, getState);
  return createFinderRequest(useFinderSchemes().availableSchemes, formState);
}

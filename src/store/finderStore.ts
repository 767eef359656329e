import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FinderAnswers } from '../engine/finder';
import { SCHEMES, type InputDef } from '../rules';
import {
  createCalculatorForm,
  type CalculatorForm,
  type CalculatorFormState,
} from './calculatorForm';

export interface FinderState {
  /** Increases with each restart. */
  sessionNumber: number;
  situationIds: string[];
  /** One person's State and everything they entered, including answers no longer asked for. */
  form: CalculatorForm;
  toggleSituation(situationId: string): void;
  /** Discards the situations, the answers and the State. */
  restartSession(): void;
}

export type FinderStore = StoreApi<FinderState>;

/** One definition per key. `planQuestions` decides visibility, so `visibleWhen` is removed. */
function listInputDefs(): InputDef[] {
  const entries = SCHEMES.flatMap((scheme) => scheme.inputs).map(
    (input) => [input.key, { ...input, visibleWhen: undefined }] as const,
  );
  return [...new Map(entries).values()];
}

/** Returns the valid answers, with null for "Not sure". */
export function getFinderAnswers({
  drafts,
  inputs,
  errors,
}: Pick<CalculatorFormState, 'drafts' | 'inputs' | 'errors'>): FinderAnswers {
  return Object.fromEntries(
    Object.keys(drafts)
      .filter((key) => !errors[key])
      .map((key) => [key, inputs[key] ?? null]),
  );
}

/** Held in memory only. `getInitialStateCode` supplies the State that each session starts with. */
export function createFinderStore(getInitialStateCode: () => string | null): FinderStore {
  const createSession = () => ({
    situationIds: [],
    form: createCalculatorForm(listInputDefs(), {}, getInitialStateCode()),
  });
  return createStore<FinderState>((set) => ({
    ...createSession(),
    sessionNumber: 0,
    toggleSituation: (situationId) =>
      set(({ situationIds }) => ({
        situationIds: situationIds.includes(situationId)
          ? situationIds.filter((id) => id !== situationId)
          : [...situationIds, situationId],
      })),
    restartSession: () =>
      set(({ sessionNumber }) => ({ ...createSession(), sessionNumber: sessionNumber + 1 })),
  }));
}

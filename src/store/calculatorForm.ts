import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Inputs } from '../engine';
import type { InputDef } from '../rules';
import { createDraft, parseDrafts, type Draft, type LandContext } from './calculatorDrafts';

interface FormContent extends LandContext {
  drafts: Partial<Record<string, Draft>>;
}

export interface CalculatorFormState extends FormContent, ReturnType<typeof parseDrafts> {
  /** The field to scroll to. Each request is a new object, so that a repeat scrolls again. */
  revealRequest: { key: string } | null;
  setDraft(key: string, draft: Draft): void;
  /** A change of State discards the size of a bigha, which is local. */
  setStateCode(stateCode: string | null): void;
  setBighasPerAcre(bighasPerAcre: number | null): void;
  /** Sets the given answers. A field that already has its answer keeps its text and unit. */
  applyInputs(inputs: Inputs): void;
  revealField(key: string): void;
}

export type CalculatorForm = StoreApi<CalculatorFormState>;

/** Creates the state of one form. Each screen has its own, so no answer passes to the next person. */
export function createCalculatorForm(
  inputDefs: readonly InputDef[],
  initialInputs: Inputs,
  initialStateCode: string | null,
): CalculatorForm {
  const parseContent = (content: FormContent) => ({
    ...content,
    ...parseDrafts(inputDefs, content.drafts, content),
  });

  const form = createStore<CalculatorFormState>((set) => ({
    ...parseContent({ stateCode: initialStateCode, bighasPerAcre: null, drafts: {} }),
    revealRequest: null,
    setDraft: (key, draft) =>
      set((state) => parseContent({ ...state, drafts: { ...state.drafts, [key]: draft } })),
    setStateCode: (stateCode) =>
      set((state) =>
        stateCode === state.stateCode
          ? state
          : parseContent({ ...state, stateCode, bighasPerAcre: null }),
      ),
    setBighasPerAcre: (bighasPerAcre) => set((state) => parseContent({ ...state, bighasPerAcre })),
    applyInputs: (inputs) =>
      set((state) => {
        const drafts = { ...state.drafts };
        for (const input of inputDefs) {
          const value = inputs[input.key];
          if (value !== undefined && value !== state.inputs[input.key]) {
            drafts[input.key] = createDraft(input, value);
          }
        }
        return parseContent({ ...state, drafts });
      }),
    revealField: (key) => set({ revealRequest: { key } }),
  }));
  form.getState().applyInputs(initialInputs);
  return form;
}

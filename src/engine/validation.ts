import type { InputDef, Scheme } from '../rules';
import { getVisibleInputDefs } from './inputs';
import type { Inputs } from './types';

export type InputError =
  | { code: 'required' }
  | { code: 'range'; min: number; max: number }
  | { code: 'step'; lower: number; upper: number }
  | { code: 'maxInput' };

function validateNumber(input: InputDef, value: number, inputs: Inputs): InputError | null {
  const { min = 0, max = Number.MAX_SAFE_INTEGER, step, maxInput } = input;
  if (!(value >= min && value <= max)) return { code: 'range', min, max };
  if (step !== undefined && !Number.isInteger((value - min) / step)) {
    const lower = min + Math.floor((value - min) / step) * step;
    return { code: 'step', lower, upper: lower + step };
  }
  const limit = maxInput && inputs[maxInput.key];
  return typeof limit === 'number' && value > limit ? { code: 'maxInput' } : null;
}

/** A value of the wrong type, or an option that does not exist, counts as unanswered. */
export function validateInput(input: InputDef, inputs: Inputs): InputError | null {
  const value = inputs[input.key];
  if (value === undefined && !input.required) return null;
  if (input.type === 'number' && typeof value === 'number') {
    return validateNumber(input, value, inputs);
  }
  if (input.type === 'boolean' && typeof value === 'boolean') return null;
  if (input.options?.some((option) => option.value === value)) return null;
  return { code: 'required' };
}

export function areInputsValid(scheme: Scheme, inputs: Inputs): boolean {
  return getVisibleInputDefs(scheme, inputs).every((input) => !validateInput(input, inputs));
}

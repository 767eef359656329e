import type { InputDef, Scheme } from '../rules';
import type { Inputs } from './types';

export function isInputVisible({ visibleWhen }: InputDef, inputs: Inputs): boolean {
  return !visibleWhen || visibleWhen.values.some((value) => value === inputs[visibleWhen.key]);
}

export function getVisibleInputDefs(scheme: Scheme, inputs: Inputs): InputDef[] {
  return scheme.inputs.filter((input) => isInputVisible(input, inputs));
}

/** Drops the values of hidden inputs and of keys that the scheme does not ask for. */
export function pickVisibleInputs(scheme: Scheme, inputs: Inputs): Inputs {
  const visibleInputs: Inputs = {};
  for (const input of scheme.inputs) {
    const value = inputs[input.key];
    if (value !== undefined && isInputVisible(input, inputs)) visibleInputs[input.key] = value;
  }
  return visibleInputs;
}

function getUnansweredInputDefs(scheme: Scheme, inputs: Inputs): InputDef[] {
  return scheme.inputs.filter(
    (input) => inputs[input.key] === undefined && isInputVisible(input, inputs),
  );
}

/** Returns the visible optional inputs that have no value. */
export function getSkippedInputDefs(scheme: Scheme, inputs: Inputs): InputDef[] {
  return getUnansweredInputDefs(scheme, inputs).filter((input) => !input.required);
}

/** Returns the visible required inputs that have no value, such as a "Not sure" in the finder. */
export function getUnknownInputDefs(scheme: Scheme, inputs: Inputs): InputDef[] {
  return getUnansweredInputDefs(scheme, inputs).filter((input) => input.required);
}

export function getDefaultInputs(scheme: Scheme): Inputs {
  const inputs: Inputs = {};
  for (const { key, defaultValue } of scheme.inputs) {
    if (defaultValue !== undefined) inputs[key] = defaultValue;
  }
  return inputs;
}

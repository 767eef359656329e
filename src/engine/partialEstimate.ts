import type { InputDef } from '../rules';
import { calculateEstimate } from './calculateEstimate';
import { isExcluded } from './eligibility';
import { createFormulaContext } from './formula';
import { getFormula } from './formulas';
import { getUnknownInputDefs, pickVisibleInputs } from './inputs';
import type { Estimate, EstimateRequest, Inputs, InputValue } from './types';

type PartialEstimate = { estimate: Estimate } | { missingKeys: string[] };

function getPlaceholderValue({ options, defaultValue, min = 0 }: InputDef): InputValue {
  return options?.[0]?.value ?? defaultValue ?? min;
}

/**
 * Returns the keys of the yes/no and select inputs that the formula reads. Placeholders stand in
 * for absent values, and the result of that run is discarded.
 */
function findChoiceKeysRead({ scheme, state, inputs }: EstimateRequest): Set<string> {
  const placeholders: Inputs = Object.fromEntries(
    scheme.inputs.map((input) => [input.key, getPlaceholderValue(input)]),
  );
  const context = createFormulaContext(scheme, state, { ...placeholders, ...inputs });
  const readKeys = new Set<string>();
  const recordKey = (key: string) => {
    readKeys.add(key);
    return key;
  };
  getFormula(scheme.formulaId)({
    ...context,
    getBoolean: (key) => context.getBoolean(recordKey(key)),
    getOption: (key) => context.getOption(recordKey(key)),
  });
  return readKeys;
}

function findMissingKeys(request: EstimateRequest): string[] {
  const { scheme, state } = request;
  const inputs = pickVisibleInputs(scheme, request.inputs);
  const unknownInputDefs = getUnknownInputDefs(scheme, inputs);
  if (unknownInputDefs.length === 0 || isExcluded(scheme, state, inputs)) return [];
  const readKeys = findChoiceKeysRead({ ...request, inputs });
  // Both answers have an amount unless one of them reveals a required input or excludes the scheme.
  const canTryBothAnswers = (key: string) =>
    !scheme.inputs.some(({ required, visibleWhen }) => required && visibleWhen?.key === key) &&
    ![false, true].some((answer) => isExcluded(scheme, state, { ...inputs, [key]: answer }));
  const isNeeded = ({ key, type }: InputDef) =>
    type === 'number' || (readKeys.has(key) && (type === 'select' || !canTryBothAnswers(key)));
  return unknownInputDefs.filter(isNeeded).map(({ key }) => key);
}

/**
 * Takes valid inputs of which any may be absent. Returns the keys that the amount needs: each
 * absent required number, and each absent choice that the formula reads, except a yes/no input
 * that `runFormula` can try both ways. Returns the estimate when there are none, or when the known
 * inputs already exclude the scheme.
 */
export function calculatePartialEstimate(request: EstimateRequest): PartialEstimate {
  const missingKeys = findMissingKeys(request);
  return missingKeys.length > 0 ? { missingKeys } : { estimate: calculateEstimate(request) };
}

import type { Scheme, State } from '../rules';
import { areConditionsMet } from './conditions';
import { getUnknownInputDefs } from './inputs';
import { createSchemeMessage } from './messages';
import { getNotOfferedReason } from './stateRules';
import type { Confidence, Inputs, Message } from './types';

// Each function here takes the result of `pickVisibleInputs`.

export function getExclusionReasons(
  scheme: Scheme,
  state: State | null,
  inputs: Inputs,
): Message[] {
  const reasons = scheme.exclusions
    .filter(({ when }) => areConditionsMet(scheme, when, inputs))
    .map(({ id, reason }) => createSchemeMessage(scheme, `exclusions.${id}`, reason));
  const notOfferedReason = getNotOfferedReason(scheme, state);
  return notOfferedReason ? [notOfferedReason, ...reasons] : reasons;
}

export function isExcluded(scheme: Scheme, state: State | null, inputs: Inputs): boolean {
  return getExclusionReasons(scheme, state, inputs).length > 0;
}

export function isLikelyEligible(scheme: Scheme, inputs: Inputs): boolean {
  return (
    scheme.likelyWhen !== undefined &&
    areConditionsMet(scheme, scheme.likelyWhen, inputs) &&
    getUnknownInputDefs(scheme, inputs).length === 0
  );
}

/** Returns the question of each unknown input, then what officials check. */
export function getUnverifiedConditions(scheme: Scheme, inputs: Inputs): Message[] {
  const unknownConditions = getUnknownInputDefs(scheme, inputs).map(({ key, label }) =>
    createSchemeMessage(scheme, `inputs.${key}.label`, label),
  );
  const officialChecks = scheme.officialChecks
    .filter(({ when = [] }) => areConditionsMet(scheme, when, inputs))
    .map(({ id, text }) => createSchemeMessage(scheme, `officialChecks.${id}`, text));
  return [...unknownConditions, ...officialChecks];
}

export function getConfidence(
  scheme: Scheme,
  state: State | null,
  hasSkippedInputs: boolean,
): Confidence {
  if (hasSkippedInputs) return 'low';
  if (!scheme.stateDependent) return 'high';
  if (!state) return 'low';
  const flag = scheme.highConfidenceStateFlag;
  return flag && state[flag] ? 'high' : 'medium';
}

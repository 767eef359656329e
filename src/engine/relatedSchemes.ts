import { SCHEMES, type Scheme } from '../rules';
import { getImpliedInputs } from './conditions';
import { isExcluded } from './eligibility';
import { getDefaultInputs, getUnknownInputDefs, pickVisibleInputs } from './inputs';
import { hasPeriodEnded } from './period';
import type { EstimateRequest, Inputs } from './types';

/** Returns the open schemes for the same situation that the answers do not exclude. */
export function findRelatedSchemes({ scheme, state, inputs, currentDate }: EstimateRequest) {
  const isRelated = (otherScheme: Scheme) =>
    otherScheme.situations.some((situation) => scheme.situations.includes(situation));
  const getSchemeInputs = (otherScheme: Scheme) =>
    pickVisibleInputs(otherScheme, { ...inputs, ...getImpliedInputs(otherScheme, inputs) });
  return SCHEMES.filter(
    (otherScheme) =>
      otherScheme.id !== scheme.id &&
      isRelated(otherScheme) &&
      !hasPeriodEnded(otherScheme, currentDate) &&
      !isExcluded(otherScheme, state, getSchemeInputs(otherScheme)),
  );
}

/** Returns the first inputs of `relatedScheme`'s form. An input unknown to `request` stays unset. */
export function getRelatedSchemeInputs(
  relatedScheme: Scheme,
  { scheme, inputs }: EstimateRequest,
): Inputs {
  const defaultInputs = getDefaultInputs(relatedScheme);
  for (const { key } of getUnknownInputDefs(scheme, inputs)) delete defaultInputs[key];
  return { ...defaultInputs, ...inputs, ...getImpliedInputs(relatedScheme, inputs) };
}

import { SCHEMES, type Scheme } from '../rules';
import { getImpliedInputs } from './conditions';
import { isExcluded } from './eligibility';
import { pickVisibleInputs } from './inputs';
import { hasPeriodEnded } from './period';
import type { EstimateRequest } from './types';

/** Returns the open schemes for the same situation that the answers do not exclude. */
export function findRelatedSchemes({ scheme, state, inputs, currentDate }: EstimateRequest) {
  const isRelated = (other: Scheme) =>
    other.situations.some((situation) => scheme.situations.includes(situation));
  const getSchemeInputs = (other: Scheme) =>
    pickVisibleInputs(other, { ...inputs, ...getImpliedInputs(other, inputs) });
  return SCHEMES.filter(
    (other) =>
      other.id !== scheme.id &&
      isRelated(other) &&
      !hasPeriodEnded(other, currentDate) &&
      !isExcluded(other, state, getSchemeInputs(other)),
  );
}

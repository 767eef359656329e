import { SCHEMES, type Scheme } from '../rules';
import { getExclusionReasons } from './eligibility';
import { pickVisibleInputs } from './inputs';
import { hasPeriodEnded } from './period';
import type { EstimateRequest } from './types';

/** Returns the open schemes for the same situation that the answers do not exclude. */
export function findRelatedSchemes({ scheme, state, inputs, currentDate }: EstimateRequest) {
  const isRelated = (other: Scheme) =>
    other.situations.some((situation) => scheme.situations.includes(situation));
  return SCHEMES.filter(
    (other) =>
      other.id !== scheme.id &&
      isRelated(other) &&
      !hasPeriodEnded(other, currentDate) &&
      getExclusionReasons(other, state, pickVisibleInputs(other, inputs)).length === 0,
  );
}

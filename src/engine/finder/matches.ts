import { getUnknownInputDefs } from '../inputs';
import { calculatePartialEstimate } from '../partialEstimate';
import { hasPeriodEnded } from '../period';
import type { EstimateRequest, Inputs } from '../types';
import { planQuestions } from './questions';
import type { EstimatedMatch, FinderAnswers, FinderRequest, Match } from './types';

export interface FinderMatches {
  /** The inputs that every estimate rests on. */
  inputs: Inputs;
  /** Schemes in their approved period, in descending amount, then those that have no amount yet. */
  open: Match[];
  /** Schemes past their approved period, in the same order. */
  ended: Match[];
  unlikely: EstimatedMatch[];
}

export function hasEstimate(match: Match): match is EstimatedMatch {
  return 'estimate' in match;
}

function isUnlikely(match: Match): match is EstimatedMatch {
  return hasEstimate(match) && match.estimate.eligibility === 'unlikely';
}

function getRankingAmount(match: Match): number {
  return hasEstimate(match) ? match.estimate.amountInr : -1;
}

function matchScheme(request: EstimateRequest, answers: FinderAnswers): Match {
  const { scheme, inputs } = request;
  const result = calculatePartialEstimate(request);
  if ('estimate' in result && result.estimate.eligibility === 'unlikely') {
    return { scheme, ...result };
  }
  // A deferred condition has not been asked, which is not the same as "Not sure".
  const unaskedKeys = getUnknownInputDefs(scheme, inputs)
    .map(({ key }) => key)
    .filter((key) => answers[key] !== null);
  if ('estimate' in result) {
    return unaskedKeys.length === 0 ? { scheme, ...result } : { scheme, pendingKeys: unaskedKeys };
  }
  return { scheme, pendingKeys: [...new Set([...result.missingKeys, ...unaskedKeys])] };
}

export function findMatches(request: FinderRequest, currentDate: string): FinderMatches {
  const { schemes, state, answers } = request;
  const { inputs } = planQuestions(request);
  const matches = schemes
    .map((scheme) => matchScheme({ scheme, state, inputs, currentDate }, answers))
    .sort((left, right) => getRankingAmount(right) - getRankingAmount(left));
  const candidates = matches.filter((match): boolean => !isUnlikely(match));
  return {
    inputs,
    open: candidates.filter(({ scheme }) => !hasPeriodEnded(scheme, currentDate)),
    ended: candidates.filter(({ scheme }) => hasPeriodEnded(scheme, currentDate)),
    unlikely: matches.filter(isUnlikely),
  };
}

import { RULES_VERSION, type AmountPeriod, type Scheme } from '../rules';
import { areConditionsMet } from './conditions';
import {
  getConfidence,
  getExclusionReasons,
  getUnverifiedConditions,
  isLikelyEligible,
} from './eligibility';
import type { TopUpTier } from './formula';
import { getSkippedInputDefs, pickVisibleInputs } from './inputs';
import { createSchemeMessage } from './messages';
import { roundLines, roundRupees, sumAmounts } from './money';
import { hasPeriodEnded, isPackOutdated } from './period';
import { runFormula } from './runFormula';
import { getStateNotes, getStateTopUp } from './stateRules';
import type { Estimate, EstimateRequest, Inputs, Message } from './types';

const FIRST_TOP_UP_TIER: TopUpTier = { index: 0, isBetweenTiers: false };

function getAmountPeriod(scheme: Scheme, inputs: Inputs): AmountPeriod {
  const override = scheme.amountPeriodOverride;
  const isOverridden = override && areConditionsMet(scheme, override.when, inputs);
  return isOverridden ? override.amountPeriod : scheme.amountPeriod;
}

function getDateWarnings(scheme: Scheme, currentDate: string): Message[] {
  const warnings: Message[] = [];
  if (scheme.approvedUntil && hasPeriodEnded(scheme, currentDate)) {
    warnings.push({ key: 'engine.periodEnded', values: { date: scheme.approvedUntil } });
  }
  if (isPackOutdated(RULES_VERSION, currentDate)) {
    warnings.push({ key: 'engine.packOutdated', values: { date: RULES_VERSION } });
  }
  return warnings;
}

function roundAmount<Line extends { amountInr?: number }>(line: Line): Line {
  return line.amountInr === undefined ? line : { ...line, amountInr: roundRupees(line.amountInr) };
}

/**
 * Calculates the estimate for valid inputs. Values of hidden inputs are ignored. An absent required
 * input gives at best `possible`, and throws if the amount needs it: see `calculatePartialEstimate`.
 */
export function calculateEstimate(request: EstimateRequest): Estimate {
  const { scheme, state, currentDate } = request;
  const inputs = pickVisibleInputs(scheme, request.inputs);
  const amountPeriod = getAmountPeriod(scheme, inputs);
  const confidence = getConfidence(scheme, state, getSkippedInputDefs(scheme, inputs).length > 0);
  const isEnded = hasPeriodEnded(scheme, currentDate);
  const dateWarnings = getDateWarnings(scheme, currentDate);
  const exclusionReasons = getExclusionReasons(scheme, state, inputs);

  if (exclusionReasons.length > 0) {
    return {
      amountInr: 0,
      amountPeriod,
      isUpperBound: false,
      eligibility: 'unlikely',
      confidence,
      hasPeriodEnded: isEnded,
      breakdown: [],
      capsApplied: [],
      warnings: [...dateWarnings, { key: 'engine.officialsDecide', values: {} }],
      exclusionReasons,
      unverifiedConditions: [],
      supplementaryAmounts: [],
      additionalBenefits: [],
      stateNotes: [],
    };
  }

  const {
    breakdown: exactBreakdown,
    isUpperBound = false,
    ownCostInr,
    capsApplied = [],
    warnings = [],
    supplementaryAmounts = [],
    additionalBenefits = [],
    topUpTier = FIRST_TOP_UP_TIER,
  } = runFormula(scheme, state, inputs);
  const breakdown = roundLines(exactBreakdown);
  const isLikely = !isEnded && isLikelyEligible(scheme, inputs);
  const topUp = getStateTopUp(request, topUpTier, amountPeriod);

  return {
    amountInr: sumAmounts(breakdown),
    amountPeriod,
    isUpperBound,
    ownCostInr: ownCostInr === undefined ? undefined : roundRupees(ownCostInr),
    eligibility: isLikely ? 'likely' : 'possible',
    confidence,
    hasPeriodEnded: isEnded,
    breakdown,
    capsApplied,
    warnings: [
      ...dateWarnings,
      ...warnings,
      ...scheme.warnings.map((text, index) =>
        createSchemeMessage(scheme, `warnings.${index}`, text),
      ),
    ],
    exclusionReasons,
    unverifiedConditions: isLikely ? [] : getUnverifiedConditions(scheme, inputs),
    supplementaryAmounts: supplementaryAmounts.map(roundAmount),
    additionalBenefits: [...additionalBenefits.map(roundAmount), ...(topUp ? [topUp] : [])],
    stateNotes: getStateNotes(scheme, state),
  };
}

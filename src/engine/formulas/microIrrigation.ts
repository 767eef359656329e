import type { Formula } from '../formula';
import { applyRate, roundRupees } from '../money';

export const calculateMicroIrrigation: Formula = ({ getParam, getNumber, createMessage }) => {
  const costInr = getNumber('irrigationCostInr');
  const areaHectares = getNumber('irrigatedAreaHectares');
  const eligibleAreaHectares = Math.min(areaHectares, getParam('maxAreaHectares'));
  const eligibleCostInr = (costInr * eligibleAreaHectares) / areaHectares;
  const isSmallHolding = getNumber('landHoldingHectares') <= getParam('maxSmallHoldingHectares');
  const rateBps = getParam(isSmallHolding ? 'smallHoldingRateBps' : 'largeHoldingRateBps');
  const subsidyInr = applyRate(eligibleCostInr, rateBps);
  const label = createMessage('subsidy', {
    rateBps,
    eligibleCostInr: roundRupees(eligibleCostInr),
  });

  return {
    breakdown: [{ label, amountInr: subsidyInr }],
    isUpperBound: true,
    // Subtracting the rounded subsidy keeps the two displayed shares equal to `costInr`.
    ownCostInr: costInr - roundRupees(subsidyInr),
    capsApplied: areaHectares > eligibleAreaHectares ? [createMessage('areaCap')] : [],
  };
};

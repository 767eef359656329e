import type { Formula, FormulaContext, FormulaResult } from '../formula';
import { applyRate, BASIS_POINTS_PER_PERCENT } from '../money';
import { getOptionParams } from './getOptionParams';

const RATE_PARAM_BY_CROP_TYPE: Record<string, string> = {
  kharif: 'kharifRateBps',
  rabi: 'rabiRateBps',
  commercial: 'commercialRateBps',
};

interface PremiumTerms {
  coverInr: number;
  cropRateBps: number;
  actuarialRateBps: number;
}

/** Splits the premium above `cropRateBps` between the Centre and the State. */
function calculateSubsidy(
  { state, getParam, createMessage }: FormulaContext,
  { coverInr, cropRateBps, actuarialRateBps }: PremiumTerms,
): FormulaResult {
  if (actuarialRateBps <= cropRateBps) {
    return {
      breakdown: [{ label: createMessage('noSubsidy', { cropRateBps }), amountInr: 0 }],
      warnings: [createMessage('noSubsidyWarning')],
    };
  }

  const centralRateCapBps = getParam('centralRateCapBps');
  const centralShareBps = getParam(state?.isHillyOrNE ? 'hillyCentralShareBps' : 'centralShareBps');
  const sharedRateBps = Math.min(actuarialRateBps, centralRateCapBps) - cropRateBps;
  const subsidyInr = applyRate(coverInr, actuarialRateBps - cropRateBps);
  const centralSubsidyInr = applyRate(applyRate(coverInr, sharedRateBps), centralShareBps);
  return {
    breakdown: [
      { label: createMessage('centralShare'), amountInr: centralSubsidyInr },
      { label: createMessage('stateShare'), amountInr: subsidyInr - centralSubsidyInr },
    ],
    capsApplied: actuarialRateBps > centralRateCapBps ? [createMessage('centralRateCap')] : [],
  };
}

export const calculateCropInsurance: Formula = (context) => {
  const { getParam, getNumber, createMessage } = context;
  const coverInr = getNumber('insuredAreaHectares') * getNumber('sumInsuredPerHectareInr');
  const cropRateBps = getParam(getOptionParams(context, 'cropType', RATE_PARAM_BY_CROP_TYPE));
  const actuarialRateBps = getNumber('actuarialRatePercent') * BASIS_POINTS_PER_PERCENT;
  const farmerPremiumInr = applyRate(coverInr, Math.min(cropRateBps, actuarialRateBps));

  return {
    ...calculateSubsidy(context, { coverInr, cropRateBps, actuarialRateBps }),
    // No `ownCostInr`: under the highlighted premium, it would read as a second payment.
    supplementaryAmounts: [
      { label: createMessage('farmerPremium'), amountInr: farmerPremiumInr, isHighlighted: true },
      { label: createMessage('cover'), amountInr: coverInr, isHighlighted: true },
    ],
  };
};

import type { Formula, FormulaContext, FormulaResult } from '../formula';
import { applyRate, BASIS_POINTS_PER_PERCENT } from '../money';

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
  const { getParam, getNumber, getOption, createMessage } = context;
  const cropType = getOption('cropType');
  const cropRateParam = RATE_PARAM_BY_CROP_TYPE[cropType];
  if (!cropRateParam) throw new Error(`Unknown cropType "${cropType}"`);

  const coverInr = getNumber('insuredAreaHectares') * getNumber('sumInsuredPerHectareInr');
  const cropRateBps = getParam(cropRateParam);
  const actuarialRateBps = getNumber('actuarialRatePercent') * BASIS_POINTS_PER_PERCENT;
  const farmerPremiumInr = applyRate(coverInr, Math.min(cropRateBps, actuarialRateBps));

  return {
    ...calculateSubsidy(context, { coverInr, cropRateBps, actuarialRateBps }),
    ownCostInr: farmerPremiumInr,
    supplementaryAmounts: [
      { label: createMessage('farmerPremium'), amountInr: farmerPremiumInr, isHighlighted: true },
      { label: createMessage('cover'), amountInr: coverInr, isHighlighted: true },
    ],
  };
};

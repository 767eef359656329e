import type { Formula, FormulaContext, TopUpTier } from '../formula';
import { applyRate, sumAmounts } from '../money';
import type { AdditionalBenefit, AmountLine, Message } from '../types';

const BENCHMARK_PARAMS = {
  general: { firstSlab: 'firstSlabBenchmarkPerKwInr', further: 'furtherBenchmarkPerKwInr' },
  special: {
    firstSlab: 'specialFirstSlabBenchmarkPerKwInr',
    further: 'specialFurtherBenchmarkPerKwInr',
  },
};

/** Returns the subsidy of a whole system of `capacityKw`. */
function getSystemSubsidy({ getParam }: FormulaContext, capacityKw: number): number {
  const firstSlabKw = Math.min(capacityKw, getParam('firstSlabKw'));
  const secondSlabKw = Math.max(Math.min(capacityKw, getParam('maxSubsidisedKw')) - firstSlabKw, 0);
  return Math.min(
    firstSlabKw * getParam('firstSlabPerKwInr') + secondSlabKw * getParam('secondSlabPerKwInr'),
    getParam('maxSubsidyInr'),
  );
}

/** Returns one line for each slab that the capacity from `earlierKw` to `totalKw` overlaps. */
function getSlabLines(
  context: FormulaContext,
  earlierKw: number,
  totalKw: number,
): AmountLine<Message>[] {
  const firstSlabKw = context.getParam('firstSlabKw');
  const slabs = [
    { messageKey: 'firstSlab', startKw: earlierKw, endKw: Math.min(totalKw, firstSlabKw) },
    {
      messageKey: 'secondSlab',
      startKw: Math.max(earlierKw, firstSlabKw),
      endKw: Math.min(totalKw, context.getParam('maxSubsidisedKw')),
    },
  ];
  return slabs
    .filter(({ startKw, endKw }) => endKw > startKw)
    .map(({ messageKey, startKw, endKw }) => ({
      label: context.createMessage(messageKey, { slabKw: endKw - startKw }),
      amountInr: getSystemSubsidy(context, endKw) - getSystemSubsidy(context, startKw),
    }));
}

function getBenchmarkCost({ state, getParam }: FormulaContext, capacityKw: number): number {
  const params = state?.isSpecialCategory ? BENCHMARK_PARAMS.special : BENCHMARK_PARAMS.general;
  const firstSlabKw = Math.min(capacityKw, getParam('firstSlabKw'));
  const furtherKw = capacityKw - firstSlabKw;
  return firstSlabKw * getParam(params.firstSlab) + furtherKw * getParam(params.further);
}

function getSpecialCategoryBenefits(
  { state, getParam, createMessage }: FormulaContext,
  subsidyInr: number,
): (AdditionalBenefit<Message> & { amountInr: number })[] {
  if (!state?.isSpecialCategory) return [];
  return [
    {
      label: createMessage('specialCategoryExtra', { stateCode: state.code }),
      amountInr: applyRate(subsidyInr, getParam('specialCategoryExtraBps')),
      amountPeriod: 'one_time',
      isHighlighted: true,
    },
  ];
}

/** States publish one amount per whole kW, so tier 0 is 1 kW and a smaller system has no tier. */
function getTopUpTier(capacityKw: number): TopUpTier | null {
  const wholeKw = Math.floor(capacityKw);
  return wholeKw === 0 ? null : { index: wholeKw - 1, isBetweenTiers: capacityKw > wholeKw };
}

export const calculateRooftopSolar: Formula = (context) => {
  const { getParam, getNumber, getBoolean, createMessage } = context;
  const capacityKw = getNumber('capacityKw');
  const hasEarlierSubsidy = getBoolean('hasEarlierSolarSubsidy');
  const earlierKw = hasEarlierSubsidy ? getNumber('subsidisedCapacityKw') : 0;
  const totalKw = earlierKw + capacityKw;
  const isCapped = totalKw > getParam('maxSubsidisedKw');

  const breakdown = getSlabLines(context, earlierKw, totalKw);
  const subsidyInr = sumAmounts(breakdown);
  const additionalBenefits = getSpecialCategoryBenefits(context, subsidyInr);
  const benchmarkInr = getBenchmarkCost(context, capacityKw);
  const ownCostInr = benchmarkInr - subsidyInr - sumAmounts(additionalBenefits);

  return {
    breakdown,
    ownCostInr,
    capsApplied: isCapped ? [createMessage('subsidyCap')] : [],
    warnings: isCapped ? [createMessage('capacityCapped')] : [],
    supplementaryAmounts: [
      { label: createMessage('benchmarkCost'), amountInr: benchmarkInr },
      { label: createMessage('ownCost'), amountInr: ownCostInr },
    ],
    additionalBenefits,
    topUpTier: hasEarlierSubsidy ? null : getTopUpTier(capacityKw),
  };
};

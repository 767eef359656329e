import type { Formula } from '../formula';
import { applyRate, sumAmounts } from '../money';
import { getOptionParams } from './getOptionParams';

/** Keyed by `pumpHorsepower`. The 10 HP option takes the largest subsidised size's benchmark. */
const BENCHMARK_PARAMS: Record<string, { general: string; special: string }> = {
  '1': { general: 'benchmark1HpInr', special: 'specialBenchmark1HpInr' },
  '2': { general: 'benchmark2HpInr', special: 'specialBenchmark2HpInr' },
  '3': { general: 'benchmark3HpInr', special: 'specialBenchmark3HpInr' },
  '5': { general: 'benchmark5HpInr', special: 'specialBenchmark5HpInr' },
  '7.5': { general: 'benchmark7Point5HpInr', special: 'specialBenchmark7Point5HpInr' },
  '10': { general: 'benchmark7Point5HpInr', special: 'specialBenchmark7Point5HpInr' },
};

export const calculateSolarPump: Formula = (context) => {
  const { state, getParam, getOption, createMessage } = context;
  const params = getOptionParams(context, 'pumpHorsepower', BENCHMARK_PARAMS);
  const isSpecialCategory = state?.isSpecialCategory ?? false;
  const benchmarkInr = getParam(isSpecialCategory ? params.special : params.general);
  const centreShareBps = getParam(isSpecialCategory ? 'specialCentreShareBps' : 'centreShareBps');
  const isCapped = Number(getOption('pumpHorsepower')) > getParam('maxSubsidisedHorsepower');

  const breakdown = [
    {
      label: createMessage('centreShare', { shareBps: centreShareBps }),
      amountInr: applyRate(benchmarkInr, centreShareBps),
    },
    {
      label: createMessage('stateShare'),
      amountInr: applyRate(benchmarkInr, getParam('stateShareBps')),
    },
  ];
  const farmerShareInr = benchmarkInr - sumAmounts(breakdown);

  return {
    breakdown,
    // A pump above the cap has no benchmark, so `farmerShareInr` would understate its cost.
    ownCostInr: isCapped ? undefined : farmerShareInr,
    capsApplied: isCapped ? [createMessage('horsepowerCap')] : [],
    warnings: isCapped ? [createMessage('largerPump')] : [],
    supplementaryAmounts: [
      { label: createMessage('benchmarkCost'), amountInr: benchmarkInr },
      { label: createMessage('farmerShare'), amountInr: farmerShareInr },
    ],
  };
};

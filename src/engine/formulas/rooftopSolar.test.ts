import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

function estimateSolar(inputs, options) {
  return runEstimate('rooftop-solar', inputs, options);
}

function estimateExtension(subsidisedCapacityKw, capacityKw, options) {
  return estimateSolar({ hasEarlierSolarSubsidy: true, subsidisedCapacityKw, capacityKw }, options);
}

function getAmounts(lines) {
  return lines.map((line) => line.amountInr);
}

function getTopUp(stateCode, capacityKw, currentDate) {
  return estimateSolar({ capacityKw }, { stateCode, currentDate }).additionalBenefits.find(
    (benefit) => !benefit.isHighlighted,
  );
}

describe('subsidy', () => {
  test.each([
    ['prorates the smallest system', 0.5, [15_000]],
    ['pays only the first slab at 2 kW', 2, [60_000]],
    ['starts the second slab above 2 kW', 2.5, [60_000, 9_000]],
    ['fills both slabs at 3 kW', 3, [60_000, 18_000]],
    ['adds nothing above 3 kW', 10, [60_000, 18_000]],
  ])('%s', (_, capacityKw, expected) => {
    expect(getAmounts(estimateSolar({ capacityKw }).breakdown)).toEqual(expected);
  });

  test('labels each slab with its capacity and rate', () => {
    const { breakdown } = estimateSolar({ capacityKw: 2.5 });

    expect(breakdown.map((line) => line.label.values)).toEqual([
      { slabKw: 2, firstSlabPerKwInr: 30_000 },
      { slabKw: 0.5, secondSlabPerKwInr: 18_000 },
    ]);
  });

  test('never exceeds maxSubsidyInr', () => {
    const params = { maxSubsidyInr: 70_000 };

    expect(estimateSolar({ capacityKw: 3 }, { params }).amountInr).toBe(70_000);
  });

  test.each([
    ['reports no cap at 3 kW', 3, []],
    ['reports the cap above 3 kW', 3.5, ['subsidyCap']],
  ])('%s', (_, capacityKw, expected) => {
    expect(getMessageIds(estimateSolar({ capacityKw }).capsApplied)).toEqual(expected);
  });

  test('puts the capacity warning first above 3 kW', () => {
    expect(estimateSolar({ capacityKw: 3.5 }).warnings[0]).toEqual({
      key: 'pack.rooftop-solar.messages.capacityCapped',
      values: { maxSubsidisedKw: 3 },
    });
  });

  test('has no capacity warning at 3 kW', () => {
    const { warnings } = estimateSolar({ capacityKw: 3 });

    expect(getMessageIds(warnings)).not.toContain('capacityCapped');
  });
});

describe('earlier subsidy', () => {
  test.each([
    ['pays the rest of the first slab', 1, 1, [30_000]],
    ['pays the rest of both slabs', 1, 3, [30_000, 18_000]],
    ['skips a first slab that is used up', 2, 1, [18_000]],
    ['pays the last half kW', 2.5, 2, [9_000]],
  ])('%s', (_, earlierKw, capacityKw, expected) => {
    expect(getAmounts(estimateExtension(earlierKw, capacityKw).breakdown)).toEqual(expected);
  });

  test.each([
    ['reports no cap at a combined 3 kW', 1, []],
    ['reports the cap above a combined 3 kW', 1.5, ['subsidyCap']],
  ])('%s', (_, capacityKw, expected) => {
    expect(getMessageIds(estimateExtension(2, capacityKw).capsApplied)).toEqual(expected);
  });

  test('is left for officials to check', () => {
    const { unverifiedConditions } = estimateExtension(1, 1);

    expect(getMessageIds(unverifiedConditions)).toEqual(['earlierSubsidy', 'systemInspection']);
  });

  test('is ignored while its input is hidden', () => {
    expect(estimateSolar({ capacityKw: 2, subsidisedCapacityKw: 3 }).amountInr).toBe(60_000);
  });
});

describe('eligibility', () => {
  test('excludes a home without a grid connection', () => {
    const estimate = estimateSolar({ capacityKw: 2, hasResidentialGridConnection: false });

    expect(getMessageIds(estimate.exclusionReasons)).toEqual(['noGridConnection']);
  });

  test.each([
    ['accepts 2.5 kW already subsidised', 2.5, []],
    ['excludes 3 kW already subsidised', 3, ['capacityAlreadySubsidised']],
  ])('%s', (_, earlierKw, expected) => {
    expect(getMessageIds(estimateExtension(earlierKw, 1).exclusionReasons)).toEqual(expected);
  });

  test.each([
    ['is likely on the last approved day', '2027-03-31', 'likely'],
    ['is possible on the next day', '2027-04-01', 'possible'],
  ])('%s', (_, currentDate, expected) => {
    expect(estimateSolar({ capacityKw: 2 }, { currentDate }).eligibility).toBe(expected);
  });
});

describe('cost', () => {
  test.each([
    ['uses the first benchmark up to 2 kW', null, 2, 100_000, 40_000],
    ['uses the lower benchmark above 2 kW', 'KL', 3, 145_000, 67_000],
    ['does not deduct a State top-up', 'UP', 5, 235_000, 157_000],
    ['deducts the special-category extra', 'HP', 3, 159_500, 73_700],
  ])('%s', (_, stateCode, capacityKw, benchmarkInr, ownCostInr) => {
    expect(estimateSolar({ capacityKw }, { stateCode })).toMatchObject({
      ownCostInr,
      supplementaryAmounts: [{ amountInr: benchmarkInr }, { amountInr: ownCostInr }],
    });
  });

  test('counts only the new panels after an earlier subsidy', () => {
    expect(estimateExtension(2, 1).ownCostInr).toBe(32_000);
  });
});

describe('special-category extra', () => {
  test.each(['HP', 'LD'])('is a highlighted benefit of 7,800 at 3 kW in %s', (stateCode) => {
    const [extra] = estimateSolar({ capacityKw: 3 }, { stateCode }).additionalBenefits;

    expect(extra).toMatchObject({ amountInr: 7_800, isHighlighted: true });
  });

  test('applies only to the balance after an earlier subsidy', () => {
    const { additionalBenefits } = estimateExtension(2, 1, { stateCode: 'HP' });

    expect(getAmounts(additionalBenefits)).toEqual([1_800]);
  });

  test.each([null, 'KL'])('is absent for stateCode %s', (stateCode) => {
    expect(estimateSolar({ capacityKw: 3 }, { stateCode }).additionalBenefits).toEqual([]);
  });
});

describe('State top-up', () => {
  test.each([
    ['UP', [15_000, 30_000, 30_000, 30_000]],
    ['OD', [25_000, 50_000, 60_000, 60_000]],
    ['AS', [15_000, 30_000, 45_000, 45_000]],
    ['LA', [20_000, 40_000, 50_000, 50_000]],
    ['NL', [20_000, 40_000, 50_000, 50_000]],
    ['BR', [10_000, 20_000, 20_000, 20_000]],
    ['TN', [5_000, 10_000, 22_000, 22_000]],
    ['PY', [10_000, 20_000, 30_000, 30_000]],
  ])('pays the %s amounts at 1, 2, 3 and 10 kW', (stateCode, expected) => {
    const topUps = [1, 2, 3, 10].map((capacityKw) => getTopUp(stateCode, capacityKw));

    expect(getAmounts(topUps)).toEqual(expected);
  });

  test.each([
    ['is exact at a whole kW', 2, 'engine.stateTopUp', 10_000],
    ['is a minimum between two tiers', 2.5, 'engine.stateTopUpMinimum', 10_000],
    ['is exact above the last tier', 3.5, 'engine.stateTopUp', 22_000],
  ])('%s', (_, capacityKw, key, amountInr) => {
    expect(getTopUp('TN', capacityKw)).toMatchObject({ label: { key }, amountInr });
  });

  test('has no amount below 1 kW', () => {
    expect(getTopUp('UP', 0.5).amountInr).toBeUndefined();
  });

  test('has no amount after an earlier subsidy', () => {
    const [topUp] = estimateExtension(1, 2, { stateCode: 'UP' }).additionalBenefits;

    expect(topUp.amountInr).toBeUndefined();
  });

  test.each(['AN', 'AP', 'CG', 'DL', 'GA', 'GJ', 'HR', 'JK', 'LD', 'MH', 'RJ', 'WB'])(
    'is only a note in %s',
    (stateCode) => {
      expect(Object.keys(getTopUp(stateCode, 2))).toEqual(['label', 'note']);
    },
  );

  test('is absent in UK, where it has ended', () => {
    expect(getTopUp('UK', 2)).toBeUndefined();
  });

  test.each([
    ['DL', '2027-02-28', '2027-03-01'],
    ['OD', '2027-03-31', '2027-04-01'],
    ['BR', '2027-08-13', '2027-08-14'],
    ['GA', '2028-03-31', '2028-04-01'],
  ])('expires in %s after %s', (stateCode, lastDate, nextDate) => {
    expect(getTopUp(stateCode, 2, lastDate).note.values.validUntil).toBe(lastDate);
    expect(getTopUp(stateCode, 2, nextDate)).toBeUndefined();
  });
});

import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

const BASE_INPUTS = {
  livestockType: 'sheep_goat',
  livestockProjectCostInr: 20_000_000,
  femaleAnimalCount: 500,
};

function estimateLivestock(inputs = {}, options = {}) {
  return runEstimate('livestock-enterprise', { ...BASE_INPUTS, ...inputs }, options);
}

describe.each([
  ['poultry', 2_500_000],
  ['sheep_goat', 5_000_000],
  ['pig', 3_000_000],
  ['fodder', 5_000_000],
])('%s', (livestockType, capInr) => {
  test(`reports no cap when 50% of the cost is exactly ${capInr}`, () => {
    expect(estimateLivestock({ livestockType, livestockProjectCostInr: capInr * 2 })).toMatchObject(
      {
        amountInr: capInr,
        capsApplied: [],
      },
    );
  });

  test(`caps the subsidy at ${capInr} for a higher cost`, () => {
    const inputs = { livestockType, livestockProjectCostInr: capInr * 2 + 2 };

    expect(estimateLivestock(inputs)).toMatchObject({
      amountInr: capInr,
      capsApplied: [{ values: { maxSubsidyInr: capInr } }],
    });
  });
});

test.each([
  ['10,00,000 at the minimum herd', 100, 1_000_000],
  ['10,00,000 just below two full units', 199, 1_000_000],
  ['20,00,000 at two full units', 200, 2_000_000],
  ['40,00,000 just below five full units', 499, 4_000_000],
  ['50,00,000 above five full units', 600, 5_000_000],
])('caps sheep and goats at %s', (_name, femaleAnimalCount, amountInr) => {
  expect(estimateLivestock({ femaleAnimalCount }).amountInr).toBe(amountInr);
});

test('reads the rate from params', () => {
  const params = { subsidyRateBps: 1000 };

  expect(estimateLivestock({}, { params }).amountInr).toBe(2_000_000);
});

test.each([
  ['an uncapped subsidy', 1_000_000, 'subsidy'],
  ['a capped subsidy', 20_000_000, 'cappedSubsidy'],
])('labels the breakdown line of %s', (_name, livestockProjectCostInr, labelId) => {
  const { breakdown } = estimateLivestock({ livestockProjectCostInr });

  expect(getMessageIds(breakdown.map((line) => line.label))).toEqual([labelId]);
});

test.each([
  ['the cost above a capped subsidy', 20_000_000, 5_000_000, 15_000_000],
  ['the smaller half of an odd cost', 100_001, 50_001, 50_000],
])('leaves the applicant %s', (_name, livestockProjectCostInr, amountInr, ownCostInr) => {
  expect(estimateLivestock({ livestockProjectCostInr })).toMatchObject({ amountInr, ownCostInr });
});

test.each([
  ['99 females', { femaleAnimalCount: 99 }, 'tooFewFemales'],
  [
    'a small poultry flock',
    { livestockType: 'poultry', hasMinimumParentFlock: false },
    'smallParentFlock',
  ],
])('excludes %s', (_name, inputs, exclusionId) => {
  const estimate = estimateLivestock(inputs);

  expect(estimate).toMatchObject({ amountInr: 0, eligibility: 'unlikely' });
  expect(getMessageIds(estimate.exclusionReasons)).toEqual([exclusionId]);
});

test('ignores the hidden herd and flock answers for a fodder unit', () => {
  const inputs = { livestockType: 'fodder', femaleAnimalCount: 1, hasMinimumParentFlock: false };

  expect(estimateLivestock(inputs)).toMatchObject({
    amountInr: 5_000_000,
    eligibility: 'possible',
  });
});

test.each([
  ['pig', ['projectApproval', 'experience', 'pigHerdSize']],
  ['fodder', ['projectApproval', 'experience']],
])('lists the official checks of a %s unit', (livestockType, checkIds) => {
  expect(getMessageIds(estimateLivestock({ livestockType }).unverifiedConditions)).toEqual(
    checkIds,
  );
});

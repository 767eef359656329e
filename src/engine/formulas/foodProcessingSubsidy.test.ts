import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

function estimateProject(inputs = {}, options = {}) {
  return runEstimate(
    'food-processing-subsidy',
    { foodProjectCostInr: 2_000_000, ageYears: 28, ...inputs },
    options,
  );
}

describe('subsidy', () => {
  test.each([
    ['pays 35% of the cost', 2_000_000, 700_000, []],
    ['applies no cap while 35% is within 10,00,000', 2_857_142, 1_000_000, []],
    ['applies the cap once 35% exceeds 10,00,000', 2_857_143, 1_000_000, ['subsidyCap']],
    ['pays no more for a larger project', 50_000_000, 1_000_000, ['subsidyCap']],
  ])('%s', (_rule, foodProjectCostInr, expectedInr, expectedCapIds) => {
    const estimate = estimateProject({ foodProjectCostInr });

    expect(estimate.amountInr).toBe(expectedInr);
    expect(getMessageIds(estimate.capsApplied)).toEqual(expectedCapIds);
  });

  test('applies no cap exactly at maxSubsidyInr', () => {
    expect(estimateProject({}, { params: { maxSubsidyInr: 700_000 } }).capsApplied).toEqual([]);
  });

  test.each([
    ['labels an uncapped line with the rate', 2_000_000, 'subsidy'],
    ['labels a capped line as reduced', 4_000_000, 'cappedSubsidy'],
  ])('%s', (_rule, foodProjectCostInr, expectedId) => {
    const { breakdown } = estimateProject({ foodProjectCostInr });

    expect(getMessageIds(breakdown.map((line) => line.label))).toEqual([expectedId]);
  });

  test('the own contribution is 10% of the whole cost, also above the cap', () => {
    const estimate = estimateProject({ foodProjectCostInr: 4_000_000 });

    expect(estimate.supplementaryAmounts).toMatchObject([{ amountInr: 400_000 }]);
  });

  test('a subsidy that is rounded up and the own cost sum to the project cost', () => {
    const estimate = estimateProject({ foodProjectCostInr: 163_850 });

    expect(estimate).toMatchObject({ amountInr: 57_348, ownCostInr: 106_502 });
  });
});

describe('eligibility', () => {
  test.each([
    ['age 18 qualifies', { ageYears: 18 }, []],
    ['age 17 is excluded', { ageYears: 17 }, ['belowMinAge']],
    ['10 or more workers are excluded', { hasUnder10Workers: false }, ['tooManyWorkers']],
  ])('%s', (_rule, inputs, expectedIds) => {
    expect(getMessageIds(estimateProject(inputs).exclusionReasons)).toEqual(expectedIds);
  });

  test.each([
    ['is possible on the last approved day', '2026-03-31', false],
    ['is possible, with the period ended, on the next day', '2026-04-01', true],
  ])('%s', (_rule, currentDate, hasPeriodEnded) => {
    const estimate = estimateProject({}, { currentDate });

    expect(estimate).toMatchObject({ eligibility: 'possible', hasPeriodEnded });
  });
});

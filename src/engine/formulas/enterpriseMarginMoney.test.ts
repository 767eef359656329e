import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

function estimateProject(inputs = {}, options = {}) {
  return runEstimate(
    'enterprise-margin-money',
    { projectCostInr: 1_000_000, enterpriseSector: 'manufacturing', ageYears: 30, ...inputs },
    options,
  );
}

function getSupplementaryAmounts(estimate) {
  return estimate.supplementaryAmounts.map((line) => line.amountInr);
}

describe('subsidy', () => {
  test.each([
    ['a general urban unit gets 15%', false, false, 150_000],
    ['a general rural unit gets 25%', false, true, 250_000],
    ['a special category urban unit gets 25%', true, false, 250_000],
    ['a special category rural unit gets 35%', true, true, 350_000],
  ])('%s', (_rule, isSpecialCategoryApplicant, isRuralEnterprise, expectedInr) => {
    const estimate = estimateProject({ isSpecialCategoryApplicant, isRuralEnterprise });

    expect(estimate.amountInr).toBe(expectedInr);
  });

  test('the breakdown names the rate and the capped cost', () => {
    expect(estimateProject({ projectCostInr: 6_000_000 }).breakdown).toMatchObject([
      { label: { values: { rateBps: 2500, eligibleCostInr: 5_000_000 } }, amountInr: 1_250_000 },
    ]);
  });

  test.each([
    ['manufacturing at 50,00,000 is not capped', 'manufacturing', 5_000_000, 1_250_000, []],
    ['manufacturing above 50,00,000 is capped', 'manufacturing', 5_000_004, 1_250_000, [5_000_000]],
    ['service at 20,00,000 is not capped', 'service', 2_000_000, 500_000, []],
    ['service above 20,00,000 is capped', 'service', 2_000_004, 500_000, [2_000_000]],
  ])('%s', (_rule, enterpriseSector, projectCostInr, expectedInr, expectedCaps) => {
    const estimate = estimateProject({ enterpriseSector, projectCostInr });

    expect(estimate.amountInr).toBe(expectedInr);
    expect(estimate.capsApplied.map((cap) => cap.values.costCapInr)).toEqual(expectedCaps);
  });
});

describe('State', () => {
  test.each([
    ['a North East State is special category', 'SK', 350_000, ['northEast']],
    ['a hill State outside the North East is general', 'HP', 250_000, ['general']],
    ['no State is general', null, 250_000, []],
  ])('%s', (_rule, stateCode, expectedInr, expectedNoteIds) => {
    const estimate = estimateProject({}, { stateCode });

    expect(estimate.amountInr).toBe(expectedInr);
    expect(getMessageIds(estimate.stateNotes)).toEqual(expectedNoteIds);
  });

  test('a North East State lowers the own contribution to 5%', () => {
    const estimate = estimateProject({}, { stateCode: 'AS' });

    expect(getSupplementaryAmounts(estimate)).toEqual([50_000, 950_000]);
  });
});

describe('own contribution, bank loan and cost above the cap', () => {
  test.each([
    ['a general applicant contributes 10%', {}, [100_000, 900_000]],
    ['a special applicant contributes 5%', { isSpecialCategoryApplicant: true }, [50_000, 950_000]],
    ['a cost at the cap has no excess', { projectCostInr: 5_000_000 }, [500_000, 4_500_000]],
    ['an excess has its own line', { projectCostInr: 5_000_001 }, [500_000, 4_500_000, 1]],
    ['half rupees still sum to the cost', { projectCostInr: 100_005 }, [10_001, 90_004]],
  ])('%s', (_rule, inputs, expectedAmounts) => {
    expect(getSupplementaryAmounts(estimateProject(inputs))).toEqual(expectedAmounts);
  });

  test('the own cost includes the cost above the cap', () => {
    expect(estimateProject({ projectCostInr: 6_000_000 }).ownCostInr).toBe(4_750_000);
  });

  test('a subsidy that is rounded up and the own cost sum to the project cost', () => {
    const estimate = estimateProject({ projectCostInr: 163_850, isSpecialCategoryApplicant: true });

    expect(estimate).toMatchObject({ amountInr: 57_348, ownCostInr: 106_502 });
  });
});

describe('eligibility', () => {
  test.each([
    ['age 18 qualifies', { ageYears: 18 }, []],
    ['age 17 is excluded', { ageYears: 17 }, ['belowMinAge']],
    ['an existing unit is excluded', { isNewEnterprise: false }, ['existingUnit']],
    ['an earlier subsidy is excluded', { hasEarlierEnterpriseSubsidy: true }, ['earlierSubsidy']],
  ])('%s', (_rule, inputs, expectedIds) => {
    expect(getMessageIds(estimateProject(inputs).exclusionReasons)).toEqual(expectedIds);
  });

  test.each([
    ['manufacturing at 10,00,000 qualifies', 'manufacturing', 1_000_000, []],
    [
      'manufacturing above it is excluded',
      'manufacturing',
      1_000_001,
      ['manufacturingWithoutClass8'],
    ],
    ['service at 5,00,000 qualifies', 'service', 500_000, []],
    ['service above it is excluded', 'service', 500_001, ['serviceWithoutClass8']],
    [
      'service above both thresholds has one reason',
      'service',
      1_000_001,
      ['serviceWithoutClass8'],
    ],
  ])('without Class 8, %s', (_rule, enterpriseSector, projectCostInr, expectedIds) => {
    const estimate = estimateProject({ hasPassedClass8: false, enterpriseSector, projectCostInr });

    expect(getMessageIds(estimate.exclusionReasons)).toEqual(expectedIds);
  });

  test('the result is at best possible', () => {
    expect(estimateProject().eligibility).toBe('possible');
  });

  test('the first warning gives the approval end date and the last release date', () => {
    expect(estimateProject().warnings[0].values).toEqual({
      approvalEndDate: '2026-03-31',
      lastReleaseDate: '2026-10-28',
    });
  });
});

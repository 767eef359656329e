import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';
import { getScheme } from '../../rules';

const scheme = getScheme('artisan-support');

function estimateSupport(inputs = {}, options = {}) {
  return runEstimate(
    scheme.id,
    { artisanTrade: 'tailor', ageYears: 35, artisanLoanInr: 0, ...inputs },
    options,
  );
}

function findInput(key) {
  return scheme.inputs.find((input) => input.key === key);
}

describe('amount', () => {
  test.each([
    ['no loan gives the toolkit and the stipend', 0, [15_000, 2_500]],
    ['half the first tranche gives half its support', 50_000, [15_000, 2_500, 3_204]],
    ['1,00,000 fits the first tranche', 100_000, [15_000, 2_500, 6_408]],
    ['a loan above 1,00,000 adds the second tranche', 101_000, [15_000, 2_500, 6_408, 105]],
    ['3,00,000 fills both tranches', 300_000, [15_000, 2_500, 6_408, 21_082]],
  ])('%s', (_rule, artisanLoanInr, expectedAmounts) => {
    const { breakdown } = estimateSupport({ artisanLoanInr });

    expect(breakdown.map((line) => line.amountInr)).toEqual(expectedAmounts);
  });

  test('each interest line names the principal of its tranche', () => {
    const interestLines = estimateSupport({ artisanLoanInr: 250_000 }).breakdown.slice(2);

    expect(interestLines.map((line) => line.label.values.principalInr)).toEqual([100_000, 150_000]);
  });

  test('the total is an upper bound', () => {
    expect(estimateSupport().isUpperBound).toBe(true);
  });

  test('the loan input ends at the sum of the tranche limits, so no cap can apply', () => {
    const { firstTrancheLimitInr, secondTrancheLimitInr } = scheme.params;

    expect(findInput('artisanLoanInr').max).toBe(firstTrancheLimitInr + secondTrancheLimitInr);
  });

  test.each([
    ['a loan is a supplementary amount', 250_000, [{ amountInr: 250_000 }]],
    ['no loan gives no supplementary amount', 0, []],
  ])('%s', (_rule, artisanLoanInr, expectedLines) => {
    expect(estimateSupport({ artisanLoanInr }).supplementaryAmounts).toMatchObject(expectedLines);
  });

  test.each([
    ['1,00,000 has no second tranche warning', 100_000, false],
    ['a loan above 1,00,000 has the second tranche warning', 100_001, true],
  ])('%s', (_rule, artisanLoanInr, isExpected) => {
    const warningIds = getMessageIds(estimateSupport({ artisanLoanInr }).warnings);

    expect(warningIds.includes('secondTrancheConditions')).toBe(isExpected);
  });

  test('the digital incentive is an additional 1,200 per year', () => {
    expect(estimateSupport().additionalBenefits).toMatchObject([
      { amountInr: 1_200, amountPeriod: 'per_year' },
    ]);
  });
});

describe('eligibility', () => {
  test('18 trades qualify', () => {
    const eligibleOptions = findInput('artisanTrade').options.filter(
      ({ value }) => estimateSupport({ artisanTrade: value }).eligibility === 'possible',
    );

    expect(eligibleOptions).toHaveLength(18);
  });

  test.each([
    ['an unlisted trade is excluded', { artisanTrade: 'other' }, ['unlistedTrade']],
    ['age 18 qualifies', { ageYears: 18 }, []],
    ['age 17 is excluded', { ageYears: 17 }, ['belowMinAge']],
    ['a government employee is excluded', { hasGovernmentEmployee: true }, ['governmentEmployee']],
    [
      'a second family member is excluded',
      { hasRegisteredArtisanInFamily: true },
      ['familyMemberRegistered'],
    ],
    ['a recent business loan is excluded', { hasRecentBusinessLoan: true }, ['recentBusinessLoan']],
  ])('%s', (_rule, inputs, expectedIds) => {
    expect(getMessageIds(estimateSupport(inputs).exclusionReasons)).toEqual(expectedIds);
  });

  test.each([
    ['the period includes 2028-03-31', '2028-03-31', false],
    ['the period has ended on the next day', '2028-04-01', true],
  ])('%s', (_rule, currentDate, isExpected) => {
    expect(estimateSupport({}, { currentDate }).hasPeriodEnded).toBe(isExpected);
  });
});

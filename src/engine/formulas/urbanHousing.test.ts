import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';
import { getScheme } from '../../rules';
import { validateInput } from '../validation';

const GRANT_INPUTS = {
  housingComponent: 'build',
  annualFamilyIncomeInr: 200_000,
  houseCostInr: 600_000,
};
const LOAN_INPUTS = {
  housingComponent: 'home_loan',
  annualFamilyIncomeInr: 700_000,
  houseCostInr: 3_000_000,
  homeLoanInr: 600_000,
  homeLoanYears: 12,
};

function estimateGrant(inputs, stateCode) {
  return runEstimate('urban-housing', { ...GRANT_INPUTS, ...inputs }, { stateCode });
}

function estimateLoan(inputs) {
  return runEstimate('urban-housing', { ...LOAN_INPUTS, ...inputs });
}

function getAmounts(lines) {
  return lines.map((line) => line.amountInr);
}

describe('grant', () => {
  test.each([
    ['pays 75% of a low cost', 300_000, 225_000, 'costShareCap'],
    ['stays below the maximum at a cost of 3,33,332', 333_332, 249_999, 'costShareCap'],
    ['reaches the maximum at a cost of 3,33,334', 333_334, 250_000, 'grantCap'],
  ])('%s', (_, houseCostInr, amountInr, capId) => {
    expect(estimateGrant({ houseCostInr })).toMatchObject({
      amountInr,
      capsApplied: [{ key: `pack.urban-housing.messages.${capId}` }],
    });
  });

  test.each(['build', 'buy_in_project'])('pays once for %s', (housingComponent) => {
    expect(estimateGrant({ housingComponent })).toMatchObject({
      amountInr: 250_000,
      amountPeriod: 'one_time',
    });
  });

  test.each([
    ['the Centre pays 60% in a general State', 'UP', [150_000, 100_000]],
    ['the Centre pays 60% without a State', null, [150_000, 100_000]],
    ['the Centre pays 90% in a hill State', 'HP', [225_000, 25_000]],
    ['the Centre pays 90% in a UT with a legislature', 'DL', [225_000, 25_000]],
    ['the Centre pays 100% in a UT without a legislature', 'CH', [250_000]],
    ['the Centre pays 100% in a hill UT without a legislature', 'LA', [250_000]],
  ])('%s', (_, stateCode, expected) => {
    expect(getAmounts(estimateGrant({}, stateCode).breakdown)).toEqual(expected);
  });

  test.each(['UP', 'HP', 'DL', 'JK', 'CH', 'LA'])(
    'names the same central share in the %s note and the breakdown',
    (stateCode) => {
      const { stateNotes, breakdown } = estimateGrant({}, stateCode);

      expect(Object.values(stateNotes[0].values)).toContain(breakdown[0].label.values.shareBps);
    },
  );

  test('splits the house cost exactly when the grant ends in half a rupee', () => {
    expect(estimateGrant({ houseCostInr: 50_390 })).toMatchObject({
      amountInr: 37_793,
      ownCostInr: 12_597,
    });
  });

  test('leaves the rest of the cost to the family', () => {
    expect(estimateGrant()).toMatchObject({
      ownCostInr: 350_000,
      supplementaryAmounts: [{ amountInr: 350_000 }],
    });
  });

  test.each([
    ['excludes a village resident', { isRuralArea: true }, ['rural']],
    ['excludes a pucca house owner', { ownsPuccaHouse: true }, ['puccaHouse']],
    ['excludes an earlier benefit', { hasEarlierHousingBenefit: true }, ['earlierBenefit']],
    ['accepts an income of 3,00,000', { annualFamilyIncomeInr: 300_000 }, []],
    ['excludes an income of 3,00,001', { annualFamilyIncomeInr: 300_001 }, ['grantIncomeLimit']],
    [
      'applies the income limit to buy_in_project',
      { housingComponent: 'buy_in_project', annualFamilyIncomeInr: 900_001 },
      ['grantIncomeLimit'],
    ],
    ['ignores the limits of home_loan', { houseCostInr: 3_500_001, homeLoanYears: 1 }, []],
  ])('%s', (_, inputs, expected) => {
    expect(getMessageIds(estimateGrant(inputs).exclusionReasons)).toEqual(expected);
  });
});

describe('home loan subsidy', () => {
  test.each([
    ['pays the maximum on 8,00,000 over 12 years', 800_000, 12, 180_000],
    ['pays no more on a larger, longer loan', 2_500_000, 30, 180_000],
    ['scales with a smaller loan', 400_000, 12, 90_144],
    ['scales with a shorter tenure', 800_000, 10, 156_512],
    ['counts only the first 8,00,000', 2_000_000, 10, 156_512],
    ['counts only the first 12 years', 400_000, 20, 90_144],
  ])('%s', (_, homeLoanInr, homeLoanYears, amountInr) => {
    expect(estimateLoan({ homeLoanInr, homeLoanYears })).toMatchObject({
      amountInr,
      amountPeriod: 'per_loan',
    });
  });

  test('is paid in five yearly credits, the last taking the remainder', () => {
    expect(getAmounts(estimateLoan().breakdown)).toEqual([27_043, 27_043, 27_043, 27_043, 27_044]);
  });

  test('shows the subsidised part of the loan', () => {
    const { supplementaryAmounts } = estimateLoan({ homeLoanInr: 2_000_000 });

    expect(getAmounts(supplementaryAmounts)).toEqual([800_000]);
  });

  test.each([
    ['reports no loan cap at 8,00,000', 800_000, 10, []],
    ['reports the loan cap at 8,00,001', 800_001, 10, ['loanCap']],
    ['reports no tenure cap at 12 years', 600_000, 12, []],
    ['reports the tenure cap at 13 years', 600_000, 13, ['tenureCap']],
    ['reports the subsidy cap when it is exceeded', 800_000, 12, ['interestSubsidyCap']],
  ])('%s', (_, homeLoanInr, homeLoanYears, expected) => {
    const { capsApplied } = estimateLoan({ homeLoanInr, homeLoanYears });

    expect(getMessageIds(capsApplied)).toEqual(expected);
  });

  test.each([
    ['is called an approximation below the maximum', 798_000, true],
    ['is not called an approximation at the maximum', 800_000, false],
  ])('%s', (_, homeLoanInr, expected) => {
    const { warnings } = estimateLoan({ homeLoanInr });

    expect(getMessageIds(warnings).includes('approximateSubsidy')).toBe(expected);
  });

  test.each([
    ['accepts an income of 9,00,000', { annualFamilyIncomeInr: 900_000 }, []],
    ['excludes an income of 9,00,001', { annualFamilyIncomeInr: 900_001 }, ['loanIncomeLimit']],
    ['accepts a house of 35,00,000', { houseCostInr: 3_500_000 }, []],
    ['excludes a house of 35,00,001', { houseCostInr: 3_500_001 }, ['houseCostLimit']],
    ['accepts a loan of 25,00,000', { homeLoanInr: 2_500_000 }, []],
    ['excludes a loan of 25,00,001', { homeLoanInr: 2_500_001 }, ['loanLimit']],
    ['accepts a 6-year loan', { homeLoanYears: 6 }, []],
    ['excludes a 5-year loan', { homeLoanYears: 5 }, ['shortLoan']],
  ])('%s', (_, inputs, expected) => {
    expect(getMessageIds(estimateLoan(inputs).exclusionReasons)).toEqual(expected);
  });

  test.each([
    ['validates a loan equal to the house cost', 600_000, null],
    ['rejects a loan above the house cost', 599_999, { code: 'maxInput' }],
  ])('%s', (_, houseCostInr, expected) => {
    const loanInput = getScheme('urban-housing').inputs.find(({ key }) => key === 'homeLoanInr');

    expect(validateInput(loanInput, { ...LOAN_INPUTS, houseCostInr })).toEqual(expected);
  });
});

test.each([
  ['build', ['townCoverage', 'landTitle', 'localSelection']],
  ['buy_in_project', ['townCoverage', 'localSelection']],
  ['home_loan', ['townCoverage', 'loanTerms']],
])('lists the official checks of %s', (housingComponent, expected) => {
  const estimate = estimateLoan({ housingComponent, annualFamilyIncomeInr: 200_000 });

  expect(getMessageIds(estimate.unverifiedConditions)).toEqual(expected);
});

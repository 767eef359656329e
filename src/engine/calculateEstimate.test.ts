import { getMessageIds, runEstimate } from '../../test/rules/runEstimate';
import { getScheme, RULES_VERSION } from '../rules';

const CROP_INPUTS = { cropType: 'kharif', insuredAreaHectares: 1, sumInsuredPerHectareInr: 50_000 };
const LOAN_INPUTS = { educationLoanInr: 400_000, studentFamilyIncomeInr: 300_000, courseYears: 3 };

describe('end date', () => {
  const estimateSolar = (currentDate, inputs = {}) =>
    runEstimate('rooftop-solar', { capacityKw: 5, ...inputs }, { currentDate });

  test('a result is still likely on approvedUntil', () => {
    const estimate = estimateSolar('2027-03-31');

    expect(estimate).toMatchObject({ eligibility: 'likely', hasPeriodEnded: false });
    expect(getMessageIds(estimate.warnings)).not.toContain('periodEnded');
  });

  test('a likely result becomes possible on the next day and keeps its amount', () => {
    expect(estimateSolar('2027-04-01')).toMatchObject({
      amountInr: 78_000,
      eligibility: 'possible',
      hasPeriodEnded: true,
    });
  });

  test('the first warning gives the end date', () => {
    expect(estimateSolar('2027-04-01').warnings[0]).toEqual({
      key: 'engine.periodEnded',
      values: { date: '2027-03-31' },
    });
  });

  test('an unlikely result stays unlikely and also gets the warning', () => {
    const estimate = estimateSolar('2027-04-01', { hasResidentialGridConnection: false });

    expect(estimate.eligibility).toBe('unlikely');
    expect(getMessageIds(estimate.warnings)).toEqual(['periodEnded', 'officialsDecide']);
  });
});

describe('outdated pack', () => {
  const getWarnings = (schemeId, inputs, currentDate) =>
    runEstimate(schemeId, inputs, { currentDate }).warnings;

  test('a current pack gives no warning', () => {
    const warnings = getWarnings('education-loan-interest', LOAN_INPUTS, RULES_VERSION);

    expect(getMessageIds(warnings)).not.toContain('packOutdated');
  });

  test('the first warning gives rulesVersion', () => {
    expect(getWarnings('education-loan-interest', LOAN_INPUTS, '2099-01-01')[0]).toEqual({
      key: 'engine.packOutdated',
      values: { date: RULES_VERSION },
    });
  });

  test('the warning follows the end-date warning', () => {
    const warnings = getWarnings('rooftop-solar', { capacityKw: 3 }, '2099-01-01');

    expect(getMessageIds(warnings).slice(0, 2)).toEqual(['periodEnded', 'packOutdated']);
  });
});

test.each([
  ['high', 'a State-independent scheme with no State', 'farmer-income-support', {}, null],
  ['medium', 'a State-dependent scheme with a State', 'rural-housing', {}, 'UP'],
  ['low', 'a State-dependent scheme with no State', 'rural-housing', {}, null],
  ['high', 'a State with highConfidenceStateFlag', 'rural-housing', {}, 'HP'],
  [
    'medium',
    'a hilly State without highConfidenceStateFlag',
    'crop-insurance',
    { ...CROP_INPUTS, actuarialRatePercent: 7 },
    'HP',
  ],
  ['low', 'a skipped optional input', 'crop-insurance', CROP_INPUTS, 'UP'],
  [
    'high',
    'a hidden optional input',
    'education-loan-interest',
    { ...LOAN_INPUTS, isTechnicalCourse: false },
    null,
  ],
  ['low', 'an unlikely result with no State', 'rural-housing', { ownsPuccaHouse: true }, null],
])('confidence is %s for %s', (confidence, _name, schemeId, inputs, stateCode) => {
  expect(runEstimate(schemeId, inputs, { stateCode }).confidence).toBe(confidence);
});

describe('exclusions', () => {
  test('every failed condition is listed with its limit', () => {
    const inputs = { studentFamilyIncomeInr: 900_000, isGirlStudent: false };

    expect(runEstimate('girls-technical-scholarship', inputs).exclusionReasons).toEqual([
      {
        key: 'pack.girls-technical-scholarship.exclusions.incomeAboveLimit',
        values: { maxIncomeInr: 800_000 },
      },
      { key: 'pack.girls-technical-scholarship.exclusions.notGirl', values: {} },
    ]);
  });

  test('a State that does not offer the scheme is the first reason', () => {
    const estimate = runEstimate('maternity-benefit', { birthOrder: 'later' }, { stateCode: 'TS' });

    expect(getMessageIds(estimate.exclusionReasons)).toEqual(['notOfferedReason', 'otherBirth']);
  });

  test('an unlikely result has no State top-up', () => {
    const inputs = { paysIncomeTax: true };

    expect(
      runEstimate('farmer-income-support', inputs, { stateCode: 'MH' }).additionalBenefits,
    ).toEqual([]);
  });
});

test('a likely result lists no official check', () => {
  expect(runEstimate('farmer-income-support')).toMatchObject({
    eligibility: 'likely',
    unverifiedConditions: [],
  });
});

test('a possible result lists the official checks of the scheme', () => {
  const { unverifiedConditions } = runEstimate('maternity-benefit', { birthOrder: 'first' });

  expect(getMessageIds(unverifiedConditions)).toEqual(
    getScheme('maternity-benefit').officialChecks.map((check) => check.id),
  );
});

test('a State top-up is not added to the amount', () => {
  expect(runEstimate('farmer-income-support', {}, { stateCode: 'RJ' })).toMatchObject({
    amountInr: 6_000,
    additionalBenefits: [{ amountInr: 3_000, amountPeriod: 'per_year' }],
  });
});

test.each([
  ['build', 'one_time'],
  ['home_loan', 'per_loan'],
])('amountPeriodOverride gives housingComponent %s the period %s', (housingComponent, period) => {
  const inputs = {
    housingComponent,
    annualFamilyIncomeInr: 300_000,
    houseCostInr: 1_000_000,
    homeLoanInr: 800_000,
    homeLoanYears: 12,
  };

  expect(runEstimate('urban-housing', inputs).amountPeriod).toBe(period);
});

test('a missing required input throws instead of giving an amount', () => {
  expect(() => runEstimate('rooftop-solar')).toThrow('no valid value for input "capacityKw"');
});

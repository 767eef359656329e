import { createRequest } from '../../test/rules/runEstimate';
import { getScheme } from '../rules';
import { buildWhatIfSeries } from './whatIf';

function buildSeries(schemeId, inputs) {
  return buildWhatIfSeries(createRequest(schemeId, inputs));
}

function buildSolarSeries(capacityKw, inputs = {}) {
  return buildSeries('rooftop-solar', {
    capacityKw,
    hasResidentialGridConnection: true,
    hasEarlierSolarSubsidy: false,
    ...inputs,
  });
}

function buildCropLoanSeries(cropLoanInr) {
  return buildSeries('crop-loan-interest', {
    cropLoanInr,
    expectsPromptRepayment: true,
    hasKisanCreditCard: true,
  });
}

function getValues(series) {
  return series.points.map(({ value }) => value);
}

test('5 kW of solar charts 1 to 5 kW with the cap at 3', () => {
  expect(buildSolarSeries(5)).toEqual({
    inputKey: 'capacityKw',
    capValue: 3,
    points: [
      { value: 1, amountInr: 30000, isCurrent: false },
      { value: 2, amountInr: 60000, isCurrent: false },
      { value: 3, amountInr: 78000, isCurrent: false },
      { value: 4, amountInr: 78000, isCurrent: false },
      { value: 5, amountInr: 78000, isCurrent: true },
    ],
  });
});

test.each([
  [0.5, [0.5, 2, 3, 4, 5]],
  [3, [1, 2, 3, 4, 5]],
  [3.5, [1, 2, 3, 3.5, 5]],
  [10, [1, 2, 3, 4, 10]],
])('%d kW replaces the nearest round value other than the cap', (capacityKw, expected) => {
  expect(getValues(buildSolarSeries(capacityKw))).toEqual(expected);
});

test.each([1000, 163850, 299999, 300000, 5000000])(
  'a crop loan of %d has its cap at 300000',
  (cropLoanInr) => {
    expect(buildCropLoanSeries(cropLoanInr).capValue).toBe(300000);
  },
);

test('an amount that grows up to the maximum has no cap', () => {
  const series = buildSeries('crop-insurance', { cropType: 'kharif', insuredAreaHectares: 2 });
  expect(series.capValue).toBeNull();
  expect(getValues(series)).toEqual([0.5, 1, 1.5, 2, 2.5]);
});

test('no point exceeds the input named by maxInput', () => {
  const series = buildSeries('first-job-incentive', {
    monthlyEpfWageInr: 9000,
    monthlyGrossPayInr: 12000,
    isFirstEpfJob: true,
  });
  expect(Math.max(...getValues(series))).toBe(12000);
});

test('a cap is found below the values that an exclusion rejects', () => {
  const series = buildSeries('urban-housing', {
    housingComponent: 'home_loan',
    annualFamilyIncomeInr: 500000,
    houseCostInr: 3000000,
    isRuralArea: false,
    ownsPuccaHouse: false,
    hasEarlierHousingBenefit: false,
    homeLoanInr: 2000000,
    homeLoanYears: 15,
  });
  expect(series.capValue).toBe(800000);
});

test('no point is excluded', () => {
  const series = buildSeries('enterprise-margin-money', {
    projectCostInr: 900000,
    enterpriseSector: 'manufacturing',
    ageYears: 30,
    isRuralEnterprise: true,
    isSpecialCategoryApplicant: false,
    isNewEnterprise: true,
    hasPassedClass8: false,
    hasEarlierEnterpriseSubsidy: false,
  });
  expect(getValues(series)).toEqual([250000, 500000, 750000, 900000, 1000000]);
});

test('an unlikely result has no series', () => {
  expect(buildSolarSeries(3, { hasResidentialGridConnection: false })).toBeNull();
});

test('a hidden input has no series', () => {
  const series = buildSeries('urban-housing', {
    housingComponent: 'build',
    annualFamilyIncomeInr: 200000,
    isRuralArea: false,
    ownsPuccaHouse: false,
    hasEarlierHousingBenefit: false,
    homeLoanInr: 800000,
  });
  expect(series).toBeNull();
});

test('a constant amount has no series', () => {
  const scheme = { ...getScheme('college-scholarship'), chartInputKey: 'studentFamilyIncomeInr' };
  const inputs = {
    studentFamilyIncomeInr: 200000,
    courseYears: 3,
    isTechnicalCourse: false,
    isAbove80thPercentile: true,
    isRegularDegreeCourse: true,
    hasOtherScholarship: false,
  };
  expect(buildWhatIfSeries({ scheme, state: null, inputs, currentDate: '2027-01-10' })).toBeNull();
});

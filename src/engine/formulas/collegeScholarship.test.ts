import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

const estimateScholarship = (inputs = {}) =>
  runEstimate('college-scholarship', {
    studentFamilyIncomeInr: 450_000,
    courseYears: 3,
    ...inputs,
  });

test('pays 12,000 a year at the income limit', () => {
  expect(estimateScholarship()).toMatchObject({
    amountInr: 12_000,
    amountPeriod: 'per_year',
    eligibility: 'possible',
    breakdown: [{ amountInr: 12_000 }],
  });
});

test('keeps the higher amount of later years out of the yearly amount', () => {
  expect(estimateScholarship({ isTechnicalCourse: true, courseYears: 5 }).amountInr).toBe(12_000);
});

test.each([
  ['a two-year technical course has no higher year', true, 2, 2, 24_000],
  ['a three-year technical course has no higher year', true, 3, 3, 36_000],
  ['year 4 of a technical course pays 20,000', true, 4, 4, 56_000],
  ['year 5 of a technical course pays 20,000', true, 5, 5, 76_000],
  ['year 6 pays nothing', true, 6, 5, 76_000],
  ['year 4 of a general course pays 12,000', false, 4, 4, 48_000],
])('course total: %s', (_name, isTechnicalCourse, courseYears, lastYear, amountInr) => {
  expect(
    estimateScholarship({ isTechnicalCourse, courseYears }).supplementaryAmounts,
  ).toMatchObject([{ label: { values: { lastYear } }, amountInr }]);
});

test.each([
  ['income above the limit', { studentFamilyIncomeInr: 450_001 }, 'incomeAboveLimit'],
  ['a rank below the percentile', { isAbove80thPercentile: false }, 'belowPercentile'],
  ['a diploma or distance course', { isRegularDegreeCourse: false }, 'notRegularDegree'],
  ['another scholarship', { hasOtherScholarship: true }, 'otherScholarship'],
])('excludes %s', (_name, inputs, exclusionId) => {
  expect(getMessageIds(estimateScholarship(inputs).exclusionReasons)).toEqual([exclusionId]);
});

import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

const BASE_INPUTS = {
  educationLoanInr: 1_000_000,
  studentFamilyIncomeInr: 450_000,
  courseYears: 4,
  loanInterestRatePercent: 9,
};

const estimateLoan = (inputs = {}) =>
  runEstimate('education-loan-interest', { ...BASE_INPUTS, ...inputs });

test.each([
  ['pays all interest at the lower income limit', {}, 315_000],
  ['pays 3% above the lower income limit', { studentFamilyIncomeInr: 450_001 }, 105_000],
  ['pays 3% at the upper income limit', { studentFamilyIncomeInr: 800_000 }, 105_000],
  ['pays 3% on a general course at any income', { isTechnicalCourse: false }, 105_000],
  ['uses a fractional loan rate', { loanInterestRatePercent: 8.15 }, 285_250],
  ['pays all interest on a management quota seat', { isManagementQuota: true }, 315_000],
  ['pays two years for a one-year course', { courseYears: 1 }, 180_000],
  ['rounds the total once', { educationLoanInr: 100_011, courseYears: 3 }, 27_003],
])('%s', (_name, inputs, amountInr) => {
  expect(estimateLoan(inputs)).toMatchObject({
    amountInr,
    amountPeriod: 'per_loan',
    eligibility: 'possible',
  });
});

test.each([
  ['income above the upper limit', { studentFamilyIncomeInr: 800_001 }, 'incomeAboveLimit'],
  ['study abroad', { studiesInIndia: false }, 'studiesAbroad'],
  ['another scholarship', { hasOtherScholarship: true }, 'otherScholarship'],
  [
    'a quota seat above the lower income limit',
    { isManagementQuota: true, studentFamilyIncomeInr: 450_001 },
    'quotaSeatAboveIncome',
  ],
  [
    'a quota seat on a general course',
    { isManagementQuota: true, isTechnicalCourse: false, studentFamilyIncomeInr: 450_001 },
    'quotaSeatGeneralCourse',
  ],
])('excludes %s', (_name, inputs, exclusionId) => {
  expect(getMessageIds(estimateLoan(inputs).exclusionReasons)).toEqual([exclusionId]);
});

test('lists each course year, then the year after the course', () => {
  const { breakdown } = estimateLoan({ educationLoanInr: 400_000, courseYears: 2 });

  expect(getMessageIds(breakdown.map((line) => line.label))).toEqual([
    'courseYear',
    'courseYear',
    'yearAfterCourse',
  ]);
  expect(breakdown).toMatchObject([
    { label: { values: { year: 1, rateBps: 900, balanceInr: 200_000 } }, amountInr: 18_000 },
    { label: { values: { year: 2, rateBps: 900, balanceInr: 400_000 } }, amountInr: 36_000 },
    { label: { values: { rateBps: 900, balanceInr: 400_000 } }, amountInr: 36_000 },
  ]);
});

test('caps the drawn balance of each year, not the loan before it is divided', () => {
  const { breakdown } = estimateLoan({ educationLoanInr: 2_000_000 });

  expect(breakdown.map((line) => line.amountInr)).toEqual([45_000, 90_000, 90_000, 90_000, 90_000]);
});

test.each([
  ['reports no cap at the loan limit', 1_000_000, []],
  ['reports the cap above the loan limit', 1_000_001, ['loanCap']],
])('%s', (_name, educationLoanInr, capIds) => {
  expect(getMessageIds(estimateLoan({ educationLoanInr }).capsApplied)).toEqual(capIds);
});

test('assumes 9% with low confidence when the loan rate is skipped', () => {
  expect(estimateLoan({ loanInterestRatePercent: undefined })).toMatchObject({
    amountInr: 315_000,
    confidence: 'low',
  });
});

test.each([
  ['CSIS', 450_000, 'fullInterestRoute'],
  ['PM-Vidyalaxmi', 450_001, 'subventionRoute'],
])('names %s in the first warning at an income of %d', (_name, studentFamilyIncomeInr, id) => {
  expect(getMessageIds(estimateLoan({ studentFamilyIncomeInr }).warnings)[0]).toBe(id);
});

test('shows the whole loan as a supplementary amount', () => {
  expect(estimateLoan({ educationLoanInr: 2_000_000 }).supplementaryAmounts).toMatchObject([
    { amountInr: 2_000_000 },
  ]);
});

import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

const BASE_INPUTS = { infrastructureLoanInr: 20_000_000, repaymentYears: 7, moratoriumMonths: 24 };

function estimateFund(inputs = {}, options = {}) {
  return runEstimate('agri-infrastructure-fund', { ...BASE_INPUTS, ...inputs }, options);
}

test('pays 3% of the full principal in the moratorium, then of the reducing balance', () => {
  expect(estimateFund().breakdown.map((line) => line.amountInr)).toEqual([
    600_000, 600_000, 545_000, 425_000, 305_000, 185_000, 65_000,
  ]);
});

test('starts reducing the balance within a year after a 6-month moratorium', () => {
  const inputs = { infrastructureLoanInr: 1_200_000, repaymentYears: 3, moratoriumMonths: 6 };

  expect(estimateFund(inputs).breakdown.map((line) => line.amountInr)).toEqual([
    34_500, 22_200, 7800,
  ]);
});

test('numbers a breakdown line for each year of a short loan', () => {
  const { breakdown } = estimateFund({ repaymentYears: 3 });

  expect(breakdown.map((line) => line.label.values.yearNumber)).toEqual([1, 2, 3]);
});

test.each([
  ['no cap at 2 crore and 7 years', {}, 2_725_000, []],
  ['the loan cap above 2 crore', { infrastructureLoanInr: 20_000_001 }, 2_725_000, ['loanCap']],
  ['the duration cap above 7 years', { repaymentYears: 8 }, 2_970_833, ['durationCap']],
  [
    'both caps above both limits',
    { infrastructureLoanInr: 50_000_000, repaymentYears: 8 },
    2_970_833,
    ['loanCap', 'durationCap'],
  ],
])('applies %s', (_name, inputs, amountInr, capIds) => {
  const estimate = estimateFund(inputs);

  expect(estimate.amountInr).toBe(amountInr);
  expect(getMessageIds(estimate.capsApplied)).toEqual(capIds);
});

test('reads the rate and the support period from params', () => {
  const params = { subventionRateBps: 400, maxSupportYears: 2 };

  expect(estimateFund({}, { params }).amountInr).toBe(1_600_000);
});

test('excludes an asset that is not listed', () => {
  const estimate = estimateFund({ isEligibleInfrastructure: false });

  expect(estimate).toMatchObject({ amountInr: 0, eligibility: 'unlikely' });
  expect(getMessageIds(estimate.exclusionReasons)).toEqual(['ineligibleAsset']);
});

test.each([
  ['open on the last approved day', '2026-03-31', false],
  ['ended on the next day', '2026-04-01', true],
])('is %s', (_name, currentDate, hasPeriodEnded) => {
  expect(estimateFund({}, { currentDate })).toMatchObject({
    eligibility: 'possible',
    hasPeriodEnded,
  });
});

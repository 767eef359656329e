import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';
import { getScheme } from '../../rules';
import { areInputsValid } from '../validation';

const scheme = getScheme('first-job-incentive');
const BASE_INPUTS = { monthlyEpfWageInr: 12_000, monthlyGrossPayInr: 18_000, isFirstEpfJob: true };

function estimateIncentive(inputs = {}, options = {}) {
  return runEstimate(scheme.id, { ...BASE_INPUTS, ...inputs }, options);
}

describe('amount', () => {
  test.each([
    ['a wage below 15,000 is paid in full', 14_999, 14_999, []],
    ['a wage of 15,000 is not capped', 15_000, 15_000, []],
    ['a wage above 15,000 is capped', 15_001, 15_000, ['incentiveCap']],
  ])('%s', (_rule, monthlyEpfWageInr, expectedInr, expectedCapIds) => {
    const estimate = estimateIncentive({ monthlyEpfWageInr });

    expect(estimate.amountInr).toBe(expectedInr);
    expect(getMessageIds(estimate.capsApplied)).toEqual(expectedCapIds);
  });

  test.each([
    ['an uncapped line is labelled as the wage', 15_000, 'incentive'],
    ['a capped line is labelled as reduced', 15_001, 'cappedIncentive'],
  ])('%s', (_rule, monthlyEpfWageInr, expectedId) => {
    const { breakdown } = estimateIncentive({ monthlyEpfWageInr });

    expect(getMessageIds(breakdown.map((line) => line.label))).toEqual([expectedId]);
  });
});

describe('validation', () => {
  test.each([
    ['a wage equal to gross pay is valid', 18_000, true],
    ['a wage above gross pay is invalid', 18_001, false],
  ])('%s', (_rule, monthlyEpfWageInr, isExpected) => {
    expect(areInputsValid(scheme, { ...BASE_INPUTS, monthlyEpfWageInr })).toBe(isExpected);
  });
});

describe('eligibility', () => {
  test.each([
    ['gross pay of 1,00,000 qualifies', { monthlyGrossPayInr: 100_000 }, []],
    ['higher gross pay is excluded', { monthlyGrossPayInr: 100_001 }, ['grossPayAboveLimit']],
    ['an earlier EPF member is excluded', { isFirstEpfJob: false }, ['earlierEpfMember']],
  ])('%s', (_rule, inputs, expectedIds) => {
    expect(getMessageIds(estimateIncentive(inputs).exclusionReasons)).toEqual(expectedIds);
  });

  test.each([
    ['is likely until 2027-07-31', '2027-07-31', 'likely'],
    ['is possible after it', '2027-08-01', 'possible'],
  ])('%s', (_rule, currentDate, expectedEligibility) => {
    expect(estimateIncentive({}, { currentDate }).eligibility).toBe(expectedEligibility);
  });
});

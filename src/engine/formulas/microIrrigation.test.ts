import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';
import { getScheme } from '../../rules';
import { areInputsValid } from '../validation';

const SCHEME_ID = 'micro-irrigation';
const BASE_INPUTS = {
  irrigationCostInr: 100_000,
  landHoldingHectares: 2,
  irrigatedAreaHectares: 1,
  hasRecentIrrigationSubsidy: false,
};

function estimateIrrigation(inputs = {}, options = {}) {
  return runEstimate(SCHEME_ID, { ...BASE_INPUTS, ...inputs }, options);
}

test.each([
  ['55% for a holding of 2 hectares', 2, 55_000],
  ['45% for a holding above 2 hectares', 2.01, 45_000],
])('pays %s', (_name, landHoldingHectares, amountInr) => {
  expect(estimateIrrigation({ landHoldingHectares }).amountInr).toBe(amountInr);
});

test('reads the small-holding limit from params', () => {
  const params = { maxSmallHoldingHectares: 1 };

  expect(estimateIrrigation({}, { params }).amountInr).toBe(45_000);
});

test.each([
  ['the whole cost without a cap at 5 hectares', 5, 45_000, []],
  ['a prorated cost just above 5 hectares', 5.01, 44_910, ['areaCap']],
  ['half the cost at 10 hectares', 10, 22_500, ['areaCap']],
])('subsidises %s', (_name, irrigatedAreaHectares, amountInr, capIds) => {
  const estimate = estimateIrrigation({ landHoldingHectares: 10, irrigatedAreaHectares });

  expect(estimate.amountInr).toBe(amountInr);
  expect(getMessageIds(estimate.capsApplied)).toEqual(capIds);
});

test('names the rate and the prorated cost in the breakdown', () => {
  const { breakdown } = estimateIrrigation({ landHoldingHectares: 6, irrigatedAreaHectares: 6 });

  expect(breakdown).toMatchObject([
    { label: { values: { rateBps: 4500, eligibleCostInr: 83_333 } }, amountInr: 37_500 },
  ]);
});

test('splits the cost without an extra rupee when the subsidy rounds up', () => {
  expect(estimateIrrigation({ irrigationCostInr: 100_010 })).toMatchObject({
    amountInr: 55_006,
    ownCostInr: 45_004,
  });
});

test('marks the amount as an upper bound', () => {
  expect(estimateIrrigation().isUpperBound).toBe(true);
});

test('excludes land with a recent subsidy', () => {
  const estimate = estimateIrrigation({ hasRecentIrrigationSubsidy: true });

  expect(estimate).toMatchObject({ amountInr: 0, eligibility: 'unlikely' });
  expect(getMessageIds(estimate.exclusionReasons)).toEqual(['recentSubsidy']);
});

test.each([
  ['accepts an area equal to the holding', 2, true],
  ['rejects an area above the holding', 2.01, false],
])('%s', (_name, irrigatedAreaHectares, isValid) => {
  const inputs = { ...BASE_INPUTS, irrigatedAreaHectares };

  expect(areInputsValid(getScheme(SCHEME_ID), inputs)).toBe(isValid);
});

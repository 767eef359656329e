import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';
import { getScheme } from '../../rules';

const SCHEME_ID = 'farmer-income-support';

test('lists three numbered instalments of 2,000', () => {
  expect(runEstimate(SCHEME_ID).breakdown).toMatchObject([
    { label: { values: { instalmentNumber: 1 } }, amountInr: 2000 },
    { label: { values: { instalmentNumber: 2 } }, amountInr: 2000 },
    { label: { values: { instalmentNumber: 3 } }, amountInr: 2000 },
  ]);
});

test('totals the published annualAmountInr', () => {
  expect(runEstimate(SCHEME_ID).amountInr).toBe(getScheme(SCHEME_ID).params.annualAmountInr);
});

test('reads the instalment amount and count from params', () => {
  const params = { instalmentInr: 2500, instalmentCount: 4 };

  expect(runEstimate(SCHEME_ID, {}, { params }).amountInr).toBe(10_000);
});

test.each([
  ['a family without land', { ownsFarmLand: false }, 'noFarmLand'],
  ['an income-tax payer', { paysIncomeTax: true }, 'incomeTaxPayer'],
  ['an institution', { isInstitutionalLandholder: true }, 'institutionalLandholder'],
  ['a government employee', { hasGovernmentJobOrPension: true }, 'governmentJobOrPension'],
  ['a professional', { isProfessionalOrOfficeHolder: true }, 'professionalOrOfficeHolder'],
])('excludes %s', (_name, inputs, exclusionId) => {
  const estimate = runEstimate(SCHEME_ID, inputs);

  expect(estimate).toMatchObject({ amountInr: 0, eligibility: 'unlikely' });
  expect(getMessageIds(estimate.exclusionReasons)).toEqual([exclusionId]);
});

test('leaves land acquired after the cut-off for officials to check', () => {
  const estimate = runEstimate(SCHEME_ID, { acquiredLandAfterCutoff: true });

  expect(estimate.eligibility).toBe('possible');
  expect(getMessageIds(estimate.unverifiedConditions)).toEqual(['landCutoff', 'landRecord']);
});

test.each([
  ['likely on the last approved day', '2031-03-31', 'likely', []],
  ['possible after the approved period', '2031-04-01', 'possible', ['landRecord']],
])('is %s', (_name, currentDate, eligibility, checkIds) => {
  const estimate = runEstimate(SCHEME_ID, {}, { currentDate });

  expect(estimate.eligibility).toBe(eligibility);
  expect(getMessageIds(estimate.unverifiedConditions)).toEqual(checkIds);
});

test.each([
  ['AP', 14_000],
  ['MH', 6000],
  ['MP', 6000],
  ['RJ', 3000],
  ['WB', 3000],
])('lists the %s top-up of %i apart from the amount', (stateCode, topUpInr) => {
  expect(runEstimate(SCHEME_ID, {}, { stateCode })).toMatchObject({
    amountInr: 6000,
    additionalBenefits: [{ amountInr: topUpInr, amountPeriod: 'per_year' }],
  });
});

test.each(['OD', 'TS'])('describes the conditional %s top-up without an amount', (stateCode) => {
  const [topUp] = runEstimate(SCHEME_ID, {}, { stateCode }).additionalBenefits;

  expect(topUp.note.key).toBe(`pack.${SCHEME_ID}.stateRules.${stateCode}.topUpNote`);
  expect(topUp.amountInr).toBeUndefined();
});

test.each(['BR', 'DL', 'UP'])('omits the announced but unpaid %s top-up', (stateCode) => {
  expect(runEstimate(SCHEME_ID, {}, { stateCode }).additionalBenefits).toEqual([]);
});

import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

const BASE_INPUTS = {
  cropType: 'kharif',
  insuredAreaHectares: 1,
  sumInsuredPerHectareInr: 50_000,
  actuarialRatePercent: 10,
};

function estimateInsurance(inputs = {}, options = {}) {
  return runEstimate('crop-insurance', { ...BASE_INPUTS, ...inputs }, options);
}

test.each([
  ['2% for a kharif crop', 'kharif', 1000, 4000],
  ['1.5% for a rabi crop', 'rabi', 750, 4250],
  ['5% for a commercial crop', 'commercial', 2500, 2500],
])('charges the farmer %s', (_name, cropType, premiumInr, amountInr) => {
  expect(estimateInsurance({ cropType })).toMatchObject({
    amountInr,
    supplementaryAmounts: [{ amountInr: premiumInr }, { amountInr: 50_000 }],
  });
});

test('does not repeat the highlighted premium as ownCostInr', () => {
  expect(estimateInsurance().ownCostInr).toBeUndefined();
});

test('reads the crop rate from params', () => {
  expect(estimateInsurance({}, { params: { kharifRateBps: 300 } }).amountInr).toBe(3500);
});

test("highlights the farmer's premium and the cover", () => {
  const { supplementaryAmounts } = estimateInsurance({ insuredAreaHectares: 2 });

  expect(supplementaryAmounts).toMatchObject([
    {
      label: { key: expect.stringMatching(/farmerPremium$/) },
      amountInr: 2000,
      isHighlighted: true,
    },
    { label: { key: expect.stringMatching(/cover$/) }, amountInr: 100_000, isHighlighted: true },
  ]);
});

test.each([
  ['equally in the plains', 'MH', 50_000, 10, [2000, 2000]],
  ['equally without a State', null, 50_000, 10, [2000, 2000]],
  ['equally in an island UT', 'AN', 50_000, 10, [2000, 2000]],
  ['90:10 in the North-East (Imphal West paddy, 2021)', 'MN', 68_000, 7, [3060, 340]],
  ['with the excess over 30% on the State (Latur tur, 2021)', 'MH', 35_000, 35, [4900, 6650]],
])(
  'splits the subsidy %s',
  (_name, stateCode, sumInsuredPerHectareInr, actuarialRatePercent, expectedAmounts) => {
    const inputs = { sumInsuredPerHectareInr, actuarialRatePercent };
    const { breakdown } = estimateInsurance(inputs, { stateCode });

    expect(getMessageIds(breakdown.map((line) => line.label))).toEqual([
      'centralShare',
      'stateShare',
    ]);
    expect(breakdown.map((line) => line.amountInr)).toEqual(expectedAmounts);
  },
);

test.each([
  ['no cap at a 30% actuarial rate', 30, []],
  ["the Centre's cap above a 30% actuarial rate", 30.1, ['centralRateCap']],
])('reports %s', (_name, actuarialRatePercent, capIds) => {
  expect(getMessageIds(estimateInsurance({ actuarialRatePercent }).capsApplied)).toEqual(capIds);
});

test('rounds half a rupee up for an actuarial rate that is inexact in binary', () => {
  const inputs = { sumInsuredPerHectareInr: 50_500, actuarialRatePercent: 4.1 };

  expect(estimateInsurance(inputs).amountInr).toBe(1061);
});

test.each([
  ['below', 1.1],
  ['equal to', 2],
])(
  'explains the zero subsidy of an actuarial rate %s the crop rate',
  (_name, actuarialRatePercent) => {
    const estimate = estimateInsurance({ actuarialRatePercent });

    expect(estimate).toMatchObject({ amountInr: 0, eligibility: 'possible' });
    expect(getMessageIds(estimate.breakdown.map((line) => line.label))).toEqual(['noSubsidy']);
    expect(getMessageIds(estimate.warnings)[0]).toBe('noSubsidyWarning');
  },
);

test('pays a subsidy just above the crop rate', () => {
  const estimate = estimateInsurance({ actuarialRatePercent: 2.1 });

  expect(estimate.amountInr).toBe(50);
  expect(getMessageIds(estimate.warnings)).not.toContain('noSubsidyWarning');
});

test('charges the farmer the actuarial rate when it is below the crop rate', () => {
  const [premium] = estimateInsurance({ actuarialRatePercent: 1.1 }).supplementaryAmounts;

  expect(premium.amountInr).toBe(550);
});

test.each([
  ['50,000 per hectare', { sumInsuredPerHectareInr: undefined }, 4000],
  ['a 7% actuarial rate', { actuarialRatePercent: undefined }, 2500],
])('assumes %s with low confidence', (_name, inputs, amountInr) => {
  expect(estimateInsurance(inputs, { stateCode: 'UP' })).toMatchObject({
    amountInr,
    confidence: 'low',
  });
});

test.each(['GJ', 'PB', 'TS'])('is not offered in %s', (stateCode) => {
  const estimate = estimateInsurance({}, { stateCode });

  expect(estimate).toMatchObject({ amountInr: 0, eligibility: 'unlikely' });
  expect(getMessageIds(estimate.exclusionReasons)).toEqual(['notOfferedReason']);
});

test.each([
  ['the general group', 'UP', ['general']],
  ['the hill and North-East group', 'HP', ['hillyOrNorthEast']],
  ["Odisha's token premium", 'OD', ['general', 'note']],
  ["Jharkhand's token premium", 'JH', ['general', 'note']],
])('notes %s', (_name, stateCode, noteIds) => {
  expect(getMessageIds(estimateInsurance({}, { stateCode }).stateNotes)).toEqual(noteIds);
});

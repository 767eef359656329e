import { getScheme, SCHEMES } from '../rules';
import { partitionBenefits, sumBenefits } from './sumBenefits';

const INCOMPATIBLE_PAIRS = [
  ['rural-housing', 'urban-housing'],
  ['education-loan-interest', 'college-scholarship'],
  ['education-loan-interest', 'girls-technical-scholarship'],
  ['college-scholarship', 'girls-technical-scholarship'],
  ['enterprise-margin-money', 'artisan-support'],
  ['enterprise-margin-money', 'food-processing-subsidy'],
  ['enterprise-margin-money', 'livestock-enterprise'],
  ['artisan-support', 'street-vendor-loan'],
];
const ORDERED_PAIRS = INCOMPATIBLE_PAIRS.flatMap(([first, second]) => [
  [first, second],
  [second, first],
]);

function createItem(schemeId, amountInr, overrides = {}) {
  return {
    scheme: getScheme(schemeId),
    estimate: { amountInr, amountPeriod: 'one_time', hasPeriodEnded: false, ...overrides },
  };
}

test('returns no totals for no items', () => {
  expect(sumBenefits([])).toEqual({});
});

test('adds amounts of the same period', () => {
  const items = [createItem('rooftop-solar', 78_000), createItem('rural-housing', 120_000)];

  expect(sumBenefits(items)).toEqual({ one_time: 198_000 });
});

test('never adds amounts of different periods', () => {
  const items = [
    createItem('farmer-income-support', 6_000, { amountPeriod: 'per_year' }),
    createItem('rural-housing', 120_000),
    createItem('crop-insurance', 2_500, { amountPeriod: 'per_season' }),
    createItem('street-vendor-loan', 603, { amountPeriod: 'per_loan' }),
  ];

  expect(sumBenefits(items)).toEqual({
    per_year: 6_000,
    one_time: 120_000,
    per_season: 2_500,
    per_loan: 603,
  });
});

test('neither counts nor reports an amount of 0', () => {
  expect(partitionBenefits([createItem('rural-housing', 0)])).toEqual({ counted: [], omitted: [] });
});

test('omits an estimate whose period has ended', () => {
  const item = createItem('solar-pump', 153_300, { hasPeriodEnded: true });

  expect(partitionBenefits([item])).toEqual({
    counted: [],
    omitted: [{ item, reason: 'periodEnded' }],
  });
});

test('the pack has exactly the expected incompatible pairs', () => {
  const packPairs = SCHEMES.flatMap(({ id, incompatibleSchemeIds }) =>
    incompatibleSchemeIds.map((otherId) => [id, otherId]),
  );

  expect(packPairs.sort()).toEqual([...ORDERED_PAIRS].sort());
});

test.each(ORDERED_PAIRS)('counts a larger %s and omits %s', (largerId, smallerId) => {
  const largerItem = createItem(largerId, 2_000);
  const smallerItem = createItem(smallerId, 1_000);

  expect(partitionBenefits([smallerItem, largerItem])).toEqual({
    counted: [largerItem],
    omitted: [{ item: smallerItem, reason: 'incompatible', countedItem: largerItem }],
  });
});

test('omits an incompatible scheme of another period', () => {
  const items = [
    createItem('college-scholarship', 12_000, { amountPeriod: 'per_year' }),
    createItem('education-loan-interest', 105_000, { amountPeriod: 'per_loan' }),
  ];

  expect(sumBenefits(items)).toEqual({ per_loan: 105_000 });
});

test('counts a scheme that is incompatible only with an omitted one', () => {
  const items = [
    createItem('enterprise-margin-money', 350_000),
    createItem('artisan-support', 17_500),
    createItem('street-vendor-loan', 603),
  ];

  expect(sumBenefits(items)).toEqual({ one_time: 350_603 });
});

test('counts a scheme that is incompatible only with an ended one', () => {
  const items = [
    createItem('food-processing-subsidy', 700_000, { hasPeriodEnded: true }),
    createItem('enterprise-margin-money', 500_000),
  ];

  expect(sumBenefits(items)).toEqual({ one_time: 500_000 });
});

test('does not reorder its argument', () => {
  const items = [createItem('rooftop-solar', 78_000), createItem('rural-housing', 120_000)];

  sumBenefits(items);

  expect(items.map((item) => item.scheme.id)).toEqual(['rooftop-solar', 'rural-housing']);
});

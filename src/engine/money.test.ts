import { applyRate, getOpeningBalances, roundLines, roundRupees, sumAmounts } from './money';

test('applyRate keeps an exact half rupee that a decimal rate loses', () => {
  expect(applyRate(163_850, 3_500)).toBe(57_347.5);
});

test.each([
  ['rounds a half up', 57_347.5, 57_348],
  ['rounds less than a half down', 57_347.499, 57_347],
  ['rounds up a half that floating-point error lowered', 163_850 * 0.35, 57_348],
  ['returns 0 for a negative amount', -12, 0],
  ['returns positive 0 for a negative fraction', -0.2, 0],
])('roundRupees %s', (_name, amountInr, expectedInr) => {
  expect(roundRupees(amountInr)).toBe(expectedInr);
});

test('sumAmounts adds the amountInr of each line', () => {
  expect(sumAmounts([{ amountInr: 60_000 }, { amountInr: 18_000 }])).toBe(78_000);
});

test.each([
  ['keeps whole amounts', [3_000, 2_000], [3_000, 2_000]],
  ['adds a positive remainder to the last line', [10.4, 10.4, 10.4], [10, 10, 11]],
  ['subtracts a negative remainder from the last line', [10.5, 10.5], [11, 10]],
  ['never makes the last line negative', [0.5, 0.5, 0], [1, 0, 0]],
  ['accepts no lines', [], []],
])('roundLines %s', (_name, exactAmounts, expectedAmounts) => {
  const createLines = (amounts) =>
    amounts.map((amountInr, index) => ({ label: `line ${index}`, amountInr }));

  expect(roundLines(createLines(exactAmounts))).toEqual(createLines(expectedAmounts));
});

describe('getOpeningBalances', () => {
  test('repays equal parts of the principal at a rate of 0', () => {
    expect(getOpeningBalances(1_200, 0, 3)).toEqual([1_200, 800, 400]);
  });

  test('amortises 1,00,000 at 12% over 12 months with an instalment of 8,884.88', () => {
    const balances = getOpeningBalances(100_000, 1_200, 12);

    expect(balances).toHaveLength(12);
    expect(balances[1]).toBeCloseTo(101_000 - 8_884.88, 2);
    expect(balances[11]).toBeCloseTo(8_884.88 / 1.01, 2);
  });
});

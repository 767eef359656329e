import { formatNumber, formatPercent, formatRupees } from './numbers';

test.each([
  [0, '₹0'],
  [999, '₹999'],
  [6000, '₹6,000'],
  [130000, '₹1,30,000'],
  [12345678, '₹1,23,45,678'],
  [1500.5, '₹1,500.50'],
  [-2000, '-₹2,000'],
])('formatRupees(%d) is %s', (amountInr, expected) => {
  expect(formatRupees(amountInr)).toBe(expected);
});

test.each([
  [100, '100'],
  [2.5, '2.5'],
  [0.404685642, '0.4047'],
  [0.1 + 0.2, '0.3'],
  [123456.1234, '1,23,456.1234'],
  [999.99999, '1,000'],
])('formatNumber(%d) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [150, '1.5%'],
  [3500, '35%'],
  [5, '0.05%'],
])('formatPercent(%d) is %s', (rateBps, expected) => {
  expect(formatPercent(rateBps)).toBe(expected);
});

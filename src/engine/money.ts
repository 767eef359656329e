import type { AmountLine } from './types';

export const BASIS_POINTS_PER_UNIT = 10_000;
export const BASIS_POINTS_PER_PERCENT = 100;
export const MONTHS_PER_YEAR = 12;

/** Above the floating-point error of any amount, and below the precision of any input. */
const ROUNDING_TOLERANCE_INR = 1e-7;

/** Multiplies before dividing, so that an exact half rupee stays exact. */
export function applyRate(amountInr: number, rateBps: number): number {
  return (amountInr * rateBps) / BASIS_POINTS_PER_UNIT;
}

/** Rounds half up to a whole, non-negative number of rupees. */
export function roundRupees(amountInr: number): number {
  return Math.max(0, Math.round(amountInr + ROUNDING_TOLERANCE_INR));
}

export function sumAmounts(lines: readonly { amountInr: number }[]): number {
  return lines.reduce((total, line) => total + line.amountInr, 0);
}

/** Rounds each line, except that the last takes the remainder of the rounded exact total. */
export function roundLines<Text>(exactLines: AmountLine<Text>[]): AmountLine<Text>[] {
  let remainderInr = roundRupees(sumAmounts(exactLines));
  return exactLines.map(({ label, amountInr }, index) => {
    const isLast = index === exactLines.length - 1;
    const roundedInr = isLast ? remainderInr : Math.min(roundRupees(amountInr), remainderInr);
    remainderInr -= roundedInr;
    return { label, amountInr: roundedInr };
  });
}

/** Returns each month's opening balance of a loan repaid in equal monthly instalments. */
export function getOpeningBalances(
  principalInr: number,
  annualRateBps: number,
  monthCount: number,
): number[] {
  const monthlyRate = applyRate(1, annualRateBps) / MONTHS_PER_YEAR;
  const instalmentInr =
    monthlyRate === 0
      ? principalInr / monthCount
      : (principalInr * monthlyRate) / (1 - (1 + monthlyRate) ** -monthCount);
  const balances: number[] = [];
  let balanceInr = principalInr;
  for (let month = 0; month < monthCount; month++) {
    balances.push(balanceInr);
    balanceInr += balanceInr * monthlyRate - instalmentInr;
  }
  return balances;
}

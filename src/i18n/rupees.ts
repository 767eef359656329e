import type { TFunction } from 'i18next';

import type { AdditionalBenefit } from '../engine';
import { formatNumber, formatRupees } from '../text/numbers';

const CRORE = { name: 'crore', sizeInr: 10_000_000 } as const;
const LAKH = { name: 'lakh', sizeInr: 100_000 } as const;
const THOUSAND = { name: 'thousand', sizeInr: 1_000 } as const;

/** In ascending order. The text of each is `format.scale.<name>`. */
export const RUPEE_SCALES = [THOUSAND, LAKH, CRORE];

/** Returns "12.5 lakh", or null when `amountInr` is below a lakh or needs over two decimals. */
function formatExactDecimal(t: TFunction, amountInr: number): string | null {
  const scale = [CRORE, LAKH].find(({ sizeInr }) => amountInr >= sizeInr);
  if (!scale || amountInr % (scale.sizeInr / 100) !== 0) return null;
  return t(`format.scale.${scale.name}`, { value: amountInr / scale.sizeInr });
}

function formatWholeParts(t: TFunction, amountInr: number): string {
  const parts: string[] = [];
  let remainderInr = amountInr;
  for (const { name, sizeInr } of [CRORE, LAKH, THOUSAND]) {
    const value = Math.floor(remainderInr / sizeInr);
    if (value > 0) parts.push(t(`format.scale.${name}`, { value }));
    remainderInr %= sizeInr;
  }
  if (remainderInr > 0 || parts.length === 0) parts.push(formatNumber(remainderInr));
  return parts.join(' ');
}

function appendCurrencyName(t: TFunction, amountInr: number, words: string): string {
  return t(amountInr === 1 ? 'format.rupee' : 'format.rupees', { words });
}

/** "12.5 lakh rupees" where that is exact, otherwise "1 lakh 63 thousand 850 rupees". */
export function formatRupeesInWords(t: TFunction, amountInr: number): string {
  const words = formatExactDecimal(t, amountInr) ?? formatWholeParts(t, amountInr);
  return appendCurrencyName(t, amountInr, words);
}

/** "1 lakh 20 thousand rupees": speech engines misread Indian digit grouping. */
export function formatSpokenRupees(t: TFunction, amountInr: number): string {
  return appendCurrencyName(t, amountInr, formatWholeParts(t, amountInr));
}

/** The amount with its period, such as "₹6,000 per year". */
export function formatAmountWithPeriod(
  t: TFunction,
  { amountInr = 0, amountPeriod }: Pick<AdditionalBenefit<string>, 'amountInr' | 'amountPeriod'>,
): string {
  const amount = formatRupees(amountInr);
  return amountInr === 0 || !amountPeriod
    ? amount
    : `${amount} ${t(`common.period.${amountPeriod}`)}`;
}

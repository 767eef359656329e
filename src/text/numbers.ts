import { BASIS_POINTS_PER_PERCENT } from '../engine/money';

const MAX_DECIMAL_COUNT = 4;

/** Each digit that is followed by 3, 5, 7… digits. */
const GROUP_END = /\d(?=(\d\d)*\d{3}$)/g;

// `Intl` is not used because its grouping and digit script differ between phones.
function formatMagnitude(value: number, decimalCount: number, trailingZeros: RegExp): string {
  const [whole = '', decimals = ''] = Math.abs(value).toFixed(decimalCount).split('.');
  const fraction = decimals.replace(trailingZeros, '');
  return whole.replace(GROUP_END, '$&,') + (fraction === '' ? '' : `.${fraction}`);
}

function formatSign(value: number): string {
  return value < 0 ? '-' : '';
}

/** Formats with Indian grouping and up to 4 decimals: 1,23,456.5. */
export function formatNumber(value: number): string {
  return formatSign(value) + formatMagnitude(value, MAX_DECIMAL_COUNT, /0+$/);
}

/** Formats as ₹1,23,456, or as ₹1,23,456.50 when there are paise. */
export function formatRupees(amountInr: number): string {
  return `${formatSign(amountInr)}₹${formatMagnitude(amountInr, 2, /^00$/)}`;
}

/** Formats 150 basis points as 1.5%. */
export function formatPercent(rateBps: number): string {
  return `${formatNumber(rateBps / BASIS_POINTS_PER_PERCENT)}%`;
}

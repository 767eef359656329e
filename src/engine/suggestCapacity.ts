import type { InputDef, Scheme } from '../rules';
import { getParam } from './conditions';

const MONTHLY_UNITS_PARAM = 'monthlyUnitsPerKw';

/** Whether `input` is the size of a new plant that electricity use can suggest. */
export function canSuggestCapacity(scheme: Scheme, input: InputDef): boolean {
  return MONTHLY_UNITS_PARAM in scheme.params && input.key === scheme.chartInputKey;
}

/** Returns the smallest valid size that generates `monthlyUnits`, or the largest valid size. */
export function suggestCapacityKw(scheme: Scheme, input: InputDef, monthlyUnits: number): number {
  const { min = 0, max = Infinity, step = 1 } = input;
  const exactKw = monthlyUnits / getParam(scheme, MONTHLY_UNITS_PARAM);
  return Math.min(max, Math.max(min, Math.ceil(exactKw / step) * step));
}

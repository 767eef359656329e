import type { InputDef } from '../rules';
import { getVisibleInputDefs } from './inputs';
import { calculatePartialEstimate } from './partialEstimate';
import type { EstimateRequest } from './types';
import { validateInput } from './validation';

interface WhatIfPoint {
  value: number;
  amountInr: number;
  isCurrent: boolean;
}

interface WhatIfSeries {
  inputKey: string;
  /** In ascending order of `value`. */
  points: WhatIfPoint[];
  /** The smallest round value at which the amount stops growing. */
  capValue: number | null;
}

/** Returns null for a value that is invalid, is excluded or needs an unknown input. */
type AmountGetter = (value: number) => number | null;

const MAX_POINT_COUNT = 5;
const SIGNIFICANT_DIGIT_COUNT = 3;
/** The resolution of an input that has no `step`. */
const DEFAULT_STEP = 0.01;
/** How far a cap may move up to a rounder value, such as from 7,99,000 to 8,00,000. */
const CAP_TOLERANCE = 0.005;
const INTERVAL_MULTIPLIERS = [1, 2, 2.5, 5];

function createAmountGetter(request: EstimateRequest, inputKey: string): AmountGetter {
  // Another input's `maxInput` can refer to `inputKey`, so all answered inputs are validated.
  const answeredInputDefs = getVisibleInputDefs(request.scheme, request.inputs).filter(
    ({ key }) => request.inputs[key] !== undefined,
  );
  return (value) => {
    const inputs = { ...request.inputs, [inputKey]: value };
    if (answeredInputDefs.some((input) => validateInput(input, inputs))) return null;
    const result = calculatePartialEstimate({ ...request, inputs });
    if ('missingKeys' in result || result.estimate.eligibility === 'unlikely') return null;
    return result.estimate.amountInr;
  };
}

function removeFloatError(value: number): number {
  return Number(value.toFixed(4));
}

function roundValue({ min = 0, step = DEFAULT_STEP }: InputDef, value: number): number {
  const stepCount = Math.round((Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) - min) / step);
  return removeFloatError(min + stepCount * step);
}

/** Bisects over round values. Returns the passing value that is nearest to `failingValue`. */
function findBoundary(
  input: InputDef,
  passingValue: number,
  failingValue: number,
  isPassing: (value: number) => boolean,
): number {
  const midpoint = roundValue(input, (passingValue + failingValue) / 2);
  const isBetween = (midpoint - passingValue) * (failingValue - midpoint) > 0;
  if (!isBetween) return passingValue;
  return isPassing(midpoint)
    ? findBoundary(input, midpoint, failingValue, isPassing)
    : findBoundary(input, passingValue, midpoint, isPassing);
}

function findMaxValue(input: InputDef, currentValue: number, getAmount: AmountGetter): number {
  const { max = currentValue } = input;
  const isAllowed = (value: number) => getAmount(value) !== null;
  return isAllowed(max) ? max : findBoundary(input, currentValue, max, isAllowed);
}

function findCapValue(input: InputDef, maxValue: number, getAmount: AmountGetter): number | null {
  const finalAmountInr = getAmount(maxValue);
  const isCapped = (value: number) => getAmount(value) === finalAmountInr;
  const boundary = findBoundary(input, maxValue, input.min ?? 0, isCapped);
  const rounderValue = roundValue(input, Number(boundary.toPrecision(SIGNIFICANT_DIGIT_COUNT - 1)));
  const isNear = rounderValue >= boundary && rounderValue <= boundary * (1 + CAP_TOLERANCE);
  const capValue = isNear ? rounderValue : boundary;
  return capValue < maxValue ? capValue : null;
}

/** Returns the smallest round interval that is at least `minInterval` and fits the input's step. */
function getRoundInterval({ step = DEFAULT_STEP }: InputDef, minInterval: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minInterval, step)));
  const interval = INTERVAL_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidate) => candidate >= minInterval && Number.isInteger(removeFloatError(candidate / step)),
  );
  return interval ?? 10 * magnitude;
}

/** Adds `requiredValues`. In a full series, each replaces the nearest of `roundValues`. */
function mergeValues(roundValues: number[], requiredValues: number[]): number[] {
  const optionalValues = roundValues.filter((value) => !requiredValues.includes(value));
  for (const required of requiredValues.filter((value) => !roundValues.includes(value))) {
    if (optionalValues.length + requiredValues.length <= MAX_POINT_COUNT) break;
    optionalValues.sort((left, right) => Math.abs(left - required) - Math.abs(right - required));
    optionalValues.shift();
  }
  return [...optionalValues, ...requiredValues].sort((left, right) => left - right);
}

/**
 * Returns the amount at a few values of `scheme.chartInputKey`, with the other inputs unchanged.
 * Returns null when that input is hidden or skipped, the result is unlikely or the amount is flat.
 */
export function buildWhatIfSeries(request: EstimateRequest): WhatIfSeries | null {
  const { scheme, inputs } = request;
  const input = getVisibleInputDefs(scheme, inputs).find(({ key }) => key === scheme.chartInputKey);
  const currentValue = input && inputs[input.key];
  if (!input || typeof currentValue !== 'number') return null;
  const getAmount = createAmountGetter(request, input.key);
  if (getAmount(currentValue) === null) return null;

  const maxValue = findMaxValue(input, currentValue, getAmount);
  const capValue = findCapValue(input, maxValue, getAmount);
  // The interval leaves one point to the right of the cap, or of the current value without a cap.
  const interval = getRoundInterval(input, (capValue ?? currentValue) / (MAX_POINT_COUNT - 1));
  const roundValues = Array.from({ length: MAX_POINT_COUNT }, (_, index) =>
    roundValue(input, Math.min((index + 1) * interval, maxValue)),
  );
  const allowedValues = [...new Set(roundValues)].filter((value) => getAmount(value) !== null);
  const requiredValues = [...new Set([capValue ?? currentValue, currentValue])];
  const points = mergeValues(allowedValues, requiredValues).flatMap((value) => {
    const amountInr = getAmount(value);
    return amountInr === null ? [] : { value, amountInr, isCurrent: value === currentValue };
  });

  const isFlat = new Set(points.map(({ amountInr }) => amountInr)).size === 1;
  return isFlat ? null : { inputKey: input.key, points, capValue };
}

import * as fc from 'fast-check';

import { pickVisibleInputs, type EstimateRequest, type Inputs } from '../../src/engine';
import { STATES, type InputDef, type Scheme } from '../../src/rules';

/** Options for `fc.assert` and `fc.sample`. The fixed seed makes every run identical. */
export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

/** The number of values per unit, for an input with no `step` that is not money. */
const VALUES_PER_UNIT = 100;
const LOG_SCALE_INTERVAL_COUNT = 1_000;

function createNumberArbitrary(scheme: Scheme, input: InputDef): fc.Arbitrary<number> {
  const { key, min, max, step, unit } = input;
  if (min === undefined || max === undefined) throw new Error(`Input "${key}" has no min or max`);

  const valuesPerUnit = step ? 1 / step : unit === '₹' ? 1 : VALUES_PER_UNIT;
  const convertToIndex = (value: number) => Math.round((value - min) * valuesPerUnit);
  const maxIndex = convertToIndex(max);
  const boundaryIndexes = [min, max, ...Object.values(scheme.params)]
    .map(convertToIndex)
    .flatMap((index) => [index - 1, index, index + 1])
    .filter((index) => index >= 0 && index <= maxIndex);
  // Most ranges extend far above their limits, so uniform values alone would rarely be eligible.
  const logScaleIndex = fc
    .nat(LOG_SCALE_INTERVAL_COUNT)
    .map((interval) => Math.round((maxIndex + 1) ** (interval / LOG_SCALE_INTERVAL_COUNT)) - 1);

  return fc
    .oneof(fc.nat(maxIndex), logScaleIndex, fc.constantFrom(...boundaryIndexes))
    .map((index) => (min * valuesPerUnit + index) / valuesPerUnit);
}

/** Generates a valid value of `input`, apart from its `maxInput`. */
export function createValueArbitrary(scheme: Scheme, input: InputDef) {
  if (input.type === 'number') return createNumberArbitrary(scheme, input);
  if (input.options) return fc.constantFrom(...input.options.map((option) => option.value));
  // The default is usually the eligible answer. Without the bias, few inputs reach a formula.
  return fc.oneof(
    { arbitrary: fc.constant(input.defaultValue ?? false), weight: 2 },
    { arbitrary: fc.boolean(), weight: 1 },
  );
}

function clampToMaxInputs(scheme: Scheme, inputs: Inputs): Inputs {
  const clampedInputs = { ...inputs };
  for (const { key, maxInput } of scheme.inputs) {
    const value = inputs[key];
    const limit = maxInput && inputs[maxInput.key];
    if (typeof value === 'number' && typeof limit === 'number') {
      clampedInputs[key] = Math.min(value, limit);
    }
  }
  return clampedInputs;
}

/** Generates valid inputs that include values of hidden inputs. Optional ones may be absent. */
export function createInputsWithHiddenArbitrary(scheme: Scheme): fc.Arbitrary<Inputs> {
  const model = Object.fromEntries(
    scheme.inputs.map((input) => [input.key, createValueArbitrary(scheme, input)]),
  );
  const requiredKeys = scheme.inputs.filter((input) => input.required).map((input) => input.key);
  return fc.record(model, { requiredKeys }).map((inputs) => clampToMaxInputs(scheme, inputs));
}

/** Generates valid values of the visible inputs. Optional ones may be absent. */
export function createInputsArbitrary(scheme: Scheme): fc.Arbitrary<Inputs> {
  return createInputsWithHiddenArbitrary(scheme).map((inputs) => pickVisibleInputs(scheme, inputs));
}

export const stateArbitrary = fc.constantFrom(null, ...STATES);

/** Generates YYYY-MM-DD dates on both sides of every `approvedUntil` in the pack. */
const currentDateArbitrary = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2032-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

export function createRequestArbitrary(scheme: Scheme): fc.Arbitrary<EstimateRequest> {
  return fc.record({
    scheme: fc.constant(scheme),
    state: stateArbitrary,
    inputs: createInputsArbitrary(scheme),
    currentDate: currentDateArbitrary,
  });
}

import { getScheme } from '../rules';
import { getDefaultInputs } from './inputs';
import { areInputsValid, validateInput } from './validation';

const NUMBER_INPUT = { key: 'value', type: 'number', required: true, min: 0.5, max: 10, step: 0.5 };
const OPTIONAL_INPUT = { ...NUMBER_INPUT, required: false };
const BOOLEAN_INPUT = { key: 'value', type: 'boolean', required: true };
const SELECT_INPUT = { key: 'value', type: 'select', required: true, options: [{ value: 'rabi' }] };
const RANGE_ERROR = { code: 'range', min: 0.5, max: 10 };
const REQUIRED_ERROR = { code: 'required' };

describe('validateInput', () => {
  test.each([
    ['min', NUMBER_INPUT, 0.5],
    ['max', NUMBER_INPUT, 10],
    ['any fraction without a step', { ...NUMBER_INPUT, step: undefined }, 2.37],
    ['a skipped optional number', OPTIONAL_INPUT, undefined],
    ['false as an answer', BOOLEAN_INPUT, false],
    ['an existing option', SELECT_INPUT, 'rabi'],
  ])('accepts %s', (_name, input, value) => {
    expect(validateInput(input, { value })).toBeNull();
  });

  test.each([
    ['a number below min', NUMBER_INPUT, 0.49, RANGE_ERROR],
    ['a number above max', NUMBER_INPUT, 10.01, RANGE_ERROR],
    ['NaN', NUMBER_INPUT, NaN, RANGE_ERROR],
    ['Infinity', NUMBER_INPUT, Infinity, RANGE_ERROR],
    ['an optional number above max', OPTIONAL_INPUT, 12, RANGE_ERROR],
    ['a number between steps', NUMBER_INPUT, 2.3, { code: 'step', lower: 2, upper: 2.5 }],
    ['a missing required value', NUMBER_INPUT, undefined, REQUIRED_ERROR],
    ['a string for a number', NUMBER_INPUT, '2', REQUIRED_ERROR],
    ['a string for a boolean', BOOLEAN_INPUT, 'true', REQUIRED_ERROR],
    ['an unknown option', SELECT_INPUT, 'zaid', REQUIRED_ERROR],
  ])('rejects %s', (_name, input, value, error) => {
    expect(validateInput(input, { value })).toEqual(error);
  });

  test.each([
    ['accepts a number equal to its maxInput', { value: 4, limit: 4 }, null],
    ['rejects a number above its maxInput', { value: 4.5, limit: 4 }, { code: 'maxInput' }],
    ['ignores an unanswered maxInput', { value: 4.5 }, null],
  ])('%s', (_name, inputs, error) => {
    expect(validateInput({ ...NUMBER_INPUT, maxInput: { key: 'limit' } }, inputs)).toEqual(error);
  });
});

describe('areInputsValid', () => {
  const scheme = getScheme('rooftop-solar');

  test.each([
    ['accepts complete inputs', { capacityKw: 3 }, true],
    ['rejects a missing number', {}, false],
    ['ignores an invalid hidden input', { capacityKw: 3, subsidisedCapacityKw: 99 }, true],
    ['requires an input once visible', { capacityKw: 3, hasEarlierSolarSubsidy: true }, false],
  ])('%s', (_name, inputs, expected) => {
    expect(areInputsValid(scheme, { ...getDefaultInputs(scheme), ...inputs })).toBe(expected);
  });
});

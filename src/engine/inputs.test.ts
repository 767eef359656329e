import {
  getDefaultInputs,
  getSkippedInputDefs,
  getVisibleInputDefs,
  pickVisibleInputs,
} from './inputs';

const SCHEME = {
  inputs: [
    { key: 'hasLoan', required: true, defaultValue: false },
    { key: 'costInr', required: true },
    { key: 'ratePercent', required: false, visibleWhen: { key: 'hasLoan', values: [true] } },
  ],
};

const getKeys = (inputDefs) => inputDefs.map((input) => input.key);

test.each([
  ['includes an input whose condition holds', true, ['hasLoan', 'costInr', 'ratePercent']],
  ['omits an input whose condition fails', false, ['hasLoan', 'costInr']],
  ['omits an input whose condition is unanswered', undefined, ['hasLoan', 'costInr']],
])('getVisibleInputDefs %s', (_name, hasLoan, expectedKeys) => {
  expect(getKeys(getVisibleInputDefs(SCHEME, { hasLoan }))).toEqual(expectedKeys);
});

test.each([
  ['keeps false and 0', { hasLoan: false, costInr: 0 }, { hasLoan: false, costInr: 0 }],
  ['drops a hidden value', { hasLoan: false, ratePercent: 9 }, { hasLoan: false }],
  ['drops an unknown key', { costInr: 5, ageYears: 30 }, { costInr: 5 }],
])('pickVisibleInputs %s', (_name, inputs, expected) => {
  expect(pickVisibleInputs(SCHEME, inputs)).toStrictEqual(expected);
});

test.each([
  ['lists only the optional input among those with no value', { hasLoan: true }, ['ratePercent']],
  ['omits an input whose value is 0', { hasLoan: true, ratePercent: 0 }, []],
  ['omits a hidden input', { hasLoan: false }, []],
])('getSkippedInputDefs %s', (_name, inputs, expectedKeys) => {
  expect(getKeys(getSkippedInputDefs(SCHEME, inputs))).toEqual(expectedKeys);
});

test('getDefaultInputs returns only the inputs that have a defaultValue', () => {
  expect(getDefaultInputs(SCHEME)).toStrictEqual({ hasLoan: false });
});

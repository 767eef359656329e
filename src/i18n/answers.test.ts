import { getScheme } from '../rules';
import { createI18n, describeAnswers, formatInputValue, getUnitLabel } from './index';

const { t } = createI18n('en');

function describeValues(schemeId, inputs) {
  return describeAnswers(t, getScheme(schemeId), inputs).map(({ value }) => value);
}

test.each([
  ['kW', 5, '5 kW'],
  ['₹', 300000, '₹3,00,000'],
  ['years', 1, '1 year'],
  ['years', 15, '15 years'],
  ['hectares', 0.4047, '0.4047 hectares'],
  ['%', 8.5, '8.5%'],
  ['animals', 1000, '1,000 animals'],
  [undefined, 12, '12'],
  [undefined, true, 'Yes'],
  [undefined, false, 'No'],
])('formatInputValue with unit %s formats %s as %s', (unit, value, expected) => {
  expect(formatInputValue(t, getScheme('rooftop-solar'), { unit }, value)).toBe(expected);
});

test('getUnitLabel translates the unit', () => {
  expect(getUnitLabel(createI18n('hi').t, 'years')).toBe('साल');
});

test('a hidden input is not described', () => {
  const inputs = {
    capacityKw: 5,
    hasResidentialGridConnection: true,
    hasEarlierSolarSubsidy: false,
    subsidisedCapacityKw: 1,
  };
  expect(describeValues('rooftop-solar', inputs)).toEqual(['5 kW', 'Yes', 'No']);
});

test('a missing required input is "Not sure"', () => {
  expect(
    describeValues('crop-loan-interest', { cropLoanInr: 50000, expectsPromptRepayment: true }),
  ).toEqual(['₹50,000', 'Yes', 'Not sure']);
});

test('a skipped optional input names its assumed value', () => {
  const scheme = getScheme('crop-insurance');
  const { assumedParam } = scheme.inputs.find(({ key }) => key === 'actuarialRatePercent');
  const params = { ...scheme.params, [assumedParam]: 1250 };
  const answers = describeAnswers(t, { ...scheme, params }, {});
  expect(answers.at(-1).value).toBe('Not given, so 12.5% is assumed');
});

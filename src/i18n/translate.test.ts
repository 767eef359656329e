import { createRequest } from '../../test/rules/runEstimate';
import { calculateEstimate } from '../engine';
import { getScheme, SCHEMES } from '../rules';
import {
  createI18n,
  getOptionLabel,
  getSchemeText,
  getSchemeTextList,
  getStateName,
  localizeEstimate,
  translateMessage,
} from './index';

const { t } = createI18n('en');

test('translateMessage formats the values of a message', () => {
  expect(translateMessage(t, { key: 'engine.stateTopUp', values: { stateCode: 'UP' } })).toBe(
    'Uttar Pradesh top-up',
  );
});

test('localizeEstimate turns messages into text', () => {
  const inputs = {
    capacityKw: 5,
    hasResidentialGridConnection: true,
    hasEarlierSolarSubsidy: false,
  };
  const estimate = calculateEstimate(createRequest('rooftop-solar', inputs));
  expect(localizeEstimate(t, estimate).warnings).toContainEqual(
    expect.stringContaining('Subsidy capped at 3 kW'),
  );
});

test('getSchemeText interpolates the parameters of the scheme', () => {
  expect(getSchemeText(t, getScheme('rooftop-solar'), 'headline')).toContain('₹78,000');
});

test.each(['limits', 'warnings', 'eligibilityNotes', 'applicationSteps'])(
  'getSchemeTextList resolves every key and placeholder of %s',
  (list) => {
    const texts = SCHEMES.flatMap((scheme) => getSchemeTextList(t, scheme, list));
    expect(texts.filter((text) => /{{|^pack\./.test(text))).toEqual([]);
  },
);

test('getOptionLabel takes a value that holds a dot', () => {
  expect(getOptionLabel(t, getScheme('solar-pump'), 'pumpHorsepower', '7.5')).toBe('7.5 HP');
});

test('getStateName returns an unknown code unchanged', () => {
  expect(getStateName(t, 'ZZ')).toBe('ZZ');
});

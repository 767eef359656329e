import { getDefaultInputs } from '../../engine';
import { createEstimateSnapshot, createI18n } from '../../i18n';
import { findState, getScheme } from '../../rules';
import { buildShareText } from './shareText';

const { t } = createI18n('en');
const CURRENT_DATE = '2027-01-10';

function shareEstimate(schemeId, inputs, { stateCode = 'UP', sharedOn = CURRENT_DATE } = {}) {
  const scheme = getScheme(schemeId);
  const snapshot = createEstimateSnapshot(t, {
    scheme,
    state: findState(stateCode),
    inputs: { ...getDefaultInputs(scheme), ...inputs },
    currentDate: CURRENT_DATE,
  });
  return buildShareText(t, snapshot, { currentDate: sharedOn, haveRulesChanged: false });
}

test('the text has every part in short paragraphs', () => {
  expect(shareEstimate('rooftop-solar', { capacityKw: 5 }).split('\n')).toEqual([
    'Rooftop solar (PM Surya Ghar)',
    'State: Uttar Pradesh',
    '',
    'You could get about: ₹78,000 one time',
    'Likely eligible · High confidence',
    '',
    'How we worked it out',
    '• First 2 kW × ₹30,000: ₹60,000',
    '• Next 1 kW × ₹18,000: ₹18,000',
    '',
    '⚠️ Subsidy capped at 3 kW',
    '⚠️ Ends on 31 Mar 2027',
    '',
    'Official source: https://www.myscheme.gov.in/schemes/pmsgmb',
    '',
    'Unofficial estimate – verify with official source.',
  ]);
});

test('an unlikely result gives its reason', () => {
  expect(shareEstimate('farmer-income-support', { paysIncomeTax: true })).toMatch(
    /Why\n• Families in which someone paid income tax/,
  );
});

test('an ended period is stated once', () => {
  expect(shareEstimate('solar-pump', { pumpHorsepower: '5' }).match(/31 Mar 2026/g)).toHaveLength(
    1,
  );
});

test('a period that ended after the estimate was made is stated', () => {
  expect(shareEstimate('rooftop-solar', { capacityKw: 2 }, { sharedOn: '2027-04-01' })).toContain(
    'Ended on 31 Mar 2027',
  );
});

test('a missing State is stated', () => {
  expect(shareEstimate('rural-housing', {}, { stateCode: null })).toContain('No State chosen');
});

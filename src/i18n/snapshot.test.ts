import { getScheme, getState } from '../rules';
import {
  createEstimateSnapshot,
  createI18n,
  getSnapshotSchemeName,
  localizeSnapshot,
} from './index';

const scheme = getScheme('rooftop-solar');
const inputs = { capacityKw: 5, hasResidentialGridConnection: true, hasEarlierSolarSubsidy: false };
const request = { scheme, state: getState('UP'), inputs, currentDate: '2027-01-10' };
const { t } = createI18n('en');

function createStoredSnapshot(languageCode, changes = {}) {
  const snapshot = createEstimateSnapshot(createI18n(languageCode).t, request);
  return JSON.parse(JSON.stringify({ ...snapshot, ...changes }));
}

test('a snapshot omits hidden inputs', () => {
  const snapshot = createEstimateSnapshot(t, {
    ...request,
    inputs: { ...inputs, subsidisedCapacityKw: 1 },
  });
  expect(snapshot.inputs).toEqual(inputs);
});

test('a snapshot stored in Hindi opens in English', () => {
  const { schemeName, result, answers } = createStoredSnapshot('en');
  expect(localizeSnapshot(t, createStoredSnapshot('hi'))).toEqual({ schemeName, result, answers });
});

test('a snapshot keeps its own figures', () => {
  const olderScheme = {
    ...scheme,
    params: Object.fromEntries(
      Object.entries(scheme.params).map(([name, value]) => [
        name,
        name.endsWith('Inr') ? value / 2 : value,
      ]),
    ),
  };
  const snapshot = createEstimateSnapshot(t, { ...request, scheme: olderScheme });
  const { result } = localizeSnapshot(t, snapshot);
  expect(result.amountInr).toBe(39000);
  expect(result).toEqual(snapshot.result);
});

test('a reworded English template selects the stored text', () => {
  const snapshot = createStoredSnapshot('hi');
  const i18n = createI18n('en');
  i18n.addResource('en', 'translation', snapshot.estimate.breakdown[0].label.key, 'Reworded');
  expect(localizeSnapshot(i18n.t, snapshot).result).toEqual(snapshot.result);
});

test('a removed message key selects the stored text', () => {
  const snapshot = createStoredSnapshot('hi');
  snapshot.estimate.warnings[0].key = 'pack.rooftop-solar.messages.removed';
  expect(localizeSnapshot(t, snapshot).result).toEqual(snapshot.result);
});

test('a removed scheme selects the stored text', () => {
  const snapshot = createStoredSnapshot('hi', { schemeId: 'removed', schemeName: 'Old scheme' });
  const { result, answers } = snapshot;
  expect(localizeSnapshot(t, snapshot)).toEqual({ schemeName: 'Old scheme', result, answers });
});

test.each([
  ['another rulesVersion', { rulesVersion: '2020-01-01' }],
  ['a removed input', { inputs: { ...inputs, removedKey: true } }],
  ['an input that is now invalid', { inputs: { ...inputs, capacityKw: 12 } }],
])('%s keeps the stored answers', (_, changes) => {
  const snapshot = createStoredSnapshot('hi', changes);
  expect(localizeSnapshot(t, snapshot).answers).toEqual(snapshot.answers);
});

test('another rulesVersion with unchanged templates still translates the result', () => {
  const snapshot = createStoredSnapshot('hi', { rulesVersion: '2020-01-01' });
  expect(localizeSnapshot(t, snapshot).result).toEqual(createStoredSnapshot('en').result);
});

test('getSnapshotSchemeName prefers the current name', () => {
  expect(getSnapshotSchemeName(t, { schemeId: scheme.id, schemeName: 'Old name' })).toBe(
    'Rooftop solar',
  );
});

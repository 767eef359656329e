import { createProductionServices } from './productionServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

const FLAGS_URL = 'https://flags.example/flags.json';
const ANALYTICS_URL = 'https://events.example/batch';

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn().mockRejectedValue(new Error('No network'));
  delete process.env.EXPO_PUBLIC_RULES_FLAGS_URL;
  delete process.env.EXPO_PUBLIC_ANALYTICS_URL;
});

it('has no HTTP client when no address is set', () => {
  expect(createProductionServices()).toMatchObject({ rulesFlagsSource: null, analyticsSink: null });
});

it.each(['', 'http://flags.example/', 'flags.example'])('has no HTTP client for "%s"', (url) => {
  process.env.EXPO_PUBLIC_RULES_FLAGS_URL = url;
  process.env.EXPO_PUBLIC_ANALYTICS_URL = url;
  expect(createProductionServices()).toMatchObject({ rulesFlagsSource: null, analyticsSink: null });
});

it('requests flags from the configured address', async () => {
  process.env.EXPO_PUBLIC_RULES_FLAGS_URL = FLAGS_URL;
  await expect(createProductionServices().rulesFlagsSource.fetchFlags()).rejects.toThrow();
  expect(fetch.mock.calls).toMatchObject([[FLAGS_URL, { credentials: 'omit' }]]);
});

it('posts events to the configured address', async () => {
  process.env.EXPO_PUBLIC_ANALYTICS_URL = ANALYTICS_URL;
  createProductionServices().analyticsSink.track({ name: 'estimate_run' });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(fetch.mock.calls).toMatchObject([[ANALYTICS_URL, { credentials: 'omit' }]]);
});

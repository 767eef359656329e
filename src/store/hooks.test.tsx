import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/services';
import { getScheme, RULES_VERSION } from '../rules';
import { ServicesContext } from '../services/ServicesContext';
import {
  createStores,
  StoresContext,
  useHaveRulesChanged,
  useIsSchemeAvailable,
  useIsUpdateAvailable,
  useTrackEstimate,
} from '.';

const SOLAR = getScheme('rooftop-solar');
const OLDER_VERSION = '2020-01-01';
const NEWER_VERSION = '2099-01-01';

async function renderWithStores(useHook, flags = {}) {
  const services = createFakeServices();
  Object.assign(services.rulesFlagsSource.flags, flags);
  const stores = createStores(services);
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <StoresContext value={stores}>{children}</StoresContext>
    </ServicesContext>
  );
  const { result } = renderHook(useHook, { wrapper });
  await act(() => stores.preferences.getState().hydrate());
  await act(() => stores.rulesFlags.getState().refreshFlags());
  return { result, services, updatePreferences: stores.preferences.getState().updatePreferences };
}

it.each([
  { enabled: true, disabledSchemeIds: ['solar-pump'], expected: true },
  { enabled: true, disabledSchemeIds: ['rooftop-solar'], expected: false },
  { enabled: false, disabledSchemeIds: [], expected: false },
])(
  'useIsSchemeAvailable is $expected for enabled=$enabled and flags $disabledSchemeIds',
  async ({ enabled, disabledSchemeIds, expected }) => {
    const useHook = () => useIsSchemeAvailable({ ...SOLAR, enabled });
    expect((await renderWithStores(useHook, { disabledSchemeIds })).result.current).toBe(expected);
  },
);

it.each([
  [false, OLDER_VERSION],
  [false, RULES_VERSION],
  [true, NEWER_VERSION],
])('useIsUpdateAvailable is %s for remote version %s', async (expected, rulesVersion) => {
  const { result } = await renderWithStores(useIsUpdateAvailable, { rulesVersion });
  expect(result.current).toBe(expected);
});

it.each([
  { saved: RULES_VERSION, remote: RULES_VERSION, expected: false },
  { saved: OLDER_VERSION, remote: OLDER_VERSION, expected: true },
  { saved: RULES_VERSION, remote: NEWER_VERSION, expected: true },
  { saved: NEWER_VERSION, remote: RULES_VERSION, expected: false },
])(
  'useHaveRulesChanged is $expected for saved $saved and remote $remote',
  async ({ saved, remote, expected }) => {
    const useHook = () => useHaveRulesChanged(saved);
    const { result } = await renderWithStores(useHook, { rulesVersion: remote });
    expect(result.current).toBe(expected);
  },
);

describe('useTrackEstimate', () => {
  it('sends nothing on a fresh install', async () => {
    const { result, services } = await renderWithStores(useTrackEstimate);
    result.current(SOLAR, 'UP');
    expect(services.analyticsSink.events).toEqual([]);
  });

  it('sends the scheme, category and State with consent', async () => {
    const { result, services, updatePreferences } = await renderWithStores(useTrackEstimate);
    updatePreferences({ analyticsConsent: true });
    result.current(SOLAR, 'UP');
    expect(services.analyticsSink.events).toEqual([
      { name: 'estimate_run', schemeId: 'rooftop-solar', category: 'solar', stateCode: 'UP' },
    ]);
  });

  it('sends nothing after consent is withdrawn', async () => {
    const { result, services, updatePreferences } = await renderWithStores(useTrackEstimate);
    updatePreferences({ analyticsConsent: true });
    updatePreferences({ analyticsConsent: false });
    result.current(SOLAR, 'UP');
    expect(services.analyticsSink.events).toEqual([]);
  });
});

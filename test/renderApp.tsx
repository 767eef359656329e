import { act, render, screen } from '@testing-library/react-native';

import App from '../src/App';
import { TAP_GUARD_MS } from '../src/components/ui/useIsTapGuardActive';
import { createStores } from '../src/store';
import { createFakeServices } from './fakes/services';

const TEST_TIME = '2027-01-10T10:00:00+05:30';

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_TIME) }));
afterEach(() => jest.useRealTimers());

/** Runs the timers, animations and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 50) {
  // React renders when `act` ends, so promises settle first and their effects can start timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Writes preferences and estimates through the real stores, as an earlier launch would have. */
async function seedStorage(services, preferences, estimates) {
  const stores = createStores(services);
  await stores.preferences.getState().hydrate();
  stores.preferences.getState().updatePreferences(preferences);
  for (const { snapshot, label = null } of estimates) {
    await stores.savedEstimates.getState().saveEstimates([snapshot], label);
  }
  await jest.advanceTimersByTimeAsync(50);
}

/** Launches the whole app on the storage of `services` as it is. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime(TAP_GUARD_MS);
  return services;
}

/** Launches the whole app on Home, for a user who is past onboarding. `estimates` is oldest first. */
export async function renderApp({
  services = createFakeServices(),
  estimates = [],
  ...preferences
} = {}) {
  await seedStorage(
    services,
    { disclaimerAcceptedAt: new Date().toISOString(), ...preferences },
    estimates,
  );
  return launchApp(services);
}

/** Closes the app and launches it again. Only `services`, and so storage, survives. */
export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

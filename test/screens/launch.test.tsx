import { screen } from '@testing-library/react-native';

import { chooseState, pressButton, pressRadio } from '../appActions';
import { createFakeServices } from '../fakes/services';
import { createSolarSnapshot } from '../fixtures/snapshots';
import { launchApp, renderApp, restartApp } from '../renderApp';

const rejectCall = () => Promise.reject(new Error('Storage failure'));

afterEach(() => jest.restoreAllMocks());

test('the State and the disclaimer survive a restart', async () => {
  const services = await launchApp();
  await pressButton('I understand');
  await pressRadio('Bihar');
  await pressButton('Continue');

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Bihar. Change State' })).toBeOnTheScreen();
});

test('a flags request that never answers does not delay Home', async () => {
  const rulesFlagsSource = { fetchFlags: () => new Promise(() => {}) };

  await renderApp({ services: createFakeServices({ rulesFlagsSource }) });

  expect(screen.getByText('Browse schemes')).toBeOnTheScreen();
});

test('unreadable storage offers a retry that opens Home', async () => {
  const services = await renderApp({ stateCode: 'BR' });
  const getItemSpy = jest.spyOn(services.storage, 'getItem').mockImplementation(rejectCall);
  await restartApp(services);
  expect(screen.getByText('Your settings could not be read')).toBeOnTheScreen();

  getItemSpy.mockRestore();
  await pressButton('Try again');

  expect(screen.getByText('Bihar')).toBeOnTheScreen();
});

test('a truncated record is counted and the others are shown', async () => {
  const snapshot = createSolarSnapshot();
  const services = await renderApp({
    estimates: [
      { snapshot, label: 'Damaged' },
      { snapshot, label: 'Intact' },
    ],
  });
  const { entries } = services.storage;
  const [key, value] = [...entries].find(([, text]) => text.includes('Damaged'));
  entries.set(key, value.slice(0, 100));

  await restartApp(services);

  expect(screen.getByText('Intact')).toBeOnTheScreen();
  expect(screen.getByText('1 saved estimate could not be read')).toBeOnTheScreen();
});

test('a preference that could not be written is reported', async () => {
  const { storage } = await renderApp();
  jest.spyOn(storage, 'setItem').mockImplementation(rejectCall);

  await chooseState('Choose a State', 'Bihar');

  expect(screen.getByText('Your settings were not saved')).toBeOnTheScreen();
});

test('a render error shows its screen, and "Try again" returns to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await renderApp();
  Object.defineProperty(device, 'appVersion', {
    get() {
      throw new Error('appVersion is unavailable');
    },
  });
  await pressButton('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('Browse schemes')).toBeOnTheScreen();
});

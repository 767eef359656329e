import { act, screen } from '@testing-library/react-native';

import { installBackButton, openScheme, pressButton } from '../appActions';
import { advanceTime, renderApp } from '../renderApp';

const APPLY_URL = 'https://pmsuryaghar.gov.in/';

async function openApplySheet({ isOffline = false } = {}) {
  const services = await renderApp();
  services.networkMonitor.setOffline(isOffline);
  await openScheme('rooftop-solar');
  await pressButton('Apply');
  return services;
}

async function restoreConnection({ networkMonitor }) {
  act(() => networkMonitor.setOffline(false));
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

test("the leaving sheet shows the site's address before anything opens", async () => {
  const { linkOpener } = await openApplySheet();

  expect(screen.getByText('You are leaving the app to an official site.')).toBeOnTheScreen();
  expect(screen.getByText('pmsuryaghar.gov.in')).toBeOnTheScreen();
  expect(linkOpener.openedUrls).toEqual([]);
});

test('confirming opens the link', async () => {
  const { linkOpener } = await openApplySheet();

  await pressButton('Open site');

  expect(linkOpener.openedUrls).toEqual([APPLY_URL]);
});

test('a link that fails to open shows the offline message', async () => {
  const { linkOpener } = await openApplySheet();
  linkOpener.openUrl = () => Promise.reject(new Error('No activity found'));

  await pressButton('Open site');

  expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
});

test('the link opens once when the connection returns during the offline message', async () => {
  const services = await openApplySheet({ isOffline: true });

  await restoreConnection(services);
  await restoreConnection(services);

  expect(services.linkOpener.openedUrls).toEqual([APPLY_URL]);
});

test('the link does not open after the offline message is closed', async () => {
  const services = await openApplySheet({ isOffline: true });
  await pressButton('Stay here');

  await restoreConnection(services);

  expect(services.linkOpener.openedUrls).toEqual([]);
});

test('an open sheet hides the screen from screen readers', async () => {
  await openApplySheet();

  expect(screen.queryByRole('button', { name: 'Calculate my benefit' })).toBeNull();
});

test("Android's Back closes only the sheet", async () => {
  const pressBack = installBackButton();
  await openApplySheet();

  await pressBack();

  expect(screen.queryByText('Open site')).toBeNull();
  expect(screen.getByRole('button', { name: 'Calculate my benefit' })).toBeOnTheScreen();
});

test('the helpline button dials its number', async () => {
  const { linkOpener } = await renderApp();
  await openScheme('rural-housing');
  await pressButton('Documents and how to apply');

  await pressButton('Call 1800-11-6446');

  expect(linkOpener.openedUrls).toEqual(['tel:1800116446']);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio, returnToHome, runCalculator } from '../appActions';
import { createFakeServices } from '../fakes/services';
import { createSolarSnapshot } from '../fixtures/snapshots';
import { advanceTime, launchApp, renderApp, restartApp } from '../renderApp';

const SAVED_ESTIMATES = [{ snapshot: createSolarSnapshot(), label: 'Our roof' }];

const getConsentSwitch = () => screen.getByRole('switch', { name: 'Share anonymous usage data' });

describe('consent', () => {
  test.each([true, false])(
    'it is %s after that answer to the tracking prompt',
    async (isGranted) => {
      const { trackingPrompt } = await launchApp();
      trackingPrompt.isGranted = isGranted;
      await pressButton('I understand');
      expect(trackingPrompt.requestCount).toBe(0);

      await pressButton('Skip');
      await pressButton('Settings');

      expect(getConsentSwitch()).toHaveProp(
        'accessibilityState',
        expect.objectContaining({ checked: isGranted }),
      );
    },
  );

  test('once it is on, an estimate sends only the scheme, category and State', async () => {
    const { analyticsSink } = await renderApp({ stateCode: 'UP' });
    await pressButton('Settings');
    fireEvent.press(getConsentSwitch());
    await returnToHome();

    await runCalculator('rooftop-solar', { capacityKw: 2 });

    expect(analyticsSink.events).toEqual([
      { name: 'estimate_run', schemeId: 'rooftop-solar', category: 'solar', stateCode: 'UP' },
    ]);
  });
});

describe('language', () => {
  test('it follows the phone at first', async () => {
    const services = createFakeServices();
    services.device.getLanguageCodes = () => ['ta'];

    await launchApp(services);

    expect(screen.getByText('இது அரசு ஆப் அல்ல')).toBeOnTheScreen();
  });

  test('it changes on the first screen without a restart', async () => {
    await launchApp();
    await pressButton('Language, English');

    await pressRadio('हिन्दी');

    expect(screen.getByText('यह सरकारी ऐप नहीं है')).toBeOnTheScreen();
  });

  test('a choice in Settings survives a restart', async () => {
    const services = await renderApp();
    await pressButton('Settings');
    await pressButton('Language, English');
    await pressRadio('हिन्दी');

    await restartApp(services);

    expect(screen.getByText('योजनाएँ देखें')).toBeOnTheScreen();
  });

  test('an estimate saved in English opens in the current language', async () => {
    await renderApp({ language: 'hi', estimates: SAVED_ESTIMATES });

    await pressButton('Our roof');

    expect(screen.queryByText(/subsidy|solar/i)).toBeNull();
  });
});

describe('deleting all estimates', () => {
  test('it deletes them after the confirmation', async () => {
    const services = await renderApp({ estimates: SAVED_ESTIMATES });
    await pressButton('Settings');
    await pressButton('Delete all saved estimates');

    await pressButton('Delete all');
    await restartApp(services);

    expect(screen.getByText(/^No saved estimates yet/)).toBeOnTheScreen();
  });

  test('cancelling keeps them', async () => {
    const services = await renderApp({ estimates: SAVED_ESTIMATES });
    await pressButton('Settings');
    await pressButton('Delete all saved estimates');

    await pressButton('Cancel');
    await restartApp(services);

    expect(screen.getByText('Our roof')).toBeOnTheScreen();
  });

  test('it is not offered with nothing saved', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByText('Nothing is saved on this phone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete all/ })).toBeNull();
  });
});

test.each([
  ['Show the disclaimer', 'Not a government app'],
  ['Privacy', 'What can leave this phone'],
])('"%s" opens its page', async (buttonName, expectedText) => {
  await renderApp();
  await pressButton('Settings');

  await pressButton(buttonName);
  await advanceTime();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

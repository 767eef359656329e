import { screen } from '@testing-library/react-native';

import { RULES_VERSION } from '../../src/rules';
import { createHttpAnalyticsSink } from '../../src/services/httpAnalyticsSink';
import {
  openScheme,
  pressButton,
  pressRadio,
  returnToHome,
  runCalculator,
  saveResult,
  fillCalculator,
} from '../appActions';
import {
  createFakeRulesFlagsSource,
  createFakeServices,
  createRecordingAnalyticsSink,
} from '../fakes/services';
import { createSolarSnapshot } from '../fixtures/snapshots';
import { advanceTime, launchApp, renderApp, restartApp } from '../renderApp';

const getRowTitles = () =>
  screen.getAllByText(/^(Uncle farm|Our roof)$/).map((text) => text.props.children);

test('acceptance 6: a saved estimate is first on Home and in Saved Estimates', async () => {
  const services = await renderApp({
    estimates: [{ snapshot: createSolarSnapshot(), label: 'Our roof' }],
  });
  await runCalculator('farmer-income-support');

  await saveResult('Uncle farm');

  await returnToHome();
  expect(getRowTitles()).toEqual(['Uncle farm', 'Our roof']);
  await restartApp(services);
  await pressButton('Saved estimates');
  expect(getRowTitles()).toEqual(['Uncle farm', 'Our roof']);
});

test('acceptance 8: the shared text has the amount, the State and the disclaimer', async () => {
  const { textSharer } = await renderApp({ stateCode: 'UP' });
  await runCalculator('rooftop-solar', { capacityKw: 3 });

  await pressButton('Share');

  const [text] = textSharer.sharedTexts;
  expect(text).toContain('₹78,000');
  expect(text).toContain('Uttar Pradesh');
  expect(text).toContain('Unofficial estimate – verify with official source.');
});

test('acceptance 9: offline, a link offers a copy and the calculator still works', async () => {
  const { networkMonitor, linkOpener, clipboard } = await renderApp();
  networkMonitor.setOffline(true);
  await openScheme('rooftop-solar');

  await pressButton('Official source');
  expect(
    screen.getByText("No connection. The link will open when you're online."),
  ).toBeOnTheScreen();
  await pressButton('Copy link');
  expect(clipboard.copiedTexts).toEqual(['https://www.myscheme.gov.in/schemes/pmsgmb']);
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
  expect(linkOpener.openedUrls).toEqual([]);

  await pressButton('Stay here');
  await pressButton('Calculate my benefit');
  await fillCalculator('rooftop-solar', { capacityKw: 2 });
  await pressButton('Estimate');
  expect(screen.getByTestId('amount')).toHaveTextContent('₹60,000');
});

test('acceptance 10: a disabled scheme shows the notice and its saved estimate opens', async () => {
  const flags = { rulesVersion: RULES_VERSION, disabledSchemeIds: ['rooftop-solar'] };
  await renderApp({
    services: createFakeServices({ rulesFlagsSource: createFakeRulesFlagsSource(flags) }),
    estimates: [{ snapshot: createSolarSnapshot(2), label: 'Our roof' }],
  });

  await openScheme('rooftop-solar');
  expect(screen.getByText('Temporarily unavailable while rules are reviewed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Calculate my benefit' })).toBeNull();

  await returnToHome();
  await pressButton('Our roof');
  expect(screen.getByTestId('amount')).toHaveTextContent('₹60,000');
  expect(screen.queryByRole('button', { name: /Recalculate/ })).toBeNull();
});

test('acceptance 11: without consent, an estimate sends no event and makes no request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
  const networkConstructors = { XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  Object.assign(globalThis, networkConstructors);
  // The real sink runs beside the recording one, so that an event would also reach `fetch`.
  const recordingSink = createRecordingAnalyticsSink();
  const httpSink = createHttpAnalyticsSink('https://127.0.0.1/events');
  const analyticsSink = {
    ...httpSink,
    track: (event) => [recordingSink, httpSink].forEach((sink) => sink.track(event)),
  };
  await launchApp(createFakeServices({ rulesFlagsSource: null, analyticsSink }));
  await pressButton('I understand');
  await pressRadio('Bihar');
  await pressButton('Continue');

  await runCalculator('rooftop-solar', { capacityKw: 2 });
  await advanceTime(120_000);

  expect(screen.getByTestId('amount')).toHaveTextContent('₹60,000');
  expect(recordingSink.events).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(networkConstructors.XMLHttpRequest).not.toHaveBeenCalled();
  expect(networkConstructors.WebSocket).not.toHaveBeenCalled();
});

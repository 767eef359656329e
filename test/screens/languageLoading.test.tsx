import { screen } from '@testing-library/react-native';

import { createSolarSnapshot } from '../fixtures/snapshots';
import { renderApp } from '../renderApp';

// A module is evaluated once per test file, so this test has a file of its own.
jest.mock('../../src/i18n/locales/ta', () => {
  throw new Error('The Tamil strings were evaluated');
});

test('a launch in Hindi does not evaluate the Tamil strings', async () => {
  await renderApp({
    language: 'hi',
    stateCode: 'BR',
    estimates: [{ snapshot: createSolarSnapshot(), label: 'Asha' }],
  });

  expect(screen.getByText('बिहार')).toBeOnTheScreen();
  expect(screen.getByText('Asha')).toBeOnTheScreen();
});

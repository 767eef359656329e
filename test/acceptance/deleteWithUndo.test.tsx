import { screen } from '@testing-library/react-native';

import { pressButton, queryButton } from '../appActions';
import { createSolarSnapshot } from '../fixtures/snapshots';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import { swipeRow } from '../savedActions';

async function openListWithOneEstimate() {
  const services = await renderApp({
    estimates: [{ snapshot: createSolarSnapshot(), label: 'Uncle farm' }],
  });
  await pressButton('See all');
  return services;
}

test('acceptance 7: undo within 5 seconds restores a swiped estimate', async () => {
  const services = await openListWithOneEstimate();
  await swipeRow(/Uncle farm/);
  expect(queryButton(/Uncle farm/)).toBeNull();

  await advanceTime(4800);
  await pressButton('Undo');
  expect(queryButton(/Uncle farm/)).toHaveTextContent(/₹60,000/);

  await restartApp(services);
  expect(queryButton(/Uncle farm/)).toHaveTextContent(/₹60,000/);
});

test('acceptance 7: an estimate that is deleted again is gone after a restart', async () => {
  const services = await openListWithOneEstimate();
  await swipeRow(/Uncle farm/);
  await pressButton('Undo');

  await swipeRow(/Uncle farm/);
  await advanceTime(5100);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

  await restartApp(services);
  await pressButton('See all');
  expect(screen.getByText('No saved estimates yet. Pick a scheme to start.')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import {
  chooseState,
  fillCalculator,
  openCalculator,
  pressButton,
  pressRadio,
  typeText,
} from '../appActions';
import { renderApp, restartApp } from '../renderApp';

async function enterArea(area, unitName) {
  await openCalculator('crop-insurance');
  await fillCalculator('crop-insurance', { cropType: 'rabi', insuredAreaHectares: area });
  await pressButton(/^Land unit/);
  await pressRadio(unitName);
}

test('acres show their hectares', async () => {
  await renderApp();

  await enterArea(5, 'Acres');

  expect(screen.getByText('= 2.0234 hectares')).toBeOnTheScreen();
});

test('the estimate uses the converted hectares', async () => {
  await renderApp({ stateCode: 'UP' });
  await enterArea(5, 'Acres');

  await pressButton('Estimate');

  expect(screen.getByTestId('amount')).toHaveTextContent('₹5,564');
});

test('"Edit inputs" keeps the area as it was typed', async () => {
  await renderApp();
  await enterArea(5, 'Acres');
  await pressButton('Estimate');

  await pressButton('Edit inputs');

  expect(screen.getByDisplayValue('5')).toBeOnTheScreen();
});

test('the unit survives a restart', async () => {
  const services = await renderApp();
  await enterArea(5, 'Acres');

  await restartApp(services);
  await openCalculator('micro-irrigation');

  expect(screen.getAllByRole('button', { name: 'Land unit Acres' })).toHaveLength(2);
});

test('a bigha is preset in Assam', async () => {
  await renderApp({ stateCode: 'AS' });

  await enterArea(10, 'Bigha');

  expect(screen.getByText('= 1.3378 hectares')).toBeOnTheScreen();
});

test('a bigha elsewhere converts by the size that the user gives', async () => {
  await renderApp({ stateCode: 'UP' });
  await enterArea(8, 'Bigha');

  await typeText('How many bighas make an acre there?', '1.6');

  expect(screen.getByText('= 2.0234 hectares')).toBeOnTheScreen();
});

test('leaving a State with a preset bigha blocks Estimate until the size is given', async () => {
  await renderApp({ stateCode: 'AS' });
  await enterArea(10, 'Bigha');

  await chooseState(/Change State/, 'Bihar');

  expect(screen.getByRole('button', { name: 'Estimate' })).toBeDisabled();
});

test("one State's bigha is not used in another", async () => {
  await renderApp({ stateCode: 'UP' });
  await enterArea(8, 'Bigha');
  await typeText('How many bighas make an acre there?', '1.6');

  await chooseState(/Change State/, 'Uttarakhand');

  expect(screen.getByLabelText('How many bighas make an acre there?')).toHaveDisplayValue('');
});

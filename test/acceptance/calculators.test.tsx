import { screen } from '@testing-library/react-native';

import {
  chooseState,
  fillCalculator,
  openCalculator,
  pressButton,
  returnToHome,
  runCalculator,
} from '../appActions';
import { launchApp, renderApp } from '../renderApp';

test('acceptance 1: the disclaimer comes before Home, and Saved Estimates is empty', async () => {
  await launchApp();
  expect(screen.getByText('Not a government app')).toBeOnTheScreen();
  expect(screen.queryByText('Browse schemes')).toBeNull();

  await pressButton('I understand');
  await pressButton('Skip');
  expect(screen.getByText('Browse schemes')).toBeOnTheScreen();

  await pressButton('Saved estimates');
  expect(screen.getByText(/No saved estimates yet/)).toBeOnTheScreen();
});

test('acceptance 2: solar gives ₹60,000 at 2 kW and is capped at ₹78,000 from 3 kW', async () => {
  const recalculateWithCapacity = async (capacityKw) => {
    await pressButton('Edit inputs');
    await fillCalculator('rooftop-solar', { capacityKw });
    await pressButton('Estimate');
  };
  await renderApp();

  await runCalculator('rooftop-solar', { capacityKw: 2 });
  expect(screen.getByTestId('amount')).toHaveTextContent('₹60,000');

  await recalculateWithCapacity(3);
  expect(screen.getByTestId('amount')).toHaveTextContent('₹78,000');
  expect(screen.queryByText('Subsidy capped at 3 kW')).toBeNull();

  await recalculateWithCapacity(5);
  expect(screen.getByTestId('amount')).toHaveTextContent('₹78,000');
  expect(screen.getByText('Subsidy capped at 3 kW')).toBeOnTheScreen();
});

test('acceptance 3: 12 kW shows a range error and disables Estimate', async () => {
  await renderApp();
  await openCalculator('rooftop-solar');

  await fillCalculator('rooftop-solar', { capacityKw: 12 });

  expect(screen.getByText('Enter a value between 0.5 and 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Estimate' })).toBeDisabled();
});

test('acceptance 4: rural housing has high confidence in a hill State and low with none', async () => {
  await renderApp();
  await chooseState('Choose a State', 'Himachal Pradesh');
  await runCalculator('rural-housing');
  expect(screen.getByTestId('amount')).toHaveTextContent('₹1,30,000');
  expect(screen.getByText('High confidence')).toBeOnTheScreen();

  await returnToHome();
  await chooseState(/Change State/, 'No State');
  await runCalculator('rural-housing');
  expect(screen.getByText('Low confidence')).toBeOnTheScreen();
});

test('acceptance 5: an income-tax payer is likely not eligible, with ₹0 and the reason', async () => {
  await renderApp();

  await runCalculator('farmer-income-support', { paysIncomeTax: true });

  expect(screen.getByText('Likely not eligible')).toBeOnTheScreen();
  expect(screen.getByTestId('amount')).toHaveTextContent('₹0');
  expect(screen.getByText(/someone paid income tax last year/)).toBeOnTheScreen();
});

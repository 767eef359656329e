import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  chooseState,
  fillCalculator,
  getQuestion,
  openCalculator,
  openScheme,
  pressButton,
  returnToHome,
  runCalculator,
  typeText,
} from '../appActions';
import { advanceTime, renderApp } from '../renderApp';

const getField = (schemeId, inputKey) => screen.getByLabelText(getQuestion(schemeId, inputKey));
const getEstimateButton = () => screen.getByRole('button', { name: 'Estimate' });

describe('number fields', () => {
  test.each([
    ['crop-loan-interest', 'cropLoanInr', '₹3,00,000/-', '₹13,500'],
    ['crop-loan-interest', 'cropLoanInr', '3 लाख', '₹13,500'],
    ['rooftop-solar', 'capacityKw', '२.५', '₹69,000'],
    ['rooftop-solar', 'capacityKw', '2,5', '₹69,000'],
  ])('%s reads %s typed as %s', async (schemeId, key, text, expectedAmount) => {
    await renderApp();

    await runCalculator(schemeId, { [key]: text });

    expect(screen.getByTestId('amount')).toHaveTextContent(expectedAmount);
  });

  test.each([
    ['crop-loan-interest', 'cropLoanInr', '2,50', /could mean two amounts/],
    ['crop-loan-interest', 'cropLoanInr', '12abc', /not an amount/],
    ['crop-loan-interest', 'cropLoanInr', '999', /between ₹1,000 and ₹50,00,000/],
    ['urban-housing', 'annualFamilyIncomeInr', '5.5', /in thousands or lakhs/],
    ['crop-insurance', 'insuredAreaHectares', '2 acre', /choose its unit/],
    ['rooftop-solar', 'capacityKw', '2.3', /2 and 2.5/],
    ['rooftop-solar', 'capacityKw', '1+2', /not a number/],
  ])('%s rejects %s typed as %s with its cause', async (schemeId, key, text, expectedError) => {
    await renderApp();
    await openCalculator(schemeId);

    await fillCalculator(schemeId, { [key]: text });

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getEstimateButton()).toBeDisabled();
  });

  test('an amount is echoed in words', async () => {
    await renderApp();
    await openCalculator('enterprise-margin-money');

    await fillCalculator('enterprise-margin-money', { projectCostInr: 1250000 });

    expect(screen.getByText('12.5 lakh rupees')).toBeOnTheScreen();
  });

  test('a chip turns a small number into lakhs', async () => {
    await renderApp();
    await openCalculator('crop-loan-interest');
    await fillCalculator('crop-loan-interest', { cropLoanInr: 2.3 });

    await pressButton('2.3 lakh');

    expect(getField('crop-loan-interest', 'cropLoanInr')).toHaveDisplayValue('2,30,000');
  });

  test('the error of a focused field waits for a pause in typing', async () => {
    await renderApp();
    await openCalculator('crop-loan-interest');
    fireEvent(getField('crop-loan-interest', 'cropLoanInr'), 'focus');

    await fillCalculator('crop-loan-interest', { cropLoanInr: 3 });
    expect(screen.queryByText(/Enter a value/)).toBeNull();

    await advanceTime(1000);
    expect(screen.getByText(/Enter a value/)).toBeOnTheScreen();
  });

  test('an error is announced', async () => {
    await renderApp();
    await openCalculator('rooftop-solar');

    await fillCalculator('rooftop-solar', { capacityKw: 12 });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter a value between 0.5 and 10',
    );
  });

  test('a loan above the house cost is an error', async () => {
    await renderApp();
    await openCalculator('urban-housing');

    await fillCalculator('urban-housing', {
      housingComponent: 'home_loan',
      annualFamilyIncomeInr: 500000,
      houseCostInr: 1000000,
      homeLoanInr: 1000001,
      homeLoanYears: 10,
    });

    expect(screen.getByText('1 answer needs correcting')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('the reason for a disabled Estimate leads to the unanswered field', async () => {
    await renderApp();
    await openCalculator('rooftop-solar');

    await pressButton('1 answer is still needed');

    expect(screen.getByText('Answer this to get an estimate')).toBeOnTheScreen();
  });

  test('a double tap on "Calculate my benefit" does not skip the questions', async () => {
    await renderApp();
    await openScheme('farmer-income-support');

    fireEvent.press(screen.getByRole('button', { name: 'Calculate my benefit' }));
    await advanceTime(150);
    await pressButton('Estimate');

    expect(screen.queryByTestId('amount')).toBeNull();
  });

  test('an invalid value in a hidden field does not block Estimate', async () => {
    await renderApp();
    await openCalculator('rooftop-solar');
    await fillCalculator('rooftop-solar', {
      capacityKw: 2,
      hasEarlierSolarSubsidy: true,
      subsidisedCapacityKw: 99,
    });

    await fillCalculator('rooftop-solar', { hasEarlierSolarSubsidy: false });

    expect(getEstimateButton()).toBeEnabled();
  });

  test('changing the State keeps the answers', async () => {
    await renderApp({ stateCode: 'UP' });
    await openCalculator('solar-pump');
    await fillCalculator('solar-pump', { pumpHorsepower: '3' });

    await chooseState(/Change State/, 'Assam');
    await pressButton('Estimate');

    expect(screen.getByTestId('amount')).toHaveTextContent('₹1,57,840');
  });

  test("a State chosen in the calculator leaves the user's own State alone", async () => {
    await renderApp({ stateCode: 'UP' });
    await openCalculator('solar-pump');

    await chooseState(/Change State/, 'Assam');
    await returnToHome();

    expect(screen.getByText('Uttar Pradesh')).toBeOnTheScreen();
  });

  test('a calculator that is opened again starts empty', async () => {
    await renderApp();
    await runCalculator('rooftop-solar', { capacityKw: 2 });
    await returnToHome();

    await openCalculator('rooftop-solar');

    expect(getField('rooftop-solar', 'capacityKw')).toHaveDisplayValue('');
  });

  test('monthly electricity units suggest a solar size', async () => {
    await renderApp();
    await openCalculator('rooftop-solar');
    await pressButton('Not sure of the size?');

    await typeText('How many units do you use in a month?', '250');
    await pressButton('Use 2.5 kW');

    expect(getField('rooftop-solar', 'capacityKw')).toHaveDisplayValue('2.5');
  });
});

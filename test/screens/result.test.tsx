import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { RULES_VERSION } from '../../src/rules';
import {
  chooseState,
  fillCalculator,
  getQuestion,
  pressButton,
  pressRadio,
  runCalculator,
} from '../appActions';
import { advanceTime, renderApp } from '../renderApp';

const MILLISECONDS_PER_DAY = 86_400_000;

const getAmount = () => screen.getByTestId('amount');

describe('the explanation', () => {
  test('a special-category State shows its extra and the combined figure', async () => {
    await renderApp({ stateCode: 'AS' });

    await runCalculator('rooftop-solar', { capacityKw: 3 });

    expect(screen.getByText('+ ₹7,800')).toBeOnTheScreen();
    expect(screen.getByText('₹85,800')).toBeOnTheScreen();
  });

  test('a State top-up is listed apart from the amount', async () => {
    await renderApp({ stateCode: 'MH' });

    await runCalculator('farmer-income-support');

    expect(getAmount()).toHaveTextContent('₹6,000');
    expect(screen.getByText('+ ₹6,000 per year')).toBeOnTheScreen();
  });

  test('the cost bar has a text equivalent', async () => {
    await renderApp();

    await runCalculator('rooftop-solar', { capacityKw: 5 });

    expect(screen.getByText('You pay about ₹1,57,000')).toBeOnTheScreen();
  });

  test('a pack more than a year old says so', async () => {
    jest.setSystemTime(Date.parse(RULES_VERSION) + 370 * MILLISECONDS_PER_DAY);
    await renderApp();

    await runCalculator('farmer-income-support');

    expect(screen.getByText(/more than a year ago/)).toBeOnTheScreen();
  });

  test('the result is announced', async () => {
    await renderApp();

    await runCalculator('farmer-income-support');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('6 thousand rupees'),
    );
  });
});

describe('what to do next', () => {
  test('a tap on a what-if bar tries its value', async () => {
    await renderApp();
    await runCalculator('rooftop-solar', { capacityKw: 5 });

    await pressRadio('2 kW: ₹60,000');

    expect(getAmount()).toHaveTextContent('₹60,000');
  });

  test('"Edit inputs" shows the value that was tried', async () => {
    await renderApp();
    await runCalculator('rooftop-solar', { capacityKw: 5 });
    await pressRadio('2 kW: ₹60,000');

    await pressButton('Edit inputs');

    expect(screen.getByLabelText(getQuestion('rooftop-solar', 'capacityKw'))).toHaveDisplayValue(
      '2',
    );
  });

  test('the chart says where the cap starts', async () => {
    await renderApp();

    await runCalculator('crop-loan-interest', { cropLoanInr: 100000 });

    expect(screen.getByText('The amount stops growing at ₹3,00,000')).toBeOnTheScreen();
  });

  test('choosing a State from a low-confidence result raises it', async () => {
    await renderApp();
    await runCalculator('rural-housing');

    await chooseState('Choose a State', 'Sikkim');

    expect(screen.getByText('High confidence')).toBeOnTheScreen();
  });

  test('a skipped input is named as the way to raise confidence', async () => {
    await renderApp({ stateCode: 'UP' });

    await runCalculator('crop-insurance', { cropType: 'rabi', insuredAreaHectares: 2 });

    const question = getQuestion('crop-insurance', 'sumInsuredPerHectareInr');
    expect(screen.getByText(`We assumed an answer to this: ${question}`)).toBeOnTheScreen();
  });

  test('an unlikely result offers only schemes that its answers do not rule out', async () => {
    await renderApp({ stateCode: 'PB' });

    await runCalculator('farmer-income-support', { paysIncomeTax: true });

    expect(screen.getByRole('button', { name: /^Crop loan interest/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Crop insurance/ })).toBeNull();
  });

  test('a related scheme remembers the answer that ruled the first one out', async () => {
    await renderApp({ stateCode: 'UP' });
    await runCalculator('farmer-income-support', { paysIncomeTax: true });
    await pressButton(/^Drip and sprinkler/);

    await fillCalculator('micro-irrigation', {
      irrigationCostInr: 100000,
      landHoldingHectares: 1,
      irrigatedAreaHectares: 1,
      hasRecentIrrigationSubsidy: true,
    });
    await pressButton('Estimate');

    expect(screen.getByText('These may still fit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Farmer income support/ })).toBeNull();
  });
});

describe('read aloud', () => {
  test('it speaks the scheme, the amount in words, the eligibility and the top warning', async () => {
    const { speaker } = await renderApp();
    await runCalculator('rooftop-solar', { capacityKw: 5 });

    await pressButton('Read aloud');

    expect(speaker.spokenTexts).toEqual([
      {
        languageCode: 'en',
        text: 'Rooftop solar. You could get about 78 thousand rupees, one time. Likely eligible. Subsidy capped at 3 kW',
      },
    ]);
  });

  test.each(['Back', 'Documents and how to apply', 'Stop reading'])(
    'it stops on "%s"',
    async (buttonName) => {
      const { speaker } = await renderApp();
      await runCalculator('farmer-income-support');
      await pressButton('Read aloud');

      await pressButton(buttonName);

      expect(speaker.isSpeaking).toBe(false);
    },
  );

  test('without an on-device voice it says how to get one', async () => {
    const { speaker } = await renderApp();
    speaker.hasVoice = false;
    await runCalculator('farmer-income-support');

    await pressButton('Read aloud');
    await advanceTime();

    expect(screen.getByText(/To get one/)).toBeOnTheScreen();
  });
});

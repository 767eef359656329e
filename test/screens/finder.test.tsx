import { screen } from '@testing-library/react-native';

import { getScheme, RULES_VERSION } from '../../src/rules';
import { chooseState, installBackButton, pressButton, returnToHome } from '../appActions';
import { launchStores } from '../fakes/launchStores';
import { createFakeRulesFlagsSource, createFakeServices } from '../fakes/services';
import {
  answerQuestions,
  answerScreens,
  getFinderQuestion,
  getMatchRow,
  saveMatches,
  startFinder,
} from '../finderActions';
import { FARMER_SCREENS } from '../fixtures/finderAnswers';
import { renderApp } from '../renderApp';

const SOLAR = 'I want solar on my roof';
const SOLAR_ANSWERS = {
  hasResidentialGridConnection: true,
  hasEarlierSolarSubsidy: false,
  capacityKw: 2,
};

const queryRadio = (option, key) =>
  screen.queryByRole('radio', { name: `${option}, ${getFinderQuestion(key)}` });

async function openFinder(situationLabels, screens = [], options = {}) {
  const services = await renderApp({ stateCode: 'UP', ...options });
  await startFinder(situationLabels);
  await answerScreens(screens);
  return services;
}

const openFarmerMatches = () => openFinder(['I farm', 'I need a house'], FARMER_SCREENS);

describe('questions', () => {
  test('start with nothing selected and Continue disabled', async () => {
    await openFinder(['I need a house']);

    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('show their help text', async () => {
    await openFinder(['I need a house']);

    expect(screen.getByText(getScheme('rural-housing').inputs[0].help)).toBeOnTheScreen();
  });

  test('an answer removes the questions of the scheme that it rules out', async () => {
    await openFinder(['I need a house']);
    await answerQuestions({ isRuralArea: true });

    expect(screen.queryByText(/give you a house/)).toBeNull();
  });

  test('a number out of range blocks the screen', async () => {
    await openFinder([SOLAR]);
    await answerQuestions({ ...SOLAR_ANSWERS, capacityKw: 50 });

    expect(screen.getByRole('button', { name: 'See my schemes' })).toBeDisabled();
  });

  test('typing a number deselects "Not sure"', async () => {
    await openFinder([SOLAR]);
    await answerQuestions({ capacityKw: null });
    await answerQuestions({ capacityKw: 2 });

    expect(queryRadio('Not sure', 'capacityKw')).not.toBeChecked();
  });

  test('"None of these" is withdrawn after a "Not sure"', async () => {
    await openFinder(['I need a house'], FARMER_SCREENS.slice(0, 1));
    await answerQuestions({ paysIncomeTax: null });

    expect(screen.queryByRole('button', { name: 'None of these' })).toBeNull();
  });

  test('Skip keeps the given answers and marks the rest "Not sure"', async () => {
    await openFinder(['I need a house']);
    await answerQuestions({ isRuralArea: true });
    await pressButton('Skip');
    await pressButton('Back');

    expect(queryRadio('Yes', 'isRuralArea')).toBeChecked();
    expect(queryRadio('Not sure', 'ownsPuccaHouse')).toBeChecked();
  });

  test('Android Back opens the previous screen with its answers', async () => {
    const pressBack = installBackButton();
    await openFinder(['I farm', 'I need a house'], FARMER_SCREENS.slice(0, 2));
    await pressBack();

    expect(queryRadio('Yes', 'ownsFarmLand')).toBeChecked();
  });

  test('leaving the finder clears the answers and the State', async () => {
    await renderApp({ stateCode: 'UP' });
    await pressButton('Find my schemes');
    await chooseState('Uttar Pradesh. Change State', 'Assam');
    await returnToHome();
    await startFinder([SOLAR]);
    await answerScreens([SOLAR_ANSWERS]);
    expect(screen.getByText('Uttar Pradesh')).toBeOnTheScreen();
    await returnToHome();
    await startFinder([SOLAR]);

    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  });
});

describe('matches', () => {
  test('a "Not sure" condition shows on the Result, which is only possibly eligible', async () => {
    await openFinder([SOLAR], [{ ...SOLAR_ANSWERS, hasResidentialGridConnection: null }]);
    await pressButton(/^Rooftop solar/);

    expect(screen.getByText('Possibly eligible')).toBeOnTheScreen();
    // Once among the checks and once among the answers.
    expect(screen.getAllByText(getFinderQuestion('hasResidentialGridConnection'))).toHaveLength(2);
  });

  test('a "Not sure" number gives no amount and nothing to save', async () => {
    await openFinder([SOLAR], [{ ...SOLAR_ANSWERS, capacityKw: null }]);

    expect(screen.queryByText(/₹/)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Save all' })).toBeNull();
  });

  test('a follow-up asks only the missing question', async () => {
    await openFinder([SOLAR], [{ ...SOLAR_ANSWERS, capacityKw: null }]);
    await pressButton(/Answer 1 more question for an amount/);

    expect(screen.getAllByRole('radio')).toEqual([queryRadio('Not sure', 'capacityKw')]);
  });

  test('the answers of a follow-up can be changed', async () => {
    await openFarmerMatches();
    await pressButton(/^Farm solar pump/);
    await answerScreens([{ hasGridPumpConnection: true }]);
    await pressButton('Edit answers, Farm solar pump');
    await answerScreens([{ hasGridPumpConnection: false, pumpHorsepower: '5' }]);

    expect(screen.getByRole('button', { name: /₹1,53,300/ })).toHaveTextContent(/Farm solar pump/);
  });

  test('with no match, the failed condition shows without a tap', async () => {
    await openFinder([SOLAR], [{ hasResidentialGridConnection: false }]);

    expect(screen.getByRole('heading', { name: 'No match this time' })).toBeOnTheScreen();
    expect(getMatchRow('Rooftop solar')).toHaveTextContent(/connection/);
  });

  test('a disabled scheme is not asked about, and is named as unavailable', async () => {
    const rulesFlagsSource = createFakeRulesFlagsSource({
      rulesVersion: RULES_VERSION,
      disabledSchemeIds: ['rooftop-solar'],
    });
    await openFinder([SOLAR], [], { services: createFakeServices({ rulesFlagsSource }) });

    expect(screen.getByText(/^Temporarily unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('Rooftop solar')).toBeOnTheScreen();
  });

  test('"Edit answers" keeps the situations', async () => {
    await openFinder([SOLAR], [SOLAR_ANSWERS]);
    await pressButton('Edit answers');

    expect(screen.getByRole('checkbox', { name: SOLAR })).toBeChecked();
  });

  test('"Save all" saves each amount under one label', async () => {
    const { storage } = await openFarmerMatches();
    await saveMatches('Ramesh');

    expect((await launchStores(storage)).getLabels()).toEqual(['Ramesh', 'Ramesh', 'Ramesh']);
  });

  test('Share has the State, each amount and source, the totals and what was left out', async () => {
    const { textSharer } = await openFarmerMatches();
    await pressButton('Share');

    for (const expected of [
      'State: Uttar Pradesh',
      '₹6,000 per year\nLikely eligible',
      getScheme('rural-housing').sourceUrl,
      '• One time: ₹1,20,000\n• Every year: ₹7,800',
      '• Crop insurance',
      '• Urban housing: ',
      'Unofficial estimate',
    ]) {
      expect(textSharer.sharedTexts[0]).toContain(expected);
    }
  });
});

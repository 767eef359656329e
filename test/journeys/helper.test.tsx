import { screen } from '@testing-library/react-native';

import { chooseState, pressButton } from '../appActions';
import { launchStores } from '../fakes/launchStores';
import {
  answerScreens,
  chooseSituations,
  getMatchRow,
  pressContinue,
  saveMatches,
} from '../finderActions';
import { renderApp } from '../renderApp';

const OWN_STATE_CHIP = 'Uttar Pradesh. Change State';

async function startHousingQuestions(stateName) {
  await chooseState(OWN_STATE_CHIP, stateName);
  chooseSituations(['I need a house']);
  await pressContinue();
}

test('a helper serves two people in two States in turn, and no answer leaks', async () => {
  const { storage } = await renderApp({ stateCode: 'UP' });
  await pressButton('Find my schemes');
  await startHousingQuestions('Assam');
  await answerScreens([{ isRuralArea: true, ownsPuccaHouse: false }]);
  await pressButton('None of these');
  await pressButton('None of these');
  expect(getMatchRow('Rural housing')).toHaveTextContent(/₹1,30,000/);
  await saveMatches('Mala');

  await pressButton('Start again for another person');
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  await startHousingQuestions('Bihar');
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  await answerScreens([{ isRuralArea: true, ownsPuccaHouse: null }]);
  await pressButton('Skip');
  await pressButton('Skip');
  expect(getMatchRow('Rural housing')).toHaveTextContent(/₹1,20,000/);
  await saveMatches('Ravi');

  const { getSaved, getPreferences } = await launchStores(storage);
  const findEstimate = (label) => getSaved().estimates.find((estimate) => estimate.label === label);
  expect(findEstimate('Mala')).toMatchObject({ stateCode: 'AS', inputs: { paysIncomeTax: false } });
  expect(findEstimate('Ravi').stateCode).toBe('BR');
  expect(findEstimate('Ravi').inputs).toEqual({ isRuralArea: true });
  expect(getPreferences().stateCode).toBe('UP');
});

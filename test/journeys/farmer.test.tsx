import { screen } from '@testing-library/react-native';

import { pressButton } from '../appActions';
import { answerScreens, getMatchRow, startFinder } from '../finderActions';
import { FARMER_SCREENS } from '../fixtures/finderAnswers';
import { renderApp } from '../renderApp';

test('a farmer who needs a house gets a total for each period, then insures a crop', async () => {
  await renderApp({ stateCode: 'UP' });
  await startFinder(['I farm', 'I need a house']);
  await answerScreens(FARMER_SCREENS);

  expect(screen.getByRole('heading', { name: '3 schemes may fit' })).toBeOnTheScreen();
  expect(getMatchRow('Rural housing')).toHaveTextContent(/₹1,20,000one time.*Possibly eligible/);
  expect(getMatchRow('Farmer income support')).toHaveTextContent(/₹6,000per year.*Likely eligible/);
  expect(screen.getByText('₹7,800')).toBeOnTheScreen();
  expect(getMatchRow('Crop insurance')).toHaveTextContent(/Answer 1 more question for an amount/);

  await pressButton(/^Crop insurance/);
  await answerScreens([{ insuredAreaHectares: 2 }]);

  expect(getMatchRow('Crop insurance')).toHaveTextContent(/₹5,000per season.*Low confidence/);

  await pressButton(/^Rural housing/);

  expect(screen.getByRole('heading', { name: 'Rural housing' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'How we worked it out' })).toBeOnTheScreen();
});

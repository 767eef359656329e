import { screen } from '@testing-library/react-native';

import { pressButton } from '../appActions';
import { answerScreens, getMatchRow, startFinder } from '../finderActions';
import { renderApp } from '../renderApp';

test('an urban homeowner gets rooftop solar and no housing scheme', async () => {
  await renderApp({ stateCode: 'KA' });
  await startFinder(['I need a house', 'I want solar on my roof']);
  await answerScreens([
    { isRuralArea: false, ownsPuccaHouse: true },
    { hasResidentialGridConnection: true, hasEarlierSolarSubsidy: false, capacityKw: 3 },
  ]);

  expect(screen.getByRole('heading', { name: '1 scheme may fit' })).toBeOnTheScreen();
  expect(getMatchRow('Rooftop solar')).toHaveTextContent(/₹78,000.*Likely eligible.*31 Mar 2027/);

  await pressButton('2 schemes are unlikely. See why');

  expect(getMatchRow('Urban housing')).toHaveTextContent(/pucca house/);

  await pressButton(/^Rooftop solar/);

  expect(screen.getByText('Karnataka · 3 kW')).toBeOnTheScreen();
});

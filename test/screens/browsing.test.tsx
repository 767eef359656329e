import { screen } from '@testing-library/react-native';

import { openScheme, pressButton, typeText } from '../appActions';
import { renderApp } from '../renderApp';

test.each([
  ['pmkisan', 'Farmer income support'],
  ['pm awas list 2027', 'Rural housing'],
  ['I need a house', 'Rural housing'],
  ['bijli', 'Rooftop solar'],
  ['फसल बीमा', 'Crop insurance'],
])('searching Home for %s finds %s', async (query, schemeName) => {
  await renderApp();

  await typeText('Search schemes', query);

  expect(screen.getByRole('button', { name: schemeName })).toBeOnTheScreen();
});

test('a search with no match leads back to the categories', async () => {
  await renderApp();
  await typeText('Search schemes', 'zzzz');

  await pressButton('Browse all schemes');

  expect(screen.getByText('Browse schemes')).toBeOnTheScreen();
});

test.each([
  ['Orissa', 'Odisha'],
  ['Kerala', 'Keralam (Kerala)'],
])('the State picker finds %s', async (query, stateName) => {
  await renderApp();
  await pressButton('Choose a State');

  await typeText('Search', query);

  expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: stateName })]);
});

test.each([
  ['rooftop-solar', 'Ends on 31 Mar 2027'],
  ['solar-pump', 'The approved period ended on 31 Mar 2026. Applications may be closed.'],
])('the detail of %s shows its end date', async (schemeId, expectedText) => {
  await renderApp();

  await openScheme(schemeId);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a State-dependent scheme asks for a State when none is chosen', async () => {
  await renderApp();

  await openScheme('rural-housing');

  expect(screen.getByText(/^Choose a State above/)).toBeOnTheScreen();
});

test("a scheme's detail shows the State's top-up", async () => {
  await renderApp({ stateCode: 'TN' });

  await openScheme('rooftop-solar');

  expect(screen.getByText('The State may add up to ₹22,000 one time.')).toBeOnTheScreen();
});

test('an assumed figure is named as an assumption', async () => {
  await renderApp();
  await openScheme('crop-insurance');

  await pressButton('Where these figures come from');

  expect(screen.getAllByText('Our assumption')).not.toHaveLength(0);
});

import { screen } from '@testing-library/react-native';

import { SCHEMES } from '../../src/rules';
import { formatRupees } from '../../src/text/numbers';
import { openScheme, pressButton, runCalculator } from '../appActions';
import { renderApp } from '../renderApp';
import cases from '../rules/cases.json';

const firstCases = SCHEMES.map(({ id }) => cases.find(({ schemeId }) => schemeId === id));

test.each(firstCases)(
  '$schemeId runs from Home to its Result',
  async ({ schemeId, stateCode, inputs, expected }) => {
    await renderApp({ stateCode });

    await runCalculator(schemeId, inputs);

    expect(screen.getByTestId('amount')).toHaveTextContent(formatRupees(expected.amountInr));
    expect(screen.queryByText(/{{|undefined|NaN/)).toBeNull();
  },
);

test.each(SCHEMES)('$id shows its documents and its sources', async ({ id, references }) => {
  await renderApp({ stateCode: 'UP' });
  await openScheme(id);
  expect(screen.queryByText(/{{|undefined|NaN|pack\./)).toBeNull();

  await pressButton('Documents and how to apply');
  expect(screen.getByText('What to carry')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Where these figures come from');
  expect(screen.getAllByText(/Checked on/)).toHaveLength(references.length);
});

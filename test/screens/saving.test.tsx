import { act, fireEvent, screen } from '@testing-library/react-native';

import { RULES_VERSION } from '../../src/rules';
import {
  fillCalculator,
  pressButton,
  pressRadio,
  returnToHome,
  runCalculator,
  saveResult,
} from '../appActions';
import { createFakeRulesFlagsSource, createFakeServices } from '../fakes/services';
import { createSolarSnapshot } from '../fixtures/snapshots';
import { advanceTime, renderApp, restartApp } from '../renderApp';

const getAmount = () => screen.getByTestId('amount');

/** A 2 kW estimate in Assam, as an older pack with a lower rate would have saved it. */
function createOutdatedEstimate(changes = {}) {
  const snapshot = createSolarSnapshot(2);
  const outdatedSnapshot = {
    ...snapshot,
    stateCode: 'AS',
    rulesVersion: '2026-01-01',
    result: { ...snapshot.result, amountInr: 40000 },
    estimate: { ...snapshot.estimate, amountInr: 40000 },
    ...changes,
  };
  return { snapshot: outdatedSnapshot, label: 'Our roof' };
}

describe('Save', () => {
  test('a double tap makes one record', async () => {
    await renderApp();
    await runCalculator('farmer-income-support');
    await pressButton('Save');

    const button = screen.getByRole('button', { name: 'Save estimate' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    await returnToHome();

    expect(screen.getAllByText('Farmer income support')).toHaveLength(1);
  });

  test('"Saved" appears only after the write has finished', async () => {
    const { storage } = await renderApp();
    const writeEntries = storage.multiSet;
    storage.multiSet = (entries) =>
      new Promise((resolve) => setTimeout(resolve, 2000)).then(() => writeEntries(entries));
    await runCalculator('farmer-income-support');

    await saveResult('Uncle farm');
    expect(screen.queryByText(/^Saved/)).toBeNull();

    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test('a full disk says so and keeps the label and the result', async () => {
    const { storage } = await renderApp();
    await runCalculator('farmer-income-support');
    storage.multiSet = () => Promise.reject(new Error('database or disk is full'));

    await saveResult('Uncle farm');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Uncle farm')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(getAmount()).toHaveTextContent('₹6,000');
  });

  test.each(['<b>x</b>', '{{amount}}', '$t(common.back)', 'खेती के लिए कुआँ'])(
    'the label %s shows as typed',
    async (label) => {
      await renderApp();
      await runCalculator('farmer-income-support');

      await saveResult(label);
      await returnToHome();

      expect(screen.getByText(label)).toBeOnTheScreen();
    },
  );

  test('a recent label is offered', async () => {
    await renderApp({ estimates: [{ snapshot: createSolarSnapshot(), label: 'Meena' }] });
    await runCalculator('farmer-income-support');
    await pressButton('Save');

    await pressButton('Use the label Meena');

    expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('Meena');
  });

  test('an estimate saved at 00:30 has that local date', async () => {
    jest.setSystemTime(new Date('2027-01-11T00:30:00+05:30'));
    await renderApp({ estimates: [{ snapshot: createSolarSnapshot(), label: 'Our roof' }] });

    await pressButton('Our roof');

    expect(screen.getByText(/Saved on 11 Jan 2027/)).toBeOnTheScreen();
  });
});

describe('a saved estimate from older rules', () => {
  test('it opens with its stored amount and the notice', async () => {
    await renderApp({ estimates: [createOutdatedEstimate()] });

    await pressButton('Our roof');

    expect(getAmount()).toHaveTextContent('₹40,000');
    expect(screen.getByText('Rules have changed since this estimate')).toBeOnTheScreen();
  });

  test("recalculating shows both amounts for the estimate's own State", async () => {
    await renderApp({ stateCode: 'UP', estimates: [createOutdatedEstimate()] });
    await pressButton('Our roof');

    await pressButton('Recalculate with current rules');

    expect(screen.getByText('₹40,000 one time')).toBeOnTheScreen();
    expect(screen.getByText('₹60,000 one time')).toBeOnTheScreen();
    expect(screen.getByText('Assam · 2 kW')).toBeOnTheScreen();
  });

  test('recalculating alone leaves the record as it was', async () => {
    const services = await renderApp({ estimates: [createOutdatedEstimate()] });
    await pressButton('Our roof');

    await pressButton('Recalculate with current rules');
    await restartApp(services);

    expect(screen.getByText('₹40,000')).toBeOnTheScreen();
  });

  test('a changed answer is not presented as a change of rules', async () => {
    await renderApp({ estimates: [createOutdatedEstimate()] });
    await pressButton('Our roof');
    await pressButton('Recalculate with current rules');

    await pressRadio('1 kW: ₹30,000');

    expect(screen.getByText('With your new answers')).toBeOnTheScreen();
  });

  test('replacing stores the new amount under the same label', async () => {
    const services = await renderApp({ estimates: [createOutdatedEstimate()] });
    await pressButton('Our roof');
    await pressButton('Recalculate with current rules');

    await pressButton('Replace saved estimate');
    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Our roof' })).toHaveTextContent(/₹60,000/);
    expect(screen.queryByText('Rules have changed since this estimate')).toBeNull();
  });

  test('inputs that no longer fit open the prefilled form', async () => {
    const inputs = { ...createSolarSnapshot().inputs, capacityKw: 12 };
    await renderApp({ estimates: [createOutdatedEstimate({ inputs })] });
    await pressButton('Our roof');

    await pressButton('Recalculate with current rules');
    expect(screen.getByText('Enter a value between 0.5 and 10')).toBeOnTheScreen();

    await fillCalculator('rooftop-solar', { capacityKw: 10 });
    await pressButton('Estimate');
    expect(screen.getByRole('button', { name: 'Replace saved estimate' })).toBeOnTheScreen();
  });

  test('it opens after its scheme has left the pack', async () => {
    await renderApp({ estimates: [createOutdatedEstimate({ schemeId: 'removed-scheme' })] });

    await pressButton('Our roof');

    expect(getAmount()).toHaveTextContent('₹40,000');
    expect(screen.getByText('This scheme is no longer in the app')).toBeOnTheScreen();
  });
});

test('newer remote rules ask for an update on Home, a saved estimate and a new result', async () => {
  const flags = {
    rulesVersion: `${Number(RULES_VERSION.slice(0, 4)) + 1}-01-01`,
    disabledSchemeIds: [],
  };
  await renderApp({
    services: createFakeServices({ rulesFlagsSource: createFakeRulesFlagsSource(flags) }),
    estimates: [{ snapshot: createSolarSnapshot(), label: 'Our roof' }],
  });
  expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();

  await pressButton('Our roof');
  expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();

  await returnToHome();
  await runCalculator('farmer-income-support');
  expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();
});

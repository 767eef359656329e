import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { TAP_GUARD_MS } from '../src/components/ui/useIsTapGuardActive';
import { createI18n, getInputLabel, getOptionLabel } from '../src/i18n';
import { getScheme } from '../src/rules';
import { advanceTime } from './renderApp';

// These act as a user of the English app does: by role and visible name.

const { t } = createI18n('en');

export const queryButton = (name) => screen.queryByRole('button', { name });

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(TAP_GUARD_MS);
}

export async function pressRadio(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  const field = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  fireEvent.changeText(field, text);
  await advanceTime();
}

/** Returns the question of an input, as the form shows it. */
export function getQuestion(schemeId, inputKey) {
  return getInputLabel(t, getScheme(schemeId), inputKey);
}

/** Goes from Home to a scheme's detail through its category. */
export async function openScheme(schemeId) {
  const scheme = getScheme(schemeId);
  await pressButton(new RegExp(`^${t(`schemes.category.${scheme.category}`)},`));
  await pressButton(scheme.name);
}

export async function openCalculator(schemeId) {
  await openScheme(schemeId);
  await pressButton('Calculate my benefit');
}

/** Answers the open calculator's questions in the order of the form. */
export async function fillCalculator(schemeId, inputs) {
  for (const { key, type, options } of getScheme(schemeId).inputs) {
    if (!(key in inputs)) continue;
    const question = getQuestion(schemeId, key);
    const value = inputs[key];
    if (type === 'number') {
      await typeText(question, String(value));
    } else if (type === 'boolean') {
      await pressRadio(`${value ? 'Yes' : 'No'}, ${question}`);
    } else {
      const optionLabel = getOptionLabel(t, getScheme(schemeId), key, value);
      const isDropdown = options.length > 2;
      if (isDropdown) await pressButton(`${question} Choose one`);
      await pressRadio(isDropdown ? optionLabel : `${optionLabel}, ${question}`);
    }
  }
}

/** Goes from Home to a Result. */
export async function runCalculator(schemeId, inputs = {}) {
  await openCalculator(schemeId);
  await fillCalculator(schemeId, inputs);
  await pressButton('Estimate');
}

/** Saves the open Result. */
export async function saveResult(label = '') {
  await pressButton('Save');
  await typeText('Label (optional)', label);
  await pressButton('Save estimate');
}

export async function returnToHome() {
  while (screen.queryByRole('button', { name: 'Back' })) await pressButton('Back');
}

/** Chooses a State in the picker that `buttonName` opens. */
export async function chooseState(buttonName, stateName) {
  await pressButton(buttonName);
  await pressRadio(stateName);
}

/**
 * Returns a function that presses Android's Back button. Call this before the app launches.
 * As on a phone, the newest listener runs first, and one that returns true ends the event.
 */
export function installBackButton() {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return async () => {
    await act(async () => void [...listeners].some((listener) => listener()));
    await advanceTime();
  };
}

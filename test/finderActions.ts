import { fireEvent, screen } from '@testing-library/react-native';

import { createI18n, getOptionLabel } from '../src/i18n';
import { getQuestion, pressButton, pressRadio, typeText } from './appActions';
import { getSchemeWithInput } from './fixtures/finderAnswers';

const { t } = createI18n('en');

export function getFinderQuestion(key) {
  return getQuestion(getSchemeWithInput(key).id, key);
}

export function chooseSituations(labels) {
  labels.forEach((name) => fireEvent.press(screen.getByRole('checkbox', { name })));
}

export function pressContinue() {
  return pressButton(/^(Continue|See my schemes)$/);
}

/** Goes from Home to the first question screen. */
export async function startFinder(situationLabels) {
  await pressButton('Find my schemes');
  chooseSituations(situationLabels);
  await pressContinue();
}

/** Answers questions of the open screen. Null is "Not sure" for a yes/no or number input. */
export async function answerQuestions(answers) {
  for (const [key, answer] of Object.entries(answers)) {
    const question = getFinderQuestion(key);
    if (typeof answer === 'number') {
      await typeText(question, String(answer));
    } else if (typeof answer === 'string') {
      const dropdownName = `${question} Choose one`;
      if (screen.queryByRole('button', { name: dropdownName })) await pressButton(dropdownName);
      await pressRadio(getOptionLabel(t, getSchemeWithInput(key), key, answer));
    } else if (answer === null) {
      await pressRadio(`Not sure, ${question}`);
    } else {
      await pressRadio(`${answer ? 'Yes' : 'No'}, ${question}`);
    }
  }
}

/** Answers and leaves one screen for each entry of `screens`. */
export async function answerScreens(screens) {
  for (const answers of screens) {
    await answerQuestions(answers);
    await pressContinue();
  }
}

/** Returns the row of the matches whose text has `schemeName`. */
export function getMatchRow(schemeName) {
  return screen.getByRole('button', { name: new RegExp(`^${schemeName}`) });
}

export async function saveMatches(label) {
  await pressButton('Save all');
  await typeText('Label (optional)', label);
  await pressButton(/^Save estimates?$/);
}

import './stubFontImports';

import type { FinderAnswers } from '../src/engine/finder';
import { getInputLabel, getOptionLabel, translateMessage } from '../src/i18n';
import { getSchemeWithInput } from '../test/fixtures/finderAnswers';
import type { Driver } from './createDriver';

/** Returns a user's actions in the finder. */
export function createFinderSteps({ page, t, pressButton, pressRadio }: Driver) {
  async function chooseSituations(situationIds: string[]) {
    for (const id of situationIds) {
      const name = translateMessage(t, { key: `finder.situations.${id}`, values: {} });
      await page.getByRole('checkbox', { name }).click();
    }
  }

  async function answerQuestion(key: string, answer: FinderAnswers[string]) {
    const scheme = getSchemeWithInput(key);
    const question = getInputLabel(t, scheme, key);
    if (typeof answer === 'number') {
      await page.getByRole('textbox', { name: question }).fill(String(answer));
    } else if (typeof answer === 'string') {
      const dropdown = page.getByRole('button', { name: question });
      if (await dropdown.isVisible()) await dropdown.click();
      await pressRadio(getOptionLabel(t, scheme, key, answer));
    } else if (answer === null) {
      await pressRadio(`${t('finder.notSure')}, ${question}`);
    } else {
      await pressRadio(`${t(answer ? 'format.yes' : 'format.no')}, ${question}`);
    }
  }

  /** Answers questions of the open screen. Null is "Not sure" for a yes/no or number input. */
  async function answerQuestions(answers: FinderAnswers) {
    for (const [key, answer] of Object.entries(answers)) await answerQuestion(key, answer);
  }

  const pressContinue = () =>
    page
      .getByRole('button', { name: t('common.continue'), exact: true })
      .or(page.getByRole('button', { name: t('finder.seeSchemes'), exact: true }))
      .click();

  /** Goes from Home to the first question screen. */
  async function startFinder(situationIds: string[]) {
    await pressButton(t('schemes.findMySchemes'));
    await chooseSituations(situationIds);
    await pressContinue();
  }

  /** Answers and leaves one screen for each entry of `screens`. */
  async function answerScreens(screens: FinderAnswers[]) {
    for (const answers of screens) {
      await answerQuestions(answers);
      await pressContinue();
    }
  }

  return { chooseSituations, answerQuestions, pressContinue, startFinder, answerScreens };
}

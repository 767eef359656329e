import { FARMER_SCREENS } from '../../test/fixtures/finderAnswers';
import { createFinderSteps } from '../finderSteps';
import type { Tour } from './tour';

export const FINDER_TOURS: Tour[] = [
  {
    name: 'finder',
    options: { stateCode: 'UP' },
    async run(driver, visitState) {
      const { t } = driver;
      const finder = createFinderSteps(driver);
      await driver.pressButton(t('schemes.findMySchemes'));
      await finder.chooseSituations(['farming', 'housing']);
      await visitState('finder-situations');
      await finder.pressContinue();
      for (const [index, answers] of FARMER_SCREENS.entries()) {
        await finder.answerQuestions(answers);
        await visitState(`finder-questions-${index + 1}`);
        await finder.pressContinue();
      }
      await visitState('finder-matches');

      await driver.pressButton(t('finder.startAgain'));
      await finder.chooseSituations(['solar']);
      await finder.pressContinue();
      await finder.answerScreens([{ hasResidentialGridConnection: false }]);
      await visitState('finder-no-matches');
    },
  },
];

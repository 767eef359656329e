import { fillCalculator, openCalculator, pressButton, runCalculator, typeText } from './appActions';
import { answerQuestions, answerScreens, startFinder } from './finderActions';
import { FARMER_SCREENS } from './fixtures/finderAnswers';
import { createSolarSnapshot } from './fixtures/snapshots';
import { advanceTime } from './renderApp';
import { swipeRow } from './savedActions';

// The render count tests and the benchmark share these. `navigate` starts on Home.

export function createNumberedEstimates(estimateCount) {
  const snapshot = createSolarSnapshot();
  return Array.from({ length: estimateCount }, (_, index) => ({
    snapshot,
    label: `Person ${estimateCount - index}`,
  }));
}

/** The first digit changes the footer's text. */
export const CALCULATOR_KEYSTROKE = {
  navigate: () => openCalculator('urban-housing'),
  act: () => fillCalculator('urban-housing', { annualFamilyIncomeInr: 2 }),
};

/** The three earlier question screens stay mounted under the fourth. */
export const FINDER_KEYSTROKE = {
  async navigate() {
    await startFinder(['I farm', 'I need a house']);
    await answerScreens(FARMER_SCREENS.slice(0, 3));
    await answerQuestions({ hasKisanCreditCard: true });
  },
  act: () => answerQuestions({ cropLoanInr: 4 }),
};

/** The matches and every question screen stay mounted. One of those has the same field. */
export const FOLLOW_UP_KEYSTROKE = {
  async navigate() {
    await startFinder(['I farm', 'I need a house']);
    await answerScreens(FARMER_SCREENS);
    await pressButton(/^Crop insurance/i);
    await answerQuestions({ insuredAreaHectares: 1 });
    // A field re-renders once more after a pause in typing.
    await advanceTime(2000);
  },
  act: () => answerQuestions({ insuredAreaHectares: 12 }),
};

/** The rows of Home stay mounted under the Result. */
export const SAVE_ESTIMATE = {
  async navigate() {
    await runCalculator('rooftop-solar', { capacityKw: 2 });
    await pressButton('Save');
    await typeText('Label (optional)', 'Asha');
  },
  act: () => pressButton('Save estimate'),
};

export const DELETE_ESTIMATE = {
  navigate: () => pressButton('See all'),
  act: () => swipeRow(/Person 5\b/),
};

import { screen } from '@testing-library/react-native';

import { pressButton, returnToHome } from '../appActions';
import { answerScreens, getMatchRow, saveMatches, startFinder } from '../finderActions';
import { FARMER_SCREENS } from '../fixtures/finderAnswers';
import { createDefaultSnapshot } from '../fixtures/snapshots';
import { renderApp } from '../renderApp';
import { openPerson } from '../savedActions';

/** Opens the matches of a farmer with a ₹40,000 crop loan, whose answers `changes` overrides. */
async function openMatches(changes = {}, options = {}) {
  const services = await renderApp({ stateCode: 'UP', ...options });
  await startFinder(['I farm', 'I need a house']);
  await answerScreens(
    FARMER_SCREENS.map((answers) =>
      Object.fromEntries(
        Object.entries(answers).map(([key, answer]) => [
          key,
          key in changes ? changes[key] : answer,
        ]),
      ),
    ),
  );
  return services;
}

test("an edit from a match's Result reaches the matches", async () => {
  await openMatches();
  await pressButton(/^Crop loan interest/);

  await pressButton('Edit inputs');
  await answerScreens([{ cropLoanInr: 20_000 }]);

  expect(getMatchRow('Crop loan interest')).toHaveTextContent(/₹900/);
});

test('"Not sure" about repaying on time gives the lower amount', async () => {
  await openMatches({ expectsPromptRepayment: null });

  expect(getMatchRow('Crop loan interest')).toHaveTextContent(/₹600.*Possibly eligible/);
});

test("the shared text has each scheme's top warning", async () => {
  const { textSharer } = await openMatches({ insuredAreaHectares: 2 });

  await pressButton('Share');

  expect(textSharer.sharedTexts[0]).toContain('It is not cash for you');
});

test("saving all supersedes the person's estimate of a scheme that is now ruled out", async () => {
  const snapshot = createDefaultSnapshot('farmer-income-support');
  await openMatches(
    { isProfessionalOrOfficeHolder: true },
    { estimates: [{ snapshot, label: 'Ramu' }] },
  );

  await saveMatches('Ramu');
  await returnToHome();
  await openPerson('Ramu');

  expect(screen.getByText('Every year').parent.parent.parent).toHaveTextContent(/₹1,800$/);
});

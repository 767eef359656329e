import { screen } from '@testing-library/react-native';

import { pressButton } from '../appActions';
import { answerScreens, getMatchRow, startFinder } from '../finderActions';
import { renderApp } from '../renderApp';

test('a student sees three schemes that cannot be combined, and shares a total of one', async () => {
  const { textSharer } = await renderApp({ stateCode: 'TN' });
  await startFinder(['Someone at home is studying']);
  await answerScreens([
    { hasOtherScholarship: false, isGirlStudent: true, studentFamilyIncomeInr: 300_000 },
    { attendsGovernmentSchool: false, isRegularDegreeCourse: true, isNewTechnicalStudent: true },
    { studiesInIndia: true, isAbove80thPercentile: null, isTechnicalCourse: true, courseYears: 4 },
    { isManagementQuota: false, educationLoanInr: 400_000 },
  ]);

  expect(getMatchRow('Education loan')).toHaveTextContent(/₹1,26,000per loan.*Low confidence/);
  expect(getMatchRow('College scholarship')).toHaveTextContent(/₹12,000.*Possibly eligible/);
  expect(screen.getAllByText(/cannot be combined with Education loan/)).toHaveLength(2);

  await pressButton('Share');

  expect(textSharer.sharedTexts[0]).toContain('Total\n• Over the loan: ₹1,26,000\nNot counted: ');
});

import { getMessageIds, runEstimate } from '../../../test/rules/runEstimate';

describe('school-merit-scholarship', () => {
  const estimateScholarship = (inputs) =>
    runEstimate('school-merit-scholarship', {
      studentFamilyIncomeInr: 200_000,
      class7MarksPercent: 70,
      ...inputs,
    });

  test.each([
    ['at the income limit', { studentFamilyIncomeInr: 350_000 }],
    ['at the minimum marks', { class7MarksPercent: 55 }],
    ['at the SC/ST minimum marks', { class7MarksPercent: 50, isScheduledCasteOrTribe: true }],
  ])('pays 12,000 a year %s', (_name, inputs) => {
    expect(estimateScholarship(inputs)).toMatchObject({
      amountInr: 12_000,
      amountPeriod: 'per_year',
      eligibility: 'possible',
      breakdown: [{ label: { key: 'pack.school-merit-scholarship.messages.amount' } }],
    });
  });

  test.each([
    ['income above the limit', { studentFamilyIncomeInr: 350_001 }, 'incomeAboveLimit'],
    ['marks below the minimum', { class7MarksPercent: 54.9 }, 'marksBelowMinimum'],
    [
      'marks below the SC/ST minimum',
      { class7MarksPercent: 49.9, isScheduledCasteOrTribe: true },
      'marksBelowScStMinimum',
    ],
    ['another type of school', { attendsGovernmentSchool: false }, 'otherSchool'],
  ])('excludes %s', (_name, inputs, exclusionId) => {
    expect(getMessageIds(estimateScholarship(inputs).exclusionReasons)).toEqual([exclusionId]);
  });
});

describe('girls-technical-scholarship', () => {
  const estimateScholarship = (inputs = {}) =>
    runEstimate('girls-technical-scholarship', { studentFamilyIncomeInr: 800_000, ...inputs });

  test('pays 50,000 a year at the income limit', () => {
    expect(estimateScholarship()).toMatchObject({
      amountInr: 50_000,
      amountPeriod: 'per_year',
      eligibility: 'possible',
      breakdown: [{ label: { key: 'pack.girls-technical-scholarship.messages.amount' } }],
    });
  });

  test.each([
    ['income above the limit', { studentFamilyIncomeInr: 800_001 }, 'incomeAboveLimit'],
    ['a student who is not a girl', { isGirlStudent: false }, 'notGirl'],
    ['a later year or another course', { isNewTechnicalStudent: false }, 'notNewTechnicalStudent'],
    ['another scholarship', { hasOtherScholarship: true }, 'otherScholarship'],
  ])('excludes %s', (_name, inputs, exclusionId) => {
    expect(getMessageIds(estimateScholarship(inputs).exclusionReasons)).toEqual([exclusionId]);
  });
});

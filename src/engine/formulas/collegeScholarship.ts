import type { Formula } from '../formula';

export const calculateCollegeScholarship: Formula = (context) => {
  const { getParam, getNumber, getBoolean, createMessage } = context;
  const baseAmountInr = getParam('baseAmountInr');
  const paidYears = Math.min(getNumber('courseYears'), getParam('maxScholarshipYears'));
  const higherAmountYears = getBoolean('isTechnicalCourse')
    ? Math.max(paidYears - getParam('baseAmountYears'), 0)
    : 0;
  const courseTotalInr =
    (paidYears - higherAmountYears) * baseAmountInr +
    higherAmountYears * getParam('higherAmountInr');

  return {
    breakdown: [{ label: createMessage('yearlyAmount'), amountInr: baseAmountInr }],
    supplementaryAmounts: [
      { label: createMessage('courseTotal', { lastYear: paidYears }), amountInr: courseTotalInr },
    ],
  };
};

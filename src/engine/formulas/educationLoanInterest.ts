import type { Formula } from '../formula';
import { applyRate, BASIS_POINTS_PER_PERCENT, roundRupees } from '../money';

/** Simple interest until repayment starts, on a loan drawn in equal parts each course year. */
export const calculateEducationLoanInterest: Formula = (context) => {
  const { getParam, getNumber, getBoolean, createMessage } = context;
  const loanInr = getNumber('educationLoanInr');
  const courseYears = getNumber('courseYears');
  const maxSubsidisedLoanInr = getParam('maxSubsidisedLoanInr');
  const isFullInterestPaid =
    getBoolean('isTechnicalCourse') &&
    getNumber('studentFamilyIncomeInr') <= getParam('fullInterestMaxIncomeInr');
  const rateBps = isFullInterestPaid
    ? getNumber('loanInterestRatePercent') * BASIS_POINTS_PER_PERCENT
    : getParam('subventionRateBps');

  const moratoriumYears = courseYears + getParam('yearsAfterCourse');
  const breakdown = Array.from({ length: moratoriumYears }, (_, index) => {
    const year = index + 1;
    const drawnInr = (loanInr * Math.min(year, courseYears)) / courseYears;
    const balanceInr = Math.min(drawnInr, maxSubsidisedLoanInr);
    const values = { year, rateBps, balanceInr: roundRupees(balanceInr) };
    return {
      label: createMessage(year <= courseYears ? 'courseYear' : 'yearAfterCourse', values),
      amountInr: applyRate(balanceInr, rateBps),
    };
  });

  return {
    breakdown,
    capsApplied: loanInr > maxSubsidisedLoanInr ? [createMessage('loanCap')] : [],
    warnings: [createMessage(isFullInterestPaid ? 'fullInterestRoute' : 'subventionRoute')],
    supplementaryAmounts: [{ label: createMessage('loanToRepay'), amountInr: loanInr }],
  };
};

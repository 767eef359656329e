import type { Formula, FormulaContext } from '../formula';
import { applyRate, getOpeningBalances, MONTHS_PER_YEAR } from '../money';

/** Applies the subvention rate to each opening balance of the borrower's repayment schedule. */
function calculateInterestSupport(
  { getParam }: FormulaContext,
  principalInr: number,
  monthCount: number,
): number {
  const balances = getOpeningBalances(principalInr, getParam('borrowerRateBps'), monthCount);
  const balanceSumInr = balances.reduce((total, balanceInr) => total + balanceInr, 0);
  return applyRate(balanceSumInr, getParam('subventionRateBps')) / MONTHS_PER_YEAR;
}

export const calculateArtisanSupport: Formula = (context) => {
  const { getParam, getNumber, createMessage } = context;
  const requestedLoanInr = getNumber('artisanLoanInr');
  const firstTrancheInr = Math.min(requestedLoanInr, getParam('firstTrancheLimitInr'));
  const secondTrancheInr = Math.min(
    requestedLoanInr - firstTrancheInr,
    getParam('secondTrancheLimitInr'),
  );
  const loanInr = firstTrancheInr + secondTrancheInr;

  const tranches = [
    {
      messageKey: 'firstTrancheInterest',
      principalInr: firstTrancheInr,
      monthCount: getParam('firstTrancheMonths'),
    },
    {
      messageKey: 'secondTrancheInterest',
      principalInr: secondTrancheInr,
      monthCount: getParam('secondTrancheMonths'),
    },
  ];
  const interestLines = tranches
    .filter(({ principalInr }) => principalInr > 0)
    .map(({ messageKey, principalInr, monthCount }) => ({
      label: createMessage(messageKey, { principalInr }),
      amountInr: calculateInterestSupport(context, principalInr, monthCount),
    }));

  return {
    breakdown: [
      { label: createMessage('toolkit'), amountInr: getParam('toolkitInr') },
      {
        label: createMessage('stipend'),
        amountInr: getParam('basicTrainingDays') * getParam('dailyStipendInr'),
      },
      ...interestLines,
    ],
    isUpperBound: true,
    warnings: secondTrancheInr > 0 ? [createMessage('secondTrancheConditions')] : [],
    supplementaryAmounts: loanInr > 0 ? [{ label: createMessage('loan'), amountInr: loanInr }] : [],
    additionalBenefits: [
      {
        label: createMessage('digitalIncentive'),
        note: createMessage('digitalIncentiveNote'),
        amountInr: getParam('maxYearlyDigitalIncentiveInr'),
        amountPeriod: 'per_year',
      },
    ],
  };
};

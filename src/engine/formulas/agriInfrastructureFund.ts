import type { Formula } from '../formula';
import { applyRate, MONTHS_PER_YEAR } from '../money';

interface Loan {
  principalInr: number;
  /** Includes the moratorium. */
  termMonths: number;
  moratoriumMonths: number;
}

/** Averages a year's monthly opening balances. The principal is repaid in equal monthly parts. */
function getAverageBalance(loan: Loan, yearIndex: number): number {
  const { principalInr, termMonths, moratoriumMonths } = loan;
  const instalmentCount = termMonths - moratoriumMonths;
  let balanceSumInr = 0;
  for (let month = 0; month < MONTHS_PER_YEAR; month++) {
    const remainingMonths = termMonths - yearIndex * MONTHS_PER_YEAR - month;
    const unpaidInstalmentCount = Math.min(remainingMonths, instalmentCount);
    balanceSumInr += (principalInr * unpaidInstalmentCount) / instalmentCount;
  }
  return balanceSumInr / MONTHS_PER_YEAR;
}

export const calculateAgriInfrastructureFund: Formula = (context) => {
  const { getParam, getNumber, createMessage } = context;
  const loanInr = getNumber('infrastructureLoanInr');
  const repaymentYears = getNumber('repaymentYears');
  const supportYears = Math.min(repaymentYears, getParam('maxSupportYears'));
  const loan: Loan = {
    principalInr: Math.min(loanInr, getParam('maxLoanInr')),
    termMonths: repaymentYears * MONTHS_PER_YEAR,
    moratoriumMonths: getNumber('moratoriumMonths'),
  };

  const capsApplied = [];
  if (loanInr > loan.principalInr) capsApplied.push(createMessage('loanCap'));
  if (repaymentYears > supportYears) capsApplied.push(createMessage('durationCap'));

  return {
    breakdown: Array.from({ length: supportYears }, (_, yearIndex) => ({
      label: createMessage('yearlySupport', { yearNumber: yearIndex + 1 }),
      amountInr: applyRate(getAverageBalance(loan, yearIndex), getParam('subventionRateBps')),
    })),
    capsApplied,
  };
};

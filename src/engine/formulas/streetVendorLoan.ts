import type { Formula } from '../formula';
import { getOptionParams } from './getOptionParams';

const PARAMS_BY_TRANCHE: Record<string, { limit: string; term: string; maxSubsidy: string }> = {
  first: {
    limit: 'firstTrancheLimitInr',
    term: 'firstTrancheMonths',
    maxSubsidy: 'firstTrancheMaxSubsidyInr',
  },
  second: {
    limit: 'secondTrancheLimitInr',
    term: 'secondTrancheMonths',
    maxSubsidy: 'secondTrancheMaxSubsidyInr',
  },
  third: {
    limit: 'thirdTrancheLimitInr',
    term: 'thirdTrancheMonths',
    maxSubsidy: 'thirdTrancheMaxSubsidyInr',
  },
};

export const calculateStreetVendorLoan: Formula = (context) => {
  const { getParam, getNumber, getBoolean, createMessage } = context;
  const trancheParams = getOptionParams(context, 'vendorLoanTranche', PARAMS_BY_TRANCHE);
  const requestedLoanInr = getNumber('vendorLoanInr');
  const loanLimitInr = getParam(trancheParams.limit);
  const principalInr = Math.min(requestedLoanInr, loanLimitInr);
  const usesDigitalPayments = getBoolean('usesDigitalPayments');

  // Prorating the published maximum avoids assuming a lender's interest rate.
  const breakdown = [
    {
      label: createMessage('interestSubsidy', { principalInr }),
      amountInr: (getParam(trancheParams.maxSubsidy) * principalInr) / loanLimitInr,
    },
  ];
  if (usesDigitalPayments) {
    breakdown.push({ label: createMessage('cashback'), amountInr: getParam('maxCashbackInr') });
  }

  return {
    breakdown,
    isUpperBound: true,
    capsApplied:
      requestedLoanInr > loanLimitInr ? [createMessage('loanCap', { loanLimitInr })] : [],
    warnings: usesDigitalPayments ? [createMessage('cashbackConditions')] : [],
    supplementaryAmounts: [
      {
        label: createMessage('loan', { termMonths: getParam(trancheParams.term) }),
        amountInr: principalInr,
        isHighlighted: true,
      },
    ],
  };
};

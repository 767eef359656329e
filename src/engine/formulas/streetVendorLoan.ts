import type { Formula } from '../formula';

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
  const { getParam, getNumber, getBoolean, getOption, createMessage } = context;
  const tranche = getOption('vendorLoanTranche');
  const trancheParams = PARAMS_BY_TRANCHE[tranche];
  if (!trancheParams) throw new Error(`Unknown vendorLoanTranche "${tranche}"`);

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

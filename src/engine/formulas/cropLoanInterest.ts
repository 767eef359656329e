import type { Formula } from '../formula';
import { applyRate } from '../money';

export const calculateCropLoanInterest: Formula = (context) => {
  const { getParam, getNumber, getBoolean, createMessage } = context;
  const loanInr = getNumber('cropLoanInr');
  const eligibleLoanInr = Math.min(loanInr, getParam('maxLoanInr'));
  const isCapped = loanInr > eligibleLoanInr;
  const expectsPromptRepayment = getBoolean('expectsPromptRepayment');
  const incentiveRateBps = expectsPromptRepayment ? getParam('promptRepaymentRateBps') : 0;
  const farmerRateBps = getParam('lendingRateBps') - incentiveRateBps;
  const farmerInterestInr = applyRate(eligibleLoanInr, farmerRateBps);

  const subventionLine = {
    label: createMessage('bankSubvention'),
    amountInr: applyRate(eligibleLoanInr, getParam('subventionRateBps')),
  };
  const incentiveLine = {
    label: createMessage('promptRepayment'),
    amountInr: applyRate(eligibleLoanInr, incentiveRateBps),
  };

  return {
    breakdown: expectsPromptRepayment ? [subventionLine, incentiveLine] : [subventionLine],
    // The rate above `maxLoanInr` is unknown, so `farmerInterestInr` would understate the cost.
    ownCostInr: isCapped ? undefined : farmerInterestInr,
    capsApplied: isCapped ? [createMessage('loanCap')] : [],
    supplementaryAmounts: [
      {
        label: createMessage('farmerInterest', { farmerRateBps, eligibleLoanInr }),
        amountInr: farmerInterestInr,
      },
    ],
  };
};

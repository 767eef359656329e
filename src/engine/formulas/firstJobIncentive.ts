import type { Formula } from '../formula';

export const calculateFirstJobIncentive: Formula = ({ getParam, getNumber, createMessage }) => {
  const monthlyWageInr = getNumber('monthlyEpfWageInr');
  const maxIncentiveInr = getParam('maxIncentiveInr');
  const isCapped = monthlyWageInr > maxIncentiveInr;

  return {
    breakdown: [
      {
        label: createMessage(isCapped ? 'cappedIncentive' : 'incentive'),
        amountInr: Math.min(monthlyWageInr, maxIncentiveInr),
      },
    ],
    capsApplied: isCapped ? [createMessage('incentiveCap')] : [],
  };
};

import type { Formula } from '../formula';
import { applyRate, roundRupees } from '../money';

export const calculateFoodProcessingSubsidy: Formula = ({ getParam, getNumber, createMessage }) => {
  const projectCostInr = getNumber('foodProjectCostInr');
  const maxSubsidyInr = getParam('maxSubsidyInr');
  const uncappedSubsidyInr = applyRate(projectCostInr, getParam('subsidyRateBps'));
  const isCapped = uncappedSubsidyInr > maxSubsidyInr;
  const subsidyInr = Math.min(uncappedSubsidyInr, maxSubsidyInr);

  return {
    breakdown: [
      {
        label: createMessage(isCapped ? 'cappedSubsidy' : 'subsidy', { projectCostInr }),
        amountInr: subsidyInr,
      },
    ],
    ownCostInr: projectCostInr - roundRupees(subsidyInr),
    capsApplied: isCapped ? [createMessage('subsidyCap')] : [],
    supplementaryAmounts: [
      {
        label: createMessage('ownContribution'),
        amountInr: applyRate(projectCostInr, getParam('ownContributionBps')),
      },
    ],
  };
};

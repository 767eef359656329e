import type { Formula } from '../formula';
import { applyRate, roundRupees } from '../money';

const GENERAL_CATEGORY_PARAMS = {
  urbanRate: 'generalUrbanRateBps',
  ruralRate: 'generalRuralRateBps',
  ownContribution: 'generalOwnContributionBps',
};

const SPECIAL_CATEGORY_PARAMS = {
  urbanRate: 'specialUrbanRateBps',
  ruralRate: 'specialRuralRateBps',
  ownContribution: 'specialOwnContributionBps',
};

export const calculateEnterpriseMarginMoney: Formula = (context) => {
  const { state, getParam, getNumber, getBoolean, getOption, createMessage } = context;
  const isSpecialCategory = getBoolean('isSpecialCategoryApplicant') || state?.isNorthEast;
  const categoryParams = isSpecialCategory ? SPECIAL_CATEGORY_PARAMS : GENERAL_CATEGORY_PARAMS;
  const rateBps = getParam(
    getBoolean('isRuralEnterprise') ? categoryParams.ruralRate : categoryParams.urbanRate,
  );
  const ownContributionBps = getParam(categoryParams.ownContribution);
  const isManufacturing = getOption('enterpriseSector') === 'manufacturing';
  const costCapInr = getParam(isManufacturing ? 'manufacturingCostCapInr' : 'serviceCostCapInr');

  const projectCostInr = getNumber('projectCostInr');
  const isCapped = projectCostInr > costCapInr;
  const eligibleCostInr = Math.min(projectCostInr, costCapInr);
  const subsidyInr = applyRate(eligibleCostInr, rateBps);
  // Rounded here so that the own contribution and the bank loan sum to `eligibleCostInr`.
  const ownContributionInr = roundRupees(applyRate(eligibleCostInr, ownContributionBps));

  const supplementaryAmounts = [
    {
      label: createMessage('ownContribution', { ownContributionBps }),
      amountInr: ownContributionInr,
    },
    { label: createMessage('bankLoan'), amountInr: eligibleCostInr - ownContributionInr },
  ];
  if (isCapped) {
    supplementaryAmounts.push({
      label: createMessage('costAboveCap'),
      amountInr: projectCostInr - costCapInr,
    });
  }

  return {
    breakdown: [
      { label: createMessage('subsidy', { rateBps, eligibleCostInr }), amountInr: subsidyInr },
    ],
    ownCostInr: projectCostInr - roundRupees(subsidyInr),
    capsApplied: isCapped ? [createMessage('costCap', { costCapInr })] : [],
    supplementaryAmounts,
  };
};

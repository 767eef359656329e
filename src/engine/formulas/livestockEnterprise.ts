import type { Formula, FormulaContext } from '../formula';
import { applyRate, roundRupees } from '../money';
import { getOptionParams } from './getOptionParams';

const CAP_PARAM_BY_LIVESTOCK_TYPE: Record<string, string> = {
  poultry: 'maxPoultrySubsidyInr',
  sheep_goat: 'maxSheepGoatSubsidyInr',
  pig: 'maxPigSubsidyInr',
  fodder: 'maxFodderSubsidyInr',
};

function getMaxSubsidy(context: FormulaContext): number {
  const { getParam, getNumber, getOption } = context;
  const capParam = getOptionParams(context, 'livestockType', CAP_PARAM_BY_LIVESTOCK_TYPE);
  const typeCapInr = getParam(capParam);
  if (getOption('livestockType') !== 'sheep_goat') return typeCapInr;
  const unitCount = Math.floor(getNumber('femaleAnimalCount') / getParam('femalesPerUnit'));
  return Math.min(unitCount * getParam('subsidyPerUnitInr'), typeCapInr);
}

export const calculateLivestockEnterprise: Formula = (context) => {
  const { getParam, getNumber, createMessage } = context;
  const projectCostInr = getNumber('livestockProjectCostInr');
  const uncappedSubsidyInr = applyRate(projectCostInr, getParam('subsidyRateBps'));
  const maxSubsidyInr = getMaxSubsidy(context);
  const subsidyInr = Math.min(uncappedSubsidyInr, maxSubsidyInr);
  const isCapped = uncappedSubsidyInr > maxSubsidyInr;
  const label = createMessage(isCapped ? 'cappedSubsidy' : 'subsidy', { projectCostInr });

  return {
    breakdown: [{ label, amountInr: subsidyInr }],
    // Subtracting the rounded subsidy keeps the two displayed shares equal to `projectCostInr`.
    ownCostInr: projectCostInr - roundRupees(subsidyInr),
    capsApplied: isCapped ? [createMessage('subsidyCap', { maxSubsidyInr })] : [],
  };
};

import type { Formula, FormulaContext } from '../formula';
import {
  applyRate,
  BASIS_POINTS_PER_UNIT,
  getOpeningBalances,
  MONTHS_PER_YEAR,
  roundRupees,
} from '../money';
import type { Message } from '../types';

function getCentreShareBps({ state, getParam }: FormulaContext): number {
  if (state?.isUT && !state.hasLegislature) return getParam('noLegislatureCentreShareBps');
  if (state?.isUT || state?.isHillyOrNE) return getParam('higherCentreShareBps');
  return getParam('generalCentreShareBps');
}

const calculateGrant: Formula = (context) => {
  const { getParam, getNumber, createMessage } = context;
  const houseCostInr = getNumber('houseCostInr');
  const maxGrantInr = getParam('maxGrantInr');
  const costShareInr = applyRate(houseCostInr, getParam('maxGrantCostShareBps'));
  const grantInr = Math.min(costShareInr, maxGrantInr);
  // Subtracting the rounded grant keeps the two displayed shares equal to `houseCostInr`.
  const ownCostInr = houseCostInr - roundRupees(grantInr);

  const centreShareBps = getCentreShareBps(context);
  const shares = [
    { messageKey: 'centreShare', shareBps: centreShareBps },
    { messageKey: 'stateShare', shareBps: BASIS_POINTS_PER_UNIT - centreShareBps },
  ];

  const capsApplied: Message[] = [];
  if (costShareInr > maxGrantInr) capsApplied.push(createMessage('grantCap'));
  if (costShareInr < maxGrantInr) capsApplied.push(createMessage('costShareCap'));

  return {
    breakdown: shares
      .filter(({ shareBps }) => shareBps > 0)
      .map(({ messageKey, shareBps }) => ({
        label: createMessage(messageKey, { shareBps }),
        amountInr: applyRate(grantInr, shareBps),
      })),
    ownCostInr,
    capsApplied,
    supplementaryAmounts: [{ label: createMessage('ownCost'), amountInr: ownCostInr }],
  };
};

/** Returns the present value of the monthly interest on a loan amortised at `subsidyRateBps`. */
function getInterestPresentValue(
  { getParam }: FormulaContext,
  principalInr: number,
  monthCount: number,
): number {
  const subsidyRateBps = getParam('subsidyRateBps');
  const monthlyRate = applyRate(1, subsidyRateBps) / MONTHS_PER_YEAR;
  const monthlyDiscountRate = applyRate(1, getParam('discountRateBps')) / MONTHS_PER_YEAR;
  return getOpeningBalances(principalInr, subsidyRateBps, monthCount).reduce(
    (totalInr, balanceInr, monthIndex) =>
      totalInr + (balanceInr * monthlyRate) / (1 + monthlyDiscountRate) ** (monthIndex + 1),
    0,
  );
}

const calculateInterestSubsidy: Formula = (context) => {
  const { getParam, getNumber, createMessage } = context;
  const loanInr = getNumber('homeLoanInr');
  const loanYears = getNumber('homeLoanYears');
  const subsidisedLoanInr = Math.min(loanInr, getParam('maxSubsidisedLoanInr'));
  const subsidisedYears = Math.min(loanYears, getParam('maxSubsidisedYears'));
  const monthCount = subsidisedYears * MONTHS_PER_YEAR;

  const presentValueInr = getInterestPresentValue(context, subsidisedLoanInr, monthCount);
  const uncappedSubsidyInr = applyRate(presentValueInr, getParam('presentValueMultiplierBps'));
  const maxSubsidyInr = getParam('maxInterestSubsidyInr');
  const subsidyInr = Math.min(uncappedSubsidyInr, maxSubsidyInr);
  const creditCount = getParam('yearlyCreditCount');

  const capsApplied: Message[] = [];
  if (loanInr > subsidisedLoanInr) capsApplied.push(createMessage('loanCap'));
  if (loanYears > subsidisedYears) capsApplied.push(createMessage('tenureCap'));
  if (uncappedSubsidyInr > maxSubsidyInr) capsApplied.push(createMessage('interestSubsidyCap'));

  const warnings: Message[] = [];
  if (subsidyInr < maxSubsidyInr) warnings.push(createMessage('approximateSubsidy'));
  warnings.push(createMessage('outstandingBalance'));

  return {
    breakdown: Array.from({ length: creditCount }, (_, index) => ({
      label: createMessage('yearlyCredit', { yearNumber: index + 1 }),
      amountInr: subsidyInr / creditCount,
    })),
    capsApplied,
    warnings,
    supplementaryAmounts: [
      { label: createMessage('subsidisedLoan'), amountInr: subsidisedLoanInr },
    ],
  };
};

export const calculateUrbanHousing: Formula = (context) =>
  context.getOption('housingComponent') === 'home_loan'
    ? calculateInterestSubsidy(context)
    : calculateGrant(context);
